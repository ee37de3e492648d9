import type { TFunction } from "i18next";

import { findDish } from "../../domain/nutrition/menu";
import type { Serving } from "../../models/nutrition";
import type { Language } from "../../models/preferences";

export function getDishName(
  dishId: string,
  t: TFunction,
  language: Language,
): string {
  return findDish(dishId)?.names[language] ?? t("meals.serving.unknownDish");
}

/** "Chicken kabsa · 600 g + 2 sides", or the name of a restaurant dish. */
export function formatServing(
  serving: Serving,
  t: TFunction,
  language: Language,
): string {
  if (serving.restaurantDishName !== null) return serving.restaurantDishName;
  const parts: string[] = serving.portions
    .slice(0, 1)
    .map(({ dishId, grams }) =>
      t("meals.serving.portion", {
        name: getDishName(dishId, t, language),
        grams,
      }),
    );
  const sideCount = serving.portions.length - 1;
  if (sideCount > 0) parts.push(t("meals.serving.sides", { count: sideCount }));
  return parts.join(" ");
}
