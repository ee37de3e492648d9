import { screen } from "@testing-library/react-native";

import type { DeviceSetup } from "../dev/prepareDevice";
import {
  launchApp,
  openRoute,
  pressTestId,
  selectPickerValue,
} from "./launchApp";
import { toLocalDateTime } from "./planInputs";

/** Launches the app on `route`. `listRings` reads the OS's next alarms as `01-12T07:30`. */
export async function launchOnRoute(route: string, setup?: DeviceSetup) {
  const app = await launchApp(setup);
  await openRoute(route);
  const listRings = (count: number) =>
    app.services.alarms
      .listRequests()
      .filter((request) => request.type === "ring")
      .slice(0, count)
      .map((request) => toLocalDateTime(request.fireAt).slice(5));
  return { ...app, listRings };
}

export async function pressTestIds(...testIds: string[]) {
  for (const testId of testIds) await pressTestId(testId);
}

/** Selects and confirms a date in the open `DatePickerSheet`. January is `month` 1. */
export async function pickDate(month: number, day: number) {
  await selectPickerValue("month-picker", month - 1);
  await selectPickerValue("day-picker", day);
  await pressTestId("picker-done");
}

export function expectText(testId: string, expectedText: string) {
  expect(screen.getByTestId(testId)).toHaveTextContent(expectedText, {
    exact: false,
  });
}
