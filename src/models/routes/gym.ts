import type { Weekday } from "../time";

export type GymRouteParams = { Gym: { weekday: Weekday } | undefined };
