import initSqlJs from "sql.js";

import type { FakeDevice } from "../dev/createFakeServices";
import { FakeSqlite } from "../dev/FakeSqlite";
import { SAMPLE_TIME } from "../dev/sampleData/sampleUser";
import { Database } from "../src/core/database/Database";
import { parseTime } from "./time";

/** Creates a simulated phone on which the app has never run. */
export async function createTestDevice(
  time = SAMPLE_TIME,
): Promise<FakeDevice> {
  const sqlJs = await initSqlJs();
  return {
    backend: new Map(),
    sqlite: new FakeSqlite(new sqlJs.Database()),
    initialTime: parseTime(time),
  };
}

export async function createTestDatabase() {
  const { sqlite } = await createTestDevice();
  return new Database(sqlite);
}
