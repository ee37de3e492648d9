import { SAMPLE_TIME } from "../../../dev/sampleData/sampleUser";
import { loadPlanInputs } from "../../../src/core/plan/loadPlanInputs";
import { decodeBackup } from "../../../src/core/transfer/decodeBackup";
import { EXPORTED_TABLES } from "../../../src/core/transfer/tableSchemas";
import { buildDayPlans } from "../../../src/domain/plan/buildDayPlan";
import { listPlannedAlarms } from "../../../src/domain/plan/plannedAlarms";
import {
  findDefect,
  generateMutations,
  replaceValue,
} from "../../../test/backupMutations";
import {
  BACKUP_DATE,
  createFullDatabase,
  exportText,
  importText,
} from "../../../test/backups";
import { createTestDatabase } from "../../../test/createTestDevice";
import { parseTime } from "../../../test/time";

let text: string;
beforeAll(async () => {
  text = exportText(await createFullDatabase());
});

function reverseKeys(_key: string, value: unknown) {
  const isObject = value && typeof value === "object" && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ["a byte-order mark", () => `\ufeff${text}`],
  [
    "indentation and CRLF",
    () =>
      `${JSON.stringify(JSON.parse(text), null, "\t")}\n`.replaceAll(
        "\n",
        "\r\n",
      ),
  ],
  ["reordered keys", () => JSON.stringify(JSON.parse(text), reverseKeys)],
  ["escaped Arabic", () => text.replaceAll("ش", "\\u0634")],
  [
    "an unknown column",
    () => replaceValue(text, "tables.profile.0.goal) VALUES (1); --", 1),
  ],
])("a file with %s decodes the same", (_name, createText) => {
  expect(JSON.stringify(decodeBackup(createText(), BACKUP_DATE))).toBe(
    JSON.stringify(decodeBackup(text, BACKUP_DATE)),
  );
});

test.each([
  ["an empty file", "damaged", () => ""],
  ["a truncated file", "damaged", () => text.slice(0, -20)],
  ["a PDF", "foreign", () => "%PDF-1.7\n\ufffd\ufffd"],
  ["JSON null", "foreign", () => "null"],
  ["another app's JSON", "foreign", () => '{"version":9,"alarms":[]}'],
  ["deeply nested arrays", "foreign", () => "[".repeat(200_000)],
  [
    "a later version with another layout",
    "newer",
    () => '{"format":"bukoor-backup","version":2}',
  ],
])("%s is rejected as %s", (_name, defect, createText) => {
  expect(findDefect(createText())?.defect).toBe(defect);
});

test.each<[string, unknown]>([
  ["version", 0],
  ["version", "1"],
  ["exportedAt", 1e18],
  ["preferences.language", "fr"],
  ["settings.prayer", undefined],
  ["settings.alarm.volumePercent", 0],
  ["settings.alarm.sound", "chime"],
  ["settings.alarm.mathLevel", 4],
  ["settings.schedule.pattern", undefined],
  [
    "settings.schedule.pattern.shiftIds",
    [null, null, null, null, null, null, null, 1],
  ],
  ["settings.schedule.preparationMin", -60],
  ["settings.meals.offsetMinBySlot.lunch", undefined],
  ["settings.meals.excludedTags.0", "peanut"],
  ["settings.prayer.location.city.point.latitude", 91],
  ["settings.prayer.offsetsMin.fajr", 600],
  ["tables.workouts", undefined],
  ["tables.profile.0.birthDate", "1997-02-29"],
  ["tables.profile.0.heightCm", 180.5],
  ["tables.profile.0.weightKg", "80"],
  ["tables.work_shifts.0.startTime", "9:00"],
  ["tables.work_shifts.0.endTime", "24:00"],
  ["tables.leaves.0.endDate", "9999-12-31"],
  ["tables.done_items.0.json.serving", null],
  ["tables.done_items.0.json.type", "party"],
  ["tables.meal_choices.0.itemId", "__proto__"],
  ["tables.focus_tasks.0.title", "x".repeat(201)],
])("an invalid value at %s is reported with its path (%#)", (path, value) => {
  expect(findDefect(replaceValue(text, path, value))).toEqual({
    defect: "invalid",
    path,
  });
});

