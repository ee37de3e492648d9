import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import fc from "fast-check";

import { seedOfficeWorker } from "../../../dev/sampleData/sampleUser";
import { seedPrayer } from "../../../dev/sampleData/seedPrayer";
import { Database } from "../../../src/core/database/Database";
import {
  getActiveTask,
  listInboxTasks,
} from "../../../src/core/database/repositories/focusTaskRepository";
import {
  addLateness,
  saveBedtime,
  setItemDone,
} from "../../../src/core/database/repositories/planRepository";
import { saveProfile } from "../../../src/core/database/repositories/profileRepository";
import { replaceScheduleState } from "../../../src/core/database/repositories/scheduleRepository";
import { saveWakeRecord } from "../../../src/core/database/repositories/wakeRepository";
import { saveWorkout } from "../../../src/core/database/repositories/workoutRepository";
import { loadPlanInputs } from "../../../src/core/plan/loadPlanInputs";
import {
  deleteAllRows,
  eraseDatabase,
} from "../../../src/core/transfer/eraseDatabase";
import { identifierSchema } from "../../../src/core/transfer/fieldSchemas";
import {
  EXPORTED_GROUPS,
  settingsSchema,
} from "../../../src/core/transfer/settingsSchema";
import {
  EXPORTED_TABLES,
  ROW_SCHEMAS,
} from "../../../src/core/transfer/tableSchemas";
import { EXERCISES } from "../../../src/domain/gym/exercises/catalog";
import { DISHES } from "../../../src/domain/nutrition/menu";
import { buildDayPlans } from "../../../src/domain/plan/buildDayPlan";
import { CITY_RECORDS } from "../../../src/domain/prayer/cities";
import { MINUTE_MS } from "../../../src/domain/time/units";
import { createPlannedWake } from "../../../src/domain/wake/createWakes";
import {
  addTask,
  completeTask,
  createDurationCommand,
  pauseCountdown,
  removeTask,
  reopenTask,
  restoreTask,
  skipTask,
  startCountdown,
  switchToTask,
  type TaskCommand,
} from "../../../src/features/focus/taskCommands";
import {
  BACKUP_DATE,
  createFullDatabase,
  dumpTables,
  exportText,
  importText,
  seedEveryTable,
} from "../../../test/backups";
import {
  createTestDatabase,
  createTestDevice,
} from "../../../test/createTestDevice";
import {
  createInputsArbitrary,
  profileArbitrary,
} from "../../../test/planArbitraries";
import { parseTime } from "../../../test/time";

/** Tables that belong to one phone. docs/data.md gives the reasons. */
const EXCLUDED_TABLES = [
  "subscription",
  "buddy_alerts",
  "extra_alarms",
  "open_sleep",
];

function expectExactRoundTrip(database: Database) {
  const expectedRows = dumpTables(database);
  const text = exportText(database);
  eraseDatabase(database);
  expect(Object.values(dumpTables(database)).flat()).toEqual([]);
  importText(database, text);
  expect(dumpTables(database)).toEqual(expectedRows);
}

describe("coverage of the schema", () => {
  test("every table is exported or excluded", async () => {
    const tables = Object.keys(dumpTables(await createTestDatabase()));
    expect(tables.sort()).toEqual(
      ["settings", ...EXPORTED_TABLES, ...EXCLUDED_TABLES].sort(),
    );
  });

  test.each(EXPORTED_TABLES)(
    "every column of %s is exported",
    async (table) => {
      const columns = (await createTestDatabase()).selectRows<{ name: string }>(
        `PRAGMA table_info(${table})`,
      );
      expect(Object.keys(ROW_SCHEMAS[table].shape).sort()).toEqual(
        columns.map(({ name }) => name).sort(),
      );
    },
  );

  test("every settings group in the source is exported", () => {
    const sourceDirectory = join(__dirname, "../../../src");
    const groupNames = readdirSync(sourceDirectory, {
      recursive: true,
      encoding: "utf8",
    })
      .filter((path) => /\.tsx?$/.test(path))
      .flatMap((path) => [
        ...readFileSync(join(sourceDirectory, path), "utf8").matchAll(
          /name: "(\w+)",\s+defaults\b/g,
        ),
      ])
      .map((match) => match[1]);
    expect(groupNames.sort()).toEqual([...EXPORTED_GROUPS].sort());
  });

  test("the test data fills every exported table and group", async () => {
    const rows = dumpTables(await createFullDatabase());
    expect(EXPORTED_TABLES.filter((table) => rows[table].length === 0)).toEqual(
      [],
    );
    expect(rows.settings).toHaveLength(EXPORTED_GROUPS.length);
  });
});

