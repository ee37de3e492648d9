import type { TFunction } from "i18next";

import { findDish } from "../../domain/nutrition/menu";
import type { Portion, Serving } from "../../models/nutrition";
import type { Language } from "../../models/preferences";

export function getDishName(
  dishId: string,
  t: TFunction,
  language: Language,
): string {
  return findDish(dishId)?.names[language] ?? t("meals.serving.unknownDish");
}

/** "Chicken kabsa · 600 g + Laban · 200 g", or the name of a restaurant dish. */
export function formatServing(
  serving: Serving,
  t: TFunction,
  language: Language,
): string {
  const formatPortion = ({ dishId, grams }: Portion): string =>
    t("meals.serving.portion", {
      name: getDishName(dishId, t, language),
      grams,
    });
  return (
    serving.restaurantDishName ??
    serving.portions.map(formatPortion).join(" + ")
  );
}
