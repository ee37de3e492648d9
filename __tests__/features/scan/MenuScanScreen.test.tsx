import { act, screen } from "@testing-library/react-native";

import type { DeviceSetup } from "../../../dev/prepareDevice";
import { SAMPLE_PROFILE } from "../../../dev/sampleData/sampleUser";
import { currentPlanAtom } from "../../../src/atoms/plan";
import { saveProfile } from "../../../src/core/database/repositories/profileRepository";
import {
  launchApp,
  openRoute,
  openTab,
  pressTestId,
} from "../../../test/launchApp";
import { launchSubscriberApp, runFirstScan } from "../../../test/scanSteps";

async function openMenuScan(setup?: DeviceSetup) {
  const app = await launchSubscriberApp(setup);
  await openRoute("MenuScan");
  const getItem = (itemId: string) =>
    app.store.get(currentPlanAtom)?.items.find(({ id }) => id === itemId);
  return { ...app, ...app.services, getItem };
}

describe("access", () => {
  test("acceptance 10: a free user gets the paywall, and the scan after a purchase", async () => {
    await launchApp();
    await openTab("more");
    await pressTestId("menu-scan-card");
    expect(screen.getByTestId("paywall-screen")).toBeOnTheScreen();
    expect(screen.queryByTestId("menu-scan-screen")).toBeNull();

    await pressTestId("subscribe-button");
    expect(await screen.findByTestId("menu-scan-screen")).toBeOnTheScreen();
    expect(screen.queryByTestId("paywall-screen")).toBeNull();
  });

  test.each(["MenuScan", "EquipmentScan"])(
    "%s is locked for a free user",
    async (route) => {
      await launchApp();
      await openRoute(route);
      expect(screen.getByTestId("premium-locked")).toBeOnTheScreen();
    },
  );

  test("a build with no endpoint says so instead of selling the scan", async () => {
    await launchApp({
      seed: (_database, { vision }) =>
        vision.state.update({ isConfigured: false }),
    });
    await openTab("more");
    await pressTestId("menu-scan-card");
    expect(screen.getByTestId("premium-unavailable-screen")).toBeOnTheScreen();
  });

  test("without a profile it asks for onboarding", async () => {
    await openMenuScan({ user: "noProfile" });
    expect(screen.getByTestId("menu-scan-screen")).toHaveTextContent(
      /Finish setting up/,
    );
  });
});

describe("consent", () => {
  test("declining uploads nothing, and the next attempt asks again", async () => {
    const { vision } = await openMenuScan();
    await pressTestId("take-photo");
    await pressTestId("start-scan");
    await pressTestId("cancel-button");
    await pressTestId("start-scan");
    expect(screen.getByText("Send photos for analysis?")).toBeOnTheScreen();
    expect(vision.requestCount).toBe(0);
  });

  test("persists, so that a later photo is analyzed at once", async () => {
    const { relaunch } = await openMenuScan();
    await runFirstScan();
    await relaunch();
    await openRoute("MenuScan");
    await pressTestId("take-photo");
    expect(screen.getByTestId("menu-findings-screen")).toBeOnTheScreen();
  });
});

