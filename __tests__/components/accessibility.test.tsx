import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  enterText,
  launchApp,
  openRoute,
  pressTestId,
} from "../../test/launchApp";

let announce;

beforeEach(() => {
  announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  announce.mockClear();
});

test("a field's error is announced", async () => {
  await launchApp();
  await openRoute("WeightEditor");
  await enterText("weigh-in-input", "800");

  await pressTestId("save-button");

  expect(announce.mock.calls).toEqual([["Enter 12 to 300."]]);
});

test("the alarm warning is announced once, not every minute", async () => {
  const app = await launchApp({
    time: "2027-01-11T12:35",
    seed: (_database, { alarms }) =>
      alarms.setCondition("fullScreen", "denied"),
  });

  await app.advanceTo("2027-01-11T12:37");

  expect(screen.getByTestId("alarm-warning")).toBeOnTheScreen();
  expect(announce.mock.calls).toEqual([["Your alarm may not ring"]]);
});
