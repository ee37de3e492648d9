import { act, screen } from "@testing-library/react-native";

import { setAlarmMode } from "../../../dev/alarms/setAlarmMode";
import type { DeviceSetup } from "../../../dev/prepareDevice";
import { seedPairedSubscriber } from "../../../dev/sampleData/seedPremium";
import { pairingAtom } from "../../../src/atoms/buddyPairing";
import { preferencesAtom } from "../../../src/atoms/preferences";
import { isPremiumAtom } from "../../../src/atoms/premium";
import { alarmStatusAtom, foremostWakeAtom } from "../../../src/atoms/wake";
import { addExtraAlarm } from "../../../src/core/database/repositories/wakeRepository";
import { decodeBackup } from "../../../src/core/transfer/decodeBackup";
import { saveUploadConsent } from "../../../src/core/vision/uploadConsent";
import { importBackupAtom } from "../../../src/features/data/atoms";
import { deleteAllDataAtom } from "../../../src/features/data/deleteAllData";
import { WakeInProgressError } from "../../../src/features/data/wakeGuard";
import { replaceValue } from "../../../test/backupMutations";
import {
  BACKUP_DATE,
  createFullDatabase,
  dumpTables,
  exportText,
  seedEveryTable,
} from "../../../test/backups";
import { expectFailure, pressAndSettle } from "../../../test/dataSteps";
import { launchApp, openRoute, pressTestId } from "../../../test/launchApp";
import { silenceWarnings } from "../../../test/silenceConsole";
import { parseTime } from "../../../test/time";
import { launchRingingApp, solveProblem } from "../../../test/wakeSteps";

let backupText: string;
beforeAll(async () => {
  backupText = exportText(await createFullDatabase());
});
afterEach(() => jest.restoreAllMocks());

async function openDataScreen(setup: DeviceSetup = {}, text = backupText) {
  const app = await launchApp(setup);
  app.services.documents.state.update({ file: { name: "backup.json", text } });
  await (setup.user === "new"
    ? pressTestId("restore-entry")
    : openRoute("DataSettings"));
  return app;
}

async function confirmOperation(operation: "export" | "import" | "delete-all") {
  await pressAndSettle(`${operation}-button`);
  await pressAndSettle("confirm-button");
}

const seedPhoneState: DeviceSetup["seed"] = async (database, services) => {
  await seedPairedSubscriber(database, services);
  await saveUploadConsent(services.keyValueStore);
  addExtraAlarm(database, {
    kind: "sleepNow",
    ringAt: parseTime("2027-01-11T16:00"),
  });
};

test("export, delete and import from the welcome screen restore the rows, alarms and theme", async () => {
  const { database, store } = await openDataScreen({
    themeMode: "dark",
    seed: (target) => seedEveryTable(target),
  });
  const readState = () => [
    dumpTables(database),
    store.get(alarmStatusAtom),
    store.get(preferencesAtom),
  ];
  const expectedState = readState();

  await confirmOperation("export");
  await confirmOperation("delete-all");
  await pressTestId("restore-entry");
  await confirmOperation("import");

  expect(screen.getByTestId("today-screen")).toBeOnTheScreen();
  expect(readState()).toEqual(expectedState);
});

