import { useTranslation } from "react-i18next";

import { useFormatter } from "../../atoms/i18n";
import { getWeekday } from "../../domain/time/localDate";
import type { LocalDate } from "../../models/time";

/** Returns a chart's text alternative, such as "Monday 3, Tuesday 4". */
export function useChartSummary<Day extends { date: LocalDate }>(
  days: Day[],
  describeDay: (day: Day) => string,
): string {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  return days
    .map((day) => `${formatWeekday(getWeekday(day.date))} ${describeDay(day)}`)
    .join(t("common.listSeparator"));
}
