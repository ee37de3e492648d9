import type { PrayerSettings } from "./prayer";
import type { DateRange, LocalDate, LocalTime, Timestamp } from "./time";

export interface WorkHours {
  startTime: LocalTime;
  /** Earlier than `startTime` when the shift ends on the next date. */
  endTime: LocalTime;
  commuteMin: number;
  /** Replaces the calculated wake time when it is earlier. */
  earlyWakeTime: LocalTime | null;
}

export interface WorkShift extends WorkHours {
  id: number;
  /** Null until the user names the shift; the UI then shows its hours. */
  name: string | null;
  ramadanStartTime: LocalTime | null;
  ramadanEndTime: LocalTime | null;
}

export interface RotationPattern {
  kind: "rotation";
  /** Any date on which the first entry of `shiftIds` falls. */
  startDate: LocalDate;
  shiftIds: (number | null)[];
}

/** `shiftIds` holds one entry per weekday or rotation day; null is a day off. */
export type ShiftPattern =
  { kind: "weekly"; shiftIds: (number | null)[] } | RotationPattern;

export interface Schedule {
  shifts: WorkShift[];
  pattern: ShiftPattern;
  preparationMin: number;
  /** Null selects the usual wake time. */
  dayOffWakeTime: LocalTime | null;
  /** Null selects the default: on only when the pattern has no work day. */
  isDayOffAlarmOn: boolean | null;
}

/** A change to a single date. A null field keeps what the schedule gives. */
export interface DateOverride {
  date: LocalDate;
  shiftId: number | "dayOff" | null;
  wakeTime: LocalTime | null;
  isAlarmOn: boolean | null;
}

/** What the Schedule screens edit. */
export interface ScheduleState {
  schedule: Schedule;
  leaves: DateRange[];
  overrides: DateOverride[];
}

/** Everything that decides when a date's work and wake are. */
export interface ScheduleInputs extends ScheduleState {
  prayerSettings: PrayerSettings;
}

/** Includes `startsAt` and excludes `endsAt`. */
export interface Interval {
  startsAt: Timestamp;
  endsAt: Timestamp;
}

/** A shift on one date. */
export interface WorkPeriod extends Interval {
  /** Its `startTime` and `endTime` are the Ramadan hours where those apply. */
  shift: WorkShift;
  wakeAt: Timestamp;
  leavesHomeAt: Timestamp;
  arrivesHomeAt: Timestamp;
  isNight: boolean;
}

/** How a date's plan starts. */
export interface WakingPeriod {
  date: LocalDate;
  work: WorkPeriod | null;
  /** The end of the main sleep. It may fall on the date before a shift. */
  wakeAt: Timestamp;
  /** Later than `wakeAt` when a nap precedes the shift. */
  alarmAt: Timestamp;
  isAlarmOn: boolean;
}

/** `dayIndex` and `nextDayIndex` index `pattern.shiftIds`: weekdays, if weekly. */
export interface ShiftPair {
  dayIndex: number;
  nextDayIndex: number;
  shift: WorkShift;
  nextShift: WorkShift;
}

export type ScheduleConflict =
  { kind: "equalTimes"; shift: WorkShift } | ({ kind: "overlap" } & ShiftPair);

export interface DateConflict extends Pick<ShiftPair, "shift" | "nextShift"> {
  date: LocalDate;
  nextDate: LocalDate;
}
