import { act, screen } from "@testing-library/react-native";

import type { DeviceSetup } from "../../../dev/prepareDevice";
import { seedPremium } from "../../../dev/sampleData/seedPremium";
import { isPremiumAtom } from "../../../src/atoms/premium";
import { MINUTE_MS, SECOND_MS } from "../../../src/domain/time/units";
import { navigationRef } from "../../../src/navigation/navigationRef";
import {
  flushUpdates,
  launchApp,
  openRoute,
  pressTestId,
} from "../../../test/launchApp";
import { silenceWarnings } from "../../../test/silenceConsole";

async function launchPaywall(seed?: DeviceSetup["seed"]) {
  const app = await launchApp({ user: "noProfile", seed });
  await openRoute("Paywall");
  return { ...app, billing: app.services.billing };
}

function listFeatureIds() {
  return screen
    .getAllByTestId(/^paywall-feature-/)
    .map(({ props }) => props.testID.split("-").at(-1));
}

describe("the offer", () => {
  test("shows the store's prices, with yearly selected", async () => {
    await launchPaywall();
    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
      /Yearly\$2\.50 a month\$29\.99/,
    );
    expect(screen.getByTestId("plan-monthly")).toHaveTextContent(/\$3\.99/);
  });

  test("states the renewal period of the selected plan", async () => {
    await launchPaywall();
    await pressTestId("plan-monthly");
    expect(
      screen.getByText("Renews monthly until you cancel."),
    ).toBeOnTheScreen();
  });

  test.each([
    ["push", ["barcode", "menuScan", "equipmentScan", "report"]],
    ["vision", ["barcode", "buddy", "report"]],
  ] as const)(
    "omits the features that need the missing %s endpoint",
    async (service, expectedFeatures) => {
      await launchPaywall((_database, services) =>
        services[service].state.update({ isConfigured: false }),
      );
      expect(listFeatureIds()).toEqual(expectedFeatures);
    },
  );

  test.each([
    ["ios", 1],
    ["android", 0],
  ] as const)(
    "on %s has %d warnings of a delayed alert",
    async (platform, expectedCount) => {
      await launchPaywall((_database, { system }) =>
        system.state.update({ platform }),
      );
      expect(screen.queryAllByText(/can be delayed/)).toHaveLength(
        expectedCount,
      );
    },
  );

  test("loads by itself when the connection returns", async () => {
    const { services } = await launchPaywall((_database, { network }) =>
      network.setOnline(false),
    );
    expect(screen.getByText("Needs internet; try later.")).toBeOnTheScreen();
    await act(async () => services.network.setOnline(true));
    expect(screen.getByText("$29.99")).toBeOnTheScreen();
  });

  test("shows a spinner for 10 s, and still accepts late prices", async () => {
    const app = await launchPaywall((_database, { billing }) =>
      billing.setOutcome("hang"),
    );
    await app.advanceBy(9 * SECOND_MS);
    expect(screen.getByTestId("prices-loading")).toBeOnTheScreen();
    await app.advanceBy(SECOND_MS);
    expect(screen.getByText("The store is taking too long.")).toBeOnTheScreen();
    await act(async () => app.billing.setOutcome("success"));
    expect(screen.getByText("$29.99")).toBeOnTheScreen();
  });

  test("can be loaded again after the store returned no products", async () => {
    await launchPaywall((_database, { billing }) =>
      jest.spyOn(billing, "getProducts").mockResolvedValueOnce([]),
    );
    expect(screen.getByTestId("prices-error")).toBeOnTheScreen();
    await pressTestId("prices-retry");
    expect(screen.getByText("$29.99")).toBeOnTheScreen();
  });

  test.each([
    ["terms-link", "Terms"],
    ["privacy-link", "Privacy"],
  ])("has a %s", async (testId, expectedRoute) => {
    await launchPaywall();
    await pressTestId(testId);
    expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
  });
});

