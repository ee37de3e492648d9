import type { Diet } from "./menu";

/** Everything that the suggestions of one date depend on. */
export interface MenuDay extends Diet {
  /** Days since the Unix epoch. */
  dayIndex: number;
  kcalTarget: number;
  /** The protein target divided by the calorie target, in grams per kcal. */
  proteinDensity: number;
}

/** Wraps `index` around `items`. Undefined when `items` is empty. */
export function getCyclicItem<Item>(
  items: Item[],
  index: number,
): Item | undefined {
  return items[index % items.length];
}
