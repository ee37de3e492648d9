import "@shopify/flash-list/jestSetup";

import { screen } from "@testing-library/react-native";

import { darkColors } from "../../../src/components/theme/tokens";
import {
  enterText,
  launchApp,
  pressTestId,
  pressText,
} from "../../../test/launchApp";

async function openSettings(...testIds) {
  const app = await launchApp();
  for (const testId of ["settings-button", ...testIds])
    await pressTestId(testId);
  return app;
}

test.each([
  ["schedule", "schedule"],
  ["meals", "meal-settings"],
  ["prayer", "prayer-settings"],
  ["alarm", "alarm-settings"],
  ["alarm-check", "alarm-check"],
  ["premium", "paywall"],
  ["barcode", "paywall"],
  ["buddy", "buddy"],
])("the %s row opens the %s screen", async (rowName, screenName) => {
  await openSettings(`settings-${rowName}`);

  expect(screen.getByTestId(`${screenName}-screen`)).toBeOnTheScreen();
});

describe("profile", () => {
  test("a saved change appears in the row", async () => {
    await openSettings("settings-profile");
    await enterText("weight-input", "٧٨٫٥");

    await pressText("Save");

    expect(screen.getByText("180 cm · 78.5 kg")).toBeOnTheScreen();
  });

  test("closing with changes asks first", async () => {
    await openSettings("settings-profile");
    await enterText("height-input", "175");

    await pressTestId("close-button");
    await pressText("Keep editing");

    expect(screen.getByTestId("height-input")).toHaveDisplayValue("175");
  });

  test("discarded changes are not stored", async () => {
    await openSettings("settings-profile", "goal-lose", "close-button");

    await pressText("Discard");
    await pressTestId("settings-profile");

    expect(screen.getByTestId("goal-keep")).toBeChecked();
  });
});

describe("language", () => {
  test("Arabic sets the right-to-left direction", async () => {
    const { services } = await openSettings(
      "settings-language",
      "settings-language-ar",
    );

    expect(services.system.state.get().direction).toBe("rtl");
  });

  test("the choice survives a relaunch", async () => {
    await (
      await openSettings("settings-language", "settings-language-ar")
    ).relaunch();

    expect(screen.getByText("يومك")).toBeOnTheScreen();
  });
});

test("the dark theme applies at once", async () => {
  await openSettings("settings-theme", "settings-theme-dark");

  expect(screen.getByTestId("settings-screen")).toHaveStyle({
    backgroundColor: darkColors.background,
  });
});

test("restoring purchases reports its result", async () => {
  await openSettings("settings-restore");

  expect(screen.getByTestId("notice")).toBeOnTheScreen();
});

test.each([
  ["about-privacy", "Your data stays on this phone"],
  ["about-terms", "Health guidance"],
])("%s shows its text", async (testId, expectedText) => {
  await openSettings("settings-about", testId);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a licence opens with its text", async () => {
  await openSettings("settings-about", "about-licenses");

  await pressText(/IBM Plex Sans Arabic/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
