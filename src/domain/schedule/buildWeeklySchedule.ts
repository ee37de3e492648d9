import type { Schedule, WorkHours } from "../../models/schedule";
import { EMPTY_SCHEDULE } from "./defaults";
import { assignShifts } from "./shifts";

/** Index 0 of `hoursByWeekday` is Sunday. Days with equal hours share one shift. */
export function buildWeeklySchedule(
  hoursByWeekday: (WorkHours | null)[],
): Schedule {
  const { shifts, shiftIds } = assignShifts([], hoursByWeekday);
  return { ...EMPTY_SCHEDULE, shifts, pattern: { kind: "weekly", shiftIds } };
}