describe("export, delete and import restore exactly", () => {
  test("ten years of sample data", async () => {
    const database = await createFullDatabase("2017-01-11");
    expect(dumpTables(database).done_items.length).toBeGreaterThan(10_000);
    expectExactRoundTrip(database);
  });

  test("an empty database", async () => {
    expectExactRoundTrip(await createTestDatabase());
  });

  test.each([BACKUP_DATE, "2027-02-14"])(
    "any schedule from %s, with every plan item done",
    async (startDate) => {
      const database = await createTestDatabase();
      const property = fc.property(
        createInputsArbitrary(startDate),
        profileArbitrary,
        fc.nat(480),
        (inputs, profile, latenessMin) => {
          deleteAllRows(database);
          saveProfile(database, profile);
          seedPrayer(database);
          replaceScheduleState(
            database,
            { ...inputs, leaves: [], overrides: [] },
            inputs,
          );
          for (const workout of inputs.workouts) saveWorkout(database, workout);
          addLateness(database, startDate, latenessMin);
          for (const { date, items, alarms, sleep } of buildDayPlans(
            loadPlanInputs(database, startDate)!,
            startDate,
            3,
          )) {
            saveBedtime(database, date, sleep.bedAt);
            for (const item of items) setItemDone(database, date, item, true);
            for (const { id, kind, dueAt } of alarms.map(createPlannedWake)) {
              saveWakeRecord(database, {
                wakeId: id,
                kind,
                date,
                dueAt,
                rangAt: dueAt,
                solvedAt: null,
                missedAt: null,
                endedAt: null,
                outcome: null,
              });
            }
          }
          expectExactRoundTrip(database);
        },
      );
      fc.assert(property, { seed: 7, numRuns: 25 });
    },
  );

  test("the tasks after any sequence of focus commands", async () => {
    const database = await createTestDatabase();
    const commands: TaskCommand[] = [
      startCountdown,
      pauseCountdown,
      skipTask,
      completeTask,
      removeTask,
      createDurationCommand(5),
      createDurationCommand(-5),
      (_database, task, now) =>
        switchToTask(database, listInboxTasks(database)[0] ?? task, now),
      (_database, task, now) =>
        restoreTask(database, removeTask(database, task, now), now),
      (_database, task, now) => {
        completeTask(database, task, now);
        reopenTask(database, task, now);
      },
    ];
    const stepArbitrary = fc.tuple(
      fc.constantFrom(...commands),
      fc.integer({ min: -MINUTE_MS, max: 30 * MINUTE_MS }),
    );
    const property = fc.property(
      fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }),
      (steps) => {
        deleteAllRows(database);
        let now = parseTime(`${BACKUP_DATE}T23:00`);
        for (const [runCommand, delayMs] of steps) {
          while (listInboxTasks(database).length === 0)
            addTask(database, { title: "Task", isUrgent: false });
          now += delayMs;
          runCommand(database, getActiveTask(database)!, now);
        }
        expectExactRoundTrip(database);
      },
    );
    fc.assert(property, { seed: 7, numRuns: 30 });
  });
});

test("every bundled city is accepted", () => {
  const rejectedRecords = CITY_RECORDS.filter(
    ({ city }) =>
      !settingsSchema.shape.prayer.safeParse({
        location: { city, devicePoint: null },
      }).success,
  );
  expect(rejectedRecords).toEqual([]);
});

test("the ID of every dish and exercise is accepted", () => {
  expect(
    [...DISHES, ...EXERCISES].filter(
      ({ id }) => !identifierSchema.safeParse(id).success,
    ),
  ).toEqual([]);
});

test("an import removes the rows and settings that the file lacks", async () => {
  const source = await createTestDatabase();
  seedOfficeWorker(source);
  const database = await createFullDatabase();
  importText(database, exportText(source));
  expect(dumpTables(database)).toEqual(dumpTables(source));
});

test("an import commits once", async () => {
  const database = await createFullDatabase();
  const listener = jest.fn();
  database.onChange(listener);
  importText(database, exportText(database));
  expect(listener).toHaveBeenCalledTimes(1);
});

test("erasing also removes the text of rows that were deleted earlier", async () => {
  const { sqlite } = await createTestDevice();
  const database = new Database(sqlite);
  const fileHasText = () =>
    Buffer.from(sqlite.file.export()).includes("Answer emails");
  seedEveryTable(database, "2026-07-01");
  deleteAllRows(database);
  expect(fileHasText()).toBe(true);
  eraseDatabase(database);
  expect(fileHasText()).toBe(false);
});
