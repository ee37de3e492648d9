import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { languageAtom } from "../../../atoms/preferences";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { AppText } from "../../../components/AppText";
import { CategoryIcon } from "../../../components/CategoryIcon";
import { DoneToggle } from "../../../components/DoneToggle";
import { Fill, Row } from "../../../components/Row";
import { spacing } from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import { useIsCompact } from "../../../components/useIsCompact";
import { setItemDone } from "../../../core/database/repositories/planRepository";
import { getPlanItemTitle } from "../../../core/i18n/planItemText";
import { getDishName } from "../../../core/i18n/servingText";
import type { PlannedMeal } from "../atoms";
import { useServingTitle } from "../hooks/useServingTitle";
import { useUnitFormatter } from "../hooks/useUnitFormatter";

export function MealRow({ planDate, item }: PlannedMeal): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useAtomValue(languageAtom);
  const { formatTime } = useFormatter();
  const formatUnit = useUnitFormatter();
  const isCompact = useIsCompact();
  const writeDatabase = useWriteDatabase();
  const { portions, kcal } = item.serving;
  const mainPortion = portions.at(0);
  const { name, icon } = useServingTitle(item.serving);
  const title = getPlanItemTitle(item, t);

  return (
    <Row style={styles.row}>
      <Touchable
        onPress={() =>
          navigation.navigate("MealDetail", { date: planDate, itemId: item.id })
        }
        style={styles.meal}
        testID={`meal-${item.id}`}
      >
        {!isCompact && <CategoryIcon icon={icon} category="meal" />}
        <Fill>
          <AppText
            variant="bodySmall"
            isMuted
          >{`${title} ${formatTime(item.plannedAt)} · ${formatUnit(kcal, "kcal")}`}</AppText>
          <Row gap="sm" style={styles.portion}>
            <Fill>
              <AppText variant="titleSmall">{name}</AppText>
            </Fill>
            {mainPortion && (
              <AppText variant="titleMedium">
                {formatUnit(mainPortion.grams, "grams")}
              </AppText>
            )}
          </Row>
          {portions.slice(1).map(({ dishId, grams }) => (
            <Row key={dishId} gap="sm" style={styles.portion}>
              <Fill>
                <AppText>{`+ ${getDishName(dishId, t, language)}`}</AppText>
              </Fill>
              <AppText>{formatUnit(grams, "grams")}</AppText>
            </Row>
          ))}
        </Fill>
      </Touchable>
      <View style={styles.toggle}>
        <DoneToggle
          title={title}
          isDone={item.isDone}
          onChange={(isDone) =>
            writeDatabase((database) =>
              setItemDone(database, planDate, item, isDone),
            )
          }
          testID={`meal-done-${item.id}`}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "flex-start",
    gap: 0,
    paddingEnd: spacing.xs,
    paddingVertical: 10,
  },
  meal: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: spacing.xs,
  },
  // Level with the main dish, below the line that names the meal.
  toggle: { marginTop: spacing.md, marginBottom: -spacing.sm },
  portion: { alignItems: "flex-start" },
});
