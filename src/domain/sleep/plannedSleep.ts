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

/**
 * Lists the planned sleep up to the alarm at `dueAt`, which ended at `wokeAt`.
 * A nap comes after its night, which no alarm ended.
 */
export function listPlannedSleeps(
  inputs: PlanInputs,
  dueAt: Timestamp,
  wokeAt: Timestamp,
): SleepInterval[] {
  const { sleep } = findCurrentPlan(inputs, dueAt - MAX_EARLY_WAKE_MS - 1);
  if (sleep.wakeAt === dueAt) return [{ bedAt: sleep.bedAt, wakeAt: wokeAt }];

  const plan = findCurrentPlan(inputs, dueAt - 1);
  const nap = plan.items.find(
    (item) => item.type === "nap" && item.endsAt === dueAt,
  );
  if (!nap) return [];
  const { bedAt, wakeAt } = findCurrentPlan(inputs, plan.startsAt - 1).sleep;
  return [
    { bedAt, wakeAt },
    { bedAt: nap.plannedAt, wakeAt: wokeAt },
  ];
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
