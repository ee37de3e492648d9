import type { PlanInputs } from "../../models/plan";
import type { SleepInterval } from "../../models/sleep";
import type { LocalDate, Timestamp } from "../../models/time";
import { findCurrentPlan } from "../plan/buildDayPlan";
import { addDaysToDate } from "../time/localDate";
import { HOUR_MS } from "../time/units";
import { getSleepMinutes, MIN_SLEEP_MIN } from "./sleepLog";

/** Longer than any early wake that starts a plan. */
const LOOKBACK_MS = 5 * HOUR_MS;

const MAX_WAKE_DEVIATION_MS = 4 * HOUR_MS;

/** Returns when the sleep or nap that ends with the alarm at `dueAt` was planned to start. */
export function findPlannedBedtime(
  inputs: PlanInputs,
  dueAt: Timestamp,
): Timestamp | null {
  const { sleep } = findCurrentPlan(inputs, dueAt - LOOKBACK_MS);
  if (sleep.wakeAt === dueAt) return sleep.bedAt;
  const nap = findCurrentPlan(inputs, dueAt - 1).items.find(
    (item) => item.type === "nap" && item.endsAt === dueAt,
  );
  return nap?.plannedAt ?? null;
}

/** Returns the date of the plan that a wake from `interval` starts, or null after a nap. */
export function findStartedPlanDate(
  inputs: PlanInputs,
  interval: SleepInterval,
): LocalDate | null {
  const { date, endsAt } = findCurrentPlan(inputs, interval.bedAt);
  const isMainSleep =
    getSleepMinutes(interval) >= MIN_SLEEP_MIN &&
    Math.abs(interval.wakeAt - endsAt) <= MAX_WAKE_DEVIATION_MS;
  return isMainSleep ? addDaysToDate(date, 1) : null;
}
