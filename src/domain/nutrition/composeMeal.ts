import type { Dish, FoodSlot, Serving, SideKind } from "../../models/nutrition";
import { clampNumber } from "../numbers";
import { SIDE_DISHES } from "./menu";
import { getRotationItem, type MenuDay } from "./menuDay";
import {
  calculateGrams,
  type DishAmount,
  MAX_DISH_GRAMS,
  roundGrams,
  sumKcal,
  sumProteinG,
} from "./portions";
import { listSideDishes } from "./sideDishes";

/** A meal whose dishes are chosen and whose main portion is not yet calculated. */
export interface MealDraft {
  slot: FoodSlot;
  kcal: number;
  mainDish: Dish;
  proteinSides: DishAmount[];
}

/** Up to this fraction of a meal's calories is left out instead of adding a side. */
const KCAL_TOLERANCE = 0.03;
/** The smallest side, as a fraction of its `maxGrams`. */
const MIN_SIDE_SCALE = 0.5;

/** The order in which sides are added once the main dish reaches `maxGrams`. */
const SIDE_KINDS_BY_SLOT: Record<FoodSlot, SideKind[]> = {
  breakfast: ["fruit", "dairy", "nuts", "starch", "driedFruit"],
  lunch: ["salad", "starch", "dairy", "driedFruit", "fruit", "nuts"],
  dinner: ["salad", "starch", "dairy", "nuts", "fruit", "driedFruit"],
  snack: ["fruit", "nuts", "dairy", "driedFruit"],
  preWorkout: ["fruit", "driedFruit", "nuts"],
  shake: [],
  suhoor: ["dairy", "starch", "fruit", "nuts", "driedFruit"],
  iftar: ["soup", "salad", "starch", "nuts", "dairy", "driedFruit", "fruit"],
};

/** The fast is broken with about three dates. */
const IFTAR_FIXED_SIDES: DishAmount[] = SIDE_DISHES.filter(
  (dish) => dish.id === "dates",
).map((dish) => ({ dish, grams: dish.typicalGrams }));

/** Calculates the portions that deliver `draft.kcal`. */
export function composeMeal(day: MenuDay, draft: MealDraft): Serving {
  const fixedSides = [
    ...(draft.slot === "iftar" ? IFTAR_FIXED_SIDES : []),
    ...draft.proteinSides,
  ];
  const [main, ...energySides] = distributeKcal(day, draft, fixedSides);
  const amounts = [main, ...fixedSides, ...energySides];
  return {
    portions: amounts.map(({ dish, grams }) => ({ dishId: dish.id, grams })),
    restaurantDishName: null,
    kcal: Math.round(sumKcal(amounts)),
    proteinG: Math.round(sumProteinG(amounts)),
  };
}

/** Returns the main dish, then the sides for the calories above its cap. */
function distributeKcal(
  day: MenuDay,
  { slot, kcal: mealKcal, mainDish }: MealDraft,
  fixedSides: DishAmount[],
): DishAmount[] {
  const kcal = mealKcal - sumKcal(fixedSides);
  const fullMain = { dish: mainDish, grams: mainDish.maxGrams };
  const missingKcal = kcal - sumKcal([fullMain]);
  const fullSides: DishAmount[] = [];
  const needsAnotherSide = (): boolean =>
    missingKcal - sumKcal(fullSides) > mealKcal * KCAL_TOLERANCE;

  for (const kind of SIDE_KINDS_BY_SLOT[slot]) {
    if (!needsAnotherSide()) break;
    const mealDishes = [fullMain, ...fixedSides, ...fullSides].map(
      ({ dish }) => dish,
    );
    const candidates = listSideDishes(kind, slot, mealDishes, day);
    if (candidates.length === 0) continue;
    const dish = getRotationItem(candidates, day.dayIndex, slot);
    fullSides.push({ dish, grams: dish.maxGrams });
  }
  if (needsAnotherSide())
    return enlargePortions([fullMain, ...fullSides], kcal);

  const sideScale = clampNumber(
    missingKcal / sumKcal(fullSides),
    MIN_SIDE_SCALE,
    1,
  );
  const sides = fullSides.map(({ dish, grams }) => ({
    dish,
    grams: roundGrams(grams * sideScale),
  }));
  const mainGrams = roundGrams(calculateGrams(mainDish, kcal - sumKcal(sides)));
  return [
    { dish: mainDish, grams: Math.min(mainDish.maxGrams, mainGrams) },
    ...sides,
  ];
}

/** Scales `amounts` past their `maxGrams`, when all sides together still fall below `kcal`. */
function enlargePortions(amounts: DishAmount[], kcal: number): DishAmount[] {
  const enlarged = amounts.map((amount) => ({ ...amount }));
  // The largest portions reach `MAX_DISH_GRAMS` first, which raises `scale` for the rest.
  const largestFirst = [...enlarged].sort(
    (first, second) => second.grams - first.grams,
  );
  let remainingKcal = kcal;
  largestFirst.forEach((amount, index) => {
    const scale = remainingKcal / sumKcal(largestFirst.slice(index));
    amount.grams = Math.min(MAX_DISH_GRAMS, roundGrams(amount.grams * scale));
    remainingKcal -= sumKcal([amount]);
  });
  return enlarged;
}
