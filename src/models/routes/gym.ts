import type { Weekday } from "../time";

export type GymRouteParams = {
  Gym: { weekday: Weekday } | undefined;
  /** Edits the workout on `weekday`, or adds one if that is a rest day. */
  WorkoutEditor: { weekday: Weekday } | undefined;
  Equipment: undefined;
};
