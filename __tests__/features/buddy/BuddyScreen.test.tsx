import { act, screen } from "@testing-library/react-native";

import type { DeviceSetup } from "../../../dev/prepareDevice";
import {
  seedPairedSubscriber,
  seedPairing,
  seedPremium,
} from "../../../dev/sampleData/seedPremium";
import { PushError } from "../../../src/core/platform/PushService";
import { MINUTE_MS, SECOND_MS } from "../../../src/domain/time/units";
import {
  getShownCode,
  listFriendNotifications,
  submitCode,
} from "../../../test/buddySteps";
import {
  launchApp,
  openRoute,
  openTab,
  pressTestId,
} from "../../../test/launchApp";
import { silenceWarnings } from "../../../test/silenceConsole";

const PAIRED_OWNER: DeviceSetup = { seed: seedPairedSubscriber };
const PAIRED_BUDDY: DeviceSetup = {
  user: "noProfile",
  seed: (_database, services) => seedPairing(services, "buddy"),
};

async function launchBuddyScreen(setup: DeviceSetup) {
  const app = await launchApp(setup);
  await openRoute("Buddy");
  return { ...app, friend: app.services.push.friend };
}

async function launchWithCode() {
  const app = await launchBuddyScreen({ seed: seedPremium });
  await pressTestId("create-code");
  return { ...app, code: getShownCode() };
}

async function confirmUnpair() {
  await pressTestId("unpair-button");
  await pressTestId("confirm-button");
}

test("a build without an endpoint says that the feature is unavailable", async () => {
  await launchBuddyScreen({
    seed: (_database, { push }) => push.state.update({ isConfigured: false }),
  });
  expect(screen.getByTestId("premium-unavailable-screen")).toBeOnTheScreen();
});

test("an unreadable pairing can be discarded", async () => {
  silenceWarnings();
  await launchBuddyScreen({
    seed: (_database, { secureStore }) =>
      secureStore.setItem("buddy.pairing", "{"),
  });
  expect(screen.getByTestId("buddy-unreadable")).toBeOnTheScreen();
  await confirmUnpair();
  expect(screen.getByTestId("create-code")).toBeOnTheScreen();
});

describe("inviting", () => {
  test("shares the code that is shown", async () => {
    const { services, code } = await launchWithCode();
    await pressTestId("share-code");
    expect(code).toMatch(/^\d{6}$/);
    expect(services.system.state.get().sharedTexts).toEqual([
      expect.stringContaining(code),
    ]);
  });

  test("is pending until the friend enters the code", async () => {
    const { friend, code, advanceBy } = await launchWithCode();
    await advanceBy(6 * SECOND_MS);
    expect(screen.getByText("Expires in 9:54")).toBeOnTheScreen();
    friend.enterCode(code);
    await advanceBy(3 * SECOND_MS);
    expect(screen.getByText("You’re paired")).toBeOnTheScreen();
  });

  test("keeps the code after a restart", async () => {
    const { code, relaunch } = await launchWithCode();
    await relaunch();
    await openRoute("Buddy");
    expect(getShownCode()).toBe(code);
  });

  test("stops polling after 10 minutes and offers a new code", async () => {
    const { services, advanceBy } = await launchWithCode();
    await advanceBy(10 * MINUTE_MS);
    const getPairState = jest.spyOn(services.push, "getPairState");
    await advanceBy(MINUTE_MS);
    expect(getPairState).not.toHaveBeenCalled();
    expect(screen.getByTestId("code-expired")).toBeOnTheScreen();
    await pressTestId("create-code");
    expect(screen.getByText("Expires in 10:00")).toBeOnTheScreen();
  });

  test("does not replace a pair that the friend joined during an outage", async () => {
    const { services, friend, code, advanceBy } = await launchWithCode();
    services.push.state.update({ isReachable: false });
    friend.enterCode(code);
    await advanceBy(10 * MINUTE_MS);
    services.push.state.update({ isReachable: true });
    await pressTestId("create-code");
    expect(screen.getByText("You’re paired")).toBeOnTheScreen();
  });

  test("cancelling invalidates the code", async () => {
    const { friend, code } = await launchWithCode();
    await pressTestId("cancel-code");
    expect(screen.getByText("Create a code")).toBeOnTheScreen();
    expect(() => friend.enterCode(code)).toThrow("wrongCode");
  });

  test("generates another code when the first is in use", async () => {
    const { services, friend } = await launchBuddyScreen({ seed: seedPremium });
    jest
      .spyOn(services.push, "createPair")
      .mockRejectedValueOnce(new PushError("codeInUse"));
    await pressTestId("create-code");
    friend.enterCode(getShownCode());
    expect(friend.isPaired()).toBe(true);
  });

  test("offline, says that it needs internet", async () => {
    const { services } = await launchBuddyScreen({ seed: seedPremium });
    await act(async () => services.network.setOnline(false));
    await pressTestId("create-code");
    expect(screen.getByTestId("buddy-offline")).toBeOnTheScreen();
    expect(screen.getByText("Needs internet; try later.")).toBeOnTheScreen();
  });

  test("shows no code that the keychain could not store", async () => {
    silenceWarnings();
    const { services } = await launchBuddyScreen({ seed: seedPremium });
    services.secureStore.state.update({ failsWrites: true });
    await pressTestId("create-code");
    expect(screen.getByText(/Couldn’t save the pairing/)).toBeOnTheScreen();
    expect(screen.queryByTestId("pairing-code")).toBeNull();
  });
});

