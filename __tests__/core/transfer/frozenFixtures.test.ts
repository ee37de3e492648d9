import { readFileSync } from "node:fs";
import { join } from "node:path";

import { SAMPLE_TIME } from "../../../dev/sampleData/sampleUser";
import { Database } from "../../../src/core/database/Database";
import { hasPremium } from "../../../src/core/database/repositories/subscriptionRepository";
import { loadPlanInputs } from "../../../src/core/plan/loadPlanInputs";
import { buildDayPlan } from "../../../src/domain/plan/buildDayPlan";
import { listPlannedAlarms } from "../../../src/domain/plan/plannedAlarms";
import {
  BACKUP_DATE,
  dumpTables,
  exportText,
  importText,
} from "../../../test/backups";
import {
  createTestDatabase,
  createTestDevice,
} from "../../../test/createTestDevice";
import { parseTime } from "../../../test/time";

// Both fixtures hold the same user, as version 1.0.0 wrote them. Never edit or
// regenerate them: if a test here fails, users' existing data would fail too.
function readFixture(fileName: string) {
  return readFileSync(
    join(__dirname, "../../../test/fixtures", fileName),
    "utf8",
  );
}

function expectFixtureContents(database: Database) {
  const { settings, tables } = JSON.parse(readFixture("backup-1.0.0.json"));
  expect(JSON.parse(exportText(database))).toMatchObject({ settings, tables });

  const inputs = loadPlanInputs(database, BACKUP_DATE)!;
  const [nextAlarm] = listPlannedAlarms(inputs, parseTime(SAMPLE_TIME), 1);
  expect(nextAlarm.localDateTime).toBe("2027-01-12T07:30");
  expect(
    buildDayPlan(inputs, BACKUP_DATE).items.find(
      ({ id }) => id === "breakfast",
    ),
  ).toMatchObject({
    isDone: true,
    serving: { restaurantDishName: "شاورما دجاج", kcal: 650 },
  });
}

test("a file exported by version 1.0.0 imports whole", async () => {
  const database = await createTestDatabase();
  importText(database, readFixture("backup-1.0.0.json"));
  expectFixtureContents(database);
});

test("a database written by version 1.0.0 opens whole", async () => {
  const { sqlite } = await createTestDevice();
  sqlite.file.exec(readFixture("database-1.0.0.sql"));
  const database = new Database(sqlite);
  expectFixtureContents(database);
  expect(hasPremium(database, parseTime(SAMPLE_TIME))).toBe(true);
  expect(dumpTables(database)).toMatchObject({
    buddy_alerts: [{ status: "sent" }],
    extra_alarms: [{ kind: "sleepNow" }],
    open_sleep: [{ bedAt: parseTime(SAMPLE_TIME) }],
  });
});

test("a migrated 1.0.0 database has the schema of a new one", async () => {
  const { sqlite } = await createTestDevice();
  sqlite.file.exec(readFixture("database-1.0.0.sql"));
  const query = "SELECT name, sql FROM sqlite_schema ORDER BY name";
  expect(new Database(sqlite).selectRows(query)).toEqual(
    (await createTestDatabase()).selectRows(query),
  );
});
