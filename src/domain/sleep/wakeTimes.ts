import type { Timestamp } from "../../models/time";
import { MINUTE_MS } from "../time/units";
import { calculateTimeInBedMs } from "./bedtime";

/** One cycle is a nap. */
const CYCLE_COUNTS = [1, 2, 3, 4, 5, 6];

/** A second alarm this close would ring into the first one's confirmations. */
const MIN_ALARM_GAP_MS = 10 * MINUTE_MS;

export interface WakeTimeSuggestion {
  cycleCount: number;
  ringAt: Timestamp;
  /** Relative to the planned alarm. Only `before` needs an alarm of its own. */
  position: "before" | "same" | "after";
}

export function suggestWakeTimes(
  bedAt: Timestamp,
  plannedAlarmAt: Timestamp = Infinity,
): WakeTimeSuggestion[] {
  return CYCLE_COUNTS.map((cycleCount) => {
    const ringAt = bedAt + calculateTimeInBedMs(cycleCount);
    if (ringAt > plannedAlarmAt)
      return { cycleCount, ringAt, position: "after" };
    return plannedAlarmAt - ringAt < MIN_ALARM_GAP_MS
      ? { cycleCount, ringAt: plannedAlarmAt, position: "same" }
      : { cycleCount, ringAt, position: "before" };
  });
}
