import type { SleepLog } from "../../models/sleep";
import { type DateRange, type LocalDate, WEEKDAYS } from "../../models/time";
import { sumBy } from "../numbers";
import { addDaysToDate, listDates } from "../time/localDate";
import { getSleepMinutes } from "./sleepLog";

export const SLEEP_TARGET_MIN = 8 * 60;

export interface SleepWeek {
  /** Oldest first. `sleepMin` is null on a day with no log. */
  days: { date: LocalDate; sleepMin: number | null }[];
  loggedDayCount: number;
  deficitMin: number;
}

export function getWeekEndingOn(endDate: LocalDate): DateRange {
  return { startDate: addDaysToDate(endDate, 1 - WEEKDAYS.length), endDate };
}

/** A day with no log adds no deficit, and a long night does not repay a short one. */
export function summarizeSleepWeek(
  logs: SleepLog[],
  endDate: LocalDate,
): SleepWeek {
  const days = listDates(
    getWeekEndingOn(endDate).startDate,
    WEEKDAYS.length,
  ).map((date) => ({ date, sleepMin: sumSleepMinutes(logs, date) }));
  const loggedMinutes = days.flatMap((day) => day.sleepMin ?? []);
  return {
    days,
    loggedDayCount: loggedMinutes.length,
    deficitMin: sumBy(loggedMinutes, (sleepMin) =>
      Math.max(0, SLEEP_TARGET_MIN - sleepMin),
    ),
  };
}

/** Over the days with a log. Null if there is none. */
export function getAverageSleepMinutes({
  days,
  loggedDayCount,
}: SleepWeek): number | null {
  const totalMin = sumBy(days, (day) => day.sleepMin ?? 0);
  return loggedDayCount > 0 ? Math.round(totalMin / loggedDayCount) : null;
}

function sumSleepMinutes(logs: SleepLog[], date: LocalDate): number | null {
  const dayLogs = logs.filter(
    (log) => log.wakeDate === date && !log.needsReview,
  );
  if (dayLogs.length === 0) return null;
  return sumBy(dayLogs, getSleepMinutes);
}
