import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { languageAtom } from "../../../atoms/preferences";
import { Screen } from "../../../components/Screen";
import { findDish } from "../../../domain/nutrition/menu";
import { sumKcal, sumProteinG } from "../../../domain/nutrition/portions";
import type { RouteProps } from "../../../models/routes";
import { DishHeader } from "../components/DishHeader";
import { IngredientsSection } from "../components/IngredientsSection";
import { getDishIcon } from "../dishIcon";

export function DishDetailScreen({
  route,
}: RouteProps<"DishDetail">): ReactNode {
  const { t } = useTranslation();
  const language = useAtomValue(languageAtom);
  const { dishId } = route.params;
  const dish = findDish(dishId);
  if (!dish) throw new Error(`Unknown dishId: ${dishId}`);
  const amounts = [{ dish, grams: dish.typicalGrams }];

  return (
    <Screen title={t("meals.dish.title")} testID="dish-detail-screen">
      <DishHeader
        icon={getDishIcon(dish)}
        name={dish.names[language]}
        description={t("meals.dish.typicalPortion")}
        grams={dish.typicalGrams}
        kcal={sumKcal(amounts)}
        proteinG={sumProteinG(amounts)}
      />
      <IngredientsSection amounts={amounts} />
    </Screen>
  );
}
