import {
  type Dish,
  FOOD_SLOTS,
  type FoodSlot,
  type SideDish,
  type SideKind,
} from "../../models/nutrition";
import { isDishAllowed, SIDE_DISHES } from "./menu";
import { getCyclicItem, type MenuDay } from "./menuDay";
import {
  calculateGrams,
  type DishAmount,
  MAX_DISH_GRAMS,
  roundGrams,
  sumKcal,
} from "./portions";

const SIDE_KINDS: SideKind[] = [
  "soup",
  "salad",
  "dairy",
  "fruit",
  "starch",
  "nuts",
  "driedFruit",
];

export function composeMeal(
  day: MenuDay,
  slot: FoodSlot,
  mainDish: Dish,
  kcal: number,
): DishAmount[] {
  const amounts = [{ dish: mainDish, grams: mainDish.maxGrams }];
  for (const kind of SIDE_KINDS) {
    if (sumKcal(amounts) >= kcal) break;
    const dish = getCyclicItem(
      listSides(day, slot, kind),
      day.dayIndex + FOOD_SLOTS.indexOf(slot),
    );
    if (dish) amounts.push({ dish, grams: dish.maxGrams });
  }
  const scale = Math.max(1, kcal / sumKcal(amounts));
  let remainingKcal = kcal;
  return amounts.map(({ dish, grams }, index) => {
    const limitGrams =
      index === amounts.length - 1
        ? MAX_DISH_GRAMS
        : Math.min(MAX_DISH_GRAMS, grams * scale);
    const amount = {
      dish,
      grams: roundGrams(
        Math.min(limitGrams, calculateGrams(dish, remainingKcal)),
      ),
    };
    remainingKcal -= sumKcal([amount]);
    return amount;
  });
}

function listSides(day: MenuDay, slot: FoodSlot, kind: SideKind): SideDish[] {
  return SIDE_DISHES.filter(
    (dish) =>
      dish.kind === kind &&
      dish.slots.includes(slot) &&
      isDishAllowed(dish, day),
  );
}
