import { useTranslation } from "react-i18next";

import { useFoodItem } from "../../../atoms/plan";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import {
  getMealChoice,
  saveMealChoice,
  setItemDone,
} from "../../../core/database/repositories/planRepository";
import { getPlanItemTitle } from "../../../core/i18n/planItemText";
import type { MealChoice } from "../../../models/nutrition";
import type { FoodItem } from "../../../models/plan";
import type { ScannedDish } from "../../../models/scan";
import type { LocalDate } from "../../../models/time";

interface DishLog {
  loggedDishName: string | null;
  /** Replaces the meal with `dish` and marks it done, with undo. */
  logDish: (dish: ScannedDish) => void;
}

/** Follows `meal` in the plan of `date`, so that undo restores its latest state. */
export function useDishLog(date: LocalDate, meal: FoodItem): DishLog {
  const { t } = useTranslation();
  const writeDatabase = useWriteDatabase();
  const item = useFoodItem({ date, itemId: meal.id }) ?? meal;

  function logDish({ name, kcal, protein: proteinG }: ScannedDish): void {
    const serving = { portions: [], restaurantDishName: name, kcal, proteinG };
    let previousChoice: MealChoice | null = null;
    writeDatabase(
      (database) => {
        previousChoice = getMealChoice(database, date, item.id);
        saveMealChoice(database, date, item.id, {
          kind: "restaurant",
          name,
          kcal,
          proteinG,
        });
        setItemDone(database, date, { ...item, serving }, true);
      },
      {
        message: t("scan.dishes.loggedAs", { meal: getPlanItemTitle(item, t) }),
        undo(database) {
          saveMealChoice(database, date, item.id, previousChoice);
          setItemDone(database, date, item, item.isDone);
        },
      },
    );
  }

  return {
    loggedDishName: item.isDone ? item.serving.restaurantDishName : null,
    logDish,
  };
}
