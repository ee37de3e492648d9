import type { Migration } from "../applyMigrations";

export const focusMigration: Migration = [
  `CREATE TABLE focus_tasks (
    id INTEGER PRIMARY KEY,
    title TEXT NOT NULL,
    sortIndex INTEGER NOT NULL,
    isUrgent INTEGER NOT NULL,
    state TEXT NOT NULL,
    durationMin INTEGER NOT NULL,
    elapsedMs INTEGER NOT NULL,
    runningSince INTEGER,
    focusedMs INTEGER NOT NULL,
    doneDate TEXT
  ) STRICT`,
  "CREATE INDEX focus_tasks_by_state ON focus_tasks (state, doneDate)",
  `CREATE TABLE focus_days (
    date TEXT PRIMARY KEY,
    focusedMs INTEGER NOT NULL
  ) STRICT`,
];
