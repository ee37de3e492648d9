import type { WorkHours, WorkShift } from "../../models/schedule";
import { DEFAULT_WORK_HOURS } from "./defaults";

export function findShift(
  shifts: WorkShift[],
  shiftId: number | null,
): WorkShift | null {
  return shifts.find((shift) => shift.id === shiftId) ?? null;
}

/** Creates a shift with `DEFAULT_WORK_HOURS` and the commute of the first of `existingShifts`. */
export function createDefaultShift(existingShifts: WorkShift[]): WorkShift {
  const { commuteMin } = existingShifts[0] ?? DEFAULT_WORK_HOURS;
  return createShift(existingShifts, { ...DEFAULT_WORK_HOURS, commuteMin });
}

/** Creates an unnamed shift whose id none of `existingShifts` has. */
function createShift(
  existingShifts: WorkShift[],
  { startTime, endTime, commuteMin, earlyWakeTime }: WorkHours,
): WorkShift {
  return {
    id: Math.max(0, ...existingShifts.map((shift) => shift.id)) + 1,
    name: null,
    startTime,
    endTime,
    commuteMin,
    earlyWakeTime,
    ramadanStartTime: null,
    ramadanEndTime: null,
  };
}

/** Maps each day to the shift with its hours, and adds the shifts that are missing. */
export function assignShifts(
  existingShifts: WorkShift[],
  hoursByDay: (WorkHours | null)[],
): { shifts: WorkShift[]; shiftIds: (number | null)[] } {
  const shifts = [...existingShifts];
  const shiftIds = hoursByDay.map((hours) => {
    if (!hours) return null;
    const existingShift = shifts.find((shift) => hasSameHours(shift, hours));
    if (existingShift) return existingShift.id;
    const newShift = createShift(shifts, hours);
    shifts.push(newShift);
    return newShift.id;
  });
  return { shifts, shiftIds };
}

function hasSameHours(first: WorkHours, second: WorkHours): boolean {
  return (
    first.startTime === second.startTime &&
    first.endTime === second.endTime &&
    first.commuteMin === second.commuteMin &&
    first.earlyWakeTime === second.earlyWakeTime
  );
}
