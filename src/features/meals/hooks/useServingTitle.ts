import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { languageAtom } from "../../../atoms/preferences";
import type { IconName } from "../../../components/Icon";
import { getDishName } from "../../../core/i18n/servingText";
import { findDish } from "../../../domain/nutrition/menu";
import type { Serving } from "../../../models/nutrition";
import { getDishIcon } from "../dishIcon";

/** The name and icon of a serving's main dish or restaurant dish. */
export function useServingTitle({ portions, restaurantDishName }: Serving): {
  name: string;
  icon: IconName;
} {
  const { t } = useTranslation();
  const language = useAtomValue(languageAtom);
  if (restaurantDishName !== null) {
    return { name: restaurantDishName, icon: "storefront-outline" };
  }
  const [{ dishId }] = portions;
  const dish = findDish(dishId);
  return {
    name: getDishName(dishId, t, language),
    icon: dish ? getDishIcon(dish) : "silverware-fork-knife",
  };
}
