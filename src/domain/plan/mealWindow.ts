import { addDaysToDate } from "../time/localDate";
import { HOUR_MS } from "../time/units";
import type { DayOutline } from "./dayOutline";
import type { MealWindow } from "./fitMeals";
import { MEAL_SPACING_MS, MEAL_TO_BED_MS } from "./mealRules";
import type { PlanContext } from "./planContext";
import { getWorkoutMealGap } from "./workoutSessions";

const MEAL_TO_NAP_MS = HOUR_MS;

/** Returns the waking time that is clear of bed, nap, workouts, Iftar and Suhoor. */
export function getMealWindow(
  { getFast }: PlanContext,
  { date, wakeAt, nap, sessions, sleep }: DayOutline,
): MealWindow {
  const lastFast = getFast(date) ?? getFast(addDaysToDate(date, -1));
  const nextFast =
    getFast(addDaysToDate(date, 1)) ?? getFast(addDaysToDate(date, 2));
  const napGaps = nap
    ? [{ startsAt: nap.startsAt - MEAL_TO_NAP_MS, endsAt: nap.endsAt }]
    : [];
  return {
    earliestAt: Math.max(
      wakeAt,
      (lastFast?.endsAt ?? -Infinity) + MEAL_SPACING_MS,
    ),
    latestAt: Math.min(
      sleep.bedAt - MEAL_TO_BED_MS,
      (nextFast?.suhoorAt ?? Infinity) - MEAL_SPACING_MS,
    ),
    gaps: [...napGaps, ...sessions.map(getWorkoutMealGap)],
  };
}
