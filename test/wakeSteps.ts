import { screen } from "@testing-library/react-native";

import { evaluateExpression } from "../dev/alarms/evaluateExpression";
import type { DeviceSetup } from "../dev/prepareDevice";
import { launchApp, pressTestId } from "./launchApp";

/** Launches the app before the sample user's 07:30 alarm, and waits until it rings. */
export async function launchRingingApp(setup: DeviceSetup = {}) {
  const app = await launchApp({ time: "2027-01-11T07:29", ...setup });
  await app.advanceTo("2027-01-11T07:30");
  return app;
}

export function getShownProblem(): string {
  return screen.getByTestId("math-problem").props.children;
}

export async function enterAnswer(answer: number) {
  for (const digit of String(answer)) await pressTestId(`key-${digit}`);
  await pressTestId("key-submit");
}

export function solveProblem() {
  return enterAnswer(evaluateExpression(getShownProblem()));
}
