import {
  type Dish,
  FOOD_TAGS,
  type FoodTag,
  type Ingredient,
  type MainDish,
  MEAT_TAGS,
  type Recipe,
  type SideDish,
} from "../../models/nutrition";
import ingredientsJson from "./data/ingredients.json";
import mainDishesJson from "./data/mainDishes.json";
import sideDishesJson from "./data/sideDishes.json";

/** What decides whether a user may be served a dish. */
export interface Diet {
  ageYears: number;
  excludedTags: FoodTag[];
}

interface IngredientAmount {
  ingredient: Ingredient;
  grams: number;
}

// TypeScript widens the strings of a JSON module. The menu tests check them.
const INGREDIENTS = ingredientsJson as Record<string, Ingredient>;
const MAIN_RECIPES = mainDishesJson as unknown as (Recipe &
  Pick<MainDish, "dayParity">)[];
const SIDE_RECIPES = sideDishesJson as unknown as (Recipe &
  Pick<SideDish, "kind">)[];

export const MAIN_DISHES: MainDish[] = MAIN_RECIPES.map(deriveDish);
export const SIDE_DISHES: SideDish[] = SIDE_RECIPES.map(deriveDish);
export const DISHES: Dish[] = [...MAIN_DISHES, ...SIDE_DISHES];

const DISHES_BY_ID = new Map(DISHES.map((dish) => [dish.id, dish]));

/** Null for an unknown `dishId`, which an imported plan can contain. */
export function findDish(dishId: string): Dish | null {
  return DISHES_BY_ID.get(dishId) ?? null;
}

export function isDishAllowed(dish: Dish, diet: Diet): boolean {
  if (diet.ageYears < dish.minAgeYears) return false;
  return !dish.tags.some((tag) => diet.excludedTags.includes(tag));
}

/** The ingredients of `scale` typical portions. */
export function listIngredients(recipe: Recipe, scale = 1): IngredientAmount[] {
  return Object.entries(recipe.gramsByIngredient).map(([id, grams]) => ({
    ingredient: INGREDIENTS[id],
    grams: grams * scale,
  }));
}

function deriveDish<Source extends Recipe>(recipe: Source): Source & Dish {
  const amounts = listIngredients(recipe);
  const tags = new Set(amounts.flatMap(({ ingredient }) => ingredient.tags));
  let typicalGrams = 0;
  let kcal = 0;
  let proteinG = 0;
  for (const { ingredient, grams } of amounts) {
    typicalGrams += grams;
    kcal += (ingredient.kcalPer100g * grams) / 100;
    proteinG += (ingredient.proteinPer100g * grams) / 100;
  }
  return {
    ...recipe,
    typicalGrams,
    kcalPer100g: (kcal / typicalGrams) * 100,
    proteinPer100g: (proteinG / typicalGrams) * 100,
    proteinDensity: proteinG / kcal,
    tags: FOOD_TAGS.filter((tag) => tags.has(tag)),
    isVegetarian: !MEAT_TAGS.some((tag) => tags.has(tag)),
    minAgeYears: Math.max(
      ...amounts.map(({ ingredient }) => ingredient.minAgeYears ?? 0),
    ),
  };
}
