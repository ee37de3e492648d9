import { AppRegistry, TurboModuleRegistry } from "react-native";

const nativeModule = {
  replaceRequests: jest.fn(),
  getSnapshot: jest.fn(),
  acknowledgeEvents: jest.fn(),
  requestCondition: jest.fn(),
  reportScreenReady: jest.fn(),
  closeAlarmScreen: jest.fn(),
};
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");
const getEnforcing = jest
  .spyOn(TurboModuleRegistry, "getEnforcing")
  .mockReturnValue(nativeModule);
const {
  deviceAlarms,
} = require("../../../../src/core/platform/device/deviceAlarms");

afterEach(() =>
  Object.values(nativeModule).forEach((method) => method.mockClear()),
);

test("binds the module that the native projects register", () => {
  deviceAlarms.getSnapshot();

  expect(getEnforcing).toHaveBeenCalledWith("NativeWakeAlarm");
});

test.each([
  ["replaceRequests", [[{ id: "wake" }], "{}"]],
  ["getSnapshot", []],
  ["acknowledgeEvents", [7]],
  ["requestCondition", ["exactAlarms"]],
  ["reportScreenReady", []],
  ["closeAlarmScreen", []],
])("%s passes exactly the spec's parameters", (method, parameters) => {
  // A Turbo module throws when it gets more arguments than its spec has.
  deviceAlarms[method](...parameters, "extra");

  expect(nativeModule[method].mock.calls).toEqual([parameters]);
});

test("the headless task starts the app, then lasts until its listener has finished", async () => {
  let isFinished = false;
  deviceAlarms.registerBackgroundTask(async () =>
    deviceAlarms.onEvent(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      isFinished = true;
    }),
  );
  const [taskName, getTask] = registerHeadlessTask.mock.lastCall;

  await getTask()({});

  expect(taskName).toBe("BukoorAlarmTask");
  expect(isFinished).toBe(true);
});
