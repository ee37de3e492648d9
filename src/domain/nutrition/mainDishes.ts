import type { FoodSlot, MainDish } from "../../models/nutrition";
import { type Diet, isDishAllowed, MAIN_DISHES } from "./menu";
import type { MenuDay } from "./menuDay";

const MIN_ROTATION_LENGTH = 4;

/** The allowed dishes of `slot`. Never empty: the menu covers every diet. */
export function listMainDishes(slot: FoodSlot, diet: Diet): MainDish[] {
  const dishes = MAIN_DISHES.filter(
    (dish) => dish.slots.includes(slot) && isDishAllowed(dish, diet),
  );
  if (slot !== "shake") return dishes;
  const proteinShakes = dishes.filter((dish) => dish.hasSupplement);
  if (proteinShakes.length > 0) return proteinShakes;
  return dishes.length > 0 ? dishes : listMainDishes("snack", diet);
}

/** `occurrenceIndex` counts the earlier meals of `slot` on the same date. */
export function suggestMainDish(
  day: MenuDay,
  slot: FoodSlot,
  occurrenceIndex: number,
): MainDish {
  const getMismatch = (dish: MainDish): number =>
    Math.abs(dish.proteinDensity - day.proteinDensity);
  const dishes = listMainDishes(slot, day)
    .filter((dish) => dish.dayParity === day.dayIndex % 2)
    .sort((first, second) => getMismatch(first) - getMismatch(second));
  const rotation = dishes.slice(
    0,
    Math.max(MIN_ROTATION_LENGTH, dishes.length / 2),
  );
  return rotation[
    (Math.floor(day.dayIndex / 2) + occurrenceIndex) % rotation.length
  ];
}
