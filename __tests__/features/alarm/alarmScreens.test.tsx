import { act, screen } from "@testing-library/react-native";

import { setAlarmMode } from "../../../dev/alarms/setAlarmMode";
import { seedAlarm } from "../../../dev/sampleData/seedAlarm";
import { updatePreferencesAtom } from "../../../src/atoms/preferences";
import { resetAlarmsAtom } from "../../../src/atoms/wake";
import { MINUTE_MS, SECOND_MS } from "../../../src/domain/time/units";
import {
  flushUpdates,
  launchApp,
  openRoute,
  pressTestId,
  pressText,
} from "../../../test/launchApp";
import {
  enterAnswer,
  launchRingingApp,
  solveProblem,
} from "../../../test/wakeSteps";

async function openScreen(name: string, seed?) {
  const app = await launchApp({ seed });
  await openRoute(name);
  return app;
}

describe("Alarm check", () => {
  test("shows the next alarm that the OS holds", async () => {
    await openScreen("AlarmCheck");

    expect(screen.getByTestId("readiness-card")).toHaveTextContent(
      /Tomorrow.*07:30.*Ready to ring/,
    );
  });

  test("shows no time when the OS holds none, and opens the setting", async () => {
    const { services } = await openScreen(
      "AlarmCheck",
      (_database, { alarms }) => alarms.setCondition("exactAlarms", "denied"),
    );

    await pressTestId("resolve-exactAlarms");

    expect(screen.getByTestId("readiness-card")).not.toHaveTextContent(
      /07:30|Ready/,
    );
    expect(services.system.state.get().openedUrls).toEqual([
      "app-settings:exactAlarms",
    ]);
  });

  test("gives guidance for a maker that stops background apps", async () => {
    const { services } = await openScreen(
      "AlarmCheck",
      (_database, { alarms }) =>
        alarms.state.update({ manufacturer: "xiaomi" }),
    );

    await pressTestId("phone-guidance-action");

    expect(screen.getByText(/Turn on Autostart/)).toBeOnTheScreen();
    expect(services.system.state.get().openedUrls).toEqual(["app-settings:"]);
  });

  test("warns that an iPhone without AlarmKit may be quiet", async () => {
    await openScreen("AlarmCheck", (_database, services) =>
      setAlarmMode(services, "notifications"),
    );

    expect(screen.getByTestId("readiness-card")).toHaveTextContent(
      /The alarm may be quiet/,
    );
  });

  test("the test alarm rings after one minute", async () => {
    const { services, advanceBy } = await openScreen("AlarmCheck");

    await pressText("Test alarm in 1 minute");
    await advanceBy(MINUTE_MS);

    expect(services.alarms.getSoundingRequest().title).toBe("Test alarm");
    expect(screen.getByTestId("math-problem")).toBeOnTheScreen();
  });

  test("the test alarm can be cancelled", async () => {
    const { services, advanceBy } = await openScreen("AlarmCheck");
    await pressText("Test alarm in 1 minute");

    await pressText("Cancel the test");
    await advanceBy(MINUTE_MS);

    expect(services.alarms.getSoundingRequest()).toBeNull();
  });

  test("lists a wake's times in order", async () => {
    await openScreen("AlarmCheck", (database) =>
      seedAlarm(database, { startDate: "2027-01-07", endDate: "2027-01-07" }),
    );

    expect(screen.getByTestId("wake-record")).toHaveTextContent(
      /Late.*Rang 07:30 · Missed 07:35 · Solved 07:38 · Confirmed 07:41/,
    );
  });
});

