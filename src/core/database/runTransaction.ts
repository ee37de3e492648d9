import { logError } from "../logError";
import type { SqlConnection } from "../platform/SqliteService";

export function runTransaction<Result>(
  connection: SqlConnection,
  operation: () => Result,
): Result {
  connection.execute("BEGIN");
  try {
    const result = operation();
    connection.execute("COMMIT");
    return result;
  } catch (error) {
    rollBack(connection);
    throw error;
  }
}

function rollBack(connection: SqlConnection): void {
  try {
    connection.execute("ROLLBACK");
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may already have rolled back.
    logError("ROLLBACK", error);
  }
}
