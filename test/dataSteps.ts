import { screen, waitFor, within } from "@testing-library/react-native";

import { pressTestId, waitForTabTransition } from "./launchApp";

/** Presses a button of the data screen and waits until its operation has ended. */
export async function pressAndSettle(testId: string) {
  await pressTestId(testId);
  await waitFor(() =>
    expect(screen.queryAllByRole("button", { busy: true }).length).toBe(0),
  );
  await waitForTabTransition();
}

export function expectFailure(title: string) {
  expect(
    within(screen.getByTestId("data-failure")).getByText(title),
  ).toBeOnTheScreen();
}
