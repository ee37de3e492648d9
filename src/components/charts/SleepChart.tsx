import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../atoms/i18n";
import { SLEEP_TARGET_MIN, type SleepWeek } from "../../domain/sleep/sleepWeek";
import { useAppTheme } from "../theme/themes";
import { darkCategories } from "../theme/tokens";
import { useChartSummary } from "./useChartSummary";
import { WeekBarChart } from "./WeekBarChart";

export function SleepChart({ days }: Pick<SleepWeek, "days">): ReactNode {
  const { t } = useTranslation();
  const { categories } = useAppTheme();
  const { formatDuration } = useFormatter();

  const bars = days.map(({ date, sleepMin }) => {
    const hours = sleepMin === null ? null : Number((sleepMin / 60).toFixed(1));
    const isShort = (sleepMin ?? 0) < SLEEP_TARGET_MIN;
    return {
      date,
      value: hours,
      label: String(hours),
      color: (isShort ? darkCategories.wake : categories.sleep).foreground,
    };
  });
  const summary = useChartSummary(days, ({ sleepMin }) =>
    sleepMin === null ? t("sleep.week.notLogged") : formatDuration(sleepMin),
  );

  return (
    <WeekBarChart bars={bars} goal={SLEEP_TARGET_MIN / 60} summary={summary} />
  );
}
