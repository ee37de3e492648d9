import type { DayPlan, FoodItem, PlanInputs } from "../../models/plan";
import type { Goal } from "../../models/profile";
import type { LocalDate, Timestamp } from "../../models/time";
import { type Nutrients, sumServings } from "../nutrition/servingTotals";
import { buildPlanAndNeighbors } from "../plan/buildDayPlan";

/** What the day's targets leave for one meal. */
export interface MealBudget extends Nutrients {
  goal: Goal;
}

export interface BudgetedMeal {
  item: FoodItem;
  budget: MealBudget;
}

/**
 * Lists the meals of the plan of `date` that a restaurant dish can replace. A
 * budget is the target minus every other meal, as eaten if done, else as planned.
 */
export function listBudgetedMeals(
  inputs: PlanInputs,
  date: LocalDate,
): BudgetedMeal[] {
  const plans = buildPlanAndNeighbors(inputs, date);
  const [, currentPlan] = plans;
  const allItems = plans.flatMap(listFoodItems);
  return plans.flatMap((targetPlan) => {
    const dateItems = allItems.filter(
      (item) => item.targetDate === targetPlan.date,
    );
    return dateItems
      .filter(
        (item) => item.type !== "shake" && currentPlan.items.includes(item),
      )
      .map((item) => ({
        item,
        budget: calculateBudget(
          targetPlan,
          dateItems.filter((other) => other !== item),
          inputs.profile.goal,
        ),
      }));
  });
}

/** Returns the meal nearest to `now`, preferring one that is not done. `meals` must not be empty. */
export function findNearestMeal(
  meals: BudgetedMeal[],
  now: Timestamp,
): BudgetedMeal {
  return [...meals].sort(
    ({ item: first }, { item: second }) =>
      Number(first.isDone) - Number(second.isDone) ||
      Math.abs(first.plannedAt - now) - Math.abs(second.plannedAt - now),
  )[0];
}

function listFoodItems(plan: DayPlan): FoodItem[] {
  return plan.items.filter((item) => "serving" in item);
}

function calculateBudget(
  { targets, targetFraction }: DayPlan,
  otherItems: FoodItem[],
  goal: Goal,
): MealBudget {
  const otherTotals = sumServings(otherItems);
  const getRemainder = (nutrient: keyof Nutrients): number =>
    Math.max(
      0,
      Math.round(targets[nutrient] * targetFraction - otherTotals[nutrient]),
    );
  const isDeficitUnsafe = targets.appliedLimits.some(
    (limit) => limit === "minorNoDeficit" || limit === "underweightNoDeficit",
  );
  return {
    kcal: getRemainder("kcal"),
    proteinG: getRemainder("proteinG"),
    goal: isDeficitUnsafe ? "keep" : goal,
  };
}
