import { NitroSQLite, open } from "react-native-nitro-sqlite";

import type { SqliteService, SqlValue } from "../SqliteService";

const DATABASE_NAME = "bukoor.sqlite";

export const deviceSqlite: SqliteService = {
  openConnection() {
    closeStaleConnection();
    // The iOS app excludes the "database" directory from backups at launch.
    const connection = open({ name: DATABASE_NAME, location: "database" });
    // The library sets no temporary directory, and Android has no /tmp.
    connection.execute("PRAGMA temp_store = MEMORY");
    return {
      execute: (sql, parameters) =>
        connection.execute<Record<string, SqlValue>>(sql, parameters).rows
          ._array,
      close: () => connection.close(),
    };
  },
};

/** The native connection outlives a reload of the runtime, and `open` refuses a second one. */
function closeStaleConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // This process has no connection yet.
  }
}
