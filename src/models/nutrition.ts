import type { Language } from "./preferences";
import type { LocalDate, LocalTime, Weekday } from "./time";

export const MEAL_SLOTS = ["breakfast", "lunch", "snack", "dinner"] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

export const FOOD_SLOTS = [
  ...MEAL_SLOTS,
  "preWorkout",
  "shake",
  "suhoor",
  "iftar",
] as const;
export type FoodSlot = (typeof FOOD_SLOTS)[number];

/** A vegetarian dish has none of these. */
export const MEAT_TAGS = ["redMeat", "poultry", "fish", "shellfish"] as const;

/** Everything that a user can exclude. */
export const FOOD_TAGS = [
  ...MEAT_TAGS,
  "dairy",
  "egg",
  "gluten",
  "treeNuts",
  "peanuts",
  "sesame",
  "soy",
  "lupin",
  "fava",
] as const;
export type FoodTag = (typeof FOOD_TAGS)[number];

export type SafetyLimit =
  | "minorNoDeficit"
  | "underweightNoDeficit"
  | "deficitFloor"
  | "minimumKcal"
  | "proteinCap"
  | "waterCap";

export interface NutritionTargets {
  kcal: number;
  proteinG: number;
  waterMl: number;
  /** Null under 18 years. */
  idealWeightKg: number | null;
  /** The limits that changed a figure. The user is told of each. */
  appliedLimits: SafetyLimit[];
}

export interface MealSettings {
  /** Minutes from waking to each meal, so that meals follow any shift. */
  offsetMinBySlot: Record<MealSlot, number>;
  excludedTags: FoodTag[];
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

export interface Ingredient {
  names: Record<Language, string>;
  /** NDB number in USDA Standard Reference 28, the source of both values. */
  usdaId: string;
  kcalPer100g: number;
  proteinPer100g: number;
  tags: FoodTag[];
  /** 5 for whole nuts and seeds, a choking hazard; 18 for protein powder. */
  minAgeYears?: number;
}

export interface Recipe {
  /** Stored in plans, so it never changes. */
  id: string;
  names: Record<Language, string>;
  slots: FoodSlot[];
  /** The largest realistic portion. */
  maxGrams: number;
  /** One typical portion. The defining ingredient comes first. */
  gramsByIngredient: Record<string, number>;
}

/** A recipe with the values derived from its ingredients. */
export interface Dish extends Recipe {
  typicalGrams: number;
  kcalPer100g: number;
  proteinPer100g: number;
  /** Grams of protein per kcal. */
  proteinDensity: number;
  tags: FoodTag[];
  isVegetarian: boolean;
  minAgeYears: number;
}

export interface MainDish extends Dish {
  /** Suggested only on days with this parity, so never on consecutive days. */
  dayParity: number;
}

export type SideKind =
  | "salad"
  | "soup"
  | "dairy"
  | "fruit"
  | "driedFruit"
  | "starch"
  | "nuts"
  | "protein";

export interface SideDish extends Dish {
  kind: SideKind;
}

export interface WeightEntry {
  date: LocalDate;
  weightKg: number;
}
