import { MINUTE_MS } from "../../domain/time/units";
import type { PlanItem } from "../../models/plan";
import type { Timestamp } from "../../models/time";

/** How long an item without an end, such as a meal, stays current. */
const DEFAULT_DURATION_MS = 30 * MINUTE_MS;

export type ItemTiming = "past" | "current" | "upcoming";

export function getItemTiming(item: PlanItem, now: Timestamp): ItemTiming {
  if (now < item.plannedAt) return "upcoming";
  const endsAt =
    "endsAt" in item ? item.endsAt : item.plannedAt + DEFAULT_DURATION_MS;
  return now < endsAt ? "current" : "past";
}
