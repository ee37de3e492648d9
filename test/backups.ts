import { SAMPLE_TIME } from "../dev/sampleData/sampleUser";
import { seedSampleData } from "../dev/sampleData/seedSampleData";
import type { Database } from "../src/core/database/Database";
import { ALARM_SETTINGS } from "../src/core/database/repositories/alarmSettings";
import {
  saveExerciseSwap,
  setExerciseDone,
} from "../src/core/database/repositories/exerciseRepository";
import { MEAL_SETTINGS } from "../src/core/database/repositories/mealSettings";
import {
  addLateness,
  recordWakeTime,
  saveBedtime,
  saveMealChoice,
  setItemDone,
} from "../src/core/database/repositories/planRepository";
import { PRAYER_SETTINGS } from "../src/core/database/repositories/prayerSettings";
import { REMINDER_SETTINGS } from "../src/core/database/repositories/reminderSettings";
import { saveDateOverride } from "../src/core/database/repositories/scheduleRepository";
import {
  getSettings,
  type SettingsGroup,
  updateSettings,
} from "../src/core/database/repositories/settingsRepository";
import { SLEEP_SETTINGS } from "../src/core/database/repositories/sleepSettings";
import { recordWeight } from "../src/core/database/repositories/weightRepository";
import { loadPlanInputs } from "../src/core/plan/loadPlanInputs";
import { applyBackup, buildBackup } from "../src/core/transfer/backupStorage";
import { decodeBackup } from "../src/core/transfer/decodeBackup";
import { buildDayPlan } from "../src/domain/plan/buildDayPlan";
import { addTask } from "../src/features/focus/taskCommands";
import { createTestDatabase } from "./createTestDevice";
import { createOverride } from "./planInputs";
import { parseTime } from "./time";

export const BACKUP_DATE = "2027-01-11";

/** The sample data, plus a row in every exported table and every field of every settings group. */
export function seedEveryTable(database: Database, startDate = "2027-01-10") {
  const date = BACKUP_DATE;
  const storeGroup = <Settings>(
    group: SettingsGroup<Settings>,
    changes: Partial<Settings>,
  ) =>
    updateSettings(database, group, {
      ...getSettings(database, group),
      ...changes,
    });

  seedSampleData(database, { startDate, endDate: date });
  storeGroup(ALARM_SETTINGS, { sound: "bells", volumePercent: 80 });
  storeGroup(MEAL_SETTINGS, {
    excludedTags: ["peanuts"],
    weighInTime: "08:15",
  });
  storeGroup(PRAYER_SETTINGS, {
    notFastingRanges: [{ startDate: "2027-02-17", endDate: "2027-02-18" }],
  });
  storeGroup(REMINDER_SETTINGS, { disabledKinds: ["water"] });
  storeGroup(SLEEP_SETTINGS, { dismissedWakeId: "sleepNow@1799380800000" });
  saveDateOverride(database, createOverride("2027-01-15", { shiftId: 1 }));
  recordWakeTime(database, date, parseTime(`${date}T07:34`));
  saveBedtime(database, date, parseTime(`${date}T23:00`));
  addLateness(database, date, 30);
  recordWeight(database, date, 79.4);
  saveMealChoice(database, date, "breakfast", {
    kind: "restaurant",
    name: "شاورما دجاج",
    kcal: 650,
    proteinG: 38,
  });
  saveExerciseSwap(database, {
    workoutId: 1,
    originalId: "benchPress",
    replacementId: "pushUp",
  });
  setExerciseDone(database, date, "pushUp", true);
  addTask(database, {
    title: `"مراجعة" \\ '); DROP TABLE profile; -- \u{1F4C4}`,
    isUrgent: false,
  });
  for (const item of buildDayPlan(loadPlanInputs(database, date)!, date).items)
    setItemDone(database, date, item, item.plannedAt < parseTime(SAMPLE_TIME));
}

export async function createFullDatabase(startDate?: string) {
  const database = await createTestDatabase();
  seedEveryTable(database, startDate);
  return database;
}

export function exportText(database: Database) {
  return JSON.stringify(
    buildBackup(
      database,
      { language: "en", themeMode: "system" },
      parseTime(SAMPLE_TIME),
    ),
  );
}

export function importText(database: Database, text: string) {
  applyBackup(database, decodeBackup(text, BACKUP_DATE));
}

/** Every row of every table, read without the export's code. JSON text is parsed. */
export function dumpTables(database: Database) {
  const tables = database.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return Object.fromEntries(
    tables.map(({ name }) => [
      name,
      database
        .selectRows<{ json?: string }>(`SELECT * FROM ${name} ORDER BY 1, 2`)
        .map((row) =>
          row.json ? { ...row, json: JSON.parse(row.json) } : row,
        ),
    ]),
  );
}
