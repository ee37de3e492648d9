import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { CategoryIcon } from "../../../components/CategoryIcon";
import type { IconName } from "../../../components/Icon";
import { Fill, Row } from "../../../components/Row";
import { useAppTheme } from "../../../components/theme/themes";
import { radius, spacing } from "../../../components/theme/tokens";
import type { Nutrients } from "../../../domain/nutrition/servingTotals";
import { useUnitFormatter } from "../hooks/useUnitFormatter";

interface DishHeaderProps extends Nutrients {
  icon: IconName;
  name: string;
  description?: string;
  /** 0 for a restaurant dish, whose weight is unknown. */
  grams: number;
}

export function DishHeader({
  icon,
  name,
  description,
  grams,
  kcal,
  proteinG,
}: DishHeaderProps): ReactNode {
  const { t } = useTranslation();
  const formatUnit = useUnitFormatter();
  return (
    <Card testID="dish-header">
      <Row>
        <CategoryIcon icon={icon} category="meal" size={56} />
        <Fill>
          <AppText variant="titleLarge" role="heading">
            {name}
          </AppText>
          {description ? (
            <AppText variant="bodySmall" isMuted>
              {description}
            </AppText>
          ) : null}
        </Fill>
      </Row>
      <Row gap="sm" wraps>
        {grams > 0 && (
          <Figure
            label={t("meals.nutrients.grams")}
            value={formatUnit(grams, "grams")}
          />
        )}
        <Figure
          label={t("meals.nutrients.kcal")}
          value={formatUnit(kcal, "kcal")}
        />
        <Figure
          label={t("meals.nutrients.protein")}
          value={formatUnit(proteinG, "grams")}
        />
      </Row>
    </Card>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.figure, { backgroundColor: colors.background }]}>
      <AppText variant="bodySmall" isMuted isCentered>
        {label}
      </AppText>
      <AppText variant="titleMedium" isCentered>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, padding: spacing.sm, borderRadius: radius.chip },
});
