import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import type { RankedDish } from "../../../domain/scan/rankDishes";

export function useDishTexts(dish: RankedDish): {
  nutrientsText: string;
  fitText: string;
} {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return {
    nutrientsText: t("scan.dishes.nutrients", {
      kcal: formatNumber(dish.kcal),
      protein: dish.protein,
    }),
    fitText: t(`scan.dishes.fit.${dish.fit}`, {
      kcal: formatNumber(Math.abs(dish.kcalDifference)),
    }),
  };
}
