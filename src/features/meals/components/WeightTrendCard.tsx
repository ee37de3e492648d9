import { useAtomValue } from "jotai";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { currentDateAtom } from "../../../atoms/clock";
import { useTableQuery } from "../../../atoms/database";
import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Row } from "../../../components/Row";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { useHasLargeText } from "../../../components/useHasLargeText";
import type { Database } from "../../../core/database/Database";
import { listWeights } from "../../../core/database/repositories/weightRepository";
import { calculateWeightChange } from "../../../domain/nutrition/weighIn";
import { addDaysToDate } from "../../../domain/time/localDate";
import { useUnitFormatter } from "../hooks/useUnitFormatter";
import { WeightChart } from "./WeightChart";
import type { WeightSummary } from "./WeightSummaryRow";

const PERIODS = ["month", "quarter", "year"] as const;
type Period = (typeof PERIODS)[number];

const DAY_COUNT_BY_PERIOD: Record<Period, number> = {
  month: 31,
  quarter: 92,
  year: 365,
};

export function WeightTrendCard({
  weightKg,
  idealWeightKg,
}: WeightSummary): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithYear, formatDayAndMonth } = useFormatter();
  const formatUnit = useUnitFormatter();
  const endDate = useAtomValue(currentDateAtom);
  const [period, setPeriod] = useState<Period>("quarter");
  const startDate = addDaysToDate(endDate, -DAY_COUNT_BY_PERIOD[period]);
  const entries = useTableQuery(
    "weight_entries",
    useCallback(
      (database: Database) => listWeights(database, { startDate, endDate }),
      [startDate, endDate],
    ),
  );
  const hasLargeText = useHasLargeText();
  const hasTrend = entries.length > 1;
  const formatDate = period === "year" ? formatDateWithYear : formatDayAndMonth;

  function describeTrend(): string {
    if (!hasTrend) return t("meals.weight.trend.tooFew");
    const changeKg = calculateWeightChange(
      entries[0].weightKg,
      entries[entries.length - 1].weightKg,
    );
    const date = formatDate(entries[0].date);
    if (changeKg === 0) return t("meals.weight.trend.steady", { date });
    return t(`meals.weight.trend.${changeKg > 0 ? "up" : "down"}`, {
      change: formatUnit(Math.abs(changeKg), "kg"),
      date,
    });
  }

  return (
    <Card testID="weight-trend">
      <View>
        <Row gap="xs" wraps style={styles.figures}>
          <View>
            <AppText variant="bodySmall" isMuted>
              {t("meals.weight.current")}
            </AppText>
            <AppText variant="headlineLarge" testID="current-weight">
              {formatUnit(weightKg, "kg")}
            </AppText>
          </View>
          {idealWeightKg !== null && (
            <View style={!hasLargeText && styles.ideal}>
              <AppText variant="bodySmall" isMuted>
                {t("meals.nutrients.idealWeight")}
              </AppText>
              <AppText variant="titleMedium">
                {formatUnit(idealWeightKg, "kg")}
              </AppText>
            </View>
          )}
        </Row>
        <AppText isMuted>{describeTrend()}</AppText>
      </View>
      {hasTrend && <WeightChart entries={entries} formatDate={formatDate} />}
      <SegmentedControl
        label={t("meals.weight.period")}
        options={PERIODS.map((value) => ({
          value,
          label: t(`meals.weight.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
        testID="weight-period"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: "flex-start", justifyContent: "space-between" },
  ideal: { alignItems: "flex-end" },
});
