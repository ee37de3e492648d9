import type { LocalTime } from "../../models/time";
import { wrapIndex } from "../numbers";
import { fromMinuteOfDay, getMinuteOfDay } from "../time/localTime";
import { DAY_MIN } from "../time/units";

export const MAX_MEAL_OFFSET_MIN = 16 * 60;

/** Minutes from `wakeTime` to `mealTime`, or null outside the waking hours. */
export function calculateMealOffset(
  wakeTime: LocalTime,
  mealTime: LocalTime,
): number | null {
  const offsetMin = wrapIndex(
    getMinuteOfDay(mealTime) - getMinuteOfDay(wakeTime),
    DAY_MIN,
  );
  return offsetMin <= MAX_MEAL_OFFSET_MIN ? offsetMin : null;
}

export function calculateMealTime(
  wakeTime: LocalTime,
  offsetMin: number,
): LocalTime {
  return fromMinuteOfDay(getMinuteOfDay(wakeTime) + offsetMin);
}
