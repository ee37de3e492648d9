import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { IconAction } from "../../../components/IconAction";
import { Fill, Row } from "../../../components/Row";
import { SkyCard } from "../../../components/Sky";
import { SkyText } from "../../../components/SkyText";
import { Tag } from "../../../components/Tag";
import { useAppTheme } from "../../../components/theme/themes";
import {
  type Category,
  MIN_TOUCH_SIZE,
  skyColors,
  spacing,
} from "../../../components/theme/tokens";
import type { RankedDish } from "../../../domain/scan/rankDishes";
import { useDishTexts } from "../hooks/useDishTexts";

const CATEGORY_BY_FIT: Record<RankedDish["fit"], Category> = {
  within: "prayer",
  over: "wake",
  under: "work",
};

interface DishCardProps {
  dish: RankedDish;
  isLogged: boolean;
  onLog: () => void;
  testID: string;
}

export function DishCard({
  dish,
  isLogged,
  onLog,
  testID,
}: DishCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { nutrientsText, fitText } = useDishTexts(dish);
  return (
    <Card style={styles.card} testID={testID}>
      <Row>
        <Fill>
          <AppText variant="titleMedium">{dish.name}</AppText>
          <AppText variant="bodySmall" isMuted>
            {dish.reason}
          </AppText>
        </Fill>
        {isLogged ? (
          <LoggedLabel color={colors.primary} />
        ) : (
          <IconAction
            icon="plus"
            isTonal
            label={`${t("scan.dishes.log")}: ${dish.name}`}
            onPress={onLog}
            testID={`${testID}-log`}
          />
        )}
      </Row>
      <Row gap="sm" wraps>
        <AppText variant="labelLarge">{nutrientsText}</AppText>
        <Tag label={fitText} category={CATEGORY_BY_FIT[dish.fit]} />
      </Row>
    </Card>
  );
}

export function BestDishCard({
  dish,
  isLogged,
  onLog,
  testID,
}: DishCardProps): ReactNode {
  const { t } = useTranslation();
  const { nutrientsText, fitText } = useDishTexts(dish);
  return (
    <SkyCard phase="day" style={styles.card} testID={testID}>
      <Row gap="xs">
        <Icon name="star" size={18} color={skyColors.accent} />
        <Fill>
          <SkyText variant="labelLarge">{t("scan.dishes.best")}</SkyText>
        </Fill>
        <Tag label={fitText} category={CATEGORY_BY_FIT[dish.fit]} />
      </Row>
      <View>
        <SkyText variant="headlineSmall">{dish.name}</SkyText>
        <SkyText isMuted>{dish.reason}</SkyText>
      </View>
      <SkyText variant="titleMedium">{nutrientsText}</SkyText>
      {isLogged ? (
        <LoggedLabel color={skyColors.text} />
      ) : (
        <AppButton
          label={t("scan.dishes.log")}
          icon="plus"
          variant="sky"
          onPress={onLog}
          testID={`${testID}-log`}
        />
      )}
    </SkyCard>
  );
}

function LoggedLabel({ color }: { color: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.loggedLabel}>
      <Icon name="check-circle" size={20} color={color} />
      <AppText variant="labelLarge" color={color}>
        {t("scan.dishes.logged")}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  loggedLabel: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
