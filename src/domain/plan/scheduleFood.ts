import type { MealSlot } from "../../models/nutrition";
import { MINUTE_MS } from "../time/units";
import type { DayOutline } from "./dayOutline";
import { fitMeals, type FittedMeal, type MealWindow } from "./fitMeals";
import { FASTING_SHARE_BY_SLOT, SHARE_BY_SLOT } from "./mealRules";
import { getMealWindow } from "./mealWindow";
import type { Fast, PlanContext } from "./planContext";
import { listPreferredMeals, type PreferredMeal } from "./preferredMeals";
import type { TimedFood } from "./timedFood";
import {
  listIftarShakes,
  listPreWorkoutMeals,
  listShakes,
} from "./workoutFood";

const SNACK_TIME_STEP_MS = 15 * MINUTE_MS;

/** Lists the food that counts toward the targets of `day.date`, in time order. */
export function scheduleFood(
  context: PlanContext,
  day: DayOutline,
): TimedFood[] {
  const fast = context.getFast(day.date);
  const window = getMealWindow(context, day);
  const shareBySlot = fast
    ? { ...SHARE_BY_SLOT, ...FASTING_SHARE_BY_SLOT }
    : SHARE_BY_SLOT;
  const preWorkoutMeals = listPreWorkoutMeals(context, day, shareBySlot.snack);
  const preferredMeals = fast
    ? listEveningSnacks(window)
    : listPreferredMeals(context.inputs.mealSettings, day, day.sleep.bedAt);
  const fittedMeals = fitMeals(
    preferredMeals.filter(
      (meal) => meal.slot !== "snack" || preWorkoutMeals.length === 0,
    ),
    window,
  );
  return [
    ...(fast
      ? [...listFastMeals(fast), ...listIftarShakes(context, fast)]
      : []),
    ...mergePreWorkoutMeals(
      createMeals(fittedMeals, shareBySlot),
      preWorkoutMeals,
    ),
    ...listShakes(context, day),
  ].sort((first, second) => first.plannedAt - second.plannedAt);
}

function listFastMeals(fast: Fast): TimedFood[] {
  return (["suhoor", "iftar"] as const).map((slot) => ({
    id: `${slot}-${fast.date}`,
    type: slot,
    slot,
    plannedAt: slot === "suhoor" ? fast.suhoorAt : fast.endsAt,
    share: FASTING_SHARE_BY_SLOT[slot],
    isTiedToFast: true,
  }));
}

/** The middle of the window leaves room for lateness and divides a night shift evenly. */
function listEveningSnacks({
  earliestAt,
  latestAt,
}: MealWindow): PreferredMeal[] {
  const middleAt = (earliestAt + latestAt) / 2;
  return [
    { slot: "snack", preferredAt: middleAt - (middleAt % SNACK_TIME_STEP_MS) },
  ];
}

/** A slot's first meal has the slot as its id, and later ones `lunch-2` and so on. */
function createMeals(
  fittedMeals: FittedMeal[],
  shareBySlot: Record<MealSlot, number>,
): TimedFood[] {
  return fittedMeals.map((meal, index) => {
    const earlierCount = fittedMeals
      .slice(0, index)
      .filter(({ slot }) => slot === meal.slot).length;
    return {
      ...meal,
      id: earlierCount === 0 ? meal.slot : `${meal.slot}-${earlierCount + 1}`,
      type: "meal",
      share: shareBySlot[meal.slot],
    };
  });
}

/** A main meal at the time of a pre-workout meal becomes that meal. */
function mergePreWorkoutMeals(
  meals: TimedFood[],
  preWorkoutMeals: TimedFood[],
): TimedFood[] {
  const sharesTime = (food: TimedFood, others: TimedFood[]): boolean =>
    others.some((other) => other.plannedAt === food.plannedAt);
  return [
    ...meals.map((meal): TimedFood =>
      sharesTime(meal, preWorkoutMeals)
        ? { ...meal, type: "preWorkout" }
        : meal,
    ),
    ...preWorkoutMeals.filter((meal) => !sharesTime(meal, meals)),
  ];
}
