export type SleepRouteParams = { SleepNow: undefined };
