import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { CategoryIcon } from "../../../components/CategoryIcon";
import type { IconName } from "../../../components/Icon";
import { Fill, Row } from "../../../components/Row";
import { Sheet } from "../../../components/Sheet";
import { type Category, spacing } from "../../../components/theme/tokens";
import { calculateRestingKcal } from "../../../domain/nutrition/targets";
import type { NutritionTargets } from "../../../models/nutrition";
import type { Profile } from "../../../models/profile";
import { useUnitFormatter } from "../hooks/useUnitFormatter";
import { LimitNotices } from "./LimitNotices";

interface TargetsSheetProps {
  targets: NutritionTargets;
  profile: Profile;
  ageYears: number;
  onClose: () => void;
}

export function TargetsSheet({
  targets,
  profile,
  ageYears,
  onClose,
}: TargetsSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatUnit = useUnitFormatter();
  const kcalFormula = t("meals.targets.kcal", {
    restingKcal: formatUnit(
      Math.max(0, calculateRestingKcal(profile, ageYears)),
      "kcal",
    ),
    activity: profile.activity,
  });
  return (
    <Sheet
      title={t("meals.targets.explain")}
      onClose={onClose}
      testID="targets-sheet"
    >
      <Formula
        icon="fire"
        category="meal"
        title={t("meals.nutrients.kcal")}
        value={formatUnit(targets.kcal, "kcal")}
        explanation={`${kcalFormula} ${t(`meals.targets.goals.${profile.goal}`)}`}
      />
      <Formula
        icon="arm-flex-outline"
        category="gym"
        title={t("meals.nutrients.protein")}
        value={formatUnit(targets.proteinG, "grams")}
        explanation={t("meals.targets.protein")}
      />
      <Formula
        icon="water-outline"
        category="water"
        title={t("meals.nutrients.water")}
        value={formatUnit(targets.waterMl / 1000, "litres")}
        explanation={t("meals.targets.water")}
      />
      {targets.idealWeightKg !== null && (
        <Formula
          icon="scale-bathroom"
          category="work"
          title={t("meals.nutrients.idealWeight")}
          value={formatUnit(targets.idealWeightKg, "kg")}
          explanation={t("meals.targets.idealWeight")}
        />
      )}
      <LimitNotices targets={targets} />
    </Sheet>
  );
}

interface FormulaProps {
  icon: IconName;
  category: Category;
  title: string;
  value: string;
  explanation: string;
}

function Formula({
  title,
  value,
  explanation,
  ...iconProps
}: FormulaProps): ReactNode {
  return (
    <Row style={styles.formula}>
      <CategoryIcon {...iconProps} />
      <Fill>
        <Row gap="xs" wraps style={styles.heading}>
          <AppText variant="titleSmall">{title}</AppText>
          <AppText variant="titleMedium">{value}</AppText>
        </Row>
        <AppText variant="bodySmall" isMuted>
          {explanation}
        </AppText>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  formula: { alignItems: "flex-start", paddingVertical: spacing.xs },
  heading: { justifyContent: "space-between" },
});
