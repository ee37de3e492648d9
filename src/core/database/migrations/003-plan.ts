import type { Migration } from "../applyMigrations";

export const planMigration: Migration = [
  `CREATE TABLE plan_days (
    date TEXT PRIMARY KEY,
    bedAt INTEGER,
    wokeAt INTEGER,
    isLateWakeIgnored INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  `CREATE TABLE lateness_entries (
    id INTEGER PRIMARY KEY,
    date TEXT NOT NULL,
    reason TEXT NOT NULL,
    durationMin INTEGER NOT NULL CHECK (durationMin >= 0)
  ) STRICT`,
  "CREATE INDEX lateness_entries_by_date ON lateness_entries (date)",
  `CREATE TABLE done_items (
    date TEXT NOT NULL,
    itemId TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (date, itemId)
  ) STRICT`,
  `CREATE TABLE meal_choices (
    date TEXT NOT NULL,
    itemId TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (date, itemId)
  ) STRICT`,
];
