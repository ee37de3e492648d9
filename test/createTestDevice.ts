import initSqlJs from "sql.js";

import type { FakeDevice } from "../dev/createFakeServices";
import { FakeSqlite } from "../dev/FakeSqlite";
import { SAMPLE_TIME } from "../dev/sampleData/sampleUser";
import { Random } from "../dev/simulation/Random";
import { Database } from "../src/core/database/Database";
import { parseTime } from "./time";

/** Creates a simulated phone on which the app has never run. */
export async function createTestDevice(
  time = SAMPLE_TIME,
): Promise<FakeDevice> {
  const sqlJs = await initSqlJs();
  const random = new Random("test");
  return {
    backend: new Map(),
    sqlite: new FakeSqlite(new sqlJs.Database()),
    initialTime: parseTime(time),
    getRandom: () => random.drawInteger(0, 999_999) / 1_000_000,
  };
}

export async function createTestDatabase() {
  const { sqlite } = await createTestDevice();
  return new Database(sqlite);
}
