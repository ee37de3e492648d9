import {
  getCountdownEnd,
  splitRunningMsByDate,
} from "../../../domain/focus/countdown";
import { containsDate } from "../../../domain/time/localDate";
import { SECOND_MS } from "../../../domain/time/units";
import type { DateRange, LocalDate, Timestamp } from "../../../models/time";
import type { Database } from "../Database";
import { getActiveTask } from "./focusTaskRepository";

export function addFocusTime(
  database: Database,
  date: LocalDate,
  durationMs: number,
): void {
  const storedMs =
    getFocusedMsByDate(database, { startDate: date, endDate: date }).get(
      date,
    ) ?? 0;
  database.upsertRow("focus_days", { date, focusedMs: storedMs + durationMs });
}

/**
 * Includes the active countdown until `now`, whose time is stored only when it
 * is paused. Dates without focus time are omitted.
 */
export function sumFocusSecondsByDate(
  database: Database,
  range: DateRange,
  now: Timestamp,
): Map<LocalDate, number> {
  const focusedMsByDate = getFocusedMsByDate(database, range);
  const task = getActiveTask(database);
  for (const [date, runningMs] of task ? splitRunningMsByDate(task, now) : []) {
    if (containsDate(range, date))
      focusedMsByDate.set(date, (focusedMsByDate.get(date) ?? 0) + runningMs);
  }
  return new Map(
    [...focusedMsByDate].map(([date, focusedMs]) => [
      date,
      Math.floor(focusedMs / SECOND_MS),
    ]),
  );
}

/** Null unless a countdown is running or has expired. After expiry it is in the past. */
export function getFocusTimerEnd(database: Database): Timestamp | null {
  const task = getActiveTask(database);
  return task && getCountdownEnd(task);
}

function getFocusedMsByDate(
  database: Database,
  { startDate, endDate }: DateRange,
): Map<LocalDate, number> {
  const rows = database.selectRows<{ date: LocalDate; focusedMs: number }>(
    "SELECT * FROM focus_days WHERE date BETWEEN ? AND ?",
    [startDate, endDate],
  );
  return new Map(rows.map(({ date, focusedMs }) => [date, focusedMs]));
}
