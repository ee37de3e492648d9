import { OFFICE_SCHEDULE } from "../../../dev/sampleData/sampleUser";
import { createPrayerSeed } from "../../../dev/sampleData/seedPrayer";
import { saveSchedule } from "../../../src/core/database/repositories/scheduleRepository";
import { MINUTE_MS } from "../../../src/domain/time/units";
import { findFailingCondition } from "../../../src/domain/wake/alarmStatus";
import { getWakeResult } from "../../../src/domain/wake/wakeResult";
import { launchAlarmPhone } from "../../../test/AlarmTestPhone";
import { parseTime, setTimeZone } from "../../../test/time";

afterEach(() => console.warn.mockRestore?.());

function silenceWarnings() {
  jest.spyOn(console, "warn").mockImplementation();
}

async function ringAlarm(setup = {}) {
  const phone = await launchAlarmPhone(setup);
  await phone.advanceTo("2027-01-11T07:30");
  return phone;
}

async function confirmWake(phone) {
  await phone.dispatchActions("correctAnswer", "awakePressed");
  await phone.advanceBy(3 * MINUTE_MS);
  await phone.dispatchActions("checkPressed");
}

async function moveShift(phone, startTime: string, earlyWakeTime = null) {
  const shifts = [{ ...OFFICE_SCHEDULE.shifts[0], startTime, earlyWakeTime }];
  saveSchedule(phone.database, { ...OFFICE_SCHEDULE, shifts });
  await phone.advanceBy(0);
}

async function setClock(phone, time: string) {
  phone.services.clock.setTime(parseTime(time));
  phone.services.alarms.sendBroadcast();
  await phone.advanceBy(0);
}

describe("process death", () => {
  test("a dead process rings on time and logs the miss", async () => {
    const phone = await launchAlarmPhone();
    phone.killProcess();

    await phone.advanceTo("2027-01-11T07:35");

    expect(phone.listRecords()).toMatchObject([
      {
        rangAt: parseTime("2027-01-11T07:30"),
        missedAt: parseTime("2027-01-11T07:35"),
      },
    ]);
  });

  test("a tapped check cancels the backup even if JavaScript never starts", async () => {
    const phone = await ringAlarm();
    await phone.dispatchActions("correctAnswer", "awakePressed");
    await phone.advanceTo("2027-01-11T07:33");
    phone.killProcess();
    phone.services.alarms.registerBackgroundTask(() => new Promise(() => {}));

    phone.services.alarms.pressCheckNotification();
    await phone.advanceTo("2027-01-11T07:36");

    expect(phone.getSoundingRequest()).toBeNull();
  });

  test("after solving and a kill, the check comes at 07:33 and the backup at 07:36", async () => {
    const phone = await ringAlarm();
    await phone.dispatchActions("correctAnswer", "awakePressed");
    phone.killProcess();

    await phone.advanceTo("2027-01-11T07:33");
    expect(phone.getSoundingRequest().sound).toBe("chime");

    await phone.advanceTo("2027-01-11T07:36");
    expect(phone.getSoundingRequest().title).toBe("Backup alarm");
  });

  test("a tap at 59 s counts although JavaScript reads it after the deadline", async () => {
    const phone = await ringAlarm();
    await phone.dispatchActions("correctAnswer", "awakePressed");
    phone.killProcess();
    phone.services.alarms.setRunState("locked");
    await phone.advanceTo("2027-01-11T07:33:59");
    phone.services.alarms.pressCheckNotification();

    await phone.advanceTo("2027-01-11T07:34:05");
    phone.services.alarms.setRunState("running");
    await phone.advanceTo("2027-01-11T07:36");

    expect(phone.listRecords().map(getWakeResult)).toEqual(["onTime"]);
  });

  /** Makes the service call with index `callIndex`, and every later one, never return. */
  function crashAtCall({ alarms, notifications }, callIndex: number) {
    let callCount = 0;
    const methods = [
      [alarms, "getSnapshot"],
      [alarms, "replaceRequests"],
      [alarms, "acknowledgeEvents"],
      [notifications, "scheduleNotification"],
      [notifications, "cancelNotifications"],
    ];
    for (const [service, name] of methods) {
      const method = service[name].bind(service);
      service[name] = (...parameters) =>
        callCount++ >= callIndex
          ? new Promise(() => {})
          : method(...parameters);
    }
    return () => callCount > callIndex;
  }

  test.each(["android", "alarmKit", "notifications"])(
    "%s rings again after a crash at any call while the sound is being stopped",
    async (mode) => {
      let callIndex = 0;
      for (let hasCrashed = true; hasCrashed; callIndex++) {
        const phone = await ringAlarm({ mode, time: "2027-01-11T07:29" });
        const checkCrash = crashAtCall(phone.services, callIndex);
        await phone.dispatchActions("correctAnswer", "awakePressed");
        hasCrashed = checkCrash();
        phone.killProcess();
        phone.services.notifications.state.update({ shown: [] });

        await phone.advanceTo("2027-01-11T07:36");

        const { shown } = phone.services.notifications.state.get();
        const sounds = [
          phone.getSoundingRequest()?.sound,
          ...shown.map(({ channel }) => channel.sound),
        ];
        expect(sounds).toContain("beep");
      }
      expect(callIndex).toBeGreaterThan(6);
    },
  );
});

