import {
  createPrayerSeed,
  seedPrayer,
} from "../../../dev/sampleData/seedPrayer";
import { ALARM_SETTINGS } from "../../../src/core/database/repositories/alarmSettings";
import { getAdjustmentsByDate } from "../../../src/core/database/repositories/planRepository";
import { updateSettings } from "../../../src/core/database/repositories/settingsRepository";
import {
  getOpenSleep,
  openSleepLog,
} from "../../../src/core/database/repositories/sleepRepository";
import {
  addExtraAlarm,
  listWakeRecords,
} from "../../../src/core/database/repositories/wakeRepository";
import { MINUTE_MS } from "../../../src/domain/time/units";
import { getWakeResult } from "../../../src/domain/wake/wakeResult";
import { launchAlarmPhone } from "../../../test/AlarmTestPhone";
import { parseTime } from "../../../test/time";

const MONDAY = { startDate: "2027-01-11", endDate: "2027-01-11" };
const BED_AT = parseTime("2027-01-10T22:00");

async function ringAlarm(setup = {}) {
  const phone = await launchAlarmPhone(setup);
  await phone.advanceTo("2027-01-11T07:30");
  return phone;
}

test("Android holds the next 30 wakes as wall-clock times", async () => {
  const { services, status } = await launchAlarmPhone();

  const times = services.alarms
    .listRequests()
    .map((request) => request.localDateTime);
  expect(times).toHaveLength(30);
  expect(times.slice(3, 5)).toEqual(["2027-01-14T07:30", "2027-01-17T07:30"]);
  expect(status.readiness).toBe("ready");
});

test("a synchronization that changes nothing writes nothing", async () => {
  const phone = await launchAlarmPhone();
  const replaceRequests = jest.spyOn(phone.services.alarms, "replaceRequests");
  const schedule = jest.spyOn(
    phone.services.notifications,
    "scheduleNotification",
  );

  await phone.openApp();

  expect(replaceRequests).not.toHaveBeenCalled();
  expect(schedule).not.toHaveBeenCalled();
});

test("without a profile no alarm is set", async () => {
  const { status } = await launchAlarmPhone({ user: "noProfile" });

  expect(status).toMatchObject({ readiness: "noAlarm", registeredWakes: [] });
});

test("solving softens the sound", async () => {
  const phone = await ringAlarm();

  await phone.dispatchActions("correctAnswer");

  expect(phone.getSoundingRequest()).toMatchObject({
    volumePercent: 30,
    vibrates: false,
  });
});

test("an ignored countdown is a miss, then two minutes of silence, then the backup at full volume", async () => {
  const phone = await ringAlarm({
    seed: (database) =>
      updateSettings(database, ALARM_SETTINGS, { volumePercent: 50 }),
  });
  expect(phone.getSoundingRequest().volumePercent).toBe(50);
  await phone.dispatchActions("correctAnswer");

  await phone.advanceTo("2027-01-11T07:31");
  expect(phone.getSoundingRequest()).toBeNull();
  expect(phone.listRecords()[0].missedAt).toBe(parseTime("2027-01-11T07:31"));

  await phone.advanceTo("2027-01-11T07:33");
  expect(phone.getSoundingRequest().volumePercent).toBe(100);
});

test("an alarm unsolved for five minutes alerts the buddy and rings on", async () => {
  const phone = await ringAlarm();
  await phone.advanceTo("2027-01-11T07:34:59");
  expect(phone.alertedWakeIds.size).toBe(0);

  await phone.advanceTo("2027-01-11T07:35");

  expect(phone.alertedWakeIds.size).toBe(1);
  expect(phone.getSoundingRequest().volumePercent).toBe(100);
});

test("everything ends after an hour with a notification", async () => {
  const phone = await ringAlarm();

  await phone.advanceTo("2027-01-11T08:30");

  expect(phone.getSoundingRequest()).toBeNull();
  expect(phone.services.notifications.state.get().shown).toMatchObject([
    { title: "Missed alarm" },
  ]);
  expect(phone.listRecords().map(getWakeResult)).toEqual(["missed"]);
});

test.each([
  ["07:33:59", null],
  ["07:34:01", "Backup alarm"],
])(
  "after a tap on the check at %s, what rings at 07:36 is %s",
  async (time, expected) => {
    const phone = await ringAlarm();
    await phone.dispatchActions("correctAnswer", "awakePressed");
    await phone.advanceTo(`2027-01-11T${time}`);

    await phone.dispatchActions("checkPressed");
    await phone.advanceTo("2027-01-11T07:36");

    expect(phone.getSoundingRequest()?.title ?? null).toBe(expected);
  },
);

test("a missed wake that is confirmed later keeps one miss and records the real wake time", async () => {
  const phone = await ringAlarm({
    seed: (database) => openSleepLog(database, BED_AT),
  });
  await phone.dispatchActions("correctAnswer");
  await phone.advanceTo("2027-01-11T07:50");
  await phone.dispatchActions("correctAnswer", "awakePressed");
  await phone.advanceTo("2027-01-11T07:53");

  await phone.dispatchActions("checkPressed");

  const records = listWakeRecords(phone.database, MONDAY);
  expect(records).toMatchObject([{ missedAt: parseTime("2027-01-11T07:31") }]);
  expect(getWakeResult(records[0])).toBe("late");
  expect(
    getAdjustmentsByDate(phone.database, MONDAY)["2027-01-11"].wokeAt,
  ).toBe(parseTime("2027-01-11T07:50"));
  expect(getOpenSleep(phone.database)).toBeNull();
});

