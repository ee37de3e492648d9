import type { Timestamp } from "../../models/time";
import type { Database } from "../database/Database";
import type { SqlValue } from "../platform/SqliteService";
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
} from "./backupFormat";
import { EXPORTED_GROUPS } from "./settingsSchema";
import { EXPORTED_TABLES, ROW_SCHEMAS, type TableName } from "./tableSchemas";

/** Text in the database, and a nested object in the file. */
const JSON_COLUMN = "json";

export function buildBackup(
  database: Database,
  { language, themeMode }: Backup["preferences"],
  exportedAt: Timestamp,
): Backup {
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_FORMAT_VERSION,
    exportedAt,
    preferences: { language, themeMode },
    settings: Object.fromEntries(
      EXPORTED_GROUPS.map((name) => [name, selectGroup(database, name)]),
    ) as Backup["settings"],
    tables: Object.fromEntries(
      EXPORTED_TABLES.map((table) => [table, selectTable(database, table)]),
    ) as Backup["tables"],
  };
}

/** Replaces the settings and the exported tables in one transaction. Other tables keep their rows. */
export function applyBackup(
  database: Database,
  { settings, tables }: Backup,
): void {
  database.runInTransaction(() => {
    for (const table of ["settings", ...EXPORTED_TABLES])
      database.deleteRows(table, "TRUE");
    for (const name of EXPORTED_GROUPS) {
      if (settings[name])
        database.insertRow("settings", {
          name,
          json: JSON.stringify(settings[name]),
        });
    }
    for (const table of EXPORTED_TABLES)
      insertRows(database, table, tables[table]);
  });
}

function listColumns(table: TableName): string[] {
  return Object.keys(ROW_SCHEMAS[table].shape);
}

function selectGroup(database: Database, name: string): unknown {
  const row = database.selectRow<{ json: string }>(
    "SELECT json FROM settings WHERE name = ?",
    [name],
  );
  return row && JSON.parse(row.json);
}

function selectTable(database: Database, table: TableName): unknown[] {
  const rows = database.selectRows<Record<string, unknown>>(
    `SELECT ${listColumns(table).join(", ")} FROM ${table} ORDER BY rowid`,
  );
  return rows.map((row) =>
    JSON_COLUMN in row
      ? { ...row, [JSON_COLUMN]: JSON.parse(row[JSON_COLUMN] as string) }
      : row,
  );
}

function insertRows(
  database: Database,
  table: TableName,
  rows: Record<string, unknown>[],
): void {
  const columns = listColumns(table);
  for (const row of rows) {
    const values: Record<string, SqlValue> = {};
    for (const column of columns) {
      values[column] =
        column === JSON_COLUMN
          ? JSON.stringify(row[column])
          : (row[column] as SqlValue);
    }
    database.insertRow(table, values);
  }
}