describe("reboot and force stop", () => {
  test("a phone that was never unlocked rings, and needs the math after the unlock", async () => {
    const phone = await launchAlarmPhone();
    phone.killProcess();
    phone.services.alarms.setRunState("locked");
    await phone.advanceTo("2027-01-11T07:31");
    expect(phone.getSoundingRequest()).not.toBeNull();

    phone.services.alarms.setRunState("running");
    await phone.advanceBy(0);

    expect(phone.getPhase()).toBe("math");
  });

  test("a phone that boots within the hour rings at once", async () => {
    const phone = await launchAlarmPhone();
    phone.killProcess();
    phone.services.alarms.setRunState("off");
    await phone.advanceTo("2027-01-11T07:50");

    phone.services.alarms.setRunState("locked");

    expect(phone.getSoundingRequest()).not.toBeNull();
  });

  test("a wake that passed while the phone was off is reported as not rung", async () => {
    const phone = await launchAlarmPhone();
    phone.killProcess();
    phone.services.alarms.setRunState("off");
    await phone.advanceTo("2027-01-11T10:00");

    await phone.openApp();

    expect(phone.listRecords().map(getWakeResult)).toEqual(["notRung"]);
    expect(phone.state.timedOutWake.rangAt).toBeNull();
  });

  test("the notice of a muted wake outlasts the next confirmation", async () => {
    const phone = await launchAlarmPhone();
    phone.services.alarms.setCondition("doNotDisturb", "denied");
    await phone.advanceTo("2027-01-11T09:00");
    phone.services.alarms.setCondition("doNotDisturb", "granted");

    await phone.advanceTo("2027-01-12T07:30");
    await confirmWake(phone);

    expect(phone.state.timedOutWake.wake.planDate).toBe("2027-01-11");
  });

  test("reopening two hours after a force stop logs the miss and registers later alarms", async () => {
    const phone = await ringAlarm();
    phone.killProcess();
    phone.services.alarms.setRunState("forceStopped");
    await phone.advanceTo("2027-01-11T09:30");

    await phone.openApp();

    expect(phone.listRecords().map(getWakeResult)).toEqual(["missed"]);
    expect(phone.status.registeredWakes).toHaveLength(30);
    expect(phone.alertedWakeIds.size).toBe(0);
  });

  test("Android still rings after ten weeks without opening the app", async () => {
    const phone = await launchAlarmPhone();
    phone.killProcess();

    await phone.advanceTo("2027-03-22T07:30");

    expect(phone.getSoundingRequest().fireAt).toBe(
      parseTime("2027-03-22T07:30"),
    );
  });
});