describe("export", () => {
  test("says what the file contains before it saves", async () => {
    const { services } = await openDataScreen({
      seed: (database) => seedEveryTable(database),
    });
    await pressAndSettle("export-button");
    expect(screen.getByTestId("data-sheet")).toHaveTextContent(
      /health details.*Your profile, schedule/,
    );
    expect(screen.getByTestId("total-tasks")).toHaveTextContent(/\b7Tasks/);
    await pressAndSettle("confirm-button");
    expect(services.documents.state.get().file?.name).toBe(
      "bukoor-2027-01-11.json",
    );
    expect(screen.getByText("Backup saved")).toBeOnTheScreen();
  });

  test("omits the subscription, the pairing, the photo consent and a Sleep Now alarm", async () => {
    const { services, store } = await openDataScreen({ seed: seedPhoneState });
    await confirmOperation("export");
    const { text } = services.documents.state.get().file!;
    expect(text).not.toMatch(/premium|yearly|pair|consent|sleepNow/i);
    expect(text).not.toContain(store.get(pairingAtom)?.pairId);
    expect(text).not.toContain(services.push.state.get().deviceToken);
  });

  test("reports nothing when the dialog is cancelled", async () => {
    const { services } = await openDataScreen();
    services.documents.state.update({ dialogOutcome: "cancelled" });
    await confirmOperation("export");
    expect(screen.queryByTestId(/notice|data-failure/)).toBeNull();
  });

  test("reports a failed save", async () => {
    const { services } = await openDataScreen();
    silenceWarnings();
    services.documents.state.update({ dialogOutcome: "failed" });
    await confirmOperation("export");
    expectFailure("Couldn’t save the backup");
  });

  test("warns when the saved file would not import", async () => {
    await openDataScreen({
      seed: (database) =>
        database.insertRow("water_totals", {
          date: "2020-01-01",
          volumeMl: -1,
        }),
    });
    await confirmOperation("export");
    expectFailure("Don’t rely on this backup");
  });
});

describe("import", () => {
  test("shows the file's date and contents, and cancelling changes nothing", async () => {
    const { database } = await openDataScreen();
    const expectedRows = dumpTables(database);
    await pressAndSettle("import-button");
    expect(screen.getByTestId("data-sheet")).toHaveTextContent(
      /Backup from 11 January 2027.*This replaces.*7Tasks/,
    );
    await pressTestId("sheet-close");
    expect(dumpTables(database)).toEqual(expectedRows);
  });

  test("says when a file has no profile", async () => {
    await openDataScreen({}, replaceValue(backupText, "tables.profile", []));
    await pressAndSettle("import-button");
    expect(screen.getByText(/No profile, so no alarms/)).toBeOnTheScreen();
  });

  test("opens Today and keeps this phone's subscription, buddy and Sleep Now alarm", async () => {
    const { store } = await openDataScreen({ seed: seedPhoneState });
    await confirmOperation("import");
    expect(screen.getByTestId("today-screen")).toHaveTextContent(
      /Your data is restored/,
    );
    expect(store.get(isPremiumAtom)).toBe(true);
    expect(store.get(pairingAtom)?.state).toBe("paired");
    expect(store.get(alarmStatusAtom)?.registeredWakes[0].kind).toBe(
      "sleepNow",
    );
  });

  test("is the only operation before onboarding, and replaces nothing", async () => {
    await openDataScreen({ user: "new" });
    expect(screen.queryByTestId(/export-button|delete-all-button/)).toBeNull();
    await pressAndSettle("import-button");
    expect(screen.getByTestId("confirm-button")).toHaveTextContent(
      "Restore my data",
    );
  });

  test("asks a new iPhone for its permissions and registers the alarms", async () => {
    const { store } = await openDataScreen({
      user: "new",
      seed(_database, services) {
        setAlarmMode(services, "alarmKit");
        services.alarms.setCondition("alarmKit", "notDetermined");
        services.notifications.state.update({ status: "notDetermined" });
      },
    });
    await confirmOperation("import");
    const status = store.get(alarmStatusAtom);
    expect(status).toMatchObject({ mode: "alarmKit", readiness: "ready" });
    expect(status?.registeredWakes[0].dueAt).toBe(
      parseTime("2027-01-12T07:30"),
    );
  });

  test("registers the alarms before a change of language reloads the app", async () => {
    const { services, relaunch } = await openDataScreen(
      { user: "new" },
      replaceValue(backupText, "preferences.language", "ar"),
    );
    let requestCountAtReload = 0;
    services.system.onReload(() => {
      requestCountAtReload = services.alarms.record.get().entries.length;
    });
    await confirmOperation("import");
    expect(requestCountAtReload).toBeGreaterThan(0);
    const { store } = await relaunch();
    expect(store.get(preferencesAtom)).toMatchObject({
      language: "ar",
      isOnboardingClosed: true,
    });
  });

  test("closes onboarding even if the preferences cannot be saved", async () => {
    const { services } = await openDataScreen({ user: "new" });
    silenceWarnings();
    services.keyValueStore.state.update({ failsWrites: true });
    await confirmOperation("import");
    expect(screen.getByTestId("today-screen")).toHaveTextContent(
      /language and theme couldn’t be saved/,
    );
  });

  test.each([
    [/Not a Bukoor backup/, () => "name,weight"],
    [/damaged.*cut short/, () => backupText.slice(0, 500)],
    [
      /damaged.*settings\.alarm\.volumePercent/s,
      () => replaceValue(backupText, "settings.alarm.volumePercent", 0),
    ],
    [
      /Check this phone’s date/,
      () => replaceValue(backupText, "tables.leaves.0.endDate", "2090-01-01"),
    ],
    [/newer Bukoor/, () => replaceValue(backupText, "version", 2)],
    [/too large.*50 MB/, () => backupText.padEnd(50_000_001)],
  ])(
    "names the cause %s and changes nothing",
    async (expectedMessage, createText) => {
      const { database } = await openDataScreen({}, createText());
      const expectedRows = dumpTables(database);
      await pressAndSettle("import-button");
      expect(screen.getByTestId("data-failure")).toHaveTextContent(
        expectedMessage,
      );
      expect(screen.queryByTestId("data-sheet")).toBeNull();
      expect(dumpTables(database)).toEqual(expectedRows);
    },
  );

  test("reports nothing when the dialog is cancelled", async () => {
    const { services } = await openDataScreen();
    services.documents.state.update({ dialogOutcome: "cancelled" });
    await pressAndSettle("import-button");
    expect(screen.queryByTestId(/data-sheet|data-failure/)).toBeNull();
  });

  test("keeps the old data when the disk is full", async () => {
    const { database, services } = await openDataScreen();
    const expectedRows = dumpTables(database);
    silenceWarnings();
    services.sqlite.failsWrites = true;
    await confirmOperation("import");
    expectFailure("Couldn’t restore your data");
    expect(dumpTables(database)).toEqual(expectedRows);
  });
});

