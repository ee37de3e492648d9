import { setAlarmMode } from "../../../dev/alarms/setAlarmMode";
import {
  createFakeServices,
  type FakeServices,
} from "../../../dev/createFakeServices";
import { type DeviceSetup, prepareDevice } from "../../../dev/prepareDevice";
import { NIGHT_SCHEDULE } from "../../../dev/sampleData/sampleUser";
import {
  createPrayerSeed,
  seedPrayer,
} from "../../../dev/sampleData/seedPrayer";
import { getAppStore } from "../../../src/app/getAppStore";
import { databaseAtom } from "../../../src/atoms/database";
import { updatePreferencesAtom } from "../../../src/atoms/preferences";
import type { Database } from "../../../src/core/database/Database";
import {
  addLateness,
  listDoneItems,
} from "../../../src/core/database/repositories/planRepository";
import { saveSchedule } from "../../../src/core/database/repositories/scheduleRepository";
import {
  discardOpenSleep,
  openSleepLog,
} from "../../../src/core/database/repositories/sleepRepository";
import { addExtraAlarm } from "../../../src/core/database/repositories/wakeRepository";
import { saveWorkout } from "../../../src/core/database/repositories/workoutRepository";
import { markItemDone } from "../../../src/core/reminders/markItemDone";
import { EMPTY_SCHEDULE } from "../../../src/domain/schedule/defaults";
import { toLocalDate } from "../../../src/domain/time/localDate";
import { toLocalTime } from "../../../src/domain/time/localTime";
import { DAY_MS, HOUR_MS } from "../../../src/domain/time/units";
import { createTestDevice } from "../../../test/createTestDevice";
import { createMondayWorkout } from "../../../test/planInputs";
import { parseTime } from "../../../test/time";

const MONDAY = "2027-01-11";
const RAMADAN_MONDAY = "2027-02-15";

/** Starts the store with no root, as a background task does. */
async function startHeadlessApp(setup: DeviceSetup = {}) {
  const device = await createTestDevice(setup.time);
  function createProcess() {
    const nextServices = createFakeServices(device);
    nextServices.notifications.registerBackgroundTask(() =>
      getAppStore(nextServices),
    );
    return nextServices;
  }
  const services = createProcess();
  await prepareDevice(services, setup);
  const store = await getAppStore(services);
  await services.clock.advanceBy(0);
  return {
    services,
    store,
    createProcess,
    async writeDatabase(write: (database: Database) => unknown) {
      write(store.get(databaseAtom));
      await services.clock.advanceBy(0);
    },
    listDay: (date = MONDAY) =>
      listPending(services)
        .filter(({ fireAt }) => toLocalDate(fireAt) === date)
        .map(({ fireAt, title }) => `${toLocalTime(fireAt)} ${title}`),
  };
}

function listPending({ notifications }: FakeServices) {
  return notifications.state
    .get()
    .pending.filter(({ id }) => id.startsWith("reminder:"));
}

describe("a work day", () => {
  test("has its meals and a wind-down 30 minutes before bed", async () => {
    const { listDay, services } = await startHeadlessApp();

    expect(listDay()).toEqual([
      "13:00 Lunch",
      "16:00 Snack",
      "19:00 Dinner",
      "21:45 Time to wind down",
    ]);
    expect(listPending(services)[3].body).toContain("22:15");
  });

  test("has the workout, its meal and its shake", async () => {
    const { listDay } = await startHeadlessApp({
      seed: (database) => saveWorkout(database, createMondayWorkout("18:30")),
    });

    expect(listDay().join()).toMatch(
      /Pre-workout meal,18:30 Workout,\S+ Post-workout shake/,
    );
  });

  test("follows lateness and omits the dropped dinner", async () => {
    const { listDay, writeDatabase } = await startHeadlessApp();

    await writeDatabase((database) => addLateness(database, MONDAY, 240));

    expect(listDay()).toEqual([
      "17:00 Lunch",
      "20:00 Snack",
      "21:45 Time to wind down",
    ]);
  });

  test("omits done items", async () => {
    const { listDay, writeDatabase } = await startHeadlessApp({
      seed: seedPrayer,
    });
    expect(listDay().join()).toMatch(/Lunch.*Asr/);

    await writeDatabase((database) => {
      markItemDone(database, MONDAY, "lunch");
      markItemDone(database, MONDAY, `asr-${MONDAY}`);
    });

    expect(listDay().join()).not.toMatch(/Lunch|Asr/);
  });

  test("Sleep Now outlasts a planned wake that has no alarm", async () => {
    const { listDay } = await startHeadlessApp({
      time: "2027-01-16T02:00",
      seed: (database) => openSleepLog(database, parseTime("2027-01-16T02:00")),
    });

    expect(listDay("2027-01-16")[0]).toBe("13:00 Lunch");
  });

  test("keeps only prayers during Sleep Now", async () => {
    const { listDay, writeDatabase } = await startHeadlessApp({
      seed: seedPrayer,
    });
    const listTitles = () => listDay().map((line) => line.slice(6));

    await writeDatabase((database) =>
      openSleepLog(database, parseTime(`${MONDAY}T12:35`)),
    );
    expect(listTitles()).toEqual(["Asr", "Maghrib", "Isha"]);

    await writeDatabase((database) =>
      addExtraAlarm(database, {
        kind: "sleepNow",
        ringAt: parseTime(`${MONDAY}T15:50`),
      }),
    );
    expect(listTitles().slice(0, 2)).toEqual(["Asr", "Snack"]);

    await writeDatabase(discardOpenSleep);
    expect(listTitles()[0]).toBe("Lunch");
  });

  test("is registered again in a new language", async () => {
    const { listDay, services, store } = await startHeadlessApp();

    await store.set(updatePreferencesAtom, { language: "ar" });
    await services.clock.advanceBy(0);

    expect(listDay()[0]).toBe("13:00 الغداء");
    expect(listPending(services)[0].actions).toEqual([
      { id: "done", label: "تم" },
    ]);
  });
});

