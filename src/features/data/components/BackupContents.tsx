import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { CategoryIcon } from "../../../components/CategoryIcon";
import { Fill, Row } from "../../../components/Row";
import { useHasLargeText } from "../../../components/useHasLargeText";
import type { Tables } from "../../../core/transfer/tableSchemas";

const TOTALS = [
  { name: "sleep", icon: "weather-night", category: "sleep" },
  { name: "wakes", icon: "alarm", category: "wake" },
  { name: "meals", icon: "silverware-fork-knife", category: "meal" },
  { name: "weights", icon: "scale-bathroom", category: "work" },
  { name: "workouts", icon: "dumbbell", category: "gym" },
  { name: "tasks", icon: "checkbox-marked-circle-outline", category: "work" },
] as const;

/** What a backup file holds, and what it never does. */
export function BackupContents({ tables }: { tables: Tables }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const hasLargeText = useHasLargeText();
  const counts = {
    sleep: tables.sleep_logs.length,
    wakes: tables.wake_records.length,
    meals: tables.done_items.filter(({ json }) => "serving" in json).length,
    weights: tables.weight_entries.length,
    workouts: tables.done_items.filter(({ json }) => json.type === "gym")
      .length,
    tasks: tables.focus_tasks.length,
  };
  return (
    <>
      <AppText>
        {t(
          tables.profile.length > 0
            ? "data.contents.withProfile"
            : "data.contents.withoutProfile",
        )}
      </AppText>
      <Row wraps>
        {TOTALS.map(({ name, icon, category }) => (
          <Row
            key={name}
            gap="sm"
            style={[styles.total, hasLargeText && styles.fullWidth]}
            accessible
            testID={`total-${name}`}
          >
            <CategoryIcon icon={icon} category={category} />
            <Fill>
              <AppText variant="titleMedium">
                {formatNumber(counts[name])}
              </AppText>
              <AppText variant="bodySmall" isMuted>
                {t(`data.contents.totals.${name}`)}
              </AppText>
            </Fill>
          </Row>
        ))}
      </Row>
      <AppText variant="bodySmall" isMuted>
        {t("data.contents.excluded")}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexBasis: "45%", flexGrow: 1 },
  fullWidth: { flexBasis: "100%" },
});
