import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { languageAtom } from "../../../atoms/preferences";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Fill, Row } from "../../../components/Row";
import { Tag } from "../../../components/Tag";
import { spacing } from "../../../components/theme/tokens";
import { listIngredients } from "../../../domain/nutrition/menu";
import type { DishAmount } from "../../../domain/nutrition/portions";
import { useUnitFormatter } from "../hooks/useUnitFormatter";

/** The ingredients and allergens of one portion. */
export function IngredientsCard({ dish, grams }: DishAmount): ReactNode {
  const { t } = useTranslation();
  const language = useAtomValue(languageAtom);
  const formatUnit = useUnitFormatter();
  const amounts = listIngredients(dish, grams / dish.typicalGrams);

  return (
    <Card style={styles.card} testID={`ingredients-${dish.id}`}>
      <Row>
        <Fill>
          <AppText variant="titleSmall">{dish.names[language]}</AppText>
        </Fill>
        <AppText variant="titleMedium">{formatUnit(grams, "grams")}</AppText>
      </Row>
      {amounts.length > 1 && (
        <>
          <Divider />
          {amounts.map((amount) => (
            <Row key={amount.ingredient.usdaId}>
              <Fill>
                <AppText>{amount.ingredient.names[language]}</AppText>
              </Fill>
              <AppText isMuted>
                {formatUnit(Math.max(1, amount.grams), "grams")}
              </AppText>
            </Row>
          ))}
        </>
      )}
      <Row gap="sm" wraps>
        {dish.isVegetarian && (
          <Tag label={t("meals.dish.vegetarian")} category="prayer" />
        )}
        {dish.tags.length > 0 && (
          <AppText variant="bodySmall" isMuted>
            {t("meals.dish.contains")}
          </AppText>
        )}
        {dish.tags.map((tag) => (
          <Tag key={tag} label={t(`meals.tags.${tag}`)} category="wake" />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
