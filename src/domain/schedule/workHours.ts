import type { WorkHours, WorkShift } from "../../models/schedule";
import type { LocalTime } from "../../models/time";
import { wrapIndex } from "../numbers";
import { fromMinuteOfDay, getMinuteOfDay } from "../time/localTime";
import { DAY_MIN } from "../time/units";

// A "minute" in this module counts wall-clock minutes from the midnight that
// starts the shift's date. It is negative on the date before.

const EARLY_WAKE_OFFER_MINUTE = 10 * 60;
const MAX_LEAD_ACROSS_MIDNIGHT_MIN = 6 * 60;
const LATEST_NIGHT_START_TIME = "01:59";
const NIGHT_END_THRESHOLD_MINUTE = 3 * 60;
const DAYTIME_START_TIMES = { min: "04:00", max: "15:59" };

export function getEndMinute({ startTime, endTime }: WorkHours): number {
  return getMinuteOfDay(endTime) + (endTime < startTime ? DAY_MIN : 0);
}

export function getDepartureMinute(hours: WorkHours): number {
  return getMinuteOfDay(hours.startTime) - hours.commuteMin;
}

/**
 * Returns the minute at which `time` occurs at or before `limitMinute`: on the
 * same date, or late on the date before. Null means that `time` is later.
 */
export function findMinuteBefore(
  time: LocalTime,
  limitMinute: number,
): number | null {
  const leadMin = wrapIndex(limitMinute - getMinuteOfDay(time), DAY_MIN);
  const isSameDate = time <= fromMinuteOfDay(limitMinute);
  return isSameDate || leadMin <= MAX_LEAD_ACROSS_MIDNIGHT_MIN
    ? limitMinute - leadMin
    : null;
}

/** Null when `earlyWakeTime` is unset or later than the calculated wake. */
export function findEarlyWakeMinute(
  hours: WorkHours,
  preparationMin: number,
): number | null {
  return hours.earlyWakeTime === null
    ? null
    : findMinuteBefore(
        hours.earlyWakeTime,
        getDepartureMinute(hours) - preparationMin,
      );
}

export function getWakeMinute(
  hours: WorkHours,
  preparationMin: number,
): number {
  return (
    findEarlyWakeMinute(hours, preparationMin) ??
    getDepartureMinute(hours) - preparationMin
  );
}

/** Returns start − commute − preparation, or `earlyWakeTime` when it is earlier. */
export function calculateWakeTime(
  hours: WorkHours,
  preparationMin: number,
): LocalTime {
  return fromMinuteOfDay(getWakeMinute(hours, preparationMin));
}

/** True for an afternoon or evening shift whose calculated wake is after 10:00. */
export function shouldOfferEarlyWake(
  hours: WorkHours,
  preparationMin: number,
): boolean {
  return (
    !isNightShift(hours) &&
    getDepartureMinute(hours) - preparationMin > EARLY_WAKE_OFFER_MINUTE
  );
}

/** True for a shift that starts before 02:00 and runs past 03:00 of that night. */
export function isNightShift(hours: WorkHours): boolean {
  return (
    isAfterMidnightShift(hours) ||
    getEndMinute(hours) > DAY_MIN + NIGHT_END_THRESHOLD_MINUTE
  );
}

/** True for a night shift, such as 00:00–08:00, whose night begins on the date before. */
export function isAfterMidnightShift(hours: WorkHours): boolean {
  return (
    hours.startTime <= LATEST_NIGHT_START_TIME &&
    getEndMinute(hours) > NIGHT_END_THRESHOLD_MINUTE
  );
}

export function isDaytimeShift(hours: WorkHours): boolean {
  return (
    hours.startTime >= DAYTIME_START_TIMES.min &&
    hours.startTime <= DAYTIME_START_TIMES.max &&
    !isNightShift(hours)
  );
}

export function applyRamadanHours(shift: WorkShift): WorkShift {
  return {
    ...shift,
    startTime: shift.ramadanStartTime ?? shift.startTime,
    endTime: shift.ramadanEndTime ?? shift.endTime,
  };
}