describe("clock and time zone", () => {
  test("a confirmed wake does not ring again when the clock is set back", async () => {
    const phone = await ringAlarm();
    await confirmWake(phone);

    await setClock(phone, "2027-01-11T07:00");
    await phone.advanceTo("2027-01-11T07:30");

    expect(phone.getSoundingRequest()).toBeNull();
  });

  test("setting the clock back does not delay the backup", async () => {
    const phone = await ringAlarm();
    await phone.dispatchActions("correctAnswer", "awakePressed");

    await setClock(phone, "2027-01-11T05:00");
    await phone.advanceTo("2027-01-11T05:06");

    expect(phone.getSoundingRequest().title).toBe("Backup alarm");
  });

  test("a clock that was wrong by a week loses no wake once corrected", async () => {
    const phone = await launchAlarmPhone();
    await setClock(phone, "2027-01-17T22:00");

    await setClock(phone, "2027-01-10T22:00");
    await phone.advanceTo("2027-01-11T07:30");

    expect(phone.getSoundingRequest()).not.toBeNull();
  });

  test("an iPhone whose clock was 12 hours ahead rings once it is corrected", async () => {
    const phone = await launchAlarmPhone({ mode: "alarmKit" });
    for (const time of ["2027-01-11T10:00", "2027-01-10T22:00"]) {
      phone.services.clock.setTime(parseTime(time));
      await phone.openApp();
    }

    await phone.advanceTo("2027-01-11T07:30");

    expect(phone.getSoundingRequest()).not.toBeNull();
  });

  test("the next Fajr rings after a time zone change gives it the date of a confirmed one", async () => {
    const phone = await launchAlarmPhone({
      seed: createPrayerSeed({ isFajrWakeOn: true }),
    });
    const [fajr, nextFajr] = phone.state.upcomingWakes.filter(
      ({ kind }) => kind === "fajr",
    );
    await phone.services.clock.advanceTo(fajr.dueAt);
    await confirmWake(phone);

    setTimeZone("America/New_York");
    await phone.openApp();
    await phone.services.clock.advanceTo(nextFajr.dueAt);

    expect(phone.getSoundingRequest()).not.toBeNull();
  });

  test("a tap that the state rejects after a clock change keeps the backup", async () => {
    const phone = await ringAlarm();
    await phone.dispatchActions("correctAnswer", "awakePressed");
    await phone.advanceTo("2027-01-11T07:33");
    phone.services.clock.setTime(parseTime("2027-01-11T07:32:59"));
    await phone.services.alarms.getSnapshot();

    phone.services.alarms.pressCheckNotification();
    phone.services.clock.setTime(parseTime("2027-01-11T07:33"));
    await phone.advanceBy(0);

    expect(phone.services.alarms.listRequests()).toContainEqual(
      expect.objectContaining({ title: "Backup alarm" }),
    );
  });

  test("07:30 set in Riyadh rings at 07:30 in London with the app closed", async () => {
    const phone = await launchAlarmPhone();
    phone.killProcess();
    setTimeZone("Europe/London");
    phone.services.alarms.setRunState("locked");

    await phone.advanceTo("2027-01-11T07:29");
    expect(phone.getSoundingRequest()).toBeNull();

    await phone.advanceTo("2027-01-11T07:30");
    await phone.openApp();
    expect(phone.state.wakeStates).toMatchObject([
      {
        phase: "math",
        missedAt: null,
        wake: { workStartsAt: parseTime("2027-01-11T09:00") },
      },
    ]);
  });

  test.each([
    ["skipped", "2027-03-27T22:00", "2027-03-28T01:00Z"],
    ["repeated", "2027-10-30T22:00", "2027-10-31T00:30Z"],
  ])("a wake at a %s time rings once", async (_name, time, expected) => {
    setTimeZone("Europe/London");
    const phone = await launchAlarmPhone({ time });
    await moveShift(phone, "09:00", "01:30");

    await phone.advanceBy(10 * 60 * MINUTE_MS);

    expect(phone.listRecords()).toMatchObject([
      { rangAt: parseTime(expected) },
    ]);
  });

  test("a stale UTC offset reloads the app once, and keeps the list", async () => {
    const phone = await launchAlarmPhone();
    const reloadApp = jest.spyOn(phone.services.system, "reloadApp");
    phone.services.system.state.update({ utcOffsetMinutes: 0 });

    await phone.openApp();
    phone.killProcess();
    await phone.openApp();

    expect(reloadApp).toHaveBeenCalledTimes(1);
    expect(phone.status.registeredWakes).toHaveLength(30);
    expect(phone.status.readiness).toBe("blocked");
  });
});

describe("edits", () => {
  test("a commit registers the new time", async () => {
    const phone = await launchAlarmPhone();

    await moveShift(phone, "08:00");

    expect(phone.status.registeredWakes[0].dueAt).toBe(
      parseTime("2027-01-11T06:30"),
    );
  });

  test("moving the shift does not end a ringing alarm", async () => {
    const phone = await ringAlarm();

    await moveShift(phone, "12:00");

    expect(phone.getSoundingRequest().fireAt).toBe(
      parseTime("2027-01-11T07:30"),
    );
  });

  test("a shift moved later after getting up rings at its new time", async () => {
    const phone = await ringAlarm();
    await confirmWake(phone);

    await moveShift(phone, "11:00");
    await phone.advanceTo("2027-01-11T09:30");

    expect(phone.getPhase()).toBe("math");
  });
});

