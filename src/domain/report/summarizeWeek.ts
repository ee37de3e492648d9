import type { PlanItem } from "../../models/plan";
import type { SleepLog } from "../../models/sleep";
import type { LocalDate } from "../../models/time";
import type { WakeRecord } from "../../models/wake";
import { sumBy } from "../numbers";
import { getAverageSleepMinutes, summarizeSleepWeek } from "../sleep/sleepWeek";
import { toLocalDate } from "../time/localDate";
import { HOUR_MS } from "../time/units";
import { getWakeResult } from "../wake/wakeResult";
import { RULES_BY_KIND } from "../wake/wakeRules";

const MAX_SLEEP_NOW_LEAD_MS = 3 * HOUR_MS;

/** Stored history. Entries outside the summarized week are ignored. */
export interface ReportHistory {
  sleepLogs: SleepLog[];
  wakeRecords: WakeRecord[];
  doneItems: PlanItem[];
  focusSecondsByDate: Map<LocalDate, number>;
}

interface ActivityTotals {
  wakeCount: number;
  onTimeWakeCount: number;
  mealCount: number;
  workoutCount: number;
  focusMin: number;
}

export interface DaySummary extends ActivityTotals {
  date: LocalDate;
  sleepMin: number | null;
}

export interface WeekSummary extends ActivityTotals {
  /** Oldest first. */
  days: DaySummary[];
  /** Days with any history. */
  activeDayCount: number;
  sleepDayCount: number;
  /** Over the days with a log. Null if there is none. */
  averageSleepMin: number | null;
  deficitMin: number | null;
  onTimePercent: number | null;
}

export function summarizeWeek(
  history: ReportHistory,
  endDate: LocalDate,
): WeekSummary {
  const sleepWeek = summarizeSleepWeek(history.sleepLogs, endDate);
  const sleepDayCount = sleepWeek.loggedDayCount;
  const days = sleepWeek.days.map((day) => ({
    ...day,
    ...summarizeActivity(history, day.date),
  }));
  const sumField = (field: keyof ActivityTotals): number =>
    sumBy(days, (day) => day[field]);
  const wakeCount = sumField("wakeCount");
  const onTimeWakeCount = sumField("onTimeWakeCount");
  return {
    days,
    activeDayCount: days.filter(hasHistory).length,
    sleepDayCount,
    averageSleepMin: getAverageSleepMinutes(sleepWeek),
    deficitMin: sleepDayCount > 0 ? Math.round(sleepWeek.deficitMin) : null,
    wakeCount,
    onTimeWakeCount,
    onTimePercent:
      wakeCount > 0 ? Math.round((100 * onTimeWakeCount) / wakeCount) : null,
    mealCount: sumField("mealCount"),
    workoutCount: sumField("workoutCount"),
    focusMin: sumField("focusMin"),
  };
}

/** A wake that was cancelled after a Sleep Now alarm is the same morning, not a second one. */
function isReplacedBySleepNow(
  record: WakeRecord,
  records: WakeRecord[],
): boolean {
  return (
    getWakeResult(record) === "early" &&
    records.some(
      ({ kind, dueAt }) =>
        kind === "sleepNow" &&
        dueAt < record.dueAt &&
        record.dueAt - dueAt <= MAX_SLEEP_NOW_LEAD_MS,
    )
  );
}

/** Suhoor and Fajr alarms, and alarms that are in progress or never rang, are not wakes. */
function summarizeActivity(
  { wakeRecords, doneItems, focusSecondsByDate }: ReportHistory,
  date: LocalDate,
): ActivityTotals {
  const wakeResults = wakeRecords
    .filter(
      (record) =>
        record.date === date && RULES_BY_KIND[record.kind].closesSleepLog,
    )
    .filter((record) => !isReplacedBySleepNow(record, wakeRecords))
    .map(getWakeResult)
    .filter((result) => result !== "inProgress" && result !== "notRung");
  return {
    wakeCount: wakeResults.length,
    onTimeWakeCount: wakeResults.filter(
      (result) => result === "onTime" || result === "early",
    ).length,
    mealCount: doneItems.filter(
      (item) => "serving" in item && item.targetDate === date,
    ).length,
    workoutCount: doneItems.filter(
      (item) => item.type === "gym" && toLocalDate(item.plannedAt) === date,
    ).length,
    focusMin: Math.floor((focusSecondsByDate.get(date) ?? 0) / 60),
  };
}

function hasHistory(day: DaySummary): boolean {
  return [
    day.sleepMin,
    day.wakeCount,
    day.mealCount,
    day.workoutCount,
    day.focusMin,
  ].some(Boolean);
}
