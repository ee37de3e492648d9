import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "../../../components/Callout";
import type { NutritionTargets } from "../../../models/nutrition";
import { useUnitFormatter } from "../hooks/useUnitFormatter";

/** Explains each safety limit that changed one of `targets`. */
export function LimitNotices({
  targets,
}: {
  targets: NutritionTargets;
}): ReactNode {
  const { t } = useTranslation();
  const formatUnit = useUnitFormatter();
  const figures = {
    kcal: formatUnit(targets.kcal, "kcal"),
    protein: formatUnit(targets.proteinG, "grams"),
    water: formatUnit(targets.waterMl / 1000, "litres"),
  };
  return targets.appliedLimits.map((limit) => (
    <Callout
      key={limit}
      severity="info"
      icon="shield-check-outline"
      message={t(`meals.limits.${limit}`, figures)}
      testID="limit-notice"
    />
  ));
}
