import { PROFILE_LIMITS } from "../../domain/profile/limits";
import { findScheduleConflict } from "../../domain/schedule/conflicts";
import { PLANNING_MONTH_COUNT } from "../../domain/schedule/defaults";
import { addDaysToDate, calculateAge } from "../../domain/time/localDate";
import { MINUTE_MS } from "../../domain/time/units";
import type { LocalDate } from "../../models/time";
import type { Backup } from "./backupFormat";
import { isOrderedRange } from "./fieldSchemas";
import { type BackupDefect, InvalidBackupError } from "./InvalidBackupError";
import {
  EXPORTED_TABLES,
  type TableName,
  type TableRow,
  type Tables,
} from "./tableSchemas";

/** The most rows that one screen may have to load, such as a date's. */
const MAX_PARTITION_SIZE = 500;

/** The planner searches the leaves once for each date. */
const MAX_LEAVE_COUNT = 5000;

/** Past the end of the last month that the calendar offers. */
const PLANNING_DAY_COUNT = (PLANNING_MONTH_COUNT + 2) * 31;

interface Constraints<Row> {
  uniqueKeys: (keyof Row)[][];
  /** The columns whose values select the rows that are loaded together; none selects all. */
  partitionKey?: (keyof Row)[];
  isConsistent?: (row: Row) => boolean;
}

const CONSTRAINTS: { [Table in TableName]: Constraints<TableRow<Table>> } = {
  profile: { uniqueKeys: [["id"]] },
  work_shifts: {
    uniqueKeys: [["id"]],
    partitionKey: [],
    isConsistent: (shift) =>
      (shift.ramadanStartTime === null) === (shift.ramadanEndTime === null),
  },
  leaves: { uniqueKeys: [["id"]], isConsistent: isOrderedRange },
  date_overrides: {
    uniqueKeys: [["date"]],
    isConsistent: ({ isDayOff, shiftId }) => !isDayOff || shiftId === null,
  },
  plan_days: { uniqueKeys: [["date"]] },
  lateness_entries: { uniqueKeys: [["id"]], partitionKey: ["date"] },
  done_items: {
    uniqueKeys: [["date", "itemId"]],
    partitionKey: ["date"],
    isConsistent: ({ itemId, json }) => itemId === json.id,
  },
  meal_choices: { uniqueKeys: [["date", "itemId"]], partitionKey: ["date"] },
  wake_records: { uniqueKeys: [["wakeId"]], partitionKey: ["date"] },
  sleep_logs: {
    uniqueKeys: [["id"]],
    partitionKey: ["wakeDate"],
    isConsistent: ({ bedAt, wakeAt }) => bedAt < wakeAt,
  },
  weight_entries: { uniqueKeys: [["date"]] },
  water_totals: { uniqueKeys: [["date"]] },
  workouts: { uniqueKeys: [["id"], ["weekday"]] },
  equipment: { uniqueKeys: [["kind"]] },
  exercise_swaps: {
    uniqueKeys: [["workoutId", "originalId"]],
    partitionKey: ["workoutId"],
  },
  done_exercises: {
    uniqueKeys: [["date", "exerciseId"]],
    partitionKey: ["date"],
  },
  focus_tasks: {
    uniqueKeys: [["id"]],
    partitionKey: ["doneDate"],
    isConsistent: ({ state, doneDate, elapsedMs, durationMin }) =>
      (state === "done") === (doneDate !== null) &&
      elapsedMs <= durationMin * MINUTE_MS,
  },
  focus_days: { uniqueKeys: [["date"]] },
};

/** Checks the rules that involve several values. Throws `InvalidBackupError`. */
export function checkConstraints(backup: Backup, currentDate: LocalDate): void {
  const { tables } = backup;
  for (const table of EXPORTED_TABLES) checkTable(tables, table);
  checkSchedule(backup);
  checkActiveTask(tables);
  checkRows(tables, "exercise_swaps", ({ workoutId }) =>
    tables.workouts.some(({ id }) => id === workoutId),
  );
  checkFutureDates(tables, currentDate);
}

function checkTable<Table extends TableName>(
  tables: Tables,
  table: Table,
): void {
  const { uniqueKeys, partitionKey, isConsistent } = CONSTRAINTS[table];

  function limitRowsPerKey(
    columns: (keyof TableRow<Table>)[],
    maxRowCount: number,
  ): void {
    const rowCountByKey = new Map<string, number>();
    checkRows(tables, table, (row) => {
      const key = columns.map((column) => row[column]).join(" ");
      const rowCount = (rowCountByKey.get(key) ?? 0) + 1;
      rowCountByKey.set(key, rowCount);
      return rowCount <= maxRowCount;
    });
  }

  for (const columns of uniqueKeys) limitRowsPerKey(columns, 1);
  if (partitionKey) limitRowsPerKey(partitionKey, MAX_PARTITION_SIZE);
  if (isConsistent) checkRows(tables, table, isConsistent);
}

/** A reference to a missing shift would read as a day off, which has no alarm. */
function checkSchedule({ settings: { schedule }, tables }: Backup): void {
  const shifts = tables.work_shifts;
  const validIds = new Set([null, ...shifts.map(({ id }) => id)]);
  const isValid = schedule
    ? schedule.pattern.shiftIds.every((id) => validIds.has(id)) &&
      !findScheduleConflict({ ...schedule, shifts })
    : shifts.length === 0;
  if (!isValid)
    throw new InvalidBackupError("invalid", ["settings", "schedule"]);
  checkRows(tables, "date_overrides", ({ shiftId }) => validIds.has(shiftId));
  if (tables.leaves.length > MAX_LEAVE_COUNT)
    throw new InvalidBackupError("invalid", ["tables", "leaves"]);
}

function checkActiveTask(tables: Tables): void {
  const openTasks = tables.focus_tasks.filter(({ state }) => state !== "done");
  const activeTasks = openTasks.filter(({ state }) => state === "active");
  if (openTasks.length > 0 && activeTasks.length !== 1)
    throw new InvalidBackupError("invalid", ["tables", "focus_tasks"]);
}

/** The planner steps through every date of a leave to find the next alarm. */
function checkFutureDates(tables: Tables, currentDate: LocalDate): void {
  const maxDate = addDaysToDate(currentDate, PLANNING_DAY_COUNT);
  // The exporting phone's time zone may be a date ahead.
  const nextDate = addDaysToDate(currentDate, 1);
  checkRows(tables, "leaves", (row) => row.endDate <= maxDate, "futureDate");
  checkRows(
    tables,
    "date_overrides",
    (row) => row.date <= maxDate,
    "futureDate",
  );
  checkRows(
    tables,
    "profile",
    (row) =>
      calculateAge(row.birthDate, nextDate) >= PROFILE_LIMITS.ageYears.min,
    "futureDate",
  );
}

function checkRows<Table extends TableName>(
  tables: Tables,
  table: Table,
  isValid: (row: TableRow<Table>) => boolean,
  defect: BackupDefect = "invalid",
): void {
  const index = tables[table].findIndex((row) => !isValid(row));
  if (index !== -1)
    throw new InvalidBackupError(defect, ["tables", table, index]);
}
