import { act, render, screen } from "@testing-library/react-native";
import { BackHandler, Keyboard } from "react-native";

import { seedPrayer } from "../../../dev/sampleData/seedPrayer";
import { AlarmApp } from "../../../src/app/AlarmApp";
import { isAppCoveredAtom } from "../../../src/atoms/overlay";
import { ALARM_SETTINGS } from "../../../src/core/database/repositories/alarmSettings";
import { updateSettings } from "../../../src/core/database/repositories/settingsRepository";
import { addExtraAlarm } from "../../../src/core/database/repositories/wakeRepository";
import { MINUTE_MS } from "../../../src/domain/time/units";
import {
  flushUpdates,
  launchApp,
  pressTestId,
  pressText,
} from "../../../test/launchApp";
import { silenceErrors, silenceWarnings } from "../../../test/silenceConsole";
import { parseTime } from "../../../test/time";
import {
  enterAnswer,
  getShownProblem,
  launchRingingApp,
  solveProblem,
} from "../../../test/wakeSteps";

function silenceConsole() {
  silenceErrors();
  silenceWarnings();
}

async function stopAlarm() {
  await solveProblem();
  await pressText("I’m awake");
}

test("acceptance 2: the alarm plays the loud beep and fills the screen", async () => {
  const { services, store } = await launchRingingApp();

  expect(services.alarms.getSoundingRequest()).toMatchObject({
    type: "ring",
    fireAt: parseTime("2027-01-11T07:30"),
    sound: "beep",
    volumePercent: 100,
    vibrates: true,
  });
  expect(screen.getByText("Work starts at 09:00")).toBeOnTheScreen();
  expect(store.get(isAppCoveredAtom)).toBe(true);
});

test("acceptance 3: a wrong answer brings a new problem and the alarm keeps ringing", async () => {
  const { services } = await launchRingingApp();
  const firstProblem = getShownProblem();

  await enterAnswer(1);

  expect(getShownProblem()).not.toBe(firstProblem);
  expect(screen.getByText("Not quite. Here’s a new one.")).toBeOnTheScreen();
  expect(services.alarms.getSoundingRequest().volumePercent).toBe(100);
});

test("acceptance 4: ignoring the check rings the backup two minutes later", async () => {
  const { services, advanceTo } = await launchRingingApp();
  await stopAlarm();

  await advanceTo("2027-01-11T07:33");
  expect(screen.getByText("Are you awake?")).toBeOnTheScreen();

  await advanceTo("2027-01-11T07:35:59");
  expect(
    screen.getByText("The backup alarm rings at 07:36."),
  ).toBeOnTheScreen();
  expect(services.alarms.getSoundingRequest()).toBeNull();

  await advanceTo("2027-01-11T07:36");
  expect(screen.getByText("Backup alarm")).toBeOnTheScreen();
  expect(services.alarms.getSoundingRequest().volumePercent).toBe(100);
});

test("the right answer to the problem after a wrong one is accepted", async () => {
  await launchRingingApp();
  await enterAnswer(1);

  await solveProblem();

  expect(screen.getByText("Good morning")).toBeOnTheScreen();
  expect(screen.getByTestId("countdown-seconds")).toHaveTextContent("60");
});

test("an empty answer is not a wrong answer", async () => {
  await launchRingingApp();
  const problem = getShownProblem();
  await pressTestId("key-7");
  await pressTestId("key-delete");

  await pressTestId("key-submit");

  expect(getShownProblem()).toBe(problem);
});

test("five wrong answers lower the level, also after a relaunch", async () => {
  const app = await launchRingingApp({
    seed: (database) =>
      updateSettings(database, ALARM_SETTINGS, { mathLevel: 2 }),
  });
  for (let count = 0; count < 4; count++) await enterAnswer(1);
  expect(getShownProblem()).toContain("×");

  await enterAnswer(1);
  expect(getShownProblem()).not.toContain("×");

  await app.relaunch();
  expect(getShownProblem()).not.toContain("×");
});

test("the arithmetic and the keypad are not mirrored in Arabic", async () => {
  await launchRingingApp({ language: "ar" });

  expect(getShownProblem()).toMatch(/^\u2066\d\d \+ \d\d\u2069$/);
  expect(screen.getByTestId("keypad")).toHaveStyle({ direction: "ltr" });
});

test("the alarm dismisses the keyboard and consumes Back", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  const addListener = jest.spyOn(BackHandler, "addEventListener");

  await launchRingingApp();

  expect(dismissKeyboard).toHaveBeenCalled();
  expect(addListener.mock.lastCall[1]()).toBe(true);
});

test("the waking adhkar are shown until the check", async () => {
  await launchRingingApp({ seed: (database) => seedPrayer(database) });

  await stopAlarm();

  expect(screen.getByText("One last check in 3:00")).toBeOnTheScreen();
  expect(screen.getAllByTestId(/adhkar/)).not.toHaveLength(0);
});

