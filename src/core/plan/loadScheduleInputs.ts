import { addDaysToDate } from "../../domain/time/localDate";
import type { ScheduleInputs } from "../../models/schedule";
import type { LocalDate } from "../../models/time";
import type { Database } from "../database/Database";
import { PRAYER_SETTINGS } from "../database/repositories/prayerSettings";
import {
  getSchedule,
  listDateOverrides,
  listLeaves,
} from "../database/repositories/scheduleRepository";
import { getSettings } from "../database/repositories/settingsRepository";

export const SCHEDULE_TABLES = [
  "settings",
  "work_shifts",
  "leaves",
  "date_overrides",
];

/** A plan reads the previous plan, whose wake depends on the three dates before it. */
const LOOKBACK_DAY_COUNT = 5;

/** The result is valid from the day before `date` onwards. */
export function loadScheduleInputs(
  database: Database,
  date: LocalDate,
): ScheduleInputs {
  const startDate = addDaysToDate(date, -LOOKBACK_DAY_COUNT);
  return {
    schedule: getSchedule(database),
    leaves: listLeaves(database, startDate),
    overrides: listDateOverrides(database, startDate),
    prayerSettings: getSettings(database, PRAYER_SETTINGS),
  };
}
