import { EMPTY_SCHEDULE } from "../../../domain/schedule/defaults";
import type { Schedule, WorkShift } from "../../../models/schedule";
import type { Database } from "../Database";
import {
  getSettings,
  type SettingsGroup,
  updateSettings,
} from "./settingsRepository";

const SCHEDULE_SETTINGS: SettingsGroup<Omit<Schedule, "shifts">> = {
  name: "schedule",
  defaults: EMPTY_SCHEDULE,
};

export function getSchedule(database: Database): Schedule {
  return {
    ...getSettings(database, SCHEDULE_SETTINGS),
    shifts: database.selectRows<WorkShift>(
      "SELECT * FROM work_shifts ORDER BY id",
    ),
  };
}

export function saveSchedule(
  database: Database,
  { shifts, ...settings }: Schedule,
): void {
  database.runInTransaction(() => {
    const shiftIds = shifts.map((shift) => shift.id);
    const placeholders = shiftIds.map(() => "?").join(", ");
    database.deleteRows("work_shifts", `id NOT IN (${placeholders})`, shiftIds);
    for (const shift of shifts) database.upsertRow("work_shifts", shift);
    updateSettings(database, SCHEDULE_SETTINGS, settings);
  });
}
