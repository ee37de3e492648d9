import { act, screen } from "@testing-library/react-native";

import type { DeviceSetup } from "../../../dev/prepareDevice";
import { seedPairedSubscriber } from "../../../dev/sampleData/seedPremium";
import { pairingAtom } from "../../../src/atoms/buddyPairing";
import { noticeAtom } from "../../../src/atoms/notice";
import { preferencesAtom } from "../../../src/atoms/preferences";
import { saveAlert } from "../../../src/core/database/repositories/buddyAlertRepository";
import { openSleepLog } from "../../../src/core/database/repositories/sleepRepository";
import { addExtraAlarm } from "../../../src/core/database/repositories/wakeRepository";
import { saveUploadConsent } from "../../../src/core/vision/uploadConsent";
import { HOUR_MS } from "../../../src/domain/time/units";
import { INITIAL_ALARM_STATE } from "../../../src/domain/wake/reduceAlarmState";
import { dumpTables, seedEveryTable } from "../../../test/backups";
import { expectFailure, pressAndSettle } from "../../../test/dataSteps";
import { launchApp, openRoute, pressTestId } from "../../../test/launchApp";
import { silenceWarnings } from "../../../test/silenceConsole";

async function openDeleteSheet(setup: DeviceSetup = {}) {
  const app = await launchApp({
    ...setup,
    async seed(database, services) {
      const now = services.clock.getTime();
      seedEveryTable(database, "2026-12-01");
      await seedPairedSubscriber(database, services);
      saveAlert(database, {
        alertId: "alert-1",
        wakeId: null,
        kind: "test",
        status: "sent",
        occurredAt: now,
      });
      openSleepLog(database, now);
      addExtraAlarm(database, { kind: "sleepNow", ringAt: now + 3 * HOUR_MS });
      await saveUploadConsent(services.keyValueStore);
      await services.secureStore.setItem("otherSecret", "secret");
    },
  });
  await openRoute("DataSettings");
  await pressTestId("delete-all-button");
  return app;
}

afterEach(() => jest.restoreAllMocks());

test("afterwards no table, key or scheduled request holds anything of the user's", async () => {
  const { database, services, store } = await openDeleteSheet();
  // Offline, so that the store cannot supply the subscription again.
  services.network.state.update({ isOnline: false });
  const listContents = () => ({
    ...dumpTables(database),
    keys: Object.keys(services.keyValueStore.state.get().items),
    secrets: Object.keys(services.secureStore.state.get().items),
    alarmRequests: services.alarms.record.get().entries,
    notifications: services.notifications.state.get().pending,
    fileText:
      Buffer.from(services.sqlite.file.export())
        .toString()
        .match(/\d{4}-\d\d-\d\d|Call the bank|Riyadh|شاورما/g) ?? [],
  });
  expect(
    Object.entries(listContents()).filter(([, items]) => items.length === 0),
  ).toEqual([]);

  await pressAndSettle("confirm-button");

  expect(Object.values(listContents()).flat()).toEqual([]);
  expect(JSON.parse(services.alarms.record.get().state)).toMatchObject(
    INITIAL_ALARM_STATE,
  );
  expect(store.get(pairingAtom)).toEqual({ state: "none" });
});

test("online, the only row afterwards is the subscription that the store reports", async () => {
  const { database } = await openDeleteSheet();
  await pressAndSettle("confirm-button");
  expect(Object.values(dumpTables(database)).flat()).toEqual([
    expect.objectContaining({ plan: "yearly", isActive: 1 }),
  ]);
});

test("the app returns to onboarding, and stays there after a restart", async () => {
  const app = await openDeleteSheet();
  await pressAndSettle("confirm-button");
  expect(screen.getByTestId("welcome-screen")).toBeOnTheScreen();
  await app.relaunch("2027-01-12T07:31");
  expect(screen.getByTestId("welcome-screen")).toBeOnTheScreen();
});

test.each([true, false])(
  "it calls unpair() when isOnline is %s",
  async (isOnline) => {
    const { services } = await openDeleteSheet();
    services.network.state.update({ isOnline });
    const unpair = jest.spyOn(services.push, "unpair");
    await pressAndSettle("confirm-button");
    expect(unpair).toHaveBeenCalledTimes(1);
    expect(services.push.state.get().revokedTokens).toHaveLength(
      isOnline ? 0 : 1,
    );
    expect(screen.getByTestId("welcome-screen")).toBeOnTheScreen();
  },
);

test("it asks first, and cancelling keeps everything", async () => {
  const { database } = await openDeleteSheet();
  expect(screen.getByTestId("data-sheet")).toHaveTextContent(
    /can’t be undone.*unpaired.*subscription continues/,
  );
  await pressTestId("cancel-button");
  expect(screen.queryByTestId("data-sheet")).toBeNull();
  expect(dumpTables(database).profile).toHaveLength(1);
});

test("a pending undo is discarded", async () => {
  const { store } = await openDeleteSheet();
  act(() =>
    store.set(noticeAtom, {
      message: "Task deleted",
      action: { label: "Undo", onPress() {} },
    }),
  );
  await pressAndSettle("confirm-button");
  expect(store.get(noticeAtom)).toBeNull();
});

test("the theme is reset, and the language stays without a reload", async () => {
  const { services, store } = await openDeleteSheet({
    language: "ar",
    themeMode: "dark",
  });
  const reloadApp = jest.spyOn(services.system, "reloadApp");
  await pressAndSettle("confirm-button");
  expect(store.get(preferencesAtom)).toMatchObject({
    language: "ar",
    themeMode: "system",
  });
  expect(reloadApp).not.toHaveBeenCalled();
});

test("a database failure is reported and keeps the data, the alarms and the buddy", async () => {
  const { database, services, store } = await openDeleteSheet();
  const expectedRows = dumpTables(database);
  silenceWarnings();
  services.sqlite.failsWrites = true;
  await pressAndSettle("confirm-button");
  expectFailure("Couldn’t delete your data");
  expect(dumpTables(database)).toEqual(expectedRows);
  expect(services.alarms.record.get().entries).not.toEqual([]);
  expect(store.get(pairingAtom)?.state).toBe("paired");
});

test.each(["secureStore", "keyValueStore", "alarms"] as const)(
  "a failure of %s is reported, and a retry completes",
  async (name) => {
    const { services } = await openDeleteSheet();
    silenceWarnings();
    services[name].state.update({ failsWrites: true });
    await pressAndSettle("confirm-button");
    expectFailure("Some data is still here");
    expect(
      Buffer.from(services.sqlite.file.export()).includes("Call the bank"),
    ).toBe(false);

    services[name].state.update({ failsWrites: false });
    await pressTestId("delete-all-button");
    await pressAndSettle("confirm-button");
    expect(screen.getByTestId("welcome-screen")).toBeOnTheScreen();
  },
);

test("an incomplete deletion can be repeated after a restart", async () => {
  const { services, relaunch } = await openDeleteSheet();
  silenceWarnings();
  services.secureStore.state.update({ failsWrites: true });
  await pressAndSettle("confirm-button");
  await relaunch();
  await openRoute("DataSettings");
  expect(screen.getByTestId("delete-all-button")).toBeOnTheScreen();
});
