import type { Interval, WorkPeriod } from "../../models/schedule";
import { calculateSleepMin, calculateTimeInBedMs } from "../sleep/bedtime";
import { HOUR_MS, MINUTE_MS } from "../time/units";

export const NAP_MS = 90 * MINUTE_MS;
export const MAX_AWAKE_MS = 20 * HOUR_MS;

const ARRIVAL_TO_BED_MS = 45 * MINUTE_MS;
const RECOVERY_CYCLE_COUNT = 3;
const SHORT_SLEEP_LIMIT_MIN = 7 * 60;

/** The default `cycleCount` is short, so that a normal bedtime can follow a last night shift. */
export function getSleepAfterShift(
  work: WorkPeriod,
  cycleCount = RECOVERY_CYCLE_COUNT,
): Interval {
  const startsAt = work.arrivesHomeAt + ARRIVAL_TO_BED_MS;
  return { startsAt, endsAt: startsAt + calculateTimeInBedMs(cycleCount) };
}

/** Returns the minutes of sleep that fit between two shifts, or null from 7 h up. */
export function findShortSleepMin(
  work: WorkPeriod | null,
  nextWork: WorkPeriod | null,
): number | null {
  if (!work || !nextWork) return null;
  const sleepMin = calculateSleepMin(work.arrivesHomeAt, nextWork.wakeAt);
  return sleepMin < SHORT_SLEEP_LIMIT_MIN ? sleepMin : null;
}
