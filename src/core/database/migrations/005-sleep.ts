import type { Migration } from "../applyMigrations";

export const sleepMigration: Migration = [
  `CREATE TABLE sleep_logs (
    id INTEGER PRIMARY KEY,
    bedAt INTEGER NOT NULL,
    wakeAt INTEGER NOT NULL,
    wakeDate TEXT NOT NULL,
    source TEXT NOT NULL,
    needsReview INTEGER NOT NULL
  ) STRICT`,
  "CREATE INDEX sleep_logs_by_wake_date ON sleep_logs (wakeDate)",
  "CREATE INDEX sleep_logs_by_wake_time ON sleep_logs (wakeAt)",
  `CREATE TABLE open_sleep (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    bedAt INTEGER NOT NULL
  ) STRICT`,
];
