import type {
  Schedule,
  ScheduleConflict,
  ShiftPair,
  WorkHours,
  WorkShift,
} from "../../models/schedule";
import { toMinuteOfDay } from "../time/localTime";
import { MINUTES_PER_DAY } from "../time/units";
import { findShift } from "./shifts";
import { applyRamadanHours, getEndMinute, getWakeMinute } from "./workHours";

/** Checks the repeating pattern, with its ordinary hours and its Ramadan hours. */
export function findScheduleConflict({
  shifts,
  pattern,
  preparationMin,
}: Schedule): ScheduleConflict | null {
  for (const variants of [shifts, shifts.map(applyRamadanHours)]) {
    const emptyShift = variants.find(
      (shift) => shift.startTime === shift.endTime,
    );
    if (emptyShift) return { kind: "equalTimes", shift: emptyShift };

    const pair = listShiftPairs(variants, pattern.shiftIds).find(
      ({ shift, nextShift }) =>
        overlapsNextShift(shift, nextShift, preparationMin),
    );
    if (pair) return { kind: "overlap", ...pair };
  }
  return null;
}

/** `nextHours` are on the following date. Wakes out of order count as an overlap. */
export function overlapsNextShift(
  hours: WorkHours,
  nextHours: WorkHours,
  preparationMin: number,
): boolean {
  return (
    getEndMinute(hours) >
      MINUTES_PER_DAY + toMinuteOfDay(nextHours.startTime) ||
    getWakeMinute(hours, preparationMin) >=
      MINUTES_PER_DAY + getWakeMinute(nextHours, preparationMin)
  );
}

function listShiftPairs(
  shifts: WorkShift[],
  shiftIds: (number | null)[],
): ShiftPair[] {
  return shiftIds.flatMap((shiftId, dayIndex) => {
    const nextDayIndex = (dayIndex + 1) % shiftIds.length;
    const shift = findShift(shifts, shiftId);
    const nextShift = findShift(shifts, shiftIds[nextDayIndex]);
    return shift && nextShift
      ? [{ dayIndex, nextDayIndex, shift, nextShift }]
      : [];
  });
}
