import type { Database } from "sql.js";

import { FakeSqlite } from "../../../dev/FakeSqlite";
import { dependencies } from "../../../package.json";
import type { SqlValue } from "../../../src/core/platform/SqliteService";
import { createStubObject, type Stub } from "./stub";

/** The native module "RNAsyncStorage". Writes do not change `contents`. */
export function createAsyncStorageStub(contents: Record<string, string>): Stub {
  const valueByKey = new Map(Object.entries(contents));
  return {
    getValues: async (_databaseName: string, keys: string[]) =>
      keys.map((key) => ({ key, value: valueByKey.get(key) ?? null })),
    async setValues(
      _databaseName: string,
      entries: { key: string; value: string }[],
    ) {
      for (const { key, value } of entries) valueByKey.set(key, value);
      return entries;
    },
    async removeValues(_databaseName: string, keys: string[]) {
      for (const key of keys) valueByKey.delete(key);
    },
  };
}

/** The global `NitroModulesProxy`, with nitro-sqlite backed by `database`. */
export function createNitroStub(database: Database): Stub {
  const connection = new FakeSqlite(database).openConnection();
  const sqlite = {
    execute: (_databaseName: string, sql: string, parameters?: SqlValue[]) => ({
      results: connection.execute(sql, parameters),
      rowsAffected: database.getRowsModified(),
    }),
  };
  return {
    version: dependencies["react-native-nitro-modules"],
    createHybridObject: (name: string) =>
      createStubObject(name === "NitroSQLite" ? sqlite : {}, () => undefined),
  };
}
