import type { Interval } from "../../models/schedule";
import type { Timestamp } from "../../models/time";
import { MEAL_SPACING_MS } from "./mealRules";
import type { PreferredMeal } from "./preferredMeals";

/** When meals may fall. Both limits, and both bounds of each gap, are allowed times. */
export interface MealWindow {
  earliestAt: Timestamp;
  latestAt: Timestamp;
  gaps: Interval[];
}

export interface FittedMeal extends PreferredMeal {
  plannedAt: Timestamp;
}

/**
 * Moves `meals`, which are in time order, into `window` at `MEAL_SPACING_MS` or more
 * apart. When they do not fit it omits the snacks first, then the last meals.
 */
export function fitMeals(
  meals: PreferredMeal[],
  window: MealWindow,
): FittedMeal[] {
  const fittedMeals = moveEarlier(moveLater(meals, window), window);
  if (fittedMeals.every((meal) => meal.plannedAt >= window.earliestAt))
    return fittedMeals;

  const omittedMeal =
    meals.find((meal) => meal.slot === "snack") ?? meals[meals.length - 1];
  return fitMeals(
    meals.filter((meal) => meal !== omittedMeal),
    window,
  );
}

export function moveAfterGaps(instant: Timestamp, gaps: Interval[]): Timestamp {
  const gap = findGap(instant, gaps);
  return gap ? moveAfterGaps(gap.endsAt, gaps) : instant;
}

function moveBeforeGaps(instant: Timestamp, gaps: Interval[]): Timestamp {
  const gap = findGap(instant, gaps);
  return gap ? moveBeforeGaps(gap.startsAt, gaps) : instant;
}

function findGap(instant: Timestamp, gaps: Interval[]): Interval | undefined {
  return gaps.find((gap) => gap.startsAt < instant && instant < gap.endsAt);
}

function moveLater(meals: PreferredMeal[], window: MealWindow): FittedMeal[] {
  let { earliestAt } = window;
  return meals.map((meal) => {
    const plannedAt = moveAfterGaps(
      Math.max(meal.preferredAt, earliestAt),
      window.gaps,
    );
    earliestAt = plannedAt + MEAL_SPACING_MS;
    return { ...meal, plannedAt };
  });
}

function moveEarlier(meals: FittedMeal[], window: MealWindow): FittedMeal[] {
  let { latestAt } = window;
  return [...meals]
    .reverse()
    .map((meal) => {
      const plannedAt = moveBeforeGaps(
        Math.min(meal.plannedAt, latestAt),
        window.gaps,
      );
      latestAt = plannedAt - MEAL_SPACING_MS;
      return { ...meal, plannedAt };
    })
    .reverse();
}
