import type { Database } from "../../core/database/Database";
import {
  deleteTask,
  getActiveTask,
  getTask,
  insertTask,
  listInboxTasks,
  saveTaskOrder,
  updateTask,
} from "../../core/database/repositories/focusTaskRepository";
import { addFocusTime } from "../../core/database/repositories/focusTimeRepository";
import {
  canAdjustDuration,
  COUNTDOWN_STEP_MIN,
  DEFAULT_COUNTDOWN,
  getCountdownStatus,
  getRunningMs,
  splitRunningMsByDate,
} from "../../domain/focus/countdown";
import { findInsertionIndex, moveTaskId } from "../../domain/focus/tasks";
import { toLocalDate } from "../../domain/time/localDate";
import type { FocusTask, TaskDraft } from "../../models/focus";
import type { Timestamp } from "../../models/time";

/** A change to one task. `task` must be its current stored state. */
export type TaskCommand = (
  database: Database,
  task: FocusTask,
  now: Timestamp,
) => void;

export function addTask(database: Database, draft: TaskDraft): void {
  const index = findInsertionIndex(listInboxTasks(database), draft.isUrgent);
  const taskId = insertTask(database, {
    ...draft,
    ...DEFAULT_COUNTDOWN,
    sortIndex: index,
    state: "inbox",
    focusedMs: 0,
    doneDate: null,
  });
  moveTask(database, taskId, index);
  ensureActiveTask(database);
}

export function moveTask(
  database: Database,
  taskId: number,
  index: number,
): void {
  saveTaskOrder(database, moveTaskId(listInboxTasks(database), taskId, index));
}

/** After expiry it starts a new, short countdown. */
export const startCountdown: TaskCommand = (database, task, now) => {
  pauseCountdown(database, task, now);
  const isExpired = getCountdownStatus(task, now) === "expired";
  updateTask(database, task.id, {
    ...(isExpired && { durationMin: COUNTDOWN_STEP_MIN, elapsedMs: 0 }),
    runningSince: now,
  });
};

export const pauseCountdown: TaskCommand = (database, task, now) => {
  for (const [date, durationMs] of splitRunningMsByDate(task, now))
    addFocusTime(database, date, durationMs);
  const runningMs = getRunningMs(task, now);
  updateTask(database, task.id, {
    elapsedMs: task.elapsedMs + runningMs,
    focusedMs: task.focusedMs + runningMs,
    runningSince: null,
  });
};

export function createDurationCommand(changeMin: number): TaskCommand {
  return (database, task, now) => {
    if (canAdjustDuration(task, changeMin, now))
      updateTask(database, task.id, {
        durationMin: task.durationMin + changeMin,
      });
  };
}

/** Starts an inbox task. The active task is paused and becomes the next one. */
export const switchToTask: TaskCommand = (database, task, now) => {
  deactivateTask(database, 0, now);
  updateTask(database, task.id, { state: "active" });
  startCountdown(database, task, now);
};

/** Moves the active task to the end of the inbox. */
export const skipTask: TaskCommand = (database, _task, now) => {
  deactivateTask(database, listInboxTasks(database).length, now);
  ensureActiveTask(database);
};

export const completeTask: TaskCommand = (database, task, now) => {
  suspendTask(database, task, now);
  updateTask(database, task.id, { state: "done", doneDate: toLocalDate(now) });
  ensureActiveTask(database);
};

/** Reopens a done task, as the active one if `task` is its state from when it was active. */
export const reopenTask: TaskCommand = (database, task, now) => {
  const wasActive = task.state === "active";
  if (wasActive) deactivateTask(database, 0, now);
  updateTask(database, task.id, {
    state: wasActive ? "active" : "inbox",
    doneDate: null,
  });
  ensureActiveTask(database);
};

/** Keeps the task's focus time in the daily totals. Returns the argument for `restoreTask`. */
export function removeTask(
  database: Database,
  task: FocusTask,
  now: Timestamp,
): FocusTask {
  suspendTask(database, task, now);
  const suspendedTask = getTask(database, task.id)!;
  deleteTask(database, task.id);
  ensureActiveTask(database);
  return suspendedTask;
}

export const restoreTask: TaskCommand = (database, task, now) => {
  // SQLite may have reused the ID, so the task gets a new one.
  const id = insertTask(database, { ...task, state: "done" });
  reopenTask(database, { ...task, id }, now);
};

/** Pauses `task`, and resets an expired countdown for the next time that it is active. */
const suspendTask: TaskCommand = (database, task, now) => {
  pauseCountdown(database, task, now);
  if (getCountdownStatus(task, now) === "expired")
    updateTask(database, task.id, DEFAULT_COUNTDOWN);
};

function deactivateTask(
  database: Database,
  inboxIndex: number,
  now: Timestamp,
): void {
  const task = getActiveTask(database);
  if (!task) return;
  suspendTask(database, task, now);
  updateTask(database, task.id, { state: "inbox" });
  moveTask(database, task.id, inboxIndex);
}

function ensureActiveTask(database: Database): void {
  if (getActiveTask(database)) return;
  const [nextTask] = listInboxTasks(database);
  if (nextTask) updateTask(database, nextTask.id, { state: "active" });
}
