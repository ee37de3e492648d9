import { screen } from "@testing-library/react-native";

import {
  launchApp,
  openTab,
  pressText,
  waitForTabTransition,
} from "../../test/launchApp";
import { silenceErrors, silenceWarnings } from "../../test/silenceConsole";

test("a tab opens its screen", async () => {
  await launchApp();

  await openTab("more");

  expect(screen.getByTestId("more-screen")).toBeOnTheScreen();
});

describe("when the database cannot be opened", () => {
  // React logs each error that a boundary catches.
  beforeEach(() => silenceErrors());
  beforeEach(() => silenceWarnings());

  const storeNewerVersion = (_database, { sqlite }) =>
    sqlite.file.run("PRAGMA user_version = 999");

  test("a newer version asks for an update", async () => {
    await launchApp({ seed: storeNewerVersion });

    expect(screen.getByText("Update Bukoor")).toBeOnTheScreen();
  });

  test("a newer version is left untouched", async () => {
    const { services } = await launchApp({ seed: storeNewerVersion });

    expect(services.sqlite.file.exec("PRAGMA user_version")[0].values).toEqual([
      [999],
    ]);
  });

  test("trying again opens the app once the file is readable", async () => {
    const { services } = await launchApp({
      seed: (_database, { sqlite }) =>
        Object.assign(sqlite, { failsOpen: true }),
    });
    services.sqlite.failsOpen = false;

    await pressText("Try again");
    await waitForTabTransition();

    expect(screen.getByTestId("today-screen")).toBeOnTheScreen();
  });
});
