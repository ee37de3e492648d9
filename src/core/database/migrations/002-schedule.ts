import type { Migration } from "../applyMigrations";

export const scheduleMigration: Migration = [
  `CREATE TABLE work_shifts (
    id INTEGER PRIMARY KEY,
    name TEXT,
    startTime TEXT NOT NULL,
    endTime TEXT NOT NULL,
    commuteMin INTEGER NOT NULL,
    earlyWakeTime TEXT,
    ramadanStartTime TEXT,
    ramadanEndTime TEXT
  ) STRICT`,
];
