import type { Timestamp } from "../../models/time";
import type { WakeRecord } from "../../models/wake";

export type WakeResult =
  "inProgress" | "early" | "onTime" | "late" | "missed" | "notRung";

/** The real wake time. Null unless the user ended the alarm. */
export function getWokeAt({
  outcome,
  solvedAt,
  endedAt,
}: WakeRecord): Timestamp | null {
  if (outcome === "confirmed") return solvedAt;
  return outcome === "stopped" ? endedAt : null;
}

export function getWakeResult(record: WakeRecord): WakeResult {
  if (record.outcome === null) return "inProgress";
  const wokeAt = getWokeAt(record);
  if (wokeAt === null) return record.rangAt === null ? "notRung" : "missed";
  if (record.missedAt !== null) return "late";
  return wokeAt < record.dueAt ? "early" : "onTime";
}
