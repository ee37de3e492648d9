import { open } from "react-native-nitro-sqlite";

import type { SqliteService, SqlValue } from "../SqliteService";

export const deviceSqlite: SqliteService = {
  openConnection() {
    // The iOS app excludes the "database" directory from backups at launch.
    const connection = open({ name: "bukoor.sqlite", location: "database" });
    return {
      execute: (sql, parameters) =>
        connection.execute<Record<string, SqlValue>>(sql, parameters).rows
          ._array,
      close: () => connection.close(),
    };
  },
};
