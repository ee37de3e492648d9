export type ScheduleRouteParams = { Schedule: undefined };
