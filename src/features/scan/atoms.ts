import { createQueryAtom } from "../../atoms/database";
import { currentPlanAtom } from "../../atoms/plan";
import { loadPlanInputs, PLAN_TABLES } from "../../core/plan/loadPlanInputs";
import {
  type BudgetedMeal,
  listBudgetedMeals,
} from "../../domain/scan/mealBudget";
import type { LocalDate } from "../../models/time";

export interface ReplaceableMeals {
  planDate: LocalDate;
  meals: BudgetedMeal[];
}

/** The meals of the current plan. Null when there is no profile. */
export const replaceableMealsAtom = createQueryAtom(
  PLAN_TABLES,
  (database, get): ReplaceableMeals | null => {
    const planDate = get(currentPlanAtom)?.date;
    if (!planDate) return null;
    const inputs = loadPlanInputs(database, planDate);
    return inputs && { planDate, meals: listBudgetedMeals(inputs, planDate) };
  },
);
