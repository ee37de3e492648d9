import type { LocalTime, Weekday } from "./time";

/** A weekly workout. A weekday has at most one. */
export interface Workout {
  id: number;
  weekday: Weekday;
  startTime: LocalTime;
  durationMin: number;
  /** Replaces `startTime` on fasting days. */
  fastingStartTime: LocalTime | null;
}
