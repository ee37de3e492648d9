/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date as ASCII `YYYY-MM-DD`. Sorts chronologically as a string. */
export type LocalDate = string;

/** A wall-clock time as ASCII 24-hour `HH:mm`. */
export type LocalTime = string;

/** 0 is Sunday, as in `Date.prototype.getDay`. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}