describe("permissions", () => {
  test.each([
    "exactAlarms",
    "fullScreen",
    "channel",
    "doNotDisturb",
    "battery",
  ])("the status names a denied %s", async (name) => {
    const phone = await launchAlarmPhone();
    phone.services.alarms.setCondition(name, "denied");

    await phone.openApp();

    expect(phone.status.readiness).toBe("blocked");
    expect(findFailingCondition(phone.status.conditions).name).toBe(name);
  });

  test("granting exact alarms again restores the alarm with the app closed", async () => {
    const phone = await launchAlarmPhone();
    phone.killProcess();
    phone.services.alarms.setCondition("exactAlarms", "denied");

    phone.services.alarms.setCondition("exactAlarms", "granted");
    await phone.advanceTo("2027-01-11T07:30");

    expect(phone.getSoundingRequest()).not.toBeNull();
  });

  test("after a failed registration the status is blocked, and an open app rings by itself", async () => {
    const phone = await ringAlarm({
      seed: (_database, { alarms }) =>
        alarms.state.update({ failsRegistration: true }),
    });

    expect(findFailingCondition(phone.status.conditions).name).toBe(
      "registration",
    );
    expect(phone.services.sound.state.get().playbacks).toEqual([
      { sound: "beep", volumePercent: 100 },
    ]);
  });
});

describe("failed reads and writes", () => {
  test("a full disk does not block stopping, and the wake is recorded later", async () => {
    silenceWarnings();
    const phone = await ringAlarm();
    phone.services.sqlite.failsWrites = true;
    phone.services.alarms.state.update({ failsWrites: true });
    await confirmWake(phone);
    await phone.advanceTo("2027-01-11T07:36");
    expect(phone.getSoundingRequest()).toBeNull();
    expect(phone.status.readiness).toBe("blocked");

    phone.services.sqlite.failsWrites = false;
    phone.services.alarms.state.update({ failsWrites: false });
    await phone.advanceBy(MINUTE_MS);

    expect(phone.listRecords().map(getWakeResult)).toEqual(["onTime"]);
    expect(phone.status.readiness).toBe("ready");
  });

  test.each([
    ["alarms", "getSnapshot", () => Promise.reject(new Error("Simulated"))],
    [
      "notifications",
      "getPermission",
      () => Promise.reject(new Error("Simulated")),
    ],
    [
      "notifications",
      "listShownIds",
      () => Promise.reject(new Error("Simulated")),
    ],
    ["notifications", "listPendingIds", () => new Promise(() => {})],
  ])(
    "a broken %s.%s does not block stopping",
    async (service, method, implementation) => {
      silenceWarnings();
      const phone = await ringAlarm();
      phone.services[service][method] = implementation;

      await phone.dispatchActions("correctAnswer", "awakePressed");

      expect(phone.getSoundingRequest()).toBeNull();
    },
  );

  test("a native module that cannot be read at launch is not overwritten", async () => {
    silenceWarnings();
    const phone = await ringAlarm();
    phone.killProcess();
    phone.services.alarms.getSnapshot = () =>
      Promise.reject(new Error("Simulated"));

    await phone.openApp();

    expect(phone.getSoundingRequest()).not.toBeNull();
    expect(phone.status.readiness).toBe("blocked");
  });

  test("a corrupt stored state is rebuilt from the plan", async () => {
    silenceWarnings();
    const phone = await launchAlarmPhone();
    phone.killProcess();
    phone.services.alarms.record.update({ state: "{" });

    await phone.openApp();

    expect(phone.status.registeredWakes).toHaveLength(30);
  });

  test("the native plain stop ends the wake", async () => {
    const phone = await ringAlarm();

    phone.services.alarms.pressPlainStop();
    await phone.advanceTo("2027-01-11T07:40");

    expect(phone.getSoundingRequest()).toBeNull();
    expect(phone.listRecords()).toMatchObject([
      { outcome: "stopped", missedAt: null },
    ]);
  });
});
