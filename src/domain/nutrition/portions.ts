import type { Dish } from "../../models/nutrition";
import { sumBy } from "../numbers";

export const MAX_DISH_GRAMS = 600;

export interface DishAmount {
  dish: Dish;
  grams: number;
}

export function calculateGrams(dish: Dish, kcal: number): number {
  return (kcal / dish.kcalPer100g) * 100;
}

/** Rounds to 5 g, or to 1 g where a 5 g step would distort a small portion. */
export function roundGrams(grams: number): number {
  const step = grams < 50 ? 1 : 5;
  return Math.round(grams / step) * step;
}

export function sumKcal(amounts: DishAmount[]): number {
  return sumBy(amounts, ({ dish, grams }) => (dish.kcalPer100g * grams) / 100);
}

export function sumProteinG(amounts: DishAmount[]): number {
  return sumBy(
    amounts,
    ({ dish, grams }) => (dish.proteinPer100g * grams) / 100,
  );
}
