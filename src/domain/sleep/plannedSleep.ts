import type { PlanInputs } from "../../models/plan";
import type { Timestamp } from "../../models/time";
import { findCurrentPlan } from "../plan/buildDayPlan";
import { HOUR_MS } from "../time/units";

/** Longer than any early wake that starts a plan. */
const LOOKBACK_MS = 5 * HOUR_MS;

/** Returns when the sleep or nap that ends with the alarm at `dueAt` was planned to start. */
export function findPlannedBedtime(
  inputs: PlanInputs,
  dueAt: Timestamp,
): Timestamp | null {
  for (const instant of [dueAt - LOOKBACK_MS, dueAt - 1]) {
    const sleep = findCurrentPlan(inputs, instant).items.find(
      (item) =>
        (item.type === "bed" || item.type === "nap") && item.endsAt === dueAt,
    );
    if (sleep) return sleep.plannedAt;
  }
  return null;
}
