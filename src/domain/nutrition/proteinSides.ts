import type { Dish, Serving } from "../../models/nutrition";
import { clampNumber } from "../numbers";
import { composeMeal, type MealDraft } from "./composeMeal";
import { getRotationItem, type MenuDay } from "./menuDay";
import {
  calculateGrams,
  type DishAmount,
  roundGrams,
  sumKcal,
} from "./portions";
import { sumServings } from "./servingTotals";
import { hasCommonTag, listSideDishes } from "./sideDishes";
import { ADULT_AGE_YEARS } from "./targets";

export interface Meal {
  /** Null for a restaurant dish, which cannot be adjusted. */
  draft: MealDraft | null;
  serving: Serving;
}

/** `varied` rotates and uses a side once a day. `densest` maximizes protein. */
type SideStrategy = "varied" | "densest";

/** Above `MIN_PROTEIN_RATIO` by a margin for rounding. */
const SUFFICIENT_PROTEIN_RATIO = 0.92;
const MAX_SIDES_PER_MEAL = 2;
const VARIED_OPTION_COUNT = 3;
const MAX_SIDE_KCAL_SHARE = 0.5;
/** A side must have this multiple of the main dish's protein density. */
const MIN_DENSITY_GAIN = 1.15;

/**
 * Replaces part of the main dishes with lean sides until `meals` reach
 * `goalG`. Calories stay the same, and so do the meals before `firstIndex`.
 */
export function addProteinSides(
  day: MenuDay,
  meals: Meal[],
  goalG: number,
  firstIndex: number,
): Meal[] {
  const variedMeals = applyStrategy("varied", day, meals, goalG, firstIndex);
  if (hasEnoughProtein(variedMeals, goalG)) return variedMeals;
  const densestMeals = applyStrategy("densest", day, meals, goalG, firstIndex);
  return sumMealProteinG(densestMeals) > sumMealProteinG(variedMeals)
    ? densestMeals
    : variedMeals;
}

function applyStrategy(
  strategy: SideStrategy,
  day: MenuDay,
  initialMeals: Meal[],
  goalG: number,
  firstIndex: number,
): Meal[] {
  const meals = [...initialMeals];
  const getDeficitG = (index: number): number =>
    meals[index].serving.kcal * day.proteinDensity -
    meals[index].serving.proteinG;
  const indices = [...meals.keys()].slice(firstIndex);

  for (let sideCount = 0; sideCount < MAX_SIDES_PER_MEAL; sideCount++) {
    indices.sort((first, second) => getDeficitG(second) - getDeficitG(first));
    for (const index of indices) {
      if (hasEnoughProtein(meals, goalG)) return meals;
      const { draft } = meals[index];
      if (!draft || draft.proteinSides.length > sideCount) continue;
      const options = listSideOptions(
        day,
        draft,
        goalG - sumMealProteinG(meals),
      ).filter(
        ({ dish }) =>
          strategy === "densest" || addsVariety(dish, draft.mainDish, meals),
      );
      if (options.length === 0) continue;
      const side =
        strategy === "densest"
          ? options[0]
          : getRotationItem(
              options.slice(0, VARIED_OPTION_COUNT),
              day.dayIndex,
              draft.slot,
            );
      const nextDraft = {
        ...draft,
        proteinSides: [...draft.proteinSides, side],
      };
      meals[index] = { draft: nextDraft, serving: composeMeal(day, nextDraft) };
    }
  }
  return meals;
}

/** The sides that fit `draft`, densest first, each sized to add up to `missingG`. */
function listSideOptions(
  day: MenuDay,
  { slot, kcal, mainDish, proteinSides }: MealDraft,
  missingG: number,
): DishAmount[] {
  const availableKcal = kcal * MAX_SIDE_KCAL_SHARE - sumKcal(proteinSides);
  const mealDishes = [mainDish, ...proteinSides.map(({ dish }) => dish)];
  return listSideDishes("protein", slot, mealDishes, day)
    .filter(
      (dish) =>
        dish.proteinDensity >= mainDish.proteinDensity * MIN_DENSITY_GAIN,
    )
    .sort((first, second) => second.proteinDensity - first.proteinDensity)
    .flatMap((dish) => {
      const minGrams = dish.typicalGrams / 2;
      const maxGrams = Math.min(
        dish.maxGrams,
        calculateGrams(dish, availableKcal),
      );
      if (maxGrams < minGrams) return [];
      const neededGrams = calculateGrams(
        dish,
        missingG / (dish.proteinDensity - mainDish.proteinDensity),
      );
      return {
        dish,
        grams: roundGrams(clampNumber(neededGrams, minGrams, maxGrams)),
      };
    });
}

/** False for protein powder, a side already served, or e.g. yogurt beside porridge. */
function addsVariety(side: Dish, mainDish: Dish, meals: Meal[]): boolean {
  if (side.minAgeYears >= ADULT_AGE_YEARS) return false;
  if (side.isVegetarian && hasCommonTag(side, mainDish)) return false;
  return meals.every(({ serving }) =>
    serving.portions.every(({ dishId }) => dishId !== side.id),
  );
}

function hasEnoughProtein(meals: Meal[], goalG: number): boolean {
  return sumMealProteinG(meals) >= goalG * SUFFICIENT_PROTEIN_RATIO;
}

function sumMealProteinG(meals: Meal[]): number {
  return sumServings(meals).proteinG;
}
