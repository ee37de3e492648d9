import { addDaysToDate } from "../../domain/time/localDate";
import type { PlanInputs } from "../../models/plan";
import type { LocalDate } from "../../models/time";
import type { Database } from "../database/Database";
import { MEAL_SETTINGS } from "../database/repositories/mealSettings";
import { getAdjustmentsByDate } from "../database/repositories/planRepository";
import { getProfile } from "../database/repositories/profileRepository";
import { getSettings } from "../database/repositories/settingsRepository";
import { getOpenSleep } from "../database/repositories/sleepRepository";
import { listWorkouts } from "../database/repositories/workoutRepository";
import { loadScheduleInputs, SCHEDULE_TABLES } from "./loadScheduleInputs";

/** Every table that `loadPlanInputs` reads. */
export const PLAN_TABLES: readonly string[] = [
  ...SCHEDULE_TABLES,
  "profile",
  "workouts",
  "open_sleep",
  "plan_days",
  "lateness_entries",
  "done_items",
  "meal_choices",
];

const ADJUSTMENT_DAY_COUNT = 60;

/**
 * Returns null when there is no profile. The result is valid from the day
 * before `date` onwards, with the adjustments of `ADJUSTMENT_DAY_COUNT` days.
 */
export function loadPlanInputs(
  database: Database,
  date: LocalDate,
): PlanInputs | null {
  const profile = getProfile(database);
  if (!profile) return null;
  return {
    ...loadScheduleInputs(database, date),
    profile,
    mealSettings: getSettings(database, MEAL_SETTINGS),
    workouts: listWorkouts(database),
    openSleep: getOpenSleep(database),
    adjustmentsByDate: getAdjustmentsByDate(database, {
      startDate: addDaysToDate(date, -2),
      endDate: addDaysToDate(date, ADJUSTMENT_DAY_COUNT),
    }),
  };
}
