import type {
  DateOverride,
  Schedule,
  ScheduleInputs,
  ScheduleState,
  WorkShift,
} from "../../models/schedule";
import { type DateRange, type Weekday, WEEKDAYS } from "../../models/time";
import { Roster } from "./Roster";

/**
 * Applies `changes`, and resets the wake time and alarm of each date whose shift they
 * replace: an alarm skipped for a day off must not silence a shift that lands on it.
 */
export function applyScheduleChanges(
  inputs: ScheduleInputs,
  changes: Partial<ScheduleState>,
): ScheduleInputs {
  const changedInputs = { ...inputs, ...changes };
  const roster = new Roster(inputs);
  const changedRoster = new Roster(changedInputs);
  const overrides = changedInputs.overrides.map((override) =>
    roster.getWork(override.date)?.shift.id ===
    changedRoster.getWork(override.date)?.shift.id
      ? override
      : { ...override, wakeTime: null, isAlarmOn: null },
  );
  return { ...changedInputs, overrides };
}

export function putOverride(
  overrides: DateOverride[],
  override: DateOverride,
): DateOverride[] {
  return [...overrides.filter(({ date }) => date !== override.date), override];
}

/** Merges `leave` with the leaves that it overlaps. */
export function mergeLeave(leaves: DateRange[], leave: DateRange): DateRange[] {
  const overlapsLeave = ({ startDate, endDate }: DateRange): boolean =>
    startDate <= leave.endDate && leave.startDate <= endDate;
  const dates = [leave, ...leaves.filter(overlapsLeave)]
    .flatMap(({ startDate, endDate }) => [startDate, endDate])
    .sort();
  return [
    ...leaves.filter((other) => !overlapsLeave(other)),
    { startDate: dates[0], endDate: dates[dates.length - 1] },
  ];
}

export function putShift(schedule: Schedule, shift: WorkShift): Schedule {
  return {
    ...schedule,
    shifts: [...schedule.shifts.filter(({ id }) => id !== shift.id), shift],
  };
}

/** Adds or removes `toggledWeekday`. The result is in the order of `WEEKDAYS`. */
export function toggleWeekday(
  weekdays: Weekday[],
  toggledWeekday: Weekday,
): Weekday[] {
  return WEEKDAYS.filter(
    (weekday) => weekdays.includes(weekday) !== (weekday === toggledWeekday),
  );
}

/** Empty for a rotation. */
export function listShiftWeekdays(
  { pattern }: Schedule,
  shiftId: number,
): Weekday[] {
  return WEEKDAYS.filter(
    (weekday) =>
      pattern.kind === "weekly" && pattern.shiftIds[weekday] === shiftId,
  );
}

/** Gives the shift exactly `weekdays`, taking them from other shifts. A rotation is unchanged. */
export function setShiftWeekdays(
  schedule: Schedule,
  shiftId: number,
  weekdays: Weekday[],
): Schedule {
  const { pattern } = schedule;
  if (pattern.kind !== "weekly") return schedule;
  const shiftIds = clearShiftId(pattern.shiftIds, shiftId);
  for (const weekday of weekdays) shiftIds[weekday] = shiftId;
  return { ...schedule, pattern: { ...pattern, shiftIds } };
}

/** Every day that had the shift becomes a day off. */
export function removeShift(
  { schedule, overrides }: ScheduleState,
  shiftId: number,
): Partial<ScheduleState> {
  const { shifts, pattern } = schedule;
  return {
    schedule: {
      ...schedule,
      shifts: shifts.filter(({ id }) => id !== shiftId),
      pattern: {
        ...pattern,
        shiftIds: clearShiftId(pattern.shiftIds, shiftId),
      },
    },
    overrides: overrides.map((override) =>
      override.shiftId === shiftId
        ? { ...override, shiftId: "dayOff" }
        : override,
    ),
  };
}

function clearShiftId(
  shiftIds: (number | null)[],
  shiftId: number,
): (number | null)[] {
  return shiftIds.map((id) => (id === shiftId ? null : id));
}
