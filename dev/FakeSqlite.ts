import type { BindParams, Database as SqlJsDatabase } from "sql.js";

import { Emitter } from "../src/core/Emitter";
import type {
  SqlConnection,
  SqliteService,
  SqlValue,
} from "../src/core/platform/SqliteService";

/** Real SQLite, compiled to WebAssembly. `file` stands for the file on disk. */
export class FakeSqlite implements SqliteService {
  readonly file: SqlJsDatabase;
  private readonly commits = new Emitter();

  readonly onCommit = this.commits.subscribe;
  failsOpen = false;
  failsWrites = false;

  constructor(file: SqlJsDatabase) {
    this.file = file;
  }

  openConnection(): SqlConnection {
    if (this.failsOpen) throw new Error("file is not a database");
    return {
      execute: (sql, parameters) => this.execute(sql, parameters),
      close() {},
    };
  }

  private execute(
    sql: string,
    parameters: SqlValue[] = [],
  ): Record<string, SqlValue>[] {
    if (this.failsWrites && sql === "COMMIT")
      throw new Error("database or disk is full");
    // Like nitro-sqlite, prepare() compiles only the first statement of `sql`.
    const statement = this.file.prepare(sql, parameters as BindParams);
    const rows: Record<string, SqlValue>[] = [];
    try {
      while (statement.step())
        rows.push(statement.getAsObject() as Record<string, SqlValue>);
    } finally {
      statement.free();
    }
    if (sql === "COMMIT") this.commits.emit();
    return rows;
  }
}
