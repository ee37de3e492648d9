import { allocateReminders } from "../../../src/domain/reminders/allocateReminders";
import type { Reminder } from "../../../src/models/reminder";

const REMINDERS = [10, 20, 30, 40, 50].flatMap((fireAt) => [
  {
    id: `prayer-${fireAt}`,
    fireAt,
    hasPriority: true,
    body: "Pray",
    finalBody: "Open",
  },
  { id: `meal-${fireAt + 1}`, fireAt: fireAt + 1, body: "Eat" },
]) as Reminder[];

test("keeps the nearest meal, then prefers prayers", () => {
  expect(allocateReminders(REMINDERS, 6, 0).map(({ id }) => id)).toEqual([
    "prayer-10",
    "meal-11",
    "prayer-20",
    "prayer-30",
    "prayer-40",
    "prayer-50",
  ]);
});

test("only the last reminder uses its final body", () => {
  expect(allocateReminders(REMINDERS, 4, 0).map(({ body }) => body)).toEqual([
    "Pray",
    "Eat",
    "Pray",
    "Open",
  ]);
});

test.each([0, -2])("selects nothing when maxCount is %i", (maxCount) => {
  expect(allocateReminders(REMINDERS, maxCount, 0)).toEqual([]);
});