test("a test alarm logs no sleep and alerts no buddy", async () => {
  const phone = await launchAlarmPhone({
    seed: (database) => openSleepLog(database, BED_AT),
  });
  addExtraAlarm(phone.database, { kind: "test", ringAt: BED_AT + MINUTE_MS });
  await phone.advanceTo("2027-01-10T22:30");
  await phone.dispatchActions("correctAnswer", "awakePressed");
  await phone.advanceBy(3 * MINUTE_MS);

  await phone.dispatchActions("checkPressed");

  expect(phone.listRecords()).toMatchObject([
    { kind: "test", outcome: "confirmed" },
  ]);
  expect(phone.alertedWakeIds.size).toBe(0);
  expect(getOpenSleep(phone.database)).not.toBeNull();
});

describe("already up", () => {
  async function reportUpEarly(time: string) {
    const phone = await launchAlarmPhone({ time: `2027-01-11T${time}` });
    await phone.dispatchActions("upEarly");
    return phone;
  }

  test("confirming the check cancels that one wake", async () => {
    const phone = await reportUpEarly("06:30");
    await phone.advanceTo("2027-01-11T06:33");

    await phone.dispatchActions("checkPressed");

    expect(phone.status.registeredWakes[0].localDateTime).toBe(
      "2027-01-12T07:30",
    );
    expect(phone.listRecords().map(getWakeResult)).toEqual(["early"]);
  });

  test.each(["06:30", "07:28"])(
    "unconfirmed since %s, the wake rings without a miss",
    async (time) => {
      const phone = await reportUpEarly(time);

      await phone.advanceTo("2027-01-11T07:30");

      expect(phone.getSoundingRequest().volumePercent).toBe(100);
      expect(phone.listRecords()).toMatchObject([
        { missedAt: null, solvedAt: null },
      ]);
    },
  );

  test("an ignored check leaves nothing in the history", async () => {
    const phone = await reportUpEarly("06:30");

    await phone.advanceTo("2027-01-11T06:40");

    expect(phone.listRecords()).toEqual([]);
  });

  test("it is refused more than two hours before the wake", async () => {
    const phone = await reportUpEarly("05:29");

    expect(phone.getPhase()).toBeNull();
  });
});

describe("in Ramadan", () => {
  async function ringSuhoor(seed = seedPrayer) {
    const phone = await launchAlarmPhone({
      time: "2027-02-07T23:00",
      seed: (database) => seed(database),
    });
    openSleepLog(phone.database, phone.services.clock.getTime());
    await phone.advanceTo("2027-02-08T04:40");
    return phone;
  }

  test("Suhoor ends with the math, alerts no buddy and leaves the sleep log open", async () => {
    const phone = await ringSuhoor();
    expect(phone.getSoundingRequest().title).toBe("Suhoor alarm");

    await phone.dispatchActions("correctAnswer");

    expect(phone.getPhase()).toBeNull();
    expect(phone.services.alarms.listRequests()[0].localDateTime).toBe(
      "2027-02-08T07:30",
    );
    expect(phone.alertedWakeIds.size).toBe(0);
    expect(getOpenSleep(phone.database)).not.toBeNull();
  });

  test("a Fajr alarm that overlaps Suhoor sounds after it", async () => {
    const phone = await ringSuhoor(createPrayerSeed({ isFajrWakeOn: true }));
    await phone.advanceTo("2027-02-08T05:15");
    expect(phone.getSoundingRequest().title).toBe("Suhoor alarm");

    await phone.dispatchActions("correctAnswer");

    expect(phone.getSoundingRequest().title).toBe("Fajr alarm");
  });
});

test.each([
  [
    "the main sleep starts the plan",
    "2027-01-15T01:30",
    "2027-01-15T09:15",
    true,
  ],
  [
    "a nap leaves the plan unchanged",
    "2027-01-15T14:00",
    "2027-01-15T14:20",
    false,
  ],
])("a Sleep Now alarm after %s", async (_name, time, wakeTime, startsPlan) => {
  const ringAt = parseTime(wakeTime);
  const phone = await launchAlarmPhone({
    time,
    seed(database) {
      openSleepLog(database, parseTime(time));
      addExtraAlarm(database, { kind: "sleepNow", ringAt });
    },
  });
  await phone.advanceTo(wakeTime);

  await phone.dispatchActions("correctAnswer", "awakePressed");
  await phone.advanceBy(3 * MINUTE_MS);
  await phone.dispatchActions("checkPressed");

  const range = { startDate: "2027-01-14", endDate: "2027-01-16" };
  expect(getAdjustmentsByDate(phone.database, range)).toEqual(
    startsPlan
      ? { "2027-01-15": expect.objectContaining({ wokeAt: ringAt }) }
      : {},
  );
});