test("the weigh-in is on Friday", async () => {
  const { listDay } = await startHeadlessApp({ time: "2027-01-14T06:00" });

  expect(listDay("2027-01-14").join()).not.toContain("weigh-in");
  expect(listDay("2027-01-15").join()).toContain("Weekly weigh-in");
});

describe("prayer alarms", () => {
  test("sound during sleep, with the prayer tone", async () => {
    const { services } = await startHeadlessApp({ seed: seedPrayer });

    expect(
      listPending(services).find(({ title }) => title === "Fajr")?.channel
        .sound,
    ).toBe("prayer");
  });

  test("omit a prayer that is off, and a loud Fajr", async () => {
    const { listDay } = await startHeadlessApp({
      seed: createPrayerSeed({
        isFajrWakeOn: true,
        isAlarmOn: {
          fajr: true,
          dhuhr: true,
          asr: false,
          maghrib: true,
          isha: true,
        },
      }),
    });

    expect(
      listDay("2027-01-12")
        .join()
        .match(/Fajr|Dhuhr|Asr|Maghrib|Isha/g),
    ).toEqual(["Dhuhr", "Maghrib", "Isha"]);
  });

  test.each([
    ["android", 7, 2],
    ["alarmKit", 9, 3],
    ["notifications", 3, 1],
  ] as const)(
    "%s covers %i days of prayers and %i of meals",
    async (mode, prayerDayCount, mealDayCount) => {
      const { services } = await startHeadlessApp({
        seed(database, fakeServices) {
          seedPrayer(database);
          setAlarmMode(fakeServices, mode);
        },
      });
      const countDays = (sound: string) => {
        const last = listPending(services)
          .filter(({ channel }) => channel.sound === sound)
          .at(-1)!;
        return Math.floor((last.fireAt - services.clock.getTime()) / DAY_MS);
      };

      expect([countDays("prayer"), countDays("default")]).toEqual([
        prayerDayCount,
        mealDayCount,
      ]);
      expect(listPending(services).at(-1)?.body).toContain("Open Bukoor");
    },
  );

  test("keep coming on Android through three weeks with no wake alarm and no launch", async () => {
    const { createProcess } = await startHeadlessApp({
      seed(database) {
        seedPrayer(database);
        saveSchedule(database, { ...EMPTY_SCHEDULE, isDayOffAlarmOn: false });
      },
    });

    // Each process is killed before the engine's 24-hour timer can fire.
    for (let index = 0; index < 42; index++)
      await createProcess().clock.advanceBy(12 * HOUR_MS);

    const { shown } = createProcess().notifications.state.get();
    expect(shown.map(({ id }) => id)).toContain("reminder:fajr-2027-02-01");
  });
});

describe("Ramadan", () => {
  const time = `${RAMADAN_MONDAY}T12:35`;

  test("has one notification for Maghrib and Iftar, and water 30 minutes later", async () => {
    const { services } = await startHeadlessApp({ time, seed: seedPrayer });

    const [asr, iftar, water] = listPending(services);

    expect([asr.title, iftar.title, water.title]).toEqual([
      "Asr",
      "Maghrib · Iftar",
      "Drink water",
    ]);
    expect(iftar).toMatchObject({
      channel: { sound: "prayer" },
      actions: [{ id: "done" }],
      data: { itemId: `iftar-${RAMADAN_MONDAY}` },
    });
    expect(water.fireAt - iftar.fireAt).toBe(HOUR_MS / 2);
  });

  test("notifies Suhoor only when the user is awake", async () => {
    const { listDay, writeDatabase } = await startHeadlessApp({
      time,
      seed: seedPrayer,
    });
    expect(listDay("2027-02-16").join()).not.toContain("Suhoor");

    await writeDatabase((database) => saveSchedule(database, NIGHT_SCHEDULE));

    expect(listDay("2027-02-16").join()).toContain("Suhoor");
  });
});

describe("Done", () => {
  const range = { startDate: MONDAY, endDate: MONDAY };

  test("marks the meal with the app closed, even days later", async () => {
    const services = (await startHeadlessApp()).createProcess();
    await services.clock.advanceTo(parseTime(`${MONDAY}T13:00`));
    services.clock.setTime(parseTime("2027-01-16T12:00"));

    await services.notifications.pressNotification(
      `reminder:lunch-${MONDAY}`,
      "done",
    );

    const database = (await getAppStore(services)).get(databaseAtom);
    expect(listDoneItems(database, range)).toMatchObject([
      {
        item: {
          id: "lunch",
          serving: { portions: expect.arrayContaining([expect.anything()]) },
        },
      },
    ]);
  });

  test("ignores an item that has left the plan", async () => {
    const database = (await startHeadlessApp()).store.get(databaseAtom);

    markItemDone(database, MONDAY, "shake-1");

    expect(listDoneItems(database, range)).toEqual([]);
  });
});
