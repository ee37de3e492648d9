import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/services";
import { Callout } from "../../../components/Callout";
import { IconAction } from "../../../components/IconAction";
import { Screen } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import { findNearestMeal } from "../../../domain/scan/mealBudget";
import { rankDishes } from "../../../domain/scan/rankDishes";
import type { ScannedDish } from "../../../models/scan";
import type { ReplaceableMeals } from "../atoms";
import { useDishLog } from "../hooks/useDishLog";
import { BestDishCard, DishCard } from "./DishCard";
import { MealSelector } from "./MealSelector";

interface MenuFindingsProps {
  dishes: ScannedDish[];
  /** Read once, so that logging a dish does not reorder the list. */
  initialMeals: ReplaceableMeals;
  onScanAgain: () => void;
}

export function MenuFindings({
  dishes,
  initialMeals,
  onScanAgain,
}: MenuFindingsProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [{ planDate, meals }] = useState(initialMeals);
  const [meal, setMeal] = useState(() =>
    findNearestMeal(meals, clock.getTime()),
  );
  const { loggedDishName, logDish } = useDishLog(planDate, meal.item);
  const [bestDish, ...otherDishes] = rankDishes(dishes, meal.budget);

  return (
    <Screen
      title={t("premium.features.menuScan.title")}
      subtitle={t(`scan.dishes.rankedFor.${meal.budget.goal}`)}
      actions={
        <IconAction
          icon="camera-retake-outline"
          label={t("scan.dishes.scanAgain")}
          onPress={onScanAgain}
          testID="scan-again"
        />
      }
      testID="menu-findings-screen"
    >
      <MealSelector meals={meals} selectedMeal={meal} onSelect={setMeal} />
      <BestDishCard
        dish={bestDish}
        isLogged={bestDish.name === loggedDishName}
        onLog={() => logDish(bestDish)}
        testID="scanned-dish-0"
      />
      <Callout
        severity="warning"
        icon="alert-circle-outline"
        message={t("scan.dishes.allergens")}
      />
      {otherDishes.length > 0 && (
        <SectionHeader title={t("scan.dishes.others")} />
      )}
      {otherDishes.map((dish, index) => (
        <DishCard
          key={dish.name}
          dish={dish}
          isLogged={dish.name === loggedDishName}
          onLog={() => logDish(dish)}
          testID={`scanned-dish-${index + 1}`}
        />
      ))}
    </Screen>
  );
}
