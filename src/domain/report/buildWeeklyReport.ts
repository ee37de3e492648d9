import type { DateRange, LocalDate } from "../../models/time";
import { getWeekEndingOn } from "../sleep/sleepWeek";
import { addDaysToDate } from "../time/localDate";
import {
  type ReportHistory,
  summarizeWeek,
  type WeekSummary,
} from "./summarizeWeek";

type Metric =
  | "averageSleepMin"
  | "deficitMin"
  | "onTimePercent"
  | "mealCount"
  | "workoutCount"
  | "focusMin";

export interface MetricChange {
  previousValue: number;
  direction: "up" | "down" | "same";
  isImprovement: boolean;
}

export interface WeeklyReport extends WeekSummary {
  /** Null where the two weeks are not comparable. */
  changes: Record<Metric, MetricChange | null>;
}

export function getPreviousWeek(endDate: LocalDate): DateRange {
  return getWeekEndingOn(addDaysToDate(getWeekEndingOn(endDate).startDate, -1));
}

/** `history` must cover the week that ends on `endDate` and the previous week. */
export function buildWeeklyReport(
  history: ReportHistory,
  endDate: LocalDate,
): WeeklyReport {
  const week = summarizeWeek(history, endDate);
  const previousWeek = summarizeWeek(history, getPreviousWeek(endDate).endDate);

  function compareMetric(metric: Metric): MetricChange | null {
    const value = week[metric];
    const previousValue = previousWeek[metric];
    if (
      value === null ||
      previousValue === null ||
      previousWeek.activeDayCount === 0
    )
      return null;
    if (value === previousValue)
      return { previousValue, direction: "same", isImprovement: false };
    const direction = value > previousValue ? "up" : "down";
    const preferredDirection = metric === "deficitMin" ? "down" : "up";
    return {
      previousValue,
      direction,
      isImprovement: direction === preferredDirection,
    };
  }

  return {
    ...week,
    changes: {
      averageSleepMin: compareMetric("averageSleepMin"),
      // A missing log lowers the deficit, which would read as an improvement.
      deficitMin:
        week.sleepDayCount === previousWeek.sleepDayCount
          ? compareMetric("deficitMin")
          : null,
      onTimePercent: compareMetric("onTimePercent"),
      mealCount: compareMetric("mealCount"),
      workoutCount: compareMetric("workoutCount"),
      focusMin: compareMetric("focusMin"),
    },
  };
}