describe("findings", () => {
  test("show kcal, protein, a reason and the allergen warning", async () => {
    await openMenuScan();
    await runFirstScan();
    expect(screen.getByTestId("scanned-dish-0")).toHaveTextContent(
      /Fits this meal.*Grilled chicken with rice.*Lean protein.*890\skcal · 58\sg protein/,
    );
    expect(screen.getByText(/Allergens .* aren’t checked/)).toBeOnTheScreen();
  });

  test.each([
    ["lose", /Grilled hammour/],
    ["gain", /Lamb mandi/],
  ] as const)("goal %s ranks %s first", async (goal, expectedName) => {
    await openMenuScan({
      seed: (database) => saveProfile(database, { ...SAMPLE_PROFILE, goal }),
    });
    await runFirstScan();
    expect(screen.getByTestId("scanned-dish-0")).toHaveTextContent(
      expectedName,
    );
  });

  test("one tap logs the dish as the meal, and undo restores the plan", async () => {
    const { store, getItem } = await openMenuScan();
    const originalPlan = store.get(currentPlanAtom);
    await runFirstScan();
    await pressTestId("scanned-dish-0-log");
    expect(getItem("lunch")).toMatchObject({
      isDone: true,
      serving: {
        restaurantDishName: "Grilled chicken with rice",
        kcal: 890,
        proteinG: 58,
      },
    });
    expect(screen.getByTestId("scanned-dish-0")).toHaveTextContent(/Logged/);

    await pressTestId("notice-action");
    expect(store.get(currentPlanAtom)).toEqual(originalPlan);
  });

  test("undoing a second dish restores the first", async () => {
    const { store } = await openMenuScan();
    await runFirstScan();
    await pressTestId("scanned-dish-0-log");
    const expectedPlan = store.get(currentPlanAtom);
    await pressTestId("scanned-dish-4-log");
    expect(screen.getByTestId("scanned-dish-4")).toHaveTextContent(
      /Fattoush.*Logged/,
    );
    await pressTestId("notice-action");
    expect(store.get(currentPlanAtom)).toEqual(expectedPlan);
  });

  test("selecting another meal ranks and logs for that meal", async () => {
    const { getItem } = await openMenuScan();
    await runFirstScan();
    await pressTestId("meal-selector");
    await pressTestId("meal-option-snack");
    await pressTestId("scanned-dish-0-log");
    expect(getItem("snack")).toMatchObject({
      isDone: true,
      serving: { restaurantDishName: "Fattoush" },
    });
    expect(getItem("lunch")?.isDone).toBe(false);
  });

  test("markup and i18next syntax in a name stay text", async () => {
    const name = "<b>$t(common.save)</b> {{name}} ');--";
    const { vision, getItem } = await openMenuScan();
    jest.spyOn(vision, "analyzeMenu").mockResolvedValue([
      { name: "Kabsa", kcal: 950, protein: 50, reason: "" },
      { name, kcal: 100, protein: 1, reason: "" },
    ]);
    await runFirstScan();
    expect(screen.getByLabelText(`Log this dish: ${name}`)).toBeOnTheScreen();
    await pressTestId("scanned-dish-1-log");
    expect(getItem("lunch")).toMatchObject({
      serving: { restaurantDishName: name },
    });
  });

  test("are in Arabic for an Arabic user", async () => {
    await openMenuScan({ language: "ar" });
    await runFirstScan();
    expect(screen.getByTestId("scanned-dish-0")).toHaveTextContent(
      /الخيار الأنسب.*دجاج مشوي/,
    );
  });

  test("scanning another page discards the photo", async () => {
    await openMenuScan();
    await runFirstScan();
    await pressTestId("scan-again");
    expect(screen.getByText("Take a photo")).toBeOnTheScreen();
    expect(screen.queryByTestId("scan-photo")).toBeNull();
  });
});

describe("failures", () => {
  test.each([
    ["unreadable", /closer, sharper/],
    ["unavailable", /busy/],
    ["hang", /too long/],
  ] as const)(
    "outcome %s shows the error and keeps the photo for a retry",
    async (outcome, expectedHint) => {
      const { vision, advanceBy } = await openMenuScan();
      vision.queuedOutcomes.push(outcome);
      await runFirstScan();
      await advanceBy(20_000);
      expect(screen.getByText("Couldn’t read the photo.")).toBeOnTheScreen();
      expect(screen.getByText(expectedHint)).toBeOnTheScreen();

      await pressTestId("start-scan");
      expect(screen.getByTestId("menu-findings-screen")).toBeOnTheScreen();
    },
  );

  test.each(["cancel-scan", "back-button"])(
    "%s aborts the request without an error",
    async (testId) => {
      const { vision, advanceBy } = await openMenuScan();
      const analyzeMenu = jest.spyOn(vision, "analyzeMenu");
      vision.queuedOutcomes.push("hang");
      await runFirstScan();
      expect(screen.getByText("Reading the menu…")).toBeOnTheScreen();
      await pressTestId(testId);
      await advanceBy(20_000);
      expect(analyzeMenu.mock.calls[0][2].aborted).toBe(true);
      expect(screen.queryByTestId(/scan-(failure|progress)/)).toBeNull();
    },
  );

  test("a photo taken offline can be scanned after reconnecting", async () => {
    const { network } = await openMenuScan();
    await act(async () => network.setOnline(false));
    await pressTestId("take-photo");
    expect(screen.getByText("Needs internet; try later.")).toBeOnTheScreen();
    await act(async () => network.setOnline(true));
    expect(screen.queryByTestId("scan-failure")).toBeNull();
    expect(screen.getByTestId("start-scan")).toBeEnabled();
  });

  test("a denied camera links to the settings", async () => {
    const { photos, system } = await openMenuScan();
    const openAppSettings = jest.spyOn(system, "openAppSettings");
    photos.state.update({ outcome: "cameraDenied" });
    await pressTestId("take-photo");
    await pressTestId("scan-failure-action");
    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  test("cancelling the picker keeps the previous photo", async () => {
    const { photos } = await openMenuScan();
    await pressTestId("take-photo");
    photos.state.update({ outcome: "cancel" });
    await pressTestId("choose-photo");
    expect(screen.getAllByTestId("scan-photo")).toHaveLength(1);
  });
});