describe("a purchase", () => {
  test("subscribes to the selected plan", async () => {
    await launchPaywall();
    await pressTestId("plan-monthly");
    await pressTestId("subscribe-button");
    expect(screen.getByText("Your monthly plan is active")).toBeOnTheScreen();
    expect(
      screen.getByText("Current period ends around 11 February 2027"),
    ).toBeOnTheScreen();
  });

  test("that is cancelled shows no error", async () => {
    const { billing } = await launchPaywall();
    billing.setOutcome("cancel");
    await pressTestId("subscribe-button");
    expect(screen.queryByTestId("purchase-status")).toBeNull();
    expect(screen.getByTestId("subscribe-button")).toBeEnabled();
  });

  test("that is refused leaves the paywall open with an error", async () => {
    silenceWarnings();
    const { billing, store } = await launchPaywall();
    billing.setOutcome("failure");
    await pressTestId("subscribe-button");
    expect(screen.getByTestId("purchase-status")).toHaveTextContent(
      /couldn’t confirm/,
    );
    expect(store.get(isPremiumAtom)).toBe(false);
  });

  test("is not started offline", async () => {
    const { billing, services } = await launchPaywall();
    await act(async () => services.network.setOnline(false));
    await pressTestId("subscribe-button");
    expect(screen.getByText("Needs internet; try later.")).toBeOnTheScreen();
    expect(billing.state.get().order).toBeNull();
  });

  test("that is pending grants premium only once it is approved", async () => {
    const { billing, store } = await launchPaywall();
    billing.setOutcome("pending");
    await pressTestId("subscribe-button");
    expect(screen.getByTestId("purchase-status")).toHaveTextContent(
      /waiting for approval/,
    );
    expect(store.get(isPremiumAtom)).toBe(false);
    await act(async () => billing.approvePendingPurchase());
    expect(store.get(isPremiumAtom)).toBe(true);
  });

  test.each([
    ["success", /yearly plan is active/],
    ["failure", /couldn’t confirm/],
  ] as const)(
    "stops its spinner after 10 s, and a later %s counts",
    async (outcome, expectedText) => {
      silenceWarnings();
      const { billing, advanceBy } = await launchPaywall();
      billing.setOutcome("hang");
      await pressTestId("subscribe-button");
      await advanceBy(9 * SECOND_MS);
      expect(screen.getByTestId("subscribe-button")).toBeBusy();
      await advanceBy(SECOND_MS);
      expect(screen.getByTestId("subscribe-button")).not.toBeBusy();
      expect(screen.getByText(/Still waiting for the store/)).toBeOnTheScreen();
      await advanceBy(3 * MINUTE_MS);
      await act(async () => billing.setOutcome(outcome));
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe("restoring", () => {
  test("finds the store account's subscription", async () => {
    const { billing } = await launchPaywall();
    billing.createOrder("yearly");
    await pressTestId("restore-button");
    expect(screen.getByText("Premium restored")).toBeOnTheScreen();
    expect(screen.getByText("Your yearly plan is active")).toBeOnTheScreen();
  });

  test.each([
    ["success", /No subscription found/],
    ["failure", /couldn’t restore/],
  ] as const)(
    "with no subscription and the outcome %s says so",
    async (outcome, expectedText) => {
      silenceWarnings();
      const { billing } = await launchPaywall();
      billing.setOutcome(outcome);
      await pressTestId("restore-button");
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe("a subscriber", () => {
  test("can open the store's management page", async () => {
    const { services } = await launchPaywall(seedPremium);
    await pressTestId("manage-subscription");
    expect(services.system.state.get().openedUrls).toEqual([
      expect.stringContaining("premium.yearly"),
    ]);
  });

  test("is told when that page cannot open", async () => {
    silenceWarnings();
    const { services } = await launchPaywall(seedPremium);
    jest
      .spyOn(services.system, "openUrl")
      .mockRejectedValue(new Error("No activity found"));
    await pressTestId("manage-subscription");
    expect(screen.getByText(/Couldn’t open the store/)).toBeOnTheScreen();
  });

  test("in the offline grace sees no past date", async () => {
    const app = await launchPaywall(seedPremium);
    await act(async () => app.services.network.setOnline(false));
    await app.relaunch("2028-01-13T12:00");
    await openRoute("Paywall");
    expect(screen.getByText(/confirm your renewal/)).toBeOnTheScreen();
  });
});

describe("the gate", () => {
  async function launchGatedFeature() {
    const app = await launchApp();
    await openRoute("Buddy");
    await pressTestId("create-code");
    return app;
  }

  test("opens the paywall with the chosen feature first", async () => {
    await launchGatedFeature();
    expect(listFeatureIds()).toEqual([
      "buddy",
      "barcode",
      "menuScan",
      "equipmentScan",
      "report",
    ]);
  });

  test("continues with the feature after a purchase", async () => {
    await launchGatedFeature();
    await pressTestId("subscribe-button");
    await flushUpdates();
    expect(screen.queryByTestId("paywall-screen")).toBeNull();
    expect(screen.getByTestId("pairing-code")).toBeOnTheScreen();
  });

  test("discards the continuation when the paywall is closed", async () => {
    await launchGatedFeature();
    await pressTestId("close-button");
    await openRoute("Paywall", { feature: "report" });
    await pressTestId("subscribe-button");
    await flushUpdates();
    expect(screen.getByTestId("create-code")).toBeOnTheScreen();
  });
});
