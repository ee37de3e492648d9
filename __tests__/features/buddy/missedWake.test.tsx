import { act, screen } from "@testing-library/react-native";

import type { DeviceSetup } from "../../../dev/prepareDevice";
import {
  seedPairedSubscriber,
  seedPairing,
  seedPremium,
} from "../../../dev/sampleData/seedPremium";
import { pairingAtom } from "../../../src/atoms/buddyPairing";
import type { Database } from "../../../src/core/database/Database";
import { listRecentAlerts } from "../../../src/core/database/repositories/buddyAlertRepository";
import { listWakeRecords } from "../../../src/core/database/repositories/wakeRepository";
import { PushError } from "../../../src/core/platform/PushService";
import { MINUTE_MS, SECOND_MS } from "../../../src/domain/time/units";
import {
  getShownCode,
  listFriendNotifications,
} from "../../../test/buddySteps";
import { launchApp, openRoute, pressTestId } from "../../../test/launchApp";
import { silenceErrors, silenceWarnings } from "../../../test/silenceConsole";
import { parseTime } from "../../../test/time";
import { launchRingingApp, solveProblem } from "../../../test/wakeSteps";

/** The sample user's 07:30 alarm, unsolved for 5 minutes. */
const MISS_TIME = "2027-01-11T07:35";
const MISS_NOTIFICATION = {
  title: "Your friend didn't wake up",
  receivedAt: parseTime(MISS_TIME),
};
const PAIRED_OWNER: DeviceSetup = { seed: seedPairedSubscriber };

function listAlertStatuses(database: Database) {
  return listRecentAlerts(database).map(({ status }) => status);
}

function expectLoggedMiss(database: Database) {
  expect(
    listWakeRecords(database, {
      startDate: "2027-01-11",
      endDate: "2027-01-11",
    }),
  ).toMatchObject([{ missedAt: parseTime(MISS_TIME) }]);
}

async function completeWake(advanceBy: (durationMs: number) => Promise<void>) {
  await solveProblem();
  await pressTestId("awake-button");
  await advanceBy(3 * MINUTE_MS);
  await pressTestId("check-button");
}

test("acceptance 12: a paired buddy gets a “didn't wake up” push within 1 min of a miss", async () => {
  const { services, advanceTo } = await launchApp({
    time: "2027-01-11T07:20",
    seed: seedPremium,
  });
  await openRoute("Buddy");
  await pressTestId("create-code");
  services.push.friend.enterCode(getShownCode());
  await advanceTo("2027-01-11T07:21");
  expect(screen.getByText("You’re paired")).toBeOnTheScreen();

  await advanceTo("2027-01-11T07:30");
  await solveProblem();
  await pressTestId("awake-button");
  await advanceTo("2027-01-11T07:33:59");
  expect(listFriendNotifications(services)).toEqual([]);
  await advanceTo("2027-01-11T07:35");
  expect(listFriendNotifications(services)).toEqual([
    { ...MISS_NOTIFICATION, receivedAt: parseTime("2027-01-11T07:34") },
  ]);
});

test("a wake is reported once, through backups and a restart", async () => {
  const app = await launchRingingApp(PAIRED_OWNER);
  const send = jest.spyOn(Object.getPrototypeOf(app.services.push), "send");
  await app.advanceTo("2027-01-11T07:40");
  const { database, advanceTo } = await app.relaunch();
  await solveProblem();
  await advanceTo("2027-01-11T07:55");
  expect(send).toHaveBeenCalledTimes(1);
  expect(listAlertStatuses(database)).toEqual(["sent"]);
  send.mockRestore();
});

test("a confirmed wake alerts nobody", async () => {
  const { services, advanceBy } = await launchRingingApp(PAIRED_OWNER);
  await completeWake(advanceBy);
  await advanceBy(30 * MINUTE_MS);
  expect(listFriendNotifications(services)).toEqual([]);
});

test("without premium, a miss alerts nobody", async () => {
  const app = await launchRingingApp({
    seed: (_database, services) => seedPairing(services, "owner"),
  });
  await app.advanceTo(MISS_TIME);
  expectLoggedMiss(app.database);
  expect(listFriendNotifications(app.services)).toEqual([]);
});

test("a renewal that the app has not seen yet still alerts", async () => {
  const app = await launchRingingApp({
    seed: (_database, services) => seedPairing(services, "owner"),
  });
  app.services.billing.createOrder("monthly");
  await app.advanceTo(MISS_TIME);
  expect(listFriendNotifications(app.services)).toEqual([MISS_NOTIFICATION]);
});

test.each(["failsWrites", "failsOpen"] as const)(
  "a database that %s does not stop the alert",
  async (fault) => {
    silenceWarnings();
    const consoleError = silenceErrors();
    const app = await launchRingingApp(PAIRED_OWNER);
    app.services.sqlite[fault] = true;
    const { services, advanceTo } = await app.relaunch();
    await advanceTo(MISS_TIME);
    consoleError.mockRestore();
    expect(listFriendNotifications(services)).toEqual([MISS_NOTIFICATION]);
  },
);

test("a miss after the buddy left ends the pairing and claims nothing", async () => {
  const { services, store, database, advanceTo } =
    await launchRingingApp(PAIRED_OWNER);
  services.push.friend.unpair();
  await advanceTo(MISS_TIME);
  expect(store.get(pairingAtom)).toEqual({ state: "ended" });
  expect(listAlertStatuses(database)).toEqual([]);
});

