import { usePlan } from "../../../atoms/plan";
import type { FoodItem } from "../../../models/plan";
import type { MealReference } from "../../../models/routes/meals";

/** Null if the plan no longer has the meal, e.g. after lateness dropped it. */
export function useFoodItem({ date, itemId }: MealReference): FoodItem | null {
  const item = usePlan(date)?.items.find(({ id }) => id === itemId);
  return item && "slot" in item ? item : null;
}
