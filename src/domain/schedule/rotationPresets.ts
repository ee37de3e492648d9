import type { Schedule, ShiftPattern, WorkShift } from "../../models/schedule";
import { createDefaultShift } from "./shifts";
import { isNightShift } from "./workHours";

/** One character a day: `D` is a day shift, `N` a night shift and `-` a day off. */
const DAYS_BY_PRESET = {
  fourOnFourOff: "DDDD----",
  twoDaysTwoNights: "DDNN----",
  threeOnThreeOff: "DDD---",
  twoTwoThree: "DD--DDD--DD---",
};

type RotationPreset = keyof typeof DAYS_BY_PRESET;
export const ROTATION_PRESETS = Object.keys(DAYS_BY_PRESET) as RotationPreset[];

/**
 * Returns the 12-hour day and night shifts that a preset falls back on. Their ids are
 * negative, so that they cannot collide with a shift added before the pattern is saved.
 */
function listFallbackShifts(shifts: WorkShift[]): WorkShift[] {
  const shift = createDefaultShift(shifts);
  return [
    { ...shift, id: -1, startTime: "07:00", endTime: "19:00" },
    { ...shift, id: -2, startTime: "19:00", endTime: "07:00" },
  ];
}

/** Uses the user's own shifts where it can. A preset with no nights takes any shift. */
export function listPresetShiftIds(
  preset: RotationPreset,
  shifts: WorkShift[],
): (number | null)[] {
  const days = DAYS_BY_PRESET[preset];
  const [fallbackDay, fallbackNight] = listFallbackShifts(shifts);
  const dayShift =
    shifts.find((shift) => !days.includes("N") || !isNightShift(shift)) ??
    fallbackDay;
  const nightShift = shifts.find(isNightShift) ?? fallbackNight;
  return [...days].map(
    (day) => ({ D: dayShift.id, N: nightShift.id })[day] ?? null,
  );
}

/** Returns `schedule` with `pattern`, and with the fallback shifts that `pattern` uses. */
export function previewPattern(
  schedule: Schedule,
  pattern: ShiftPattern,
): Schedule {
  const usedFallbacks = listFallbackShifts(schedule.shifts).filter(({ id }) =>
    pattern.shiftIds.includes(id),
  );
  return {
    ...schedule,
    pattern,
    shifts: [...schedule.shifts, ...usedFallbacks],
  };
}

/** Gives the fallback shifts of a `previewPattern` result their permanent ids. */
export function assignPermanentIds(schedule: Schedule): Schedule {
  const { shifts, pattern } = schedule;
  const maxId = Math.max(0, ...shifts.map(({ id }) => id));
  const toPermanentId = (id: number): number => (id < 0 ? maxId - id : id);
  return {
    ...schedule,
    shifts: shifts.map((shift) => ({ ...shift, id: toPermanentId(shift.id) })),
    pattern: {
      ...pattern,
      shiftIds: pattern.shiftIds.map((id) =>
        id === null ? null : toPermanentId(id),
      ),
    },
  };
}
