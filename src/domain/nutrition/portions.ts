import type { Dish } from "../../models/nutrition";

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
  return amounts.reduce(
    (sum, { dish, grams }) => sum + (dish.kcalPer100g * grams) / 100,
    0,
  );
}

export function sumProteinG(amounts: DishAmount[]): number {
  return amounts.reduce(
    (sum, { dish, grams }) => sum + (dish.proteinPer100g * grams) / 100,
    0,
  );
}
