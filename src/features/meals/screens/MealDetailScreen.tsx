import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { useFoodItem } from "../../../atoms/plan";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { AppButton } from "../../../components/AppButton";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { setItemDone } from "../../../core/database/repositories/planRepository";
import { getPlanItemTitle } from "../../../core/i18n/planItemText";
import { toLocalDate } from "../../../domain/time/localDate";
import type { RouteProps } from "../../../models/routes";
import { MissingMealScreen } from "../components/MissingMealScreen";
import { ServingDetails } from "../components/ServingDetails";

export function MealDetailScreen({
  navigation,
  route: { params },
}: RouteProps<"MealDetail">): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const currentDate = useAtomValue(currentDateAtom);
  const writeDatabase = useWriteDatabase();
  const item = useFoodItem(params);
  if (!item) return <MissingMealScreen />;

  const subtitleParts = [
    formatRelativeDate(toLocalDate(item.plannedAt), currentDate),
    formatTime(item.plannedAt),
  ];
  if (item.isDone) subtitleParts.push(t("meals.detail.eaten"));

  return (
    <Screen
      title={getPlanItemTitle(item, t)}
      subtitle={subtitleParts.join(" · ")}
      footer={
        <Row gap="sm" wraps>
          {!item.isDone && (
            <AppButton
              label={t("meals.swap.title")}
              variant="tonal"
              icon="swap-horizontal"
              onPress={() => navigation.navigate("MealSwap", params)}
              style={styles.action}
              testID="swap-dish"
            />
          )}
          <AppButton
            label={t(
              item.isDone
                ? "meals.detail.markNotEaten"
                : "meals.detail.markEaten",
            )}
            variant={item.isDone ? "tonal" : "filled"}
            onPress={() =>
              writeDatabase((database) =>
                setItemDone(database, params.date, item, !item.isDone),
              )
            }
            style={styles.action}
            testID="toggle-eaten"
          />
        </Row>
      }
      testID="meal-detail-screen"
    >
      <ServingDetails serving={item.serving} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: "45%" },
});
