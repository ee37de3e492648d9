import type { LocalTime, Weekday } from "./time";

export interface Workout {
  id: number;
  weekday: Weekday;
  startTime: LocalTime;
  durationMin: number;
}
