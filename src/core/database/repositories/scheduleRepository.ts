import { EMPTY_SCHEDULE } from "../../../domain/schedule/defaults";
import type {
  DateOverride,
  Schedule,
  ScheduleState,
  WorkShift,
} from "../../../models/schedule";
import type { DateRange, LocalDate, LocalTime } from "../../../models/time";
import type { Database } from "../Database";
import {
  getSettings,
  type SettingsGroup,
  updateSettings,
} from "./settingsRepository";

interface OverrideRow {
  date: LocalDate;
  shiftId: number | null;
  isDayOff: number;
  wakeTime: LocalTime | null;
  isAlarmOn: number | null;
}

const SCHEDULE_SETTINGS: SettingsGroup<Omit<Schedule, "shifts">> = {
  name: "schedule",
  defaults: EMPTY_SCHEDULE,
};

export function getSchedule(database: Database): Schedule {
  return {
    ...getSettings(database, SCHEDULE_SETTINGS),
    shifts: database.selectRows<WorkShift>(
      "SELECT * FROM work_shifts ORDER BY id",
    ),
  };
}

export function saveSchedule(
  database: Database,
  { shifts, ...settings }: Schedule,
): void {
  database.runInTransaction(() => {
    const shiftIds = shifts.map((shift) => shift.id);
    const placeholders = shiftIds.map(() => "?").join(", ");
    database.deleteRows("work_shifts", `id NOT IN (${placeholders})`, shiftIds);
    for (const shift of shifts) database.upsertRow("work_shifts", shift);
    updateSettings(database, SCHEDULE_SETTINGS, settings);
  });
}

/** Lists the leaves that end on or after `startDate`. */
export function listLeaves(
  database: Database,
  startDate: LocalDate,
): DateRange[] {
  return database.selectRows<DateRange>(
    "SELECT startDate, endDate FROM leaves WHERE endDate >= ? ORDER BY endDate",
    [startDate],
  );
}

export function addLeave(
  database: Database,
  { startDate, endDate }: DateRange,
): void {
  database.insertRow("leaves", { startDate, endDate });
}

export function listDateOverrides(
  database: Database,
  startDate: LocalDate,
): DateOverride[] {
  return database
    .selectRows<OverrideRow>(
      "SELECT * FROM date_overrides WHERE date >= ? ORDER BY date",
      [startDate],
    )
    .map(({ date, shiftId, isDayOff, wakeTime, isAlarmOn }) => ({
      date,
      shiftId: isDayOff ? "dayOff" : shiftId,
      wakeTime,
      isAlarmOn: isAlarmOn === null ? null : isAlarmOn === 1,
    }));
}

/** Deletes the date's row when `override` changes nothing. */
export function saveDateOverride(
  database: Database,
  override: DateOverride,
): void {
  const { date, shiftId, wakeTime, isAlarmOn } = override;
  if (shiftId === null && wakeTime === null && isAlarmOn === null) {
    deleteDateOverride(database, date);
    return;
  }
  const isDayOff = shiftId === "dayOff";
  database.upsertRow("date_overrides", {
    ...override,
    shiftId: isDayOff ? null : shiftId,
    isDayOff,
  });
}

/** Replaces what was loaded as `previous` with `next`. Older leaves and overrides stay. */
export function replaceScheduleState(
  database: Database,
  previous: ScheduleState,
  next: ScheduleState,
): void {
  database.runInTransaction(() => {
    saveSchedule(database, next.schedule);
    for (const { startDate, endDate } of subtractItems(
      previous.leaves,
      next.leaves,
    )) {
      database.deleteRows("leaves", "startDate = ? AND endDate = ?", [
        startDate,
        endDate,
      ]);
    }
    for (const leave of subtractItems(next.leaves, previous.leaves))
      addLeave(database, leave);
    for (const { date } of subtractItems(previous.overrides, next.overrides))
      deleteDateOverride(database, date);
    for (const override of subtractItems(next.overrides, previous.overrides))
      saveDateOverride(database, override);
  });
}

function deleteDateOverride(database: Database, date: LocalDate): void {
  database.deleteRows("date_overrides", "date = ?", [date]);
}

function subtractItems<Item>(items: Item[], removedItems: Item[]): Item[] {
  return items.filter((item) => !removedItems.includes(item));
}
