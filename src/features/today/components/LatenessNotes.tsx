import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { Callout } from "../../../components/Callout";
import { DroppedMealCallouts } from "../../../components/plan/DroppedMealCallouts";
import { spacing } from "../../../components/theme/tokens";
import { removeLateness } from "../../../core/database/repositories/planRepository";
import type { DayPlan } from "../../../models/plan";

/** Each delay with its undo, and each meal that no longer fits. */
export function LatenessNotes({
  plan: { date, items, latenessEntries, droppedMeals },
}: {
  plan: DayPlan;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const writeDatabase = useWriteDatabase();
  if (latenessEntries.length === 0 && droppedMeals.length === 0) return null;

  const hasMovedMeals =
    droppedMeals.length > 0 ||
    items.some((item) => "serving" in item && item.shiftedMin > 0);
  return (
    <View style={styles.notes}>
      {latenessEntries.map(({ id, reason, durationMin }) => (
        <Callout
          key={id}
          severity="info"
          icon="clock-alert-outline"
          message={t(
            hasMovedMeals
              ? `today.late.reasons.${reason}`
              : "today.late.noMealMoved",
            {
              duration: formatDuration(durationMin),
            },
          )}
          action={{
            label: t("common.undo"),
            onPress: () =>
              writeDatabase((database) => removeLateness(database, date, id)),
          }}
          testID={`lateness-${id}`}
        />
      ))}
      <DroppedMealCallouts meals={droppedMeals} />
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm, marginVertical: spacing.sm },
});
