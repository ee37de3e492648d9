import {
  MEAL_SLOTS,
  type MealSettings,
  type MealSlot,
} from "../../models/nutrition";
import type { Interval } from "../../models/schedule";
import type { Timestamp } from "../../models/time";
import { HOUR_MS, MINUTE_MS } from "../time/units";
import { MEAL_TO_BED_MS } from "./mealRules";
import type { WakingDay } from "./wakingDay";

export interface PreferredMeal {
  slot: MealSlot;
  /** The time before workouts, sleep and spacing move it. */
  preferredAt: Timestamp;
}

const EXTRA_SNACK_INTERVAL_MS = 4 * HOUR_MS;

/** Lists the meals of a date without a fast, in time order. */
export function listPreferredMeals(
  settings: MealSettings,
  { wakeAt, nap, isTransition }: WakingDay,
  bedAt: Timestamp,
): PreferredMeal[] {
  if (isTransition) {
    return listAwakeIntervals(wakeAt, nap, bedAt).flatMap((interval) =>
      fillInterval(settings, interval),
    );
  }
  const meals = listMealsFromWake(settings, wakeAt);
  if (!nap) return meals;

  // The meals that the nap displaces count their offsets from its end.
  const earlierMeals = meals.filter(
    (meal) => meal.preferredAt <= nap.startsAt - MEAL_TO_BED_MS,
  );
  const timesAfterNap = listMealsFromWake(settings, nap.endsAt);
  const laterMeals = meals
    .slice(earlierMeals.length)
    .map(({ slot }, index) => ({ ...timesAfterNap[index], slot }));
  return [...earlierMeals, ...laterMeals];
}

export function listAwakeIntervals(
  wakeAt: Timestamp,
  nap: Interval | null,
  bedAt: Timestamp,
): Interval[] {
  return nap
    ? [
        { startsAt: wakeAt, endsAt: nap.startsAt },
        { startsAt: nap.endsAt, endsAt: bedAt },
      ]
    : [{ startsAt: wakeAt, endsAt: bedAt }];
}

function listMealsFromWake(
  { offsetMinBySlot }: MealSettings,
  wakeAt: Timestamp,
): PreferredMeal[] {
  return MEAL_SLOTS.map((slot) => ({
    slot,
    preferredAt: wakeAt + offsetMinBySlot[slot] * MINUTE_MS,
  })).sort((first, second) => first.preferredAt - second.preferredAt);
}

/** Keeps the meals that fit, at least one, and adds snacks to an interval that outlasts them. */
function fillInterval(
  settings: MealSettings,
  interval: Interval,
): PreferredMeal[] {
  const latestAt = interval.endsAt - MEAL_TO_BED_MS;
  const meals = listMealsFromWake(settings, interval.startsAt);
  let snackAt = meals[meals.length - 1].preferredAt + EXTRA_SNACK_INTERVAL_MS;
  for (; snackAt <= latestAt; snackAt += EXTRA_SNACK_INTERVAL_MS) {
    meals.push({ slot: "snack", preferredAt: snackAt });
  }
  return meals.filter(
    (meal, index) => index === 0 || meal.preferredAt <= latestAt,
  );
}
