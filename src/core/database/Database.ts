import { Emitter } from "../Emitter";
import type {
  SqlConnection,
  SqliteService,
  SqlValue,
} from "../platform/SqliteService";
import { applyMigrations, NewerDatabaseError } from "./applyMigrations";
import { MIGRATIONS } from "./migrations";
import { runTransaction } from "./runTransaction";

type Columns<Row> = { [Column in keyof Row]: SqlValue };

export class UnreadableDatabaseError extends Error {
  constructor(cause: unknown) {
    super(`Opening or migrating the database failed: ${cause}`);
  }
}

/**
 * The app's SQLite database. It opens and migrates at the first statement, and
 * reports which tables changed after each commit.
 *
 * Values are always bound. Table and column names are interpolated, so they
 * must come from the source code. Booleans are read back as 0 or 1.
 */
export class Database {
  private readonly sqlite: SqliteService;
  private readonly changes = new Emitter<ReadonlySet<string>>();
  private connection: SqlConnection | null = null;
  private uncommittedTables: Set<string> | null = null;

  readonly onChange = this.changes.subscribe;

  constructor(sqlite: SqliteService) {
    this.sqlite = sqlite;
  }

  /** Throws, leaving the file untouched, if it is unreadable or too new. */
  open(): SqlConnection {
    this.connection ??= openMigratedConnection(this.sqlite);
    return this.connection;
  }

  selectRows<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    return this.open().execute(sql, parameters) as Row[];
  }

  selectRow<Row>(sql: string, parameters: SqlValue[] = []): Row | null {
    return this.selectRows<Row>(sql, parameters)[0] ?? null;
  }

  /** Returns the `rowid` of the new row. */
  insertRow<Row extends Columns<Row>>(table: string, row: Row): number {
    const sql = `${buildInsert(table, row)} RETURNING rowid AS id`;
    return this.write(table, sql, Object.values(row))[0].id as number;
  }

  /** Inserts `row`, or updates the row that has the same unique key. */
  upsertRow<Row extends Columns<Row>>(table: string, row: Row): void {
    const assignments = Object.keys(row).map(
      (column) => `${column} = excluded.${column}`,
    );
    const sql = `${buildInsert(table, row)} ON CONFLICT DO UPDATE SET ${assignments.join(", ")}`;
    this.write(table, sql, Object.values(row));
  }

  updateRows<Row extends Columns<Row>>(
    table: string,
    changes: Row,
    condition: string,
    parameters: SqlValue[] = [],
  ): void {
    const assignments = Object.keys(changes).map((column) => `${column} = ?`);
    const sql = `UPDATE ${table} SET ${assignments.join(", ")} WHERE ${condition}`;
    this.write(table, sql, [
      ...Object.values<SqlValue>(changes),
      ...parameters,
    ]);
  }

  deleteRows(
    table: string,
    condition: string,
    parameters: SqlValue[] = [],
  ): void {
    this.write(table, `DELETE FROM ${table} WHERE ${condition}`, parameters);
  }

  /** Commits on return and rolls back on throw. A nested call joins the outer one. */
  runInTransaction<Result>(operation: () => Result): Result {
    if (this.uncommittedTables) return operation();
    const changedTables = new Set<string>();
    this.uncommittedTables = changedTables;
    let result: Result;
    try {
      result = runTransaction(this.open(), operation);
    } finally {
      this.uncommittedTables = null;
    }
    if (changedTables.size > 0) this.changes.emit(changedTables);
    return result;
  }

  private write(
    table: string,
    sql: string,
    parameters: SqlValue[],
  ): Record<string, SqlValue>[] {
    return this.runInTransaction(() => {
      this.uncommittedTables?.add(table);
      return this.open().execute(sql, parameters);
    });
  }
}

function openMigratedConnection(sqlite: SqliteService): SqlConnection {
  let connection: SqlConnection | undefined;
  try {
    connection = sqlite.openConnection();
    connection.execute("PRAGMA foreign_keys = ON");
    applyMigrations(connection, MIGRATIONS);
    return connection;
  } catch (error) {
    connection?.close();
    throw error instanceof NewerDatabaseError
      ? error
      : new UnreadableDatabaseError(error);
  }
}

function buildInsert(table: string, row: object): string {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => "?");
  return `INSERT INTO ${table} (${columns.join(", ")}) VALUES (${placeholders.join(", ")})`;
}
