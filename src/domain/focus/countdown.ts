import type { Countdown } from "../../models/focus";
import type { LocalDate, Timestamp } from "../../models/time";
import { clampNumber } from "../numbers";
import { addDaysToDate, toLocalDate } from "../time/localDate";
import { toTimestamp } from "../time/localTime";
import { MINUTE_MS } from "../time/units";

export const COUNTDOWN_STEP_MIN = 5;
export const MAX_COUNTDOWN_MIN = 120;

export const DEFAULT_COUNTDOWN: Countdown = {
  durationMin: 25,
  elapsedMs: 0,
  runningSince: null,
};

export type CountdownStatus = "ready" | "running" | "paused" | "expired";

/** Returns null for a countdown that is paused or has not started. */
export function getCountdownEnd({
  durationMin,
  elapsedMs,
  runningSince,
}: Countdown): Timestamp | null {
  return runningSince === null
    ? null
    : runningSince + durationMin * MINUTE_MS - elapsedMs;
}

/** The time since `runningSince`: never past the end, and 0 if the clock was set back. */
export function getRunningMs(
  { durationMin, elapsedMs, runningSince }: Countdown,
  now: Timestamp,
): number {
  if (runningSince === null) return 0;
  return clampNumber(
    now - runningSince,
    0,
    durationMin * MINUTE_MS - elapsedMs,
  );
}

export function getRemainingMs(countdown: Countdown, now: Timestamp): number {
  return (
    countdown.durationMin * MINUTE_MS -
    countdown.elapsedMs -
    getRunningMs(countdown, now)
  );
}

export function getCountdownStatus(
  countdown: Countdown,
  now: Timestamp,
): CountdownStatus {
  if (getRemainingMs(countdown, now) <= 0) return "expired";
  if (countdown.runningSince !== null) return "running";
  return countdown.elapsedMs > 0 ? "paused" : "ready";
}

/**
 * False if the change would end the countdown or exceed the maximum. Also false
 * after expiry, where a longer duration would count the idle time as focus time.
 */
export function canAdjustDuration(
  countdown: Countdown,
  changeMin: number,
  now: Timestamp,
): boolean {
  return (
    getRemainingMs(countdown, now) > Math.max(0, -changeMin * MINUTE_MS) &&
    countdown.durationMin + changeMin <= MAX_COUNTDOWN_MIN
  );
}

/** Splits `getRunningMs` at local midnight. */
export function splitRunningMsByDate(
  countdown: Countdown,
  now: Timestamp,
): Map<LocalDate, number> {
  const runningMsByDate = new Map<LocalDate, number>();
  let startsAt = countdown.runningSince ?? now;
  const endsAt = startsAt + getRunningMs(countdown, now);
  for (
    let date = toLocalDate(startsAt);
    startsAt < endsAt;
    date = addDaysToDate(date, 1)
  ) {
    const midnight = toTimestamp(addDaysToDate(date, 1), "00:00");
    runningMsByDate.set(date, Math.min(endsAt, midnight) - startsAt);
    startsAt = midnight;
  }
  return runningMsByDate;
}
