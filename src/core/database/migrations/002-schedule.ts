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
  `CREATE TABLE leaves (
    id INTEGER PRIMARY KEY,
    startDate TEXT NOT NULL,
    endDate TEXT NOT NULL CHECK (endDate >= startDate)
  ) STRICT`,
  "CREATE INDEX leaves_by_end_date ON leaves (endDate)",
  `CREATE TABLE date_overrides (
    date TEXT PRIMARY KEY,
    shiftId INTEGER REFERENCES work_shifts (id) ON DELETE SET NULL,
    isDayOff INTEGER NOT NULL,
    wakeTime TEXT,
    isAlarmOn INTEGER
  ) STRICT`,
];
