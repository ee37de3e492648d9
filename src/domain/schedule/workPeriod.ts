import type {
  DateOverride,
  ScheduleInputs,
  ShiftPattern,
  WorkPeriod,
  WorkShift,
} from "../../models/schedule";
import type { DateRange, LocalDate, Timestamp } from "../../models/time";
import { wrapIndex } from "../numbers";
import { isRamadanDate } from "../prayer/ramadan";
import {
  addDaysToDate,
  containsDate,
  countDaysBetween,
  getWeekday,
} from "../time/localDate";
import { fromMinuteOfDay, toTimestamp } from "../time/localTime";
import { DAY_MIN, MINUTE_MS } from "../time/units";
import { findShift } from "./shifts";
import {
  applyRamadanHours,
  findEarlyWakeMinute,
  findMinuteBefore,
  getDepartureMinute,
  getEndMinute,
  isNightShift,
} from "./workHours";

/** Shift times follow the wall clock; commute and preparation are elapsed time. */
export function resolveWorkPeriod(
  inputs: ScheduleInputs,
  override: DateOverride,
): WorkPeriod | null {
  const shift = resolveShift(inputs, override);
  if (!shift) return null;

  const { date, wakeTime } = override;
  const { preparationMin } = inputs.schedule;
  const startsAt = toTimestamp(date, shift.startTime);
  const endsAt = resolveMinute(date, getEndMinute(shift));
  const leavesHomeAt = startsAt - shift.commuteMin * MINUTE_MS;
  const calculatedWakeAt = leavesHomeAt - preparationMin * MINUTE_MS;
  // A `wakeTime` after the departure is ignored: it would make the user late.
  const overrideMinute =
    wakeTime === null
      ? null
      : findMinuteBefore(wakeTime, getDepartureMinute(shift));
  const chosenMinute =
    overrideMinute ?? findEarlyWakeMinute(shift, preparationMin);
  const latestWakeAt =
    overrideMinute === null ? calculatedWakeAt : leavesHomeAt;
  return {
    shift,
    wakeAt:
      chosenMinute === null
        ? calculatedWakeAt
        : Math.min(resolveMinute(date, chosenMinute), latestWakeAt),
    leavesHomeAt,
    startsAt,
    endsAt,
    arrivesHomeAt: endsAt + shift.commuteMin * MINUTE_MS,
    isNight: isNightShift(shift),
  };
}

export function isOnLeave(leaves: DateRange[], date: LocalDate): boolean {
  return leaves.some((leave) => containsDate(leave, date));
}

/** A rotation repeats in both directions from its `startDate`. */
export function getPatternIndex(
  pattern: ShiftPattern,
  date: LocalDate,
): number {
  if (pattern.kind === "weekly") return getWeekday(date);
  return wrapIndex(
    countDaysBetween(pattern.startDate, date),
    pattern.shiftIds.length,
  );
}

/** Precedence: the date's override, leave, Ramadan hours, then the pattern. */
function resolveShift(
  { schedule: { shifts, pattern }, leaves, prayerSettings }: ScheduleInputs,
  { date, shiftId }: DateOverride,
): WorkShift | null {
  if (shiftId === "dayOff") return null;
  if (shiftId === null && isOnLeave(leaves, date)) return null;
  const shift = findShift(
    shifts,
    shiftId ?? pattern.shiftIds[getPatternIndex(pattern, date)],
  );
  return shift?.ramadanStartTime && isRamadanDate(prayerSettings, date)
    ? applyRamadanHours(shift)
    : shift;
}

function resolveMinute(date: LocalDate, minute: number): Timestamp {
  return toTimestamp(
    addDaysToDate(date, Math.floor(minute / DAY_MIN)),
    fromMinuteOfDay(minute),
  );
}
