import type { ReactNode } from "react";

import { useChartSummary } from "../../../components/charts/useChartSummary";
import { WeekBarChart } from "../../../components/charts/WeekBarChart";
import type { DaySummary } from "../../../domain/report/summarizeWeek";

const PLOT_HEIGHT = 64;

interface ActivityChartProps {
  days: DaySummary[];
  field: "mealCount" | "focusMin";
  color: string;
  formatValue: (value: number) => string;
}

export function ActivityChart({
  days,
  field,
  color,
  formatValue,
}: ActivityChartProps): ReactNode {
  const summary = useChartSummary(days, (day) => formatValue(day[field]));
  const bars = days.map(({ date, [field]: value }) => ({
    date,
    value,
    label: String(value),
    color,
  }));
  return <WeekBarChart bars={bars} summary={summary} height={PLOT_HEIGHT} />;
}
