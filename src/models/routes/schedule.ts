export type ScheduleRouteParams = {
  Schedule: undefined;
  /** A null `shiftId` adds a shift. */
  ShiftEditor: { shiftId: number | null; showsWeekdays: boolean };
  PatternEditor: undefined;
  UpcomingDays: undefined;
};
