import type { Database } from "../database/Database";

/** Reads the table names from SQLite, so that a new table cannot be omitted. */
export function deleteAllRows(database: Database): void {
  const tables = database.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
  );
  database.runInTransaction(() => {
    for (const { name } of tables) database.deleteRows(name, "TRUE");
  });
}

/** Also rewrites the file, because `DELETE` leaves the rows' bytes in free pages. */
export function eraseDatabase(database: Database): void {
  deleteAllRows(database);
  database.open().execute("VACUUM");
}
