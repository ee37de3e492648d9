import { listPlannedSleeps } from "../../../src/domain/sleep/plannedSleep";
import {
  createMondayToWednesdaySchedule,
  createPlanInputs,
} from "../../../test/planInputs";
import { parseTime } from "../../../test/time";

test("the alarm before a first night shift follows a night and a nap", () => {
  const inputs = createPlanInputs({
    schedule: createMondayToWednesdaySchedule("19:00-07:00"),
  });
  const dueAt = parseTime("2027-01-11T17:30");

  expect(listPlannedSleeps(inputs, dueAt, dueAt)).toEqual([
    {
      bedAt: parseTime("2027-01-10T22:15"),
      wakeAt: parseTime("2027-01-11T07:30"),
    },
    { bedAt: parseTime("2027-01-11T16:00"), wakeAt: dueAt },
  ]);
});

test("an alarm that has left the plan follows no planned sleep", () => {
  const dueAt = parseTime("2027-01-11T06:00");

  expect(listPlannedSleeps(createPlanInputs(), dueAt, dueAt)).toEqual([]);
});
