import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { Callout } from "../../../components/Callout";
import { spacing } from "../../../components/theme/tokens";
import { removeLateness } from "../../../core/database/repositories/planRepository";
import type { DayPlan } from "../../../models/plan";

/** Each delay with its undo, and each meal that no longer fits. */
export function LatenessNotes({
  plan: { date, latenessEntries, droppedMeals },
}: {
  plan: DayPlan;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatter();
  const writeDatabase = useWriteDatabase();
  if (latenessEntries.length === 0 && droppedMeals.length === 0) return null;

  return (
    <View style={styles.notes}>
      {latenessEntries.map(({ id, reason, durationMin }) => (
        <Callout
          key={id}
          severity="info"
          icon="clock-alert-outline"
          message={t(`today.late.reasons.${reason}`, {
            duration: formatDuration(durationMin),
          })}
          action={{
            label: t("common.undo"),
            onPress: () =>
              writeDatabase((database) => removeLateness(database, date, id)),
          }}
          testID={`lateness-${id}`}
        />
      ))}
      {droppedMeals.map(({ id, slot, reason, kcal }) => (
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
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm, marginVertical: spacing.sm },
});
