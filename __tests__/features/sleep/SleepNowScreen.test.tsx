import { screen } from "@testing-library/react-native";

import { alarmStatusAtom } from "../../../src/atoms/wake";
import { listLatestSleepLogs } from "../../../src/core/database/repositories/sleepRepository";
import { toLocalTime } from "../../../src/domain/time/localTime";
import { MINUTE_MS } from "../../../src/domain/time/units";
import { launchApp, pressTestId, pressText } from "../../../test/launchApp";
import { launchRingingApp, solveProblem } from "../../../test/wakeSteps";

async function startSleep(time) {
  const app = await launchApp({ time });
  await pressText("Sleep Now");
  return app;
}

async function confirmWake(app) {
  await solveProblem();
  await pressTestId("awake-button");
  await app.advanceBy(3 * MINUTE_MS);
  await pressTestId("check-button");
}

function listNextAlarmTimes({ store }) {
  return store
    .get(alarmStatusAtom)
    .registeredWakes.slice(0, 2)
    .map((wake) => toLocalTime(wake.dueAt));
}

function listLogs({ database }) {
  return listLatestSleepLogs(database, 5).map(
    ({ bedAt, wakeAt, source }) =>
      `${toLocalTime(bedAt)}–${toLocalTime(wakeAt)} ${source}`,
  );
}

describe("Sleep Now", () => {
  test("a chosen wake time adds an alarm before the work alarm", async () => {
    const app = await startSleep("2027-01-11T23:00");

    await pressText("06:45");

    expect(listNextAlarmTimes(app)).toEqual(["06:45", "07:30"]);
  });

  test.each(["22:15", "22:08"])(
    "at %s, six cycles end with the work alarm and add no second one",
    async (time) => {
      const app = await startSleep(`2027-01-11T${time}`);

      await pressTestId("wake-time-6");

      const kinds = app.store
        .get(alarmStatusAtom)
        .registeredWakes.map((wake) => wake.kind);
      expect(kinds).not.toContain("sleepNow");
    },
  );

  test("a time after the work alarm cannot be chosen", async () => {
    await startSleep("2027-01-11T23:00");

    expect(screen.getByRole("radio", { name: /08:15/ })).toBeDisabled();
  });

  test("the alarm of a nap closes its log", async () => {
    const app = await startSleep("2027-01-15T14:00");
    await pressText("15:45");

    await app.advanceTo("2027-01-15T15:45");
    await confirmWake(app);

    expect(listLogs(app)).toEqual(["14:00–15:45 sleepNow"]);
  });

  test("I'm up closes the log", async () => {
    const app = await startSleep("2027-01-15T14:00");
    await app.advanceTo("2027-01-15T14:40");

    await pressText("I’m up");

    expect(listLogs(app)).toEqual(["14:00–14:40 sleepNow"]);
  });

  test("I'm up an hour late on a day off shifts the meals", async () => {
    const app = await startSleep("2027-01-14T23:00");
    await app.advanceTo("2027-01-15T08:30");

    await pressText("I’m up");

    expect(screen.getByTestId("item-lunch")).toHaveTextContent(/14:00/);
  });

  test("I'm up after a long lie-in completes the wake item", async () => {
    const app = await startSleep("2027-01-15T02:00");
    await app.advanceTo("2027-01-15T11:45");

    await pressTestId("finish-sleep");
    await pressTestId("past-items-toggle");

    expect(screen.getByTestId("done-wake")).toBeChecked();
  });

  test("a log under 15 min is discarded", async () => {
    const app = await startSleep("2027-01-15T14:00");
    await app.advanceTo("2027-01-15T14:14");

    await pressText("I’m up");

    expect(listLogs(app)).toEqual([]);
  });

  test("a log over 14 h leads to a question", async () => {
    const app = await startSleep("2027-01-14T22:00");
    await app.advanceTo("2027-01-15T13:00");

    await pressText("I’m up");

    expect(screen.getByText("Did you sleep 15 h?")).toBeOnTheScreen();
  });

  test("cancelling removes the chosen alarm and keeps the work alarms", async () => {
    const app = await startSleep("2027-01-11T23:00");
    await pressText("06:45");

    await pressText("Cancel this sleep");

    expect(listNextAlarmTimes(app)).toEqual(["07:30", "07:30"]);
  });

  test("undoing a cancellation restores the chosen alarm", async () => {
    const app = await startSleep("2027-01-11T23:00");
    await pressText("06:45");
    await pressText("Cancel this sleep");

    await pressText("Undo");

    expect(listNextAlarmTimes(app)).toEqual(["06:45", "07:30"]);
  });

  test("the open log survives a relaunch", async () => {
    await (await startSleep("2027-01-11T23:00")).relaunch("2027-01-12T03:00");

    await pressText("Sleeping");

    expect(screen.getByText("In bed since 23:00")).toBeOnTheScreen();
  });
});

describe("a confirmed wake with no open log", () => {
  test("offers a log from the planned bedtime", async () => {
    const app = await launchRingingApp();
    await confirmWake(app);

    await pressText("Log it");

    expect(listLogs(app)).toEqual(["22:15–07:30 alarm"]);
  });

  test("offers a log that ends at an early wake", async () => {
    const app = await launchApp({ time: "2027-01-11T06:00" });
    await pressTestId("already-up");
    await solveProblem();
    await app.advanceBy(3 * MINUTE_MS);
    await pressTestId("check-button");

    await pressTestId("sleep-prompt-accept");

    expect(listLogs(app)).toEqual(["22:15–06:00 alarm"]);
  });

  test("opens the editor to correct the times", async () => {
    await confirmWake(await launchRingingApp());

    await pressText("Change times");

    expect(screen.getByTestId("bed-time")).toHaveTextContent(/22:15/);
  });

  test("does not repeat a dismissed offer", async () => {
    const app = await launchRingingApp();
    await confirmWake(app);
    await pressTestId("sleep-prompt-dismiss");

    await app.relaunch();

    expect(screen.queryByTestId("sleep-prompt")).toBeNull();
  });
});
