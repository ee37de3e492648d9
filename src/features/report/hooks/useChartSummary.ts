import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import type { DaySummary } from "../../../domain/report/summarizeWeek";
import { getWeekday } from "../../../domain/time/localDate";

/** Returns a chart's text alternative, such as "Monday 3, Tuesday 4". */
export function useChartSummary(
  days: DaySummary[],
  describeDay: (day: DaySummary) => string,
): string {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  return days
    .map((day) => `${formatWeekday(getWeekday(day.date))} ${describeDay(day)}`)
    .join(t("common.listSeparator"));
}
