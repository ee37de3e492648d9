import type { PlanInputs } from "../../models/plan";
import type { SleepInterval } from "../../models/sleep";
import type { LocalDate, Timestamp } from "../../models/time";
import { findCurrentPlan } from "../plan/buildDayPlan";
import { MAX_EARLY_WAKE_MS } from "../plan/planBounds";
import { addDaysToDate } from "../time/localDate";
import {
  getSleepMinutes,
  MAX_PLAUSIBLE_SLEEP_MIN,
  MIN_SLEEP_MIN,
} from "./sleepLog";

/** Returns when the sleep or nap that ends with the alarm at `dueAt` was planned to start. */
export function findPlannedBedtime(
  inputs: PlanInputs,
  dueAt: Timestamp,
): Timestamp | null {
  const { sleep } = findCurrentPlan(inputs, dueAt - MAX_EARLY_WAKE_MS - 1);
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
  const sleepMin = getSleepMinutes(interval);
  const isMainSleep =
    sleepMin >= MIN_SLEEP_MIN &&
    sleepMin <= MAX_PLAUSIBLE_SLEEP_MIN &&
    interval.wakeAt >= endsAt - MAX_EARLY_WAKE_MS;
  return isMainSleep ? addDaysToDate(date, 1) : null;
}
