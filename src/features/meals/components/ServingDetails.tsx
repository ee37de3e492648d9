import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { languageAtom } from "../../../atoms/preferences";
import { sumBy } from "../../../domain/numbers";
import { findDish } from "../../../domain/nutrition/menu";
import type { Serving } from "../../../models/nutrition";
import { useServingTitle } from "../hooks/useServingTitle";
import { DishHeader } from "./DishHeader";
import { IngredientsSection } from "./IngredientsSection";

export function ServingDetails({ serving }: { serving: Serving }): ReactNode {
  const { t } = useTranslation();
  const language = useAtomValue(languageAtom);
  const title = useServingTitle(serving);
  const amounts = serving.portions.flatMap(({ dishId, grams }) => {
    const dish = findDish(dishId);
    return dish ? { dish, grams } : [];
  });
  const sideNames = amounts
    .slice(1)
    .map(({ dish }) => `+ ${dish.names[language]}`);

  return (
    <>
      <DishHeader
        {...title}
        description={
          serving.restaurantDishName === null
            ? sideNames.join(" ")
            : t("meals.detail.restaurant")
        }
        grams={sumBy(serving.portions, ({ grams }) => grams)}
        kcal={serving.kcal}
        proteinG={serving.proteinG}
      />
      <IngredientsSection amounts={amounts} />
    </>
  );
}
