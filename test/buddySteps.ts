import { screen } from "@testing-library/react-native";

import type { FakeServices } from "../dev/createFakeServices";
import { enterText, pressTestId } from "./launchApp";

export function getShownCode(): string {
  return screen
    .getByTestId("pairing-code")
    .props["aria-label"].replaceAll(" ", "");
}

export async function submitCode(code: string) {
  await enterText("code-input", code);
  await pressTestId("join-pair");
}

export function listFriendNotifications({ push }: FakeServices) {
  return push.friend.state.get().notifications;
}
