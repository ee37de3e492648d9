import type { FocusTask } from "../../models/focus";

export const MAX_TASK_TITLE_LENGTH = 200;

/** The sortable list is not virtualized. */
export const MAX_OPEN_TASK_COUNT = 100;

export function normalizeTaskTitle(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

export function findTitleError(title: string): "empty" | "tooLong" | null {
  if (title === "") return "empty";
  return title.length > MAX_TASK_TITLE_LENGTH ? "tooLong" : null;
}

/** An urgent task goes before the first task that is not urgent, and any other last. */
export function findInsertionIndex(
  inbox: readonly FocusTask[],
  isUrgent: boolean,
): number {
  const index = isUrgent ? inbox.findIndex((task) => !task.isUrgent) : -1;
  return index === -1 ? inbox.length : index;
}

/** Returns the IDs of `tasks` with `taskId` moved to, or inserted at, `index`. */
export function moveTaskId(
  tasks: readonly FocusTask[],
  taskId: number,
  index: number,
): number[] {
  const taskIds = tasks.map(({ id }) => id).filter((id) => id !== taskId);
  taskIds.splice(index, 0, taskId);
  return taskIds;
}
