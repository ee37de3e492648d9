import type { BindParams, Statement } from "sql.js";

import type {
  SqlConnection,
  SqlValue,
} from "../../../src/core/platform/SqliteService";
import { FakeSqlite } from "../../FakeSqlite";

type Row = Record<string, SqlValue>;

/** Compiles each query once, because compiling takes longer than running it. */
export class CachingSqlite extends FakeSqlite {
  private readonly statementBySql = new Map<string, Statement>();

  override openConnection(): SqlConnection {
    const connection = super.openConnection();
    return {
      ...connection,
      execute: (sql, parameters) =>
        sql.startsWith("SELECT")
          ? this.selectRows(sql, parameters)
          : connection.execute(sql, parameters),
    };
  }

  private selectRows(sql: string, parameters: SqlValue[] = []): Row[] {
    const statement = this.statementBySql.get(sql) ?? this.file.prepare(sql);
    this.statementBySql.set(sql, statement);
    statement.bind(parameters as BindParams);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  }
}
