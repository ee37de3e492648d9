import type { SqlConnection } from "../platform/SqliteService";
import { runTransaction } from "./runTransaction";

/** One statement per entry: nitro-sqlite runs only the first of a string. */
export type Migration = readonly string[];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database user_version ${storedVersion} exceeds the supported version ${supportedVersion}`,
    );
  }
}

/** Applies each pending migration in its own transaction. */
export function applyMigrations(
  connection: SqlConnection,
  migrations: readonly (() => Migration)[],
): void {
  const storedVersion = Number(
    connection.execute("PRAGMA user_version")[0].user_version,
  );
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    runTransaction(connection, () => {
      for (const statement of migrations[version]())
        connection.execute(statement);
      connection.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
