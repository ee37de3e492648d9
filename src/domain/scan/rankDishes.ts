import type { Goal } from "../../models/profile";
import type { ScannedDish } from "../../models/scan";
import type { MealBudget } from "./mealBudget";

export interface RankedDish extends ScannedDish {
  fit: "within" | "over" | "under";
  /** Positive when the dish exceeds the budget. */
  kcalDifference: number;
}

const PENALTY_WEIGHTS_BY_GOAL: Record<Goal, { over: number; under: number }> = {
  lose: { over: 3, under: 0.5 },
  keep: { over: 1.5, under: 1 },
  gain: { over: 0.5, under: 2 },
};

/** Lower bounds of the divisors, so that an exhausted budget still orders dishes. */
const MIN_REFERENCE_KCAL = 200;
const MIN_REFERENCE_PROTEIN_G = 20;

const FIT_TOLERANCE_RATIO = 0.15;

/** Returns `dishes` by ascending penalty. Equal penalties keep the menu's order. */
export function rankDishes(
  dishes: ScannedDish[],
  budget: MealBudget,
): RankedDish[] {
  return dishes
    .map((dish) => scoreDish(dish, budget))
    .sort((first, second) => first.penalty - second.penalty)
    .map(({ dish }) => dish);
}

function scoreDish(
  dish: ScannedDish,
  budget: MealBudget,
): { dish: RankedDish; penalty: number } {
  const kcalDifference = dish.kcal - budget.kcal;
  const direction = kcalDifference > 0 ? "over" : "under";
  const kcalErrorRatio =
    Math.abs(kcalDifference) / Math.max(budget.kcal, MIN_REFERENCE_KCAL);
  const proteinShortfallRatio =
    Math.max(0, budget.proteinG - dish.protein) /
    Math.max(budget.proteinG, MIN_REFERENCE_PROTEIN_G);
  const fit = kcalErrorRatio <= FIT_TOLERANCE_RATIO ? "within" : direction;
  return {
    dish: { ...dish, fit, kcalDifference },
    penalty:
      PENALTY_WEIGHTS_BY_GOAL[budget.goal][direction] * kcalErrorRatio +
      proteinShortfallRatio,
  };
}
