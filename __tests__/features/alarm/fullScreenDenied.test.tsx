import { screen } from "@testing-library/react-native";

import { launchApp } from "../../../test/launchApp";

function launchWithoutFullScreen() {
  return launchApp({
    seed: (_database, { alarms }) =>
      alarms.setCondition("fullScreen", "denied"),
  });
}

describe("with full-screen alerts denied", () => {
  test("the red banner names the cause", async () => {
    await launchWithoutFullScreen();

    expect(screen.getByText("Full-screen alerts are off")).toBeOnTheScreen();
  });

  test("opening the app while the alarm rings shows the problem", async () => {
    const app = await launchWithoutFullScreen();

    const { services } = await app.relaunch("2027-01-12T07:31");

    expect(services.alarms.getSoundingRequest()).toMatchObject({
      sound: "beep",
    });
    expect(screen.getByTestId("math-problem")).toBeOnTheScreen();
  });
});
