import { saveDateOverride } from "../../../src/core/database/repositories/scheduleRepository";
import { addExtraAlarm } from "../../../src/core/database/repositories/wakeRepository";
import { HOUR_MS, MINUTE_MS } from "../../../src/domain/time/units";
import { getWakeResult } from "../../../src/domain/wake/wakeResult";
import { launchAlarmPhone } from "../../../test/AlarmTestPhone";
import { parseTime, setTimeZone } from "../../../test/time";

function createReminder(id: string, fireAt: number) {
  const channel = {
    id: "prayer",
    name: "Prayer",
    sound: "prayer",
    urgency: "normal",
  };
  return { id, fireAt, channel, title: id, body: "", actions: [], data: {} };
}

const HOURLY_REMINDERS = Array.from({ length: 80 }, (_, index) =>
  createReminder(
    `reminder-${index}`,
    parseTime("2027-01-11T09:00") + index * HOUR_MS,
  ),
);

function listTitles({ services }, list: "pending" | "shown") {
  return services.notifications.state.get()[list].map(({ title }) => title);
}

describe("a reminder during an alarm", () => {
  const reminders = [createReminder("Fajr", parseTime("2027-01-11T07:33"))];

  test("waits until the sound stops, and is shown once", async () => {
    const phone = await launchAlarmPhone({ reminders });
    await phone.advanceTo("2027-01-11T07:45");
    await phone.dispatchActions("correctAnswer");
    expect(listTitles(phone, "shown")).toEqual([]);

    await phone.dispatchActions("awakePressed");
    expect(listTitles(phone, "shown")).toEqual(["Fajr"]);

    await phone.services.notifications.pressNotification("Fajr");
    await phone.advanceTo("2027-01-11T08:00");
    expect(listTitles(phone, "shown")).toEqual([]);
  });

  test("keeps its time if the alarm was stopped before it", async () => {
    const phone = await launchAlarmPhone({ reminders });
    await phone.advanceTo("2027-01-11T07:31");
    await phone.dispatchActions("correctAnswer", "awakePressed");

    await phone.advanceTo("2027-01-11T07:33");

    expect(listTitles(phone, "shown")).toEqual(["Fajr"]);
  });
});

test.each([
  ["android", 49],
  ["alarmKit", 62],
  ["notifications", 26],
])("%s leaves %i notifications for reminders", async (mode, expected) => {
  const phone = await launchAlarmPhone({ mode, reminders: HOURLY_REMINDERS });

  const titles = listTitles(phone, "pending");

  expect(titles.filter((title) => title.startsWith("reminder"))).toHaveLength(
    expected,
  );
  expect(titles).toContain("Open Bukoor to keep your alarms");
});

test("Android refills the reminders with no alarm set and the app closed", async () => {
  const reminders = HOURLY_REMINDERS.map((reminder) => ({
    ...reminder,
    data: { destination: "prayer" },
  }));
  const phone = await launchAlarmPhone({ user: "noProfile", reminders });
  phone.killProcess();

  await phone.advanceTo("2027-01-15T00:00");

  expect(listTitles(phone, "shown").at(-1)).toBe("reminder-79");
});

test("a notification that cannot be scheduled does not block the others", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation();
  const phone = await launchAlarmPhone({
    mode: "notifications",
    seed: (_database, { notifications }) =>
      jest
        .spyOn(notifications, "scheduleNotification")
        .mockRejectedValueOnce(
          new Error("The chain's last notification failed"),
        )
        .mockRejectedValueOnce(
          new Error("The chain's first notification failed"),
        ),
  });
  warn.mockRestore();

  expect(phone.status.readiness).toBe("blocked");
  expect(phone.status.registeredWakes).toHaveLength(6);
});

