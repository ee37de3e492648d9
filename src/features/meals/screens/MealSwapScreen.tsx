import { useAtomValue } from "jotai";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFoodItem } from "../../../atoms/plan";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { AppButton } from "../../../components/AppButton";
import { Screen } from "../../../components/Screen";
import { saveMealChoice } from "../../../core/database/repositories/planRepository";
import { getPlanItemTitle } from "../../../core/i18n/planItemText";
import { listSwapDishes } from "../../../domain/nutrition/mainDishes";
import type { MealChoice } from "../../../models/nutrition";
import type { RouteProps } from "../../../models/routes";
import { dietAtom } from "../atoms";
import { DishList } from "../components/DishList";
import { MissingMealScreen } from "../components/MissingMealScreen";
import { useMealChoice } from "../hooks/useMealChoice";

export function MealSwapScreen({
  navigation,
  route: { params },
}: RouteProps<"MealSwap">): ReactNode {
  const { t } = useTranslation();
  const diet = useAtomValue(dietAtom);
  const writeDatabase = useWriteDatabase();
  const item = useFoodItem(params);
  const currentChoice = useMealChoice(params);
  const slot = item?.slot;
  const dishes = useMemo(
    () => (slot ? listSwapDishes(slot, diet) : []),
    [diet, slot],
  );
  if (!item) return <MissingMealScreen />;

  function saveChoice(choice: MealChoice | null): void {
    const { date, itemId } = params;
    const isSaved = writeDatabase(
      (database) => saveMealChoice(database, date, itemId, choice),
      {
        message: t("meals.swap.done"),
        undo: (database) =>
          saveMealChoice(database, date, itemId, currentChoice),
      },
    );
    if (isSaved) navigation.goBack();
  }

  return (
    <Screen
      kind="editor"
      title={t("meals.swap.title")}
      subtitle={getPlanItemTitle(item, t)}
      scrolls={false}
      footer={
        currentChoice && (
          <AppButton
            label={t("meals.swap.restore")}
            variant="tonal"
            onPress={() => saveChoice(null)}
            testID="restore-dish"
          />
        )
      }
      testID="meal-swap-screen"
    >
      <DishList
        dishes={dishes}
        selectedDishId={item.serving.portions.at(0)?.dishId ?? null}
        onSelect={(dish) => saveChoice({ kind: "dish", dishId: dish.id })}
      />
    </Screen>
  );
}
