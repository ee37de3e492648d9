import type {
  Dish,
  FoodSlot,
  SideDish,
  SideKind,
} from "../../models/nutrition";
import { type Diet, isDishAllowed, SIDE_DISHES } from "./menu";

/** The allowed sides of `kind` that suit `mealDishes`, main dish first. */
export function listSideDishes(
  kind: SideKind,
  slot: FoodSlot,
  mealDishes: Dish[],
  diet: Diet,
): SideDish[] {
  return SIDE_DISHES.filter(
    (side) =>
      side.kind === kind &&
      side.slots.includes(slot) &&
      isDishAllowed(side, diet) &&
      isSideCompatible(side, mealDishes),
  );
}

export function hasCommonTag(first: Dish, second: Dish): boolean {
  return first.tags.some((tag) => second.tags.includes(tag));
}

/** Meat and starch extend what the meal already has. Other sides add a new food. */
function isSideCompatible(side: SideDish, mealDishes: Dish[]): boolean {
  if (mealDishes.includes(side)) return false;
  const sharesTag = mealDishes.some((dish) => hasCommonTag(dish, side));
  if (!side.isVegetarian) {
    return sharesTag || mealDishes.every((dish) => dish.isVegetarian);
  }
  if (sharesTag && (side.kind === "dairy" || side.kind === "nuts"))
    return false;
  const [definingIngredientId] = Object.keys(side.gramsByIngredient);
  const sharesIngredient = (dish: Dish): boolean =>
    definingIngredientId in dish.gramsByIngredient;
  return side.kind === "starch"
    ? sharesIngredient(mealDishes[0])
    : !mealDishes.some(sharesIngredient);
}