describe("with a code that the owner last saw pending", () => {
  async function launchWithCode() {
    const app = await launchApp({
      time: "2027-01-11T07:29",
      seed: seedPremium,
    });
    await openRoute("Buddy");
    await pressTestId("create-code");
    const code = getShownCode();
    await pressTestId("back-button");
    return { ...app, code };
  }

  test("a miss leaves it pending and claims no alert", async () => {
    const { services, store, database, advanceTo } = await launchWithCode();
    const send = jest.spyOn(services.push, "send");
    await advanceTo("2027-01-11T07:37");
    expectLoggedMiss(database);
    expect(store.get(pairingAtom)?.state).toBe("pending");
    expect(send).not.toHaveBeenCalled();
    expect(listAlertStatuses(database)).toEqual([]);
  });

  test("requests stop once the endpoint confirms that it expired unused", async () => {
    const app = await launchWithCode();
    const { services, advanceTo } = await app.relaunch("2027-01-12T07:29");
    const getPairState = jest.spyOn(services.push, "getPairState");
    await act(async () => services.system.resumeApp());
    await advanceTo("2027-01-12T07:36");
    expect(getPairState).not.toHaveBeenCalled();
  });

  test("a friend who has entered it since is alerted", async () => {
    const { services, code, advanceTo } = await launchWithCode();
    services.push.friend.enterCode(code);
    await advanceTo(MISS_TIME);
    expect(listFriendNotifications(services)).toEqual([MISS_NOTIFICATION]);
  });
});

describe("when the endpoint is unreachable", () => {
  async function launchUnreachable() {
    const app = await launchRingingApp(PAIRED_OWNER);
    const attemptSeconds: number[] = [];
    const send = jest
      .spyOn(app.services.push, "send")
      .mockImplementation(async () => {
        attemptSeconds.push(
          (app.services.clock.getTime() - parseTime(MISS_TIME)) / SECOND_MS,
        );
        throw new PushError("unreachable");
      });
    await app.advanceTo(MISS_TIME);
    return { ...app, send, attemptSeconds };
  }

  test("it retries 3 times within 60 s with one alertId, and the miss is still logged", async () => {
    const { database, send, attemptSeconds, advanceBy } =
      await launchUnreachable();
    await advanceBy(10 * MINUTE_MS);
    expect(attemptSeconds).toEqual([0, 10, 25, 45]);
    expect(new Set(send.mock.calls.map(([, , alertId]) => alertId)).size).toBe(
      1,
    );
    expect(listAlertStatuses(database)).toEqual(["failed"]);
    expectLoggedMiss(database);
  });

  test("a retry delivers once the endpoint is back", async () => {
    const { services, database, send, advanceBy } = await launchUnreachable();
    await advanceBy(30 * SECOND_MS);
    expect(listAlertStatuses(database)).toEqual(["sending"]);
    send.mockRestore();
    await advanceBy(30 * SECOND_MS);
    expect(listFriendNotifications(services)).toHaveLength(1);
    expect(listAlertStatuses(database)).toEqual(["sent"]);
  });

  test("the retries do not delay the waking sequence", async () => {
    await launchUnreachable();
    await solveProblem();
    expect(screen.getByTestId("awake-button")).toBeOnTheScreen();
  });

  test("a retry whose timer was suspended past the window is dropped", async () => {
    const { services, attemptSeconds, advanceBy } = await launchUnreachable();
    await act(async () =>
      services.clock.setTime(parseTime("2027-01-11T07:45")),
    );
    await advanceBy(MINUTE_MS);
    expect(attemptSeconds).toEqual([0]);
  });

  test("a restart during the retries sends the alert", async () => {
    const { relaunch } = await launchUnreachable();
    const { services } = await relaunch();
    expect(listFriendNotifications(services)).toEqual([MISS_NOTIFICATION]);
  });
});

describe("on an iPhone", () => {
  const IPHONE_OWNER: DeviceSetup = {
    time: "2027-01-11T07:29",
    seed(database, services) {
      services.system.state.update({ platform: "ios" });
      return seedPairedSubscriber(database, services);
    },
  };

  test("the held upload alerts while the app is not running, and the app does not repeat it", async () => {
    const app = await launchApp(IPHONE_OWNER);
    const { services, database } = await app.relaunch("2027-01-11T07:40");
    expect(listFriendNotifications(services)).toEqual([MISS_NOTIFICATION]);
    expect(listAlertStatuses(database)).toEqual(["sent"]);
  });

  test("confirming the wake cancels its upload", async () => {
    const { services, advanceBy } = await launchRingingApp(IPHONE_OWNER);
    await completeWake(advanceBy);
    await advanceBy(30 * MINUTE_MS);
    expect(listFriendNotifications(services)).toEqual([]);
    expect(services.push.state.get().heldAlerts[0].deadlineAt).toBe(
      parseTime("2027-01-12T07:35"),
    );
  });

  test("the end of the subscription cancels the uploads", async () => {
    const { services } = await launchApp(IPHONE_OWNER);
    expect(services.push.state.get().heldAlerts).not.toEqual([]);
    await act(async () => services.billing.endSubscription());
    expect(services.push.state.get().heldAlerts).toEqual([]);
  });
});
