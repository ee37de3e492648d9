import { setAlarmMode } from "../../../dev/alarms/setAlarmMode";
import { type FakeServices } from "../../../dev/createFakeServices";
import { type DeviceSetup } from "../../../dev/prepareDevice";
import { NIGHT_SCHEDULE } from "../../../dev/sampleData/sampleUser";
import {
  createPrayerSeed,
  seedPrayer,
} from "../../../dev/sampleData/seedPrayer";
import { updatePreferencesAtom } from "../../../src/atoms/preferences";
import { addLateness } from "../../../src/core/database/repositories/planRepository";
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
import { createMondayWorkout } from "../../../test/planInputs";
import { startHeadlessApp } from "../../../test/startHeadlessApp";
import { parseTime } from "../../../test/time";

const MONDAY = "2027-01-11";
const RAMADAN_MONDAY = "2027-02-15";

async function startReminders(setup?: DeviceSetup) {
  const app = await startHeadlessApp(setup);
  const listDayReminders = (date = MONDAY) =>
    listPendingReminders(app.services)
      .filter(({ fireAt }) => toLocalDate(fireAt) === date)
      .map(({ fireAt, title }) => `${toLocalTime(fireAt)} ${title}`);
  return { ...app, listDayReminders };
}

function listPendingReminders({ notifications }: FakeServices) {
  return notifications.state
    .get()
    .pending.filter(({ id }) => id.startsWith("reminder:"));
}

describe("a work day", () => {
  test("has its meals and a wind-down 30 minutes before bed", async () => {
    const { listDayReminders, services } = await startReminders();

    expect(listDayReminders()).toEqual([
      "13:00 Lunch",
      "16:00 Snack",
      "19:00 Dinner",
      "21:45 Time to wind down",
    ]);
    expect(listPendingReminders(services)[3].body).toContain("22:15");
  });

  test("has the workout, its meal and its shake", async () => {
    const { listDayReminders } = await startReminders({
      seed: (database) => saveWorkout(database, createMondayWorkout("18:30")),
    });

    expect(listDayReminders().join()).toMatch(
      /Pre-workout meal,18:30 Workout,\S+ Post-workout shake/,
    );
  });

  test("follows lateness and omits the dropped dinner", async () => {
    const { listDayReminders, writeDatabase } = await startReminders();

    await writeDatabase((database) => addLateness(database, MONDAY, 240));

    expect(listDayReminders()).toEqual([
      "17:00 Lunch",
      "20:00 Snack",
      "21:45 Time to wind down",
    ]);
  });

  test("omits done items", async () => {
    const { listDayReminders, writeDatabase } = await startReminders({
      seed: seedPrayer,
    });
    expect(listDayReminders().join()).toMatch(/Lunch.*Asr/);

    await writeDatabase((database) => {
      markItemDone(database, MONDAY, "lunch");
      markItemDone(database, MONDAY, `asr-${MONDAY}`);
    });

    expect(listDayReminders().join()).not.toMatch(/Lunch|Asr/);
  });

  test("is registered again in a new language", async () => {
    const { listDayReminders, services, store } = await startReminders();

    await store.set(updatePreferencesAtom, { language: "ar" });
    await services.clock.advanceBy(0);

    expect(listDayReminders()[0]).toBe("13:00 الغداء");
    expect(listPendingReminders(services)[0].actions).toEqual([
      { id: "done", label: "تم" },
    ]);
  });
});

describe("Sleep Now", () => {
  async function startSleep() {
    const { listDayReminders, writeDatabase } = await startReminders({
      seed: seedPrayer,
    });
    await writeDatabase((database) =>
      openSleepLog(database, parseTime(`${MONDAY}T12:35`)),
    );
    return {
      writeDatabase,
      listTitles: () => listDayReminders().map((line) => line.slice(6)),
    };
  }

  test("suppresses all reminders but prayers", async () => {
    const { listTitles } = await startSleep();
    expect(listTitles()).toEqual(["Asr", "Maghrib", "Isha"]);
  });

  test("suppresses nothing after its alarm", async () => {
    const { listTitles, writeDatabase } = await startSleep();
    await writeDatabase((database) =>
      addExtraAlarm(database, {
        kind: "sleepNow",
        ringAt: parseTime(`${MONDAY}T15:50`),
      }),
    );
    expect(listTitles().slice(0, 2)).toEqual(["Asr", "Snack"]);
  });

  test("suppresses nothing once discarded", async () => {
    const { listTitles, writeDatabase } = await startSleep();
    await writeDatabase(discardOpenSleep);
    expect(listTitles()[0]).toBe("Lunch");
  });

  test("continues past a planned wake that has no alarm", async () => {
    const { listDayReminders } = await startReminders({
      time: "2027-01-16T02:00",
      seed: (database) => openSleepLog(database, parseTime("2027-01-16T02:00")),
    });

    expect(listDayReminders("2027-01-16")[0]).toBe("13:00 Lunch");
  });
});

test("the weigh-in is on Friday", async () => {
  const { listDayReminders } = await startReminders({
    time: "2027-01-14T06:00",
  });

  expect(listDayReminders("2027-01-14").join()).not.toContain("weigh-in");
  expect(listDayReminders("2027-01-15").join()).toContain("Weekly weigh-in");
});

describe("prayer alarms", () => {
  test("sound during sleep, with the prayer tone", async () => {
    const { services } = await startReminders({ seed: seedPrayer });

    expect(
      listPendingReminders(services).find(({ title }) => title === "Fajr")
        ?.channel.sound,
    ).toBe("prayer");
  });

  test("omit a prayer that is off, and a loud Fajr", async () => {
    const { listDayReminders } = await startReminders({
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
      listDayReminders("2027-01-12")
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
      const { services } = await startReminders({
        seed(database, fakeServices) {
          seedPrayer(database);
          setAlarmMode(fakeServices, mode);
        },
      });
      const countDays = (sound: string) => {
        const last = listPendingReminders(services)
          .filter(({ channel }) => channel.sound === sound)
          .at(-1)!;
        return Math.floor((last.fireAt - services.clock.getTime()) / DAY_MS);
      };

      expect([countDays("prayer"), countDays("default")]).toEqual([
        prayerDayCount,
        mealDayCount,
      ]);
      expect(listPendingReminders(services).at(-1)?.body).toContain(
        "Open Bukoor",
      );
    },
  );

  test("keep coming on Android through three weeks with no wake alarm and no launch", async () => {
    const { createProcess } = await startReminders({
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
    const { services } = await startReminders({ time, seed: seedPrayer });

    const [asr, iftar, water] = listPendingReminders(services);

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
    const { listDayReminders, writeDatabase } = await startReminders({
      time,
      seed: seedPrayer,
    });
    expect(listDayReminders("2027-02-16").join()).not.toContain("Suhoor");

    await writeDatabase((database) => saveSchedule(database, NIGHT_SCHEDULE));

    expect(listDayReminders("2027-02-16").join()).toContain("Suhoor");
  });
});