describe("entering a code", () => {
  test("needs no profile or subscription, and accepts Arabic digits and spaces", async () => {
    const { services } = await launchApp({ user: "new" });
    services.notifications.state.update({ status: "notDetermined" });
    await pressTestId("buddy-entry");
    const code = services.push.friend.createCode();
    await submitCode(
      code.replace(/\d/g, (digit) => `${"٠١٢٣٤٥٦٧٨٩"[Number(digit)]} `),
    );
    expect(screen.getByText("You’re their wake-up buddy")).toBeOnTheScreen();
    expect(services.notifications.state.get().status).toBe("granted");
    expect(screen.queryByTestId("buddy-notifications-blocked")).toBeNull();
  });

  test("that is incomplete uses no attempt", async () => {
    const { services } = await launchBuddyScreen({ user: "noProfile" });
    const joinPair = jest.spyOn(services.push, "joinPair");
    await submitCode("123");
    expect(screen.getByText(/Enter the 6 digits/)).toBeOnTheScreen();
    expect(joinPair).not.toHaveBeenCalled();
  });

  test("that is wrong keeps the text, and the sixth attempt is blocked", async () => {
    await launchBuddyScreen({ user: "noProfile" });
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++)
      await submitCode("123456");
    expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByTestId("code-input")).toHaveDisplayValue("123456");
    await pressTestId("join-pair");
    expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
  });

  test("that has expired says so", async () => {
    const { friend, advanceBy } = await launchBuddyScreen({
      user: "noProfile",
    });
    const code = friend.createCode();
    await advanceBy(10 * MINUTE_MS);
    await submitCode(code);
    expect(screen.getByText(/That code has expired/)).toBeOnTheScreen();
  });

  test("is open to a free user who has a profile", async () => {
    const { friend } = await launchBuddyScreen({});
    await pressTestId("buddy-role-buddy");
    await submitCode(friend.createCode());
    expect(friend.isPaired()).toBe(true);
  });
});

