import type { Migration } from "../applyMigrations";

export const profileMigration: Migration = [
  `CREATE TABLE profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    sex TEXT NOT NULL,
    birthDate TEXT NOT NULL,
    heightCm INTEGER NOT NULL,
    weightKg REAL NOT NULL,
    activity REAL NOT NULL,
    goal TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    json TEXT NOT NULL
  ) STRICT`,
];
