import type { PushService } from "../../../../src/core/platform/PushService";

jest.mock("react-native-localize", () => ({}));

function loadDevicePush(endpointUrl: string | undefined): PushService {
  jest.resetModules();
  jest.doMock("react-native-config", () => ({
    Config: { PUSH_ENDPOINT_URL: endpointUrl },
  }));
  Object.assign(require("react-native").NativeModules, {
    NativeBuddyPush: {},
    NativeAppSystem: {},
  });
  return require("../../../../src/core/platform/device/devicePush").devicePush;
}

test.each([
  ["https://push.example", true],
  [" https://push.example:8443/buddy/ ", true],
  ["http://127.0.0.1:8787", true],
  ["http://localhost:8787", true],
  [undefined, false],
  ["", false],
  ["push.example", false],
  ["http://push.example", false],
  ["http://localhost.example", false],
  ["http://localhost:80@push.example", false],
  ["https://push.example?key=1", false],
])("PUSH_ENDPOINT_URL=%j configures the buddy: %s", (endpointUrl, expected) => {
  expect(loadDevicePush(endpointUrl).isConfigured()).toBe(expected);
});
