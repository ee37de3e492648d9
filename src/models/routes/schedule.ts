export type ScheduleRouteParams = {
  Schedule: undefined;
  UpcomingDays: undefined;
};