test("the check returns after the waiting step was closed, and confirming it uncovers the app", async () => {
  const { store, advanceTo } = await launchRingingApp();
  await stopAlarm();
  await pressTestId("wake-close");
  expect(store.get(isAppCoveredAtom)).toBe(false);

  await advanceTo("2027-01-11T07:33");
  await pressTestId("check-button");
  await advanceTo("2027-01-11T07:36");

  expect(store.get(isAppCoveredAtom)).toBe(false);
});

test("an hour without an answer ends with the missed screen", async () => {
  const { store, advanceTo } = await launchRingingApp();

  await advanceTo("2027-01-11T08:30");
  expect(screen.getByText("Missed alarm")).toBeOnTheScreen();

  await pressTestId("wake-close");
  expect(store.get(isAppCoveredAtom)).toBe(false);
});

test("the alarm can be solved and confirmed with an unreadable database", async () => {
  silenceConsole();
  const app = await launchApp({ time: "2027-01-11T07:00" });
  app.services.sqlite.failsOpen = true;
  const { services, advanceTo } = await app.relaunch("2027-01-11T07:30");

  await stopAlarm();
  await advanceTo("2027-01-11T07:33");
  await pressTestId("check-button");
  await advanceTo("2027-01-11T07:36");

  expect(services.alarms.getSoundingRequest()).toBeNull();
  expect(services.alarms.listRequests()[0].localDateTime).toBe(
    "2027-01-12T07:30",
  );
});

test("a crash of the alarm screen offers a plain stop that cancels the backup", async () => {
  silenceConsole();
  const { services, advanceTo } = await launchRingingApp({
    seed(_database, seededServices) {
      seededServices.getRandom = () => {
        throw new Error("Simulated crash");
      };
    },
  });

  await pressText("Stop alarm");
  await advanceTo("2027-01-11T07:36");

  expect(services.alarms.getSoundingRequest()).toBeNull();
});

describe("after a Sleep Now alarm is confirmed within two hours of the work alarm", () => {
  async function confirmSleepNowAlarm() {
    const ringAt = parseTime("2027-01-11T06:45");
    const app = await launchApp({
      time: "2027-01-11T06:44",
      seed: (database) => addExtraAlarm(database, { kind: "sleepNow", ringAt }),
    });
    await app.advanceBy(MINUTE_MS);
    await stopAlarm();
    await app.advanceBy(3 * MINUTE_MS);
    await pressTestId("check-button");
    return app;
  }

  test.each([
    ["Cancel it this once", false],
    ["Keep it", true],
  ])("after “%s” it rings: %s", async (label, rings) => {
    const { services, advanceTo } = await confirmSleepNowAlarm();

    await pressText(label);
    expect(screen.queryByTestId("wake-redundant-screen")).toBeNull();
    await advanceTo("2027-01-11T07:30");

    expect(services.alarms.getSoundingRequest() !== null).toBe(rings);
  });
});

describe("the lock-screen root", () => {
  async function showLockScreen(time: string) {
    const app = await launchApp({ time: "2027-01-11T07:29" });
    screen.unmount();
    // The activity opens before the running process has heard of the alarm.
    app.services.clock.setTime(parseTime(time));
    const closeScreen = jest.spyOn(app.services.alarms, "closeAlarmScreen");
    render(<AlarmApp services={app.services} />);
    await flushUpdates();
    await flushUpdates();
    return { ...app, closeScreen };
  }

  test("shows the problem and reports that it is ready", async () => {
    const { services, closeScreen } = await showLockScreen("2027-01-11T07:30");

    expect(screen.getByTestId("math-problem")).toBeOnTheScreen();
    expect(services.alarms.state.get().isScreenReady).toBe(true);
    expect(closeScreen).not.toHaveBeenCalled();
  });

  test("returns to the lock screen after the confirmation, showing nothing else", async () => {
    const { services, advanceTo, closeScreen } =
      await showLockScreen("2027-01-11T07:30");
    await stopAlarm();
    await advanceTo("2027-01-11T07:33");

    await act(async () => services.alarms.pressCheckNotification());
    await flushUpdates();

    expect(closeScreen).toHaveBeenCalledTimes(1);
    expect(screen.queryAllByTestId(/-screen$/)).toEqual([]);
  });

  test("keeps the main root's sheets hidden until its activity is gone", async () => {
    const { store } = await showLockScreen("2027-01-11T07:29");
    expect(store.get(isAppCoveredAtom)).toBe(true);

    screen.unmount();

    expect(store.get(isAppCoveredAtom)).toBe(false);
  });

  test("closes at once when no alarm is in progress", async () => {
    const { closeScreen } = await showLockScreen("2027-01-11T07:29");

    expect(closeScreen).toHaveBeenCalledTimes(1);
  });
});
