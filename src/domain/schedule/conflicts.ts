import type {
  DateConflict,
  Schedule,
  ScheduleConflict,
  ShiftPair,
  WorkHours,
  WorkShift,
} from "../../models/schedule";
import type { LocalDate } from "../../models/time";
import { addDaysToDate } from "../time/localDate";
import { getMinuteOfDay } from "../time/localTime";
import { DAY_MIN } from "../time/units";
import type { Roster } from "./Roster";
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

/** Checks each override from `startDate` on against the dates beside it. */
export function findDateConflict(
  roster: Roster,
  startDate: LocalDate,
): DateConflict | null {
  const { schedule } = roster.inputs;
  for (const date of listDatesBesideOverrides(roster, startDate)) {
    const nextDate = addDaysToDate(date, 1);
    const work = roster.getWork(date);
    const nextWork = roster.getWork(nextDate);
    if (!work || !nextWork) continue;
    if (
      nextWork.wakeAt <= work.wakeAt ||
      overlapsNextShift(work.shift, nextWork.shift, schedule.preparationMin)
    ) {
      return { date, nextDate, shift: work.shift, nextShift: nextWork.shift };
    }
  }
  return null;
}

/** Lists each date that, with the next one, forms a pair that an override affects. */
export function listDatesBesideOverrides(
  roster: Roster,
  startDate: LocalDate,
): LocalDate[] {
  return roster.inputs.overrides
    .filter(({ date }) => date >= startDate)
    .flatMap(({ date }) => [addDaysToDate(date, -1), date]);
}

/** `nextHours` are on the following date. Wakes out of order count as an overlap. */
function overlapsNextShift(
  hours: WorkHours,
  nextHours: WorkHours,
  preparationMin: number,
): boolean {
  return (
    getEndMinute(hours) > DAY_MIN + getMinuteOfDay(nextHours.startTime) ||
    getWakeMinute(hours, preparationMin) >=
      DAY_MIN + getWakeMinute(nextHours, preparationMin)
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
