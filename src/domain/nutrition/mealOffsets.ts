import type { LocalTime } from "../../models/time";
import { wrapIndex } from "../numbers";
import { fromMinuteOfDay, toMinuteOfDay } from "../time/localTime";
import { MINUTES_PER_DAY } from "../time/units";

export const MAX_MEAL_OFFSET_MIN = 16 * 60;

/** Minutes from `wakeTime` to `mealTime`, or null outside the waking hours. */
export function calculateMealOffset(
  wakeTime: LocalTime,
  mealTime: LocalTime,
): number | null {
  const offsetMin = wrapIndex(
    toMinuteOfDay(mealTime) - toMinuteOfDay(wakeTime),
    MINUTES_PER_DAY,
  );
  return offsetMin <= MAX_MEAL_OFFSET_MIN ? offsetMin : null;
}

export function calculateMealTime(
  wakeTime: LocalTime,
  offsetMin: number,
): LocalTime {
  return fromMinuteOfDay(toMinuteOfDay(wakeTime) + offsetMin);
}
