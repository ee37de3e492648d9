import type { Dish, FoodSlot, MainDish } from "../../models/nutrition";
import { type Diet, isDishAllowed, MAIN_DISHES } from "./menu";
import type { MenuDay } from "./menuDay";
import { ADULT_AGE_YEARS } from "./targets";

/** With two day parities, four dishes each give eight days without a repeat. */
const MIN_ROTATION_LENGTH = 4;
/** The accepted difference from the ideal protein density, as a fraction of it. */
const DENSITY_TOLERANCE = 0.25;
/** Above 1, because energy sides lower a meal's protein density. */
const MAIN_DENSITY_FACTOR = 1.08;
/** 17% of calories. A lower value would remove meat and fish from a child's menu. */
const MIN_MAIN_DENSITY = 0.0425;
const MEAT_DISHES_PER_VEGETARIAN_DISH = 3;

const COOKED_MEAL_SLOTS: FoodSlot[] = ["lunch", "dinner", "iftar"];
const MORNING_SLOTS: FoodSlot[] = ["breakfast", "suhoor"];
const SNACK_SLOTS: FoodSlot[] = ["snack", "preWorkout"];

export function isProteinShake(dish: Dish): boolean {
  return dish.slots.includes("shake") && dish.minAgeYears >= ADULT_AGE_YEARS;
}

/** The dishes that can be suggested for `slot`. The menu covers every diet. */
export function listMainDishes(slot: FoodSlot, diet: Diet): MainDish[] {
  const dishes = listAllowedDishes([slot], diet);
  if (slot !== "shake") return dishes;
  if (dishes.length === 0) return listAllowedDishes(["snack"], diet);
  return preferDishes(preferDishes(dishes, isProteinShake), (dish) =>
    dish.tags.includes("dairy"),
  );
}

/** The dishes that the user may swap in: those of `slot` and of similar slots. */
export function listSwapDishes(slot: FoodSlot, diet: Diet): MainDish[] {
  const slots = [COOKED_MEAL_SLOTS, MORNING_SLOTS, SNACK_SLOTS].find((group) =>
    group.includes(slot),
  );
  return listAllowedDishes(slots ?? ["shake", "snack"], diet);
}

/** The dishes whose protein density suits `day`, in menu order. */
export function listVariedDishes(day: MenuDay, slot: FoodSlot): MainDish[] {
  const idealDensity = Math.max(
    MIN_MAIN_DENSITY,
    day.proteinDensity * MAIN_DENSITY_FACTOR,
  );
  const getMismatch = (dish: Dish): number =>
    Math.abs(dish.proteinDensity / idealDensity - 1);
  const dishes = listDishesOfDay(day, slot);
  const closestDishes = [...dishes]
    .sort((first, second) => getMismatch(first) - getMismatch(second))
    .slice(0, MIN_ROTATION_LENGTH);
  return limitVegetarianShare(
    dishes.filter(
      (dish) =>
        getMismatch(dish) <= DENSITY_TOLERANCE || closestDishes.includes(dish),
    ),
  );
}

/** The dishes that can be suggested on `day`, most protein per kcal first. */
export function listDensestDishes(day: MenuDay, slot: FoodSlot): MainDish[] {
  return listDishesOfDay(day, slot).sort(
    (first, second) => second.proteinDensity - first.proteinDensity,
  );
}

function listDishesOfDay(day: MenuDay, slot: FoodSlot): MainDish[] {
  const dayParity = Math.abs(day.dayIndex % 2);
  return listMainDishes(slot, day).filter(
    (dish) => dish.dayParity === dayParity,
  );
}

/** Legume dishes outnumber meat dishes at common protein densities. */
function limitVegetarianShare(dishes: MainDish[]): MainDish[] {
  const vegetarianDishes = dishes.filter((dish) => dish.isVegetarian);
  const meatDishCount = dishes.length - vegetarianDishes.length;
  if (meatDishCount < MIN_ROTATION_LENGTH) return dishes;
  const surplusDishes = vegetarianDishes.slice(
    Math.floor(meatDishCount / MEAT_DISHES_PER_VEGETARIAN_DISH),
  );
  return dishes.filter((dish) => !surplusDishes.includes(dish));
}

/** The dishes that satisfy `isPreferred`, or all of them if none does. */
function preferDishes(
  dishes: MainDish[],
  isPreferred: (dish: Dish) => boolean,
): MainDish[] {
  return dishes.some(isPreferred) ? dishes.filter(isPreferred) : dishes;
}

function listAllowedDishes(slots: FoodSlot[], diet: Diet): MainDish[] {
  return MAIN_DISHES.filter(
    (dish) =>
      dish.slots.some((slot) => slots.includes(slot)) &&
      isDishAllowed(dish, diet),
  );
}
