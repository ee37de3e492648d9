import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../atoms/i18n";
import { SLEEP_TARGET_MIN, type SleepWeek } from "../../domain/sleep/sleepWeek";
import { getWeekday } from "../../domain/time/localDate";
import { useAppTheme } from "../theme/themes";
import { darkCategories } from "../theme/tokens";
import { WeekBarChart } from "./WeekBarChart";

export function SleepChart({ days }: Pick<SleepWeek, "days">): ReactNode {
  const { t } = useTranslation();
  const { categories } = useAppTheme();
  const { formatDuration, formatWeekday } = useFormatter();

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
  const summary = days
    .map(
      ({ date, sleepMin }) =>
        `${formatWeekday(getWeekday(date))} ${sleepMin === null ? t("sleep.week.notLogged") : formatDuration(sleepMin)}`,
    )
    .join(t("common.listSeparator"));

  return (
    <WeekBarChart bars={bars} goal={SLEEP_TARGET_MIN / 60} summary={summary} />
  );
}
