import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { CategoryIcon } from "../../../components/CategoryIcon";
import { FigureTile } from "../../../components/FigureTile";
import type { IconName } from "../../../components/Icon";
import { Fill, Row } from "../../../components/Row";
import { useHasLargeText } from "../../../components/useHasLargeText";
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
  const hasLargeText = useHasLargeText();
  const formatUnit = useUnitFormatter();
  return (
    <Card testID="dish-header">
      <Row>
        {!hasLargeText && (
          <CategoryIcon icon={icon} category="meal" size={56} />
        )}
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
          <FigureTile
            category="meal"
            label={t("meals.nutrients.grams")}
            value={formatUnit(grams, "grams")}
          />
        )}
        <FigureTile
          category="meal"
          label={t("meals.nutrients.kcal")}
          value={formatUnit(kcal, "kcal")}
        />
        <FigureTile
          category="meal"
          label={t("meals.nutrients.protein")}
          value={formatUnit(proteinG, "grams")}
        />
      </Row>
    </Card>
  );
}
