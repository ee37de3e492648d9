import type { LocalTime, Weekday } from "./time";

export const MEAL_SLOTS = ["breakfast", "lunch", "snack", "dinner"] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

export type FoodSlot = MealSlot | "preWorkout" | "shake" | "suhoor" | "iftar";

export interface NutritionTargets {
  kcal: number;
  proteinG: number;
  waterMl: number;
  /** Null under 18 years. */
  idealWeightKg: number | null;
}

export interface MealSettings {
  /** Minutes from waking to each meal, so that meals follow any shift. */
  offsetMinBySlot: Record<MealSlot, number>;
  weighInWeekday: Weekday;
  /** Null selects the wake time of that day. */
  weighInTime: LocalTime | null;
  /** Null selects the default: on from 18 years. */
  isWeighInOn: boolean | null;
}

/** What the user put in place of the suggested dish. */
export type MealChoice =
  | { kind: "dish"; dishId: string }
  | { kind: "restaurant"; name: string; kcal: number; proteinG: number };

export interface Portion {
  dishId: string;
  grams: number;
}

export interface Serving {
  /** The main dish, then its sides. Empty for a restaurant dish. */
  portions: Portion[];
  restaurantDishName: string | null;
  kcal: number;
  proteinG: number;
}
