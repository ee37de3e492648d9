import { screen } from "@testing-library/react-native";

import type { DeviceSetup } from "../dev/prepareDevice";
import { launchApp, openRoute } from "./launchApp";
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

export function expectText(testId: string, expectedText: string) {
  expect(screen.getByTestId(testId)).toHaveTextContent(expectedText, {
    exact: false,
  });
}
