import Geolocation from "@react-native-community/geolocation";
import { PermissionsAndroid, Platform } from "react-native";

import { deviceLocation } from "../../../../src/core/platform/device/deviceLocation";

jest.mock("@react-native-community/geolocation", () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = {
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
};

describe("on Android", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
      onSuccess({ coords: { latitude: 24.713552, longitude: 46.675296 } }),
    );
  });
  afterEach(() => jest.replaceProperty(Platform, "OS", "ios"));

  test.each([
    ["granted", true],
    ["denied", false],
    ["never_ask_again", false],
  ])(
    "a coarse permission result of %s resolves to %s",
    async (result, expected) => {
      const request = jest
        .spyOn(PermissionsAndroid, "request")
        .mockResolvedValue(result);

      expect(await deviceLocation.requestPermission()).toBe(expected);
      expect(request).toHaveBeenLastCalledWith(
        "android.permission.ACCESS_COARSE_LOCATION",
      );
    },
  );

  test("the position is rounded to two decimals", async () => {
    expect(await deviceLocation.getCurrentLocation()).toEqual({
      status: "found",
      point: { latitude: 24.71, longitude: 46.68 },
    });
  });

  test("a read skips the library's prompt and overrides its default timeout and age", async () => {
    await deviceLocation.getCurrentLocation();

    expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith({
      skipPermissionRequests: true,
    });
    expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toEqual({
      enableHighAccuracy: false,
      timeout: 10_000,
      maximumAge: 900_000,
    });
  });

  test.each([
    [1, "denied"],
    [2, "unavailable"],
    [3, "timeout"],
    [4, "unavailable"],
  ])("error code %i gives the status %s", async (code, status) => {
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
      onError({ code, ...ERROR_CODES }),
    );

    expect(await deviceLocation.getCurrentLocation()).toEqual({ status });
  });
});

describe("on iOS", () => {
  /** Loads the adapter as a new process would. The library answers only its first request. */
  function loadAdapter(isGranted) {
    jest.resetModules();
    require("@react-native-community/geolocation").requestAuthorization.mockImplementationOnce(
      (onSuccess, onError) =>
        isGranted ? onSuccess() : onError({ code: 1, ...ERROR_CODES }),
    );
    return require("../../../../src/core/platform/device/deviceLocation")
      .deviceLocation;
  }

  test.each([true, false])(
    "an authorization of %s is returned",
    async (isGranted) => {
      expect(await loadAdapter(isGranted).requestPermission()).toBe(isGranted);
    },
  );

  test("a second permission request settles without a callback", async () => {
    const adapter = loadAdapter(true);
    await adapter.requestPermission();

    expect(await adapter.requestPermission()).toBe(true);
  });
});
