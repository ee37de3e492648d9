import type { Schedule } from "../../models/schedule";
import type { LocalTime } from "../../models/time";
import { fromMinuteOfDay } from "../time/localTime";
import { DEFAULT_WAKE_TIME } from "./defaults";
import { getWakeMinute, isDaytimeShift } from "./workHours";

/** Defaults to the wake time of the pattern's earliest daytime shift. */
export function getUsualWakeTime({
  shifts,
  pattern,
  preparationMin,
  dayOffWakeTime,
}: Schedule): LocalTime {
  if (dayOffWakeTime) return dayOffWakeTime;
  const wakeMinutes = shifts
    .filter(
      (shift) => pattern.shiftIds.includes(shift.id) && isDaytimeShift(shift),
    )
    .map((shift) => getWakeMinute(shift, preparationMin))
    .filter((wakeMinute) => wakeMinute >= 0);
  return wakeMinutes.length > 0
    ? fromMinuteOfDay(Math.min(...wakeMinutes))
    : DEFAULT_WAKE_TIME;
}

export function hasWorkDays({ shifts, pattern }: Schedule): boolean {
  return shifts.some((shift) => pattern.shiftIds.includes(shift.id));
}

export function hasDayOffAlarm(schedule: Schedule): boolean {
  return schedule.isDayOffAlarmOn ?? !hasWorkDays(schedule);
}