describe("an iPhone without AlarmKit", () => {
  const mode = "notifications";

  test.each([
    [false, "mayBeQuiet"],
    [true, "ready"],
  ])(
    "with critical alerts %s is %s",
    async (allowsCriticalAlerts, expected) => {
      const { status } = await launchAlarmPhone({
        mode,
        seed: (_database, { notifications }) =>
          notifications.state.update({ allowsCriticalAlerts }),
      });

      expect(status.readiness).toBe(expected);
      expect(status.registeredWakes).toHaveLength(7);
    },
  );

  test("sounds every 30 seconds with the app closed", async () => {
    const phone = await launchAlarmPhone({ mode });
    phone.killProcess();

    await phone.advanceTo("2027-01-11T07:32");

    expect(listTitles(phone, "shown")).toEqual(Array(5).fill("Wake-up alarm"));
  });

  test("replaces the chain with the backup's at the limit of 64", async () => {
    const phone = await launchAlarmPhone({ mode, reminders: HOURLY_REMINDERS });
    await phone.advanceTo("2027-01-11T07:30");

    await phone.dispatchActions("correctAnswer", "awakePressed");

    const titles = listTitles(phone, "pending");
    expect(titles.slice(0, 13)).toEqual([
      "Are you awake?",
      ...Array(12).fill("Backup alarm"),
    ]);
    expect(titles).toHaveLength(64);
    expect(phone.status.registeredWakes).toHaveLength(7);
    expect(listTitles(phone, "shown")).toEqual([]);
  });

  test("logs each wake that passed while the app was closed, once", async () => {
    const phone = await launchAlarmPhone({ mode });
    phone.killProcess();
    await phone.advanceTo("2027-01-13T12:00");

    await phone.openApp();
    await phone.openApp();

    expect(phone.listRecords().map(getWakeResult)).toEqual([
      "missed",
      "missed",
      "missed",
    ]);
  });
});

describe("a notification chain", () => {
  const mode = "notifications";

  test.each(["2027-01-11", "2027-01-12"])(
    "of %s lasts until the wake's last minute",
    async (date) => {
      const { services } = await launchAlarmPhone({ mode });

      const chain = services.notifications.state
        .get()
        .pending.filter(({ id }) => id.startsWith(`wake:wake-${date}`));

      expect(chain.at(-1).fireAt).toBe(parseTime(`${date}T08:29`));
    },
  );

  test("keeps its last minute at each step of a replacement at the limit of 64", async () => {
    const phone = await launchAlarmPhone({ mode, reminders: HOURLY_REMINDERS });
    await phone.advanceTo("2027-01-11T07:30");
    const { notifications, storage } = phone.services;
    const lastMinute = parseTime("2027-01-11T08:29");
    const results = new Set<boolean>();
    storage.onChange(() =>
      results.add(
        notifications.state
          .get()
          .pending.some(({ fireAt }) => fireAt === lastMinute),
      ),
    );

    await phone.dispatchActions("correctAnswer");

    expect([...results]).toEqual([true]);
  });

  test("continues when the clock is set back", async () => {
    const phone = await launchAlarmPhone({ mode });
    await phone.advanceTo("2027-01-11T07:31");
    const { clock, notifications, sound } = phone.services;

    clock.setTime(parseTime("2027-01-11T05:00"));
    await phone.openApp();

    expect(sound.state.get().playbacks).toHaveLength(1);
    expect(notifications.state.get().pending[0].fireAt).toBe(
      parseTime("2027-01-11T05:00:30"),
    );
  });

  test.each([
    ["current", "Europe/London"],
    ["stale", "Asia/Riyadh"],
  ])(
    "for an instant is scheduled again in a new time zone, with a %s runtime offset",
    async (_name, runtimeZone) => {
      const ringAt = parseTime("2027-01-11T04:00");
      const phone = await launchAlarmPhone({
        mode,
        seed: (database) =>
          addExtraAlarm(database, { kind: "sleepNow", ringAt }),
      });
      const scheduleNotification = jest.spyOn(
        phone.services.notifications,
        "scheduleNotification",
      );

      setTimeZone(runtimeZone);
      phone.services.system.state.update({
        utcOffsetMinutes: 0,
        timeZone: "Europe/London",
      });
      await phone.openApp();

      expect(scheduleNotification).toHaveBeenCalledWith(
        expect.objectContaining({ fireAt: ringAt }),
      );
    },
  );

  test("is scheduled again in a new time zone with the same offset", async () => {
    const phone = await launchAlarmPhone({ mode });
    const scheduleNotification = jest.spyOn(
      phone.services.notifications,
      "scheduleNotification",
    );

    phone.services.system.state.update({ timeZone: "Europe/Istanbul" });
    await phone.openApp();

    expect(scheduleNotification).toHaveBeenCalled();
  });
});

