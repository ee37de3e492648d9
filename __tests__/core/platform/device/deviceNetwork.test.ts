import { NativeModules } from "react-native";

import type { NetworkService } from "../../../../src/core/platform/NetworkService";

// iOS reports no isInternetReachable.
NativeModules.RNCNetInfo = {
  getCurrentState: async () => ({ type: "wifi", isConnected: true }),
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const network: NetworkService =
  require("../../../../src/core/platform/device/deviceNetwork").deviceNetwork;

test("reading the connectivity sends no request", async () => {
  const fetchSpy = jest
    .spyOn(globalThis, "fetch")
    .mockReturnValue(new Promise(() => {}));

  expect(await network.isOnline()).toBe(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});
