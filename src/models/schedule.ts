import type { DateRange, LocalDate, LocalTime } from "./time";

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

/** `shiftIds` holds one entry per weekday or rotation day; null is a day off. */
export type ShiftPattern =
  | { kind: "weekly"; shiftIds: (number | null)[] }
  | { kind: "rotation"; startDate: LocalDate; shiftIds: (number | null)[] };

export interface Schedule {
  shifts: WorkShift[];
  pattern: ShiftPattern;
  preparationMin: number;
  /** Null selects the usual wake time. */
  dayOffWakeTime: LocalTime | null;
  /** Null selects the default: on only when the pattern has no work day. */
  isDayOffAlarmOn: boolean | null;
}

export interface Leave extends DateRange {
  id: number;
}

/** A change to a single date. A null field keeps what the schedule gives. */
export interface DateOverride {
  date: LocalDate;
  shiftId: number | "dayOff" | null;
  wakeTime: LocalTime | null;
  isAlarmOn: boolean | null;
}