test.each(["math", "awaitingCheck"])(
  "neither deleting nor importing ends a wake in the phase %s",
  async (phase) => {
    const { database, services, store } = await launchRingingApp();
    if (phase === "awaitingCheck") {
      await solveProblem();
      await pressTestId("awake-button");
    }
    const readState = () =>
      JSON.stringify([
        dumpTables(database),
        services.alarms.record.get().entries,
      ]);
    const expectedState = readState();

    await act(async () => {
      await expect(store.set(deleteAllDataAtom)).rejects.toThrow(
        WakeInProgressError,
      );
      await expect(
        store.set(importBackupAtom, decodeBackup(backupText, BACKUP_DATE)),
      ).rejects.toThrow(WakeInProgressError);
    });

    expect(store.get(foremostWakeAtom)?.phase).toBe(phase);
    expect(readState()).toBe(expectedState);
  },
);

test("a confirmation that coincides with the first ring is refused with its reason", async () => {
  const { advanceTo, database } = await openDataScreen({
    time: "2027-01-11T07:29",
  });
  await pressTestId("delete-all-button");
  const requestFrame = jest
    .spyOn(globalThis, "requestAnimationFrame")
    .mockReturnValue(0);
  await pressTestId("confirm-button");
  const frameCallbacks = requestFrame.mock.calls.map(([callback]) => callback);
  requestFrame.mockRestore();
  await advanceTo("2027-01-11T07:30");
  await act(async () => frameCallbacks.forEach((callback) => callback(0)));

  expect(screen.getByTestId("wake-math-screen")).toBeOnTheScreen();
  expect(
    screen.getByText("Finish waking up first", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(dumpTables(database).profile).toHaveLength(1);
});