test.each<[string, string, unknown, string]>([
  ["a subscription", "tables.subscription", [], "tables"],
  ["a misspelled setting", "settings.alarm.volume", 90, "settings.alarm"],
  [
    "a pattern with a missing shift",
    "settings.schedule.pattern.shiftIds.1",
    9,
    "settings.schedule",
  ],
  ["shifts without a pattern", "settings.schedule", null, "settings.schedule"],
  [
    "a shift of no length",
    "tables.work_shifts.0.endTime",
    "09:00",
    "settings.schedule",
  ],
  [
    "Ramadan hours with no end",
    "tables.work_shifts.0.ramadanStartTime",
    "10:00",
    "tables.work_shifts.0",
  ],
  [
    "an override with a missing shift",
    "tables.date_overrides.0.shiftId",
    9,
    "tables.date_overrides.0",
  ],
  [
    "a reversed leave",
    "tables.leaves.0.endDate",
    "2020-01-01",
    "tables.leaves.0",
  ],
  [
    "a swap with a missing workout",
    "tables.exercise_swaps.0.workoutId",
    99,
    "tables.exercise_swaps.0",
  ],
  [
    "a snapshot of another item",
    "tables.done_items.0.json.id",
    "other",
    "tables.done_items.0",
  ],
  [
    "a reversed sleep log",
    "tables.sleep_logs.0.wakeAt",
    0,
    "tables.sleep_logs.0",
  ],
  [
    "two active tasks",
    "tables.focus_tasks.1.state",
    "active",
    "tables.focus_tasks",
  ],
  [
    "an inbox with no active task",
    "tables.focus_tasks.0.state",
    "inbox",
    "tables.focus_tasks",
  ],
  [
    "a done task with no date",
    "tables.focus_tasks.1.state",
    "done",
    "tables.focus_tasks.1",
  ],
])("%s is rejected", (_name, path, value, expectedPath) => {
  expect(findDefect(replaceValue(text, path, value))).toEqual({
    defect: "invalid",
    path: expectedPath,
  });
});

test("overlapping shifts are rejected", () => {
  const backup = JSON.parse(text);
  const { work_shifts: shifts } = backup.tables;
  shifts.push({ ...shifts[0], id: 2, startTime: "22:00", endTime: "10:00" });
  expect(findDefect(JSON.stringify(backup))).toBeNull();
  backup.settings.schedule.pattern.shiftIds[0] = 2;
  expect(findDefect(JSON.stringify(backup))?.path).toBe("settings.schedule");
});

test.each(["leaves.0.endDate", "date_overrides.0.date", "profile.0.birthDate"])(
  "a %s decades ahead is rejected",
  (path) => {
    expect(
      findDefect(replaceValue(text, `tables.${path}`, "2090-01-01"))?.defect,
    ).toBe("futureDate");
  },
);

test("a leave until the calendar's last date is accepted", () => {
  expect(
    findDefect(replaceValue(text, "tables.leaves.0.endDate", "2029-01-31")),
  ).toBeNull();
});

test.each(EXPORTED_TABLES)("a duplicate row of %s is rejected", (table) => {
  const rows = JSON.parse(text).tables[table];
  const path = `tables.${table}.${rows.length}`;
  expect(findDefect(replaceValue(text, path, rows[0]))).toEqual({
    defect: "invalid",
    path,
  });
});

test("more than 500 rows on one date are rejected", () => {
  const [entry] = JSON.parse(text).tables.lateness_entries;
  const entries = Array.from({ length: 501 }, (_, index) => ({
    ...entry,
    id: index + 1,
  }));
  expect(
    findDefect(replaceValue(text, "tables.lateness_entries", entries))?.path,
  ).toBe("tables.lateness_entries.500");
});

test("a mutated file is rejected, or else imports and yields plans and alarms", async () => {
  const database = await createTestDatabase();
  const acceptedTexts = generateMutations(text, 1500)
    .map(({ path, value }) => replaceValue(text, path, value))
    .filter((mutatedText) => !findDefect(mutatedText));
  expect(acceptedTexts.length).toBeGreaterThan(150);
  expect(acceptedTexts.length).toBeLessThan(750);

  for (const acceptedText of acceptedTexts) {
    importText(database, acceptedText);
    const inputs = loadPlanInputs(database, BACKUP_DATE);
    if (!inputs) continue;
    const alarms = listPlannedAlarms(inputs, parseTime(SAMPLE_TIME), 3);
    const items = buildDayPlans(inputs, "2027-01-10", 2).flatMap(
      (plan) => plan.items,
    );
    expect(alarms.length).toBeGreaterThanOrEqual(3);
    expect(
      [
        ...alarms.map(({ ringAt }) => ringAt),
        ...items.map(({ plannedAt }) => plannedAt),
      ].every(Number.isFinite),
    ).toBe(true);
  }
});