describe("the owner", () => {
  test("can send a test alert", async () => {
    const { services } = await launchBuddyScreen(PAIRED_OWNER);
    await pressTestId("send-test-alert");
    expect(listFriendNotifications(services)).toMatchObject([
      { title: "Test alert from your friend" },
    ]);
    expect(screen.getByTestId("buddy-alert")).toHaveTextContent(
      /Test alert.*Sent/,
    );
  });

  test("is not told that a refused test alert was sent", async () => {
    const { services } = await launchBuddyScreen(PAIRED_OWNER);
    services.push.state.update({ isReachable: false });
    await pressTestId("send-test-alert");
    expect(screen.getByText(/Couldn’t connect/)).toBeOnTheScreen();
    expect(screen.queryByText(/sent/i)).toBeNull();
  });

  test("learns from a test alert that the buddy has left", async () => {
    const { friend } = await launchBuddyScreen(PAIRED_OWNER);
    friend.unpair();
    await pressTestId("send-test-alert");
    expect(screen.getByTestId("buddy-ended")).toBeOnTheScreen();
  });

  test("sees that alerts are paused until premium is renewed", async () => {
    const { services } = await launchBuddyScreen(PAIRED_OWNER);
    await act(async () => services.billing.endSubscription());
    expect(screen.getByText("Alerts are paused")).toBeOnTheScreen();
    await pressTestId("renew-premium");
    await pressTestId("subscribe-button");
    expect(screen.getByText("You’re paired")).toBeOnTheScreen();
  });

  test.each([
    ["ios", 1],
    ["android", 0],
  ] as const)(
    "on %s sees %d warnings of a delayed alert",
    async (platform, expectedCount) => {
      await launchBuddyScreen({
        seed: (_database, { system }) => system.state.update({ platform }),
      });
      expect(screen.queryAllByText(/can be delayed/)).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe("the buddy", () => {
  test("sees an alert within a second, and only once", async () => {
    const { services, friend, advanceBy } =
      await launchBuddyScreen(PAIRED_BUDDY);
    friend.sendAlert("missed");
    await advanceBy(SECOND_MS);
    expect(screen.getByTestId("buddy-alert")).toHaveTextContent(
      /didn't wake upToday · 12:35/,
    );
    await act(async () => services.system.resumeApp());
    expect(screen.getAllByTestId("buddy-alert")).toHaveLength(1);
  });

  test("gets an alert that was sent while offline on reconnecting", async () => {
    const { services, friend } = await launchBuddyScreen(PAIRED_BUDDY);
    await act(async () => services.network.setOnline(false));
    await act(async () => friend.sendAlert("missed"));
    expect(screen.queryByTestId("buddy-alert")).toBeNull();
    await act(async () => services.network.setOnline(true));
    expect(screen.getByTestId("buddy-alert")).toBeOnTheScreen();
  });

  test("is led to the settings while notifications are denied", async () => {
    const { services } = await launchBuddyScreen(PAIRED_BUDDY);
    const openSettings = jest.spyOn(services.notifications, "openSettings");
    services.notifications.state.update({ status: "denied" });
    await act(async () => services.system.resumeApp());
    await pressTestId("buddy-notifications-blocked-action");
    expect(openSettings).toHaveBeenCalled();
  });

  test("can retry when the OS refuses to deliver alerts", async () => {
    const { services } = await launchBuddyScreen(PAIRED_BUDDY);
    services.push.state.update({ failsReceiving: true });
    await act(async () => services.system.resumeApp());
    services.push.state.update({ failsReceiving: false });
    await pressTestId("buddy-receiver-failed-action");
    expect(screen.queryByTestId("buddy-receiver-failed")).toBeNull();
  });
});

describe.each([
  ["owner", PAIRED_OWNER],
  ["buddy", PAIRED_BUDDY],
])("unpairing, as the %s", (_role, setup) => {
  test("ends the pair on both phones and empties the keychain", async () => {
    const { services, friend } = await launchBuddyScreen(setup);
    await confirmUnpair();
    expect(screen.getByText("Invite a buddy")).toBeOnTheScreen();
    expect(friend.isPaired()).toBe(false);
    expect(services.secureStore.state.get().items).toEqual({});
  });

  test("needs a confirmation", async () => {
    const { friend } = await launchBuddyScreen(setup);
    await pressTestId("unpair-button");
    await pressTestId("cancel-button");
    expect(friend.isPaired()).toBe(true);
  });

  test("works offline, and reaches the friend on reconnecting", async () => {
    const { services, friend } = await launchBuddyScreen(setup);
    await act(async () => services.network.setOnline(false));
    await confirmUnpair();
    expect(screen.getByText("Invite a buddy")).toBeOnTheScreen();
    expect(friend.isPaired()).toBe(true);
    await act(async () => services.network.setOnline(true));
    expect(friend.isPaired()).toBe(false);
  });

  test("by the friend is shown when the screen opens", async () => {
    const { services } = await launchApp(setup);
    await act(async () => services.push.friend.unpair());
    await openRoute("Buddy");
    expect(screen.getByTestId("buddy-ended")).toBeOnTheScreen();
  });
});

test.each([
  ["A friend is told if you oversleep", {}],
  ["Paired with your buddy", PAIRED_OWNER],
  ["You’re a friend’s buddy", PAIRED_BUDDY],
])(
  "the card on More says %j and opens the screen",
  async (expectedSummary, setup) => {
    await launchApp(setup);
    await openTab("more");
    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
    await pressTestId("buddy-card");
    expect(screen.getByTestId("buddy-screen")).toBeOnTheScreen();
  },
);

test("the card on More tells the owner that the buddy has left", async () => {
  const { services } = await launchApp(PAIRED_OWNER);
  services.push.friend.unpair();
  await openTab("more");
  expect(screen.getByText("Your pairing has ended")).toBeOnTheScreen();
});
