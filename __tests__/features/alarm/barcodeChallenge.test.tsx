import { act, render, screen, within } from "@testing-library/react-native";
import { View } from "react-native";

import { seedPremium } from "../../../dev/sampleData/seedPremium";
import { AlarmApp } from "../../../src/app/AlarmApp";
import { App } from "../../../src/app/App";
import { ALARM_SETTINGS } from "../../../src/core/database/repositories/alarmSettings";
import {
  getSettings,
  updateSettings,
} from "../../../src/core/database/repositories/settingsRepository";
import {
  flushUpdates,
  launchApp,
  openRoute,
  pressTestId,
} from "../../../test/launchApp";
import { silenceErrors } from "../../../test/silenceConsole";
import { launchRingingApp, solveProblem } from "../../../test/wakeSteps";

async function reachBarcodeStep(configure = (_barcode) => {}) {
  const app = await launchRingingApp({
    seed(database, services) {
      seedPremium(database, services);
      updateSettings(database, ALARM_SETTINGS, { isBarcodeOn: true });
      configure(services.barcode);
    },
  });
  await solveProblem();
  await flushUpdates();
  return app;
}

async function scanCode({ barcode }, code: string) {
  act(() => barcode.scanCode(code));
  await flushUpdates();
}

test("the alarm rings at full volume until a code is scanned", async () => {
  const { services } = await reachBarcodeStep();
  expect(services.alarms.getSoundingRequest().volumePercent).toBe(100);

  await scanCode(services, "6281007031614");

  expect(screen.getByLabelText("Step 3 of 3")).toBeOnTheScreen();
});

test("the torch can be turned on", async () => {
  const { services } = await reachBarcodeStep();

  await pressTestId("barcode-torch");

  expect(services.barcode.state.get().isTorchOn).toBe(true);
});

test("the last successful code is refused the next morning, in either form", async () => {
  const app = await reachBarcodeStep();
  await scanCode(app.services, "036000291452");
  const { services } = await app.relaunch("2027-01-12T07:30");
  await solveProblem();

  await scanCode(services, "0036000291452");

  expect(screen.getByText(/You scanned that one last time/)).toBeOnTheScreen();
});

test("after two minutes, three problems can replace the code", async () => {
  const { advanceTo } = await reachBarcodeStep();
  await advanceTo("2027-01-11T07:31:59");
  expect(screen.queryByTestId("barcode-fallback")).toBeNull();
  await advanceTo("2027-01-11T07:32");

  await pressTestId("barcode-fallback");
  await solveProblem();
  await solveProblem();
  expect(screen.getByText("One last problem")).toBeOnTheScreen();

  await solveProblem();
  expect(screen.getByText("I’m awake")).toBeOnTheScreen();
});

test.each(["denied", "missing"])(
  "a %s camera gives the math fallback at once",
  async (camera) => {
    await reachBarcodeStep((barcode) => barcode.state.update({ camera }));

    expect(
      screen.getByText("3 problems instead of the barcode"),
    ).toBeOnTheScreen();
  },
);

test("a crash of the camera library gives the math fallback, not the plain stop", async () => {
  const logError = silenceErrors();
  await reachBarcodeStep((barcode) => {
    barcode.getScanner = () => {
      throw new Error("Simulated crash");
    };
  });
  logError.mockRestore();

  expect(
    screen.getByText("3 problems instead of the barcode"),
  ).toBeOnTheScreen();
});

test("with both roots mounted only one opens the camera, and the other can take it", async () => {
  const { services } = await reachBarcodeStep();
  screen.unmount();
  render(
    <>
      <View testID="main-root">
        <App services={services} />
      </View>
      <AlarmApp services={services} />
    </>,
  );
  await flushUpdates(100);
  const mainRoot = within(screen.getByTestId("main-root"));
  expect(mainRoot.queryByTestId("barcode-viewfinder")).toBeNull();

  await pressTestId("barcode-open-camera");

  expect(screen.getAllByTestId("barcode-viewfinder")).toHaveLength(1);
  expect(mainRoot.getByTestId("barcode-viewfinder")).toBeOnTheScreen();
});

test("lapsed premium means math only", async () => {
  await launchRingingApp({
    seed: (database) =>
      updateSettings(database, ALARM_SETTINGS, { isBarcodeOn: true }),
  });

  await solveProblem();

  expect(screen.getByText("I’m awake")).toBeOnTheScreen();
});

describe("the settings", () => {
  async function enableChallenge(camera: string) {
    const app = await launchApp({ seed: seedPremium });
    app.services.barcode.state.update({ camera });
    await openRoute("AlarmSettings");
    await pressTestId("open-barcode-settings");
    await pressTestId("barcode-switch");
    return app;
  }

  test("a free user gets the paywall", async () => {
    await launchApp();
    await openRoute("AlarmSettings");

    await pressTestId("open-barcode-settings");

    expect(await screen.findByTestId("paywall-screen")).toBeOnTheScreen();
  });

  test("enabling offers a practice scan", async () => {
    const { services, database } = await enableChallenge("available");

    await pressTestId("practice-scan");
    await scanCode(services, "6281007031614");

    expect(screen.getByText("That works")).toBeOnTheScreen();
    expect(getSettings(database, ALARM_SETTINGS).isBarcodeOn).toBe(true);
  });

  test("a practice scan reports a missing camera", async () => {
    await enableChallenge("missing");

    await pressTestId("practice-scan");

    expect(screen.getByText("The camera didn’t start")).toBeOnTheScreen();
  });

  test("a denied camera leaves it off and links to the phone's settings", async () => {
    const { services, database } = await enableChallenge("denied");

    await pressTestId("practice-denied-action");

    expect(getSettings(database, ALARM_SETTINGS).isBarcodeOn).toBe(false);
    expect(services.system.state.get().openedUrls).toEqual(["app-settings:"]);
  });
});
