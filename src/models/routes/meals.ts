import type { WeightEntry } from "../nutrition";
import type { LocalDate } from "../time";

export interface MealReference {
  /** The date of the plan that holds the item. */
  date: LocalDate;
  itemId: string;
}

export type MealsRouteParams = {
  MealDetail: MealReference;
  MealSwap: MealReference;
  DishDetail: { dishId: string };
  MealSettings: { isWeighInOnly: boolean } | undefined;
  /** Without params, it adds an entry. */
  WeightEditor: WeightEntry | undefined;
};
