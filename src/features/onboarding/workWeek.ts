import { buildWeeklySchedule } from "../../domain/schedule/buildWeeklySchedule";
import {
  DEFAULT_WAKE_TIME,
  DEFAULT_WORK_HOURS,
} from "../../domain/schedule/defaults";
import type { Schedule, WorkHours } from "../../models/schedule";
import { type LocalTime, type Weekday, WEEKDAYS } from "../../models/time";

/** The work step's form. */
export interface WorkWeek {
  weekdays: Weekday[];
  usualHours: WorkHours;
  /** Null while every work day has `usualHours`. */
  hoursByWeekday: Partial<Record<Weekday, WorkHours>> | null;
  /** Applies only when `weekdays` is empty. */
  dailyWakeTime: LocalTime;
}

const FRIDAY_WEEKEND_COUNTRIES =
  "BD BH DZ EG IL IQ JO KW LY MV OM PS QA SA SD SY YE".split(" ");

export function createDefaultWorkWeek(countryCode: string): WorkWeek {
  return {
    weekdays: FRIDAY_WEEKEND_COUNTRIES.includes(countryCode)
      ? [0, 1, 2, 3, 4]
      : [1, 2, 3, 4, 5],
    usualHours: DEFAULT_WORK_HOURS,
    hoursByWeekday: null,
    dailyWakeTime: DEFAULT_WAKE_TIME,
  };
}

export function getWorkHours(workWeek: WorkWeek, weekday: Weekday): WorkHours {
  return workWeek.hoursByWeekday?.[weekday] ?? workWeek.usualHours;
}

export function toSchedule(workWeek: WorkWeek): Schedule {
  const { weekdays, dailyWakeTime } = workWeek;
  return {
    ...buildWeeklySchedule(
      WEEKDAYS.map((weekday) =>
        weekdays.includes(weekday) ? getWorkHours(workWeek, weekday) : null,
      ),
    ),
    dayOffWakeTime: weekdays.length === 0 ? dailyWakeTime : null,
  };
}
