import type { DayPlan, IntervalItem } from "../../models/plan";
import type { Timestamp } from "../../models/time";

/** Returns the nap of `plan` that has not ended by `now`. */
export function findUpcomingNap(
  plan: DayPlan,
  now: Timestamp,
): IntervalItem | undefined {
  return plan.items.find(
    (item): item is IntervalItem => item.type === "nap" && item.endsAt > now,
  );
}
