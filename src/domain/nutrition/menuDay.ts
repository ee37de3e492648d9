import { FOOD_SLOTS, type FoodSlot } from "../../models/nutrition";
import type { Diet } from "./menu";

/** Everything that the suggestions of one date depend on. */
export interface MenuDay extends Diet {
  /** Days since the Unix epoch. */
  dayIndex: number;
  /** The protein target divided by the calorie target, in grams per kcal. */
  proteinDensity: number;
}

/**
 * Returns the item at `index`, wrapped around and offset by `slot` so that the
 * meals of one day differ. `items` must not be empty.
 */
export function getRotationItem<Item>(
  items: Item[],
  index: number,
  slot: FoodSlot,
): Item {
  return items[Math.abs(index + FOOD_SLOTS.indexOf(slot)) % items.length];
}