describe("an iPhone with AlarmKit", () => {
  const mode = "alarmKit";

  test("registers follow-ups that follow the wall clock", async () => {
    const { services, state } = await launchAlarmPhone({ mode });

    const times = services.alarms
      .listRequests()
      .filter(({ wakeId }) => wakeId === state.upcomingWakes[0].id)
      .map(({ localDateTime }) => localDateTime.slice(-5));

    expect(times).toEqual([
      "07:30",
      "07:32",
      "07:35",
      "07:40",
      "07:50",
      "08:29",
    ]);
  });

  test("keeps the last follow-up within the hour when the clocks go back", async () => {
    setTimeZone("Europe/London");
    const { services, state } = await launchAlarmPhone({
      mode,
      time: "2027-10-30T22:00",
      seed: (database) =>
        saveDateOverride(database, {
          date: "2027-10-31",
          shiftId: null,
          wakeTime: "01:30",
          isAlarmOn: true,
        }),
    });
    const [wake] = state.upcomingWakes;

    const { requests } = await services.alarms.getSnapshot();

    expect(requests.findLast(({ id }) => id.startsWith(wake.id)).dueAt).toBe(
      parseTime("2027-10-31T01:29Z"),
    );
  });

  test("keeps a started ring's follow-ups in place when the time zone changes", async () => {
    const phone = await launchAlarmPhone({ mode });
    await phone.advanceTo("2027-01-11T07:31");
    const { alarms, clock } = phone.services;

    setTimeZone("Europe/London");
    alarms.handleTimeChange(clock.getTime());
    alarms.dropAlerts();
    await phone.advanceBy(MINUTE_MS);

    expect(phone.getSoundingRequest()).not.toBeNull();
  });

  test("rings again after the system's stop button", async () => {
    const phone = await launchAlarmPhone({ mode });
    phone.killProcess();
    await phone.advanceTo("2027-01-11T07:30");

    phone.services.alarms.pressSystemStop();
    expect(phone.getSoundingRequest()).toBeNull();

    await phone.advanceTo("2027-01-11T07:30:30");
    expect(phone.getSoundingRequest()).not.toBeNull();
  });

  test("plays the ring, the softened ring and the chime inside the app", async () => {
    const phone = await launchAlarmPhone({ mode });
    const listPlaybacks = () => phone.services.sound.state.get().playbacks;

    await phone.advanceTo("2027-01-11T07:30");
    expect(listPlaybacks()).toEqual([{ sound: "beep", volumePercent: 100 }]);
    await phone.dispatchActions("correctAnswer");
    expect(listPlaybacks()).toEqual([{ sound: "beep", volumePercent: 30 }]);
    expect(phone.getSoundingRequest()).toBeNull();
    await phone.dispatchActions("awakePressed");
    expect(listPlaybacks()).toEqual([]);
    await phone.advanceBy(3 * MINUTE_MS);
    expect(listPlaybacks()).toMatchObject([{ sound: "chime" }]);
  });

  test("the check's button confirms the wake from a dead process and releases its buddy alert", async () => {
    const phone = await launchAlarmPhone({ mode });
    await phone.advanceTo("2027-01-11T07:30");
    await phone.dispatchActions("correctAnswer", "awakePressed");
    expect(phone.buddyDeadlines[0].deadlineAt).toBe(
      parseTime("2027-01-11T07:34"),
    );
    phone.killProcess();
    await phone.advanceTo("2027-01-11T07:33:30");
    const [check] = phone.services.notifications.state.get().shown;

    await phone.services.notifications.pressNotification(check.id, "awake");

    expect(phone.listRecords().map(getWakeResult)).toEqual(["onTime"]);
    expect(phone.buddyDeadlines[0].deadlineAt).toBe(
      parseTime("2027-01-12T07:35"),
    );
  });

  test("the check's button reloads a runtime whose UTC offset is stale", async () => {
    const phone = await launchAlarmPhone({ mode });
    await phone.advanceTo("2027-01-11T07:30");
    await phone.dispatchActions("correctAnswer", "awakePressed");
    phone.killProcess();
    await phone.advanceTo("2027-01-11T07:33:30");
    await phone.openApp();
    const { notifications, system } = phone.services;
    const reloadApp = jest.spyOn(system, "reloadApp");
    system.state.update({ utcOffsetMinutes: 0 });

    await notifications.pressNotification(
      notifications.state.get().shown[0].id,
      "awake",
    );

    expect(reloadApp).toHaveBeenCalledTimes(1);
  });

  test("falls back to notifications, with the banner, when it is denied", async () => {
    const phone = await launchAlarmPhone({ mode });
    phone.services.alarms.setCondition("alarmKit", "denied");

    await phone.openApp();

    expect(phone.status).toMatchObject({
      mode: "notifications",
      readiness: "blocked",
    });
    expect(phone.status.registeredWakes).toHaveLength(7);
  });
});
