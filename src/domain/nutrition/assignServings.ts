import type {
  Dish,
  FoodSlot,
  MealChoice,
  MealSettings,
  Serving,
} from "../../models/nutrition";
import type { LocalDate } from "../../models/time";
import { sumBy } from "../numbers";
import { countDaysBetween } from "../time/localDate";
import { composeMeal } from "./composeMeal";
import {
  isProteinShake,
  listDensestDishes,
  listMainDishes,
  listVariedDishes,
} from "./mainDishes";
import { findDish, isDishAllowed } from "./menu";
import { getRotationItem, type MenuDay } from "./menuDay";
import { addProteinSides, type Meal } from "./proteinSides";
import { type Nutrients, sumServings } from "./servingTotals";

interface ServingRequest {
  slot: FoodSlot;
  kcal: number;
  choice: MealChoice | null;
}

interface ServingInputs {
  date: LocalDate;
  ageYears: number;
  settings: MealSettings;
  /** The full daily targets, also when `requests` add up to more or less. */
  targets: Nutrients;
  /** In time order: a choice never changes the requests before it. */
  requests: ServingRequest[];
}

/** A day with less than this fraction of its protein target has a shortfall. */
export const MIN_PROTEIN_RATIO = 0.9;

/** Every protein shake recipe has 30 g of protein at this energy. */
const PROTEIN_SHAKE_KCAL = 240;
const SHAKE_SUBSTITUTE_SHARE = 0.1;

/** The part of `dailyKcal` that is allocated to the shake or its substitute. */
export function getShakeKcal(
  ageYears: number,
  { excludedTags }: MealSettings,
  dailyKcal: number,
): number {
  return listMainDishes("shake", { ageYears, excludedTags }).some(
    isProteinShake,
  )
    ? PROTEIN_SHAKE_KCAL
    : Math.min(
        PROTEIN_SHAKE_KCAL,
        Math.round(dailyKcal * SHAKE_SUBSTITUTE_SHARE),
      );
}

/** Returns one serving for each of `requests`, in the same order. */
export function assignServings({
  date,
  ageYears,
  settings,
  targets,
  requests,
}: ServingInputs): Serving[] {
  const day: MenuDay = {
    ageYears,
    excludedTags: settings.excludedTags,
    dayIndex: countDaysBetween("1970-01-01", date),
    proteinDensity: targets.proteinG / targets.kcal,
  };
  const proteinGoalG = day.proteinDensity * sumBy(requests, ({ kcal }) => kcal);

  let meals = suggestMeals(day, requests, proteinGoalG);

  // Earlier meals may already be eaten, so only later ones compensate for a choice.
  requests.forEach((request, index) => {
    const chosenMeal = createChosenMeal(day, request);
    if (!chosenMeal) return;
    meals[index] = chosenMeal;
    meals = addProteinSides(day, meals, proteinGoalG, index);
  });
  return meals.map(({ serving }) => serving);
}

/** Ignores choices, so that swapping one meal keeps the other main dishes. */
function suggestMeals(
  day: MenuDay,
  requests: ServingRequest[],
  proteinGoalG: number,
): Meal[] {
  function buildMeals(listRotation: (slot: FoodSlot) => Dish[]): Meal[] {
    const meals = requests.map((request, index) => {
      const { slot } = request;
      const earlierCount = requests
        .slice(0, index)
        .filter((earlier) => earlier.slot === slot).length;
      const rotationIndex = Math.floor(day.dayIndex / 2) + earlierCount;
      return createMeal(
        day,
        request,
        getRotationItem(listRotation(slot), rotationIndex, slot),
      );
    });
    return addProteinSides(day, meals, proteinGoalG, 0);
  }
  const buildDenseMeals = (rotationLength: number): Meal[] =>
    buildMeals((slot) => listDensestDishes(day, slot).slice(0, rotationLength));
  const meetsMinimum = (meals: Meal[]): boolean =>
    sumServings(meals).proteinG >= proteinGoalG * MIN_PROTEIN_RATIO;

  const variedMeals = buildMeals((slot) => listVariedDishes(day, slot));
  if (meetsMinimum(variedMeals)) return variedMeals;
  const denseMeals = buildDenseMeals(2);
  if (meetsMinimum(denseMeals)) return denseMeals;
  // A rotation of one dish is used only if it reaches `MIN_PROTEIN_RATIO`.
  const densestMeals = buildDenseMeals(1);
  return meetsMinimum(densestMeals) ? densestMeals : denseMeals;
}

/** Null without a choice, or if the chosen dish is unknown or no longer allowed. */
function createChosenMeal(day: MenuDay, request: ServingRequest): Meal | null {
  const { choice } = request;
  if (!choice) return null;
  if (choice.kind === "restaurant") {
    const { name, kcal, proteinG } = choice;
    return {
      draft: null,
      serving: { portions: [], restaurantDishName: name, kcal, proteinG },
    };
  }
  const dish = findDish(choice.dishId);
  return dish && isDishAllowed(dish, day)
    ? createMeal(day, request, dish)
    : null;
}

function createMeal(
  day: MenuDay,
  { slot, kcal }: ServingRequest,
  mainDish: Dish,
): Meal {
  const draft = { slot, kcal, mainDish, proteinSides: [] };
  return { draft, serving: composeMeal(day, draft) };
}
