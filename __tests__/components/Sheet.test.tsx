import { act, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { launchApp, openRoute, pressTestId } from "../../test/launchApp";

function listModalVisibilities(): boolean[] {
  return screen.UNSAFE_getAllByType(Modal).map(({ props }) => props.visible);
}

test("on iOS, an alarm dismisses a nested sheet before its parent", async () => {
  const { advanceTo } = await launchApp({ time: "2027-01-11T07:29" });
  await openRoute("Schedule");
  await pressTestId("add-leave");
  await pressTestId("leave-start");

  await advanceTo("2027-01-11T07:30");
  expect(listModalVisibilities()).toEqual([true, false]);

  act(() => screen.UNSAFE_getAllByType(Modal)[1].props.onDismiss());
  expect(listModalVisibilities()).toEqual([false]);
});
