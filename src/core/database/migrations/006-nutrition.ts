import type { Migration } from "../applyMigrations";

export const nutritionMigration: Migration = [
  `CREATE TABLE weight_entries (
    date TEXT PRIMARY KEY,
    weightKg REAL NOT NULL
  ) STRICT`,
  `CREATE TABLE water_totals (
    date TEXT PRIMARY KEY,
    volumeMl INTEGER NOT NULL
  ) STRICT`,
];