describe("Alarm settings", () => {
  test("selecting a sound previews it briefly and registers it", async () => {
    const { services, advanceBy } = await openScreen("AlarmCheck");
    await pressTestId("open-alarm-settings");

    await pressTestId("sound-square520");
    expect(services.sound.state.get().playbacks).toMatchObject([
      { sound: "square520" },
    ]);

    await advanceBy(4 * SECOND_MS);
    expect(services.sound.state.get().playbacks).toEqual([]);
    expect(services.alarms.listRequests()[0].sound).toBe("square520");
  });

  test("leaving the screen stops the preview", async () => {
    const { services } = await openScreen("AlarmSettings");
    await pressTestId("sound-preview");

    await openRoute("AlarmCheck");

    expect(services.sound.state.get().playbacks).toEqual([]);
  });

  test("the volume cannot go below 50", async () => {
    const { services } = await openScreen("AlarmSettings");

    for (let count = 0; count < 6; count++)
      await pressTestId("alarm-volume-decrease");

    expect(screen.getByText("50%")).toBeOnTheScreen();
    expect(services.alarms.listRequests()[0].volumePercent).toBe(50);
  });

  test("the math level shows a sample problem", async () => {
    await openScreen("AlarmSettings");

    await pressTestId("math-level-3");

    expect(screen.getByTestId("sample-problem")).toHaveTextContent(
      /\d\d × \d\d \+ \d\d/,
    );
  });
});

describe("Today's banner", () => {
  const launchWithPermission = (status: string) =>
    launchApp({
      seed: (_database, { notifications }) =>
        notifications.state.update({ status }),
    });

  test("asks for a permission that was skipped, then disappears", async () => {
    await launchWithPermission("notDetermined");
    expect(screen.getByText("Notifications are off")).toBeOnTheScreen();

    await pressTestId("alarm-warning-action");

    expect(screen.queryByTestId("alarm-warning")).toBeNull();
  });

  test("opens the settings for a permission that was denied", async () => {
    const { services } = await launchWithPermission("denied");

    await pressTestId("alarm-warning-action");

    expect(services.system.state.get().openedUrls).toEqual([
      "app-settings:notifications",
    ]);
  });

  test("reports an alarm that a force stop cancelled, until it is closed", async () => {
    const app = await launchApp();
    app.services.alarms.setRunState("forceStopped");
    await app.relaunch("2027-01-12T12:00");
    expect(screen.getByText("Your alarm couldn’t ring")).toBeOnTheScreen();

    await pressTestId("alarm-timeout-action");

    expect(screen.queryByTestId("alarm-timeout")).toBeNull();
  });
});

describe("“I’m already up”", () => {
  test("appears two hours before the alarm", async () => {
    const { advanceTo } = await launchApp({ time: "2027-01-11T05:29" });
    expect(screen.queryByTestId("already-up")).toBeNull();

    await advanceTo("2027-01-11T05:30");

    expect(screen.getByTestId("already-up")).toBeOnTheScreen();
  });

  test("starts the check after one solved problem", async () => {
    await launchApp({ time: "2027-01-11T06:30" });
    await pressTestId("already-up");
    await enterAnswer(1);

    await solveProblem();

    expect(screen.getByText("One last check in 3:00")).toBeOnTheScreen();
  });

  test("can be closed without solving", async () => {
    await launchApp({ time: "2027-01-11T06:30" });
    await pressTestId("already-up");

    await pressTestId("already-up-close");

    expect(screen.getByTestId("today-screen")).toBeOnTheScreen();
  });
});

test("a change of language registers the alarms' texts again", async () => {
  const { services, store } = await launchApp();

  await act(() => store.set(updatePreferencesAtom, { language: "ar" }));
  await flushUpdates();

  expect(services.alarms.listRequests()[0].title).toBe("منبّه الاستيقاظ");
});

test("a reset after deleting the profile leaves no alarm or notification", async () => {
  const { services, store, database } = await launchRingingApp();

  await act(async () => {
    database.deleteRows("profile", "id = 1");
    await store.set(resetAlarmsAtom);
  });

  expect(services.alarms.listRequests()).toEqual([]);
  expect(await services.notifications.listPendingIds()).toEqual([]);
});
