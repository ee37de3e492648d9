import type { SleepLog } from "../../models/sleep";
import type { DateRange, LocalDate } from "../../models/time";
import { addDaysToDate, listDates } from "../time/localDate";
import { getSleepMinutes } from "./sleepLog";

export const SLEEP_TARGET_MIN = 8 * 60;

const DAYS_PER_WEEK = 7;

export interface SleepWeek {
  /** Oldest first. `sleepMin` is null on a day with no log. */
  days: { date: LocalDate; sleepMin: number | null }[];
  loggedDayCount: number;
  deficitMin: number;
}

export function getWeekEndingOn(endDate: LocalDate): DateRange {
  return { startDate: addDaysToDate(endDate, 1 - DAYS_PER_WEEK), endDate };
}

/** A day with no log adds no deficit, and a long night does not repay a short one. */
export function summarizeSleepWeek(
  logs: SleepLog[],
  endDate: LocalDate,
): SleepWeek {
  const days = listDates(getWeekEndingOn(endDate).startDate, DAYS_PER_WEEK).map(
    (date) => ({ date, sleepMin: sumSleepMinutes(logs, date) }),
  );
  const loggedMinutes = days.flatMap((day) => day.sleepMin ?? []);
  return {
    days,
    loggedDayCount: loggedMinutes.length,
    deficitMin: loggedMinutes.reduce(
      (sum, sleepMin) => sum + Math.max(0, SLEEP_TARGET_MIN - sleepMin),
      0,
    ),
  };
}

/** Over the days with a log. Null if there is none. */
export function getAverageSleepMinutes({
  days,
  loggedDayCount,
}: SleepWeek): number | null {
  const totalMin = days.reduce((sum, day) => sum + (day.sleepMin ?? 0), 0);
  return loggedDayCount > 0 ? Math.round(totalMin / loggedDayCount) : null;
}

function sumSleepMinutes(logs: SleepLog[], date: LocalDate): number | null {
  const dayLogs = logs.filter(
    (log) => log.wakeDate === date && !log.needsReview,
  );
  if (dayLogs.length === 0) return null;
  return dayLogs.reduce((sum, log) => sum + getSleepMinutes(log), 0);
}
