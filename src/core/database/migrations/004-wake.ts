import type { Migration } from "../applyMigrations";

export const wakeMigration: Migration = [
  `CREATE TABLE wake_records (
    wakeId TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    date TEXT NOT NULL,
    dueAt INTEGER NOT NULL,
    rangAt INTEGER,
    solvedAt INTEGER,
    missedAt INTEGER,
    endedAt INTEGER,
    outcome TEXT
  ) STRICT`,
  "CREATE INDEX wake_records_by_date ON wake_records (date, dueAt)",
  `CREATE TABLE extra_alarms (
    kind TEXT PRIMARY KEY,
    ringAt INTEGER NOT NULL
  ) STRICT`,
];
