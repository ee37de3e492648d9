import type { Migration } from "../applyMigrations";

export const gymMigration: Migration = [
  `CREATE TABLE workouts (
    id INTEGER PRIMARY KEY,
    weekday INTEGER NOT NULL,
    startTime TEXT NOT NULL,
    durationMin INTEGER NOT NULL,
    fastingStartTime TEXT
  ) STRICT`,
];
