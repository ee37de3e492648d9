import type { FocusTask } from "../../../models/focus";
import type { LocalDate } from "../../../models/time";
import type { SqlValue } from "../../platform/SqliteService";
import type { Database } from "../Database";

export function getTask(database: Database, taskId: number): FocusTask | null {
  return selectTasks(database, "id = ?", [taskId])[0] ?? null;
}

export function getActiveTask(database: Database): FocusTask | null {
  return selectTasks(database, "state = 'active'")[0] ?? null;
}

export function listInboxTasks(database: Database): FocusTask[] {
  return selectTasks(database, "state = 'inbox'");
}

export function listDoneTasks(
  database: Database,
  date: LocalDate,
): FocusTask[] {
  return selectTasks(database, "state = 'done' AND doneDate = ?", [date]);
}

/** Returns the `id` that SQLite assigns. */
export function insertTask(
  database: Database,
  task: Omit<FocusTask, "id">,
): number {
  return database.insertRow("focus_tasks", { ...task, id: null });
}

export function updateTask(
  database: Database,
  taskId: number,
  changes: Partial<FocusTask>,
): void {
  database.updateRows(
    "focus_tasks",
    changes as Record<string, SqlValue>,
    "id = ?",
    [taskId],
  );
}

export function deleteTask(database: Database, taskId: number): void {
  database.deleteRows("focus_tasks", "id = ?", [taskId]);
}

export function saveTaskOrder(
  database: Database,
  taskIds: readonly number[],
): void {
  database.runInTransaction(() =>
    taskIds.forEach((taskId, sortIndex) =>
      updateTask(database, taskId, { sortIndex }),
    ),
  );
}

function selectTasks(
  database: Database,
  condition: string,
  parameters: SqlValue[] = [],
): FocusTask[] {
  return database
    .selectRows<FocusTask>(
      `SELECT * FROM focus_tasks WHERE ${condition} ORDER BY sortIndex, id`,
      parameters,
    )
    .map((row) => ({ ...row, isUrgent: Boolean(row.isUrgent) }));
}
