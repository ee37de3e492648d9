import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../atoms/i18n";
import type { DroppedMeal } from "../../models/plan";
import { Callout } from "../Callout";

export function DroppedMealCallouts({
  meals,
}: {
  meals: DroppedMeal[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return meals.map(({ id, slot, reason, kcal }) => (
    <Callout
      key={id}
      severity="warning"
      icon="food-off-outline"
      message={t(`today.dropped.${reason}`, {
        meal: t(`plan.slots.${slot}`),
        kcal: formatNumber(kcal),
      })}
      testID={`dropped-${id}`}
    />
  ));
}
