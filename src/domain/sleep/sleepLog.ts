import type { SleepInterval } from "../../models/sleep";
import type { LocalTime, Timestamp } from "../../models/time";
import { addDaysToDate, toLocalDate } from "../time/localDate";
import { toTimestamp } from "../time/localTime";
import { MINUTE_MS } from "../time/units";

/** A shorter log is discarded. */
export const MIN_SLEEP_MIN = 15;

/** A longer log is probably a forgotten "I'm up", so the user is asked about it. */
export const MAX_PLAUSIBLE_SLEEP_MIN = 14 * 60;

export function getSleepMinutes({ bedAt, wakeAt }: SleepInterval): number {
  return (wakeAt - bedAt) / MINUTE_MS;
}

/** Returns the last instant up to `latestAt` at which the clock showed `time`. */
export function findLastOccurrence(
  time: LocalTime,
  latestAt: Timestamp,
): Timestamp {
  const date = toLocalDate(latestAt);
  const sameDateTime = toTimestamp(date, time);
  return sameDateTime <= latestAt
    ? sameDateTime
    : toTimestamp(addDaysToDate(date, -1), time);
}
