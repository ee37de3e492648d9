export type SqlValue = string | number | boolean | null;

export interface SqlConnection {
  /** Runs one statement with bound `parameters` and returns its rows. */
  execute(sql: string, parameters?: SqlValue[]): Record<string, SqlValue>[];
  close(): void;
}

export interface SqliteService {
  openConnection(): SqlConnection;
}
