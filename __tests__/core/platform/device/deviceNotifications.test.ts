import { parseTime } from "../../../../test/time";

const NOTIFICATION = {
  id: "check",
  fireAt: Date.UTC(2100, 0, 1),
  channel: { id: "chime", name: "Chime", sound: "chime", urgency: "critical" },
  title: "Are you awake?",
  body: "Tap within a minute.",
  actions: [{ id: "awake", label: "I’m awake" }],
  data: { checkedWakeId: "wake" },
};

/** Runs Notifee's real JavaScript, with its validation, over a stubbed native module. */
function loadAdapter(platform: string, settings = {}) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require("react-native");
  Platform.OS = platform;
  Linking.getInitialURL.mockResolvedValue(null);
  const getSettings = async () => ({
    authorizationStatus: 1,
    android: { alarm: 1 },
    ios: { criticalAlert: 0 },
    ...settings,
  });
  const native = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: getSettings,
    requestPermission: jest.fn(getSettings),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getNotificationCategories: async () => [{ id: "done", actions: [] }],
    setNotificationCategories: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getTriggerNotificationIds: async () => ["pending"],
    getDisplayedNotifications: async () => [{ id: "shown" }, {}],
    cancelAllNotificationsWithIds: jest.fn(),
    cancelAllNotifications: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    openNotificationSettings: jest.fn(),
  };
  NativeModules.NotifeeApiModule = native;
  jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
  const {
    deviceNotifications,
  } = require("../../../../src/core/platform/device/deviceNotifications");
  const emitEvent = (event) =>
    DeviceEventEmitter.emit("app.notifee.notification-event", event);
  return { adapter: deviceNotifications, native, emitEvent, Linking };
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

test.each([
  [-1, "notDetermined"],
  [0, "denied"],
  [1, "granted"],
  [2, "denied"],
])("authorization status %i is %s", async (authorizationStatus, status) => {
  const { adapter } = loadAdapter("ios", { authorizationStatus });

  expect(await adapter.requestPermission()).toMatchObject({ status });
});

test("Android never reports critical alerts", async () => {
  const { adapter } = loadAdapter("android");

  expect((await adapter.getPermission()).allowsCriticalAlerts).toBe(false);
});

test.each([
  [1, 3],
  [0, 1],
])(
  "with the exact-alarm setting %i, Android uses alarm type %i",
  async (alarm, type) => {
    const { adapter, native } = loadAdapter("android", { android: { alarm } });

    await adapter.scheduleNotification(NOTIFICATION);

    expect(native.createChannel.mock.lastCall).toMatchObject([
      { id: "chime", sound: "chime" },
    ]);
    expect(native.createTriggerNotification.mock.lastCall).toMatchObject([
      {
        android: {
          channelId: "chime",
          pressAction: { launchActivity: "default" },
          actions: [{ title: "I’m awake" }],
        },
      },
      { timestamp: NOTIFICATION.fireAt, alarmManager: { type } },
    ]);
  },
);

test.each([
  [1, "critical", true],
  [0, "timeSensitive", undefined],
])(
  "with the critical-alert setting %i, iOS uses the level %s",
  async (criticalAlert, interruptionLevel, isCritical) => {
    const { adapter, native } = loadAdapter("ios", { ios: { criticalAlert } });

    await adapter.showNotification(NOTIFICATION);

    const { ios } = native.displayNotification.mock.lastCall[0];
    expect(ios).toMatchObject({
      sound: "chime.wav",
      interruptionLevel,
      categoryId: "awake",
    });
    expect(ios.critical).toBe(isCritical);
  },
);

test("saving an iOS category keeps the others", async () => {
  const { adapter, native } = loadAdapter("ios");

  await adapter.scheduleNotification(NOTIFICATION);

  expect(native.setNotificationCategories.mock.lastCall[0]).toMatchObject([
    { id: "done" },
    { id: "awake" },
  ]);
});

test("lists and cancels by id", async () => {
  const { adapter, native } = loadAdapter("ios");

  await adapter.cancelNotifications([
    ...(await adapter.listPendingIds()),
    ...(await adapter.listShownIds()),
  ]);

  expect(native.cancelAllNotificationsWithIds).toHaveBeenCalledWith([
    "pending",
    "shown",
  ]);
  expect(native.cancelAllNotifications).not.toHaveBeenCalled();
});

test("opens the app's settings on iOS, where Notifee opens nothing", async () => {
  const { adapter, Linking } = loadAdapter("ios");

  await adapter.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("delivers each press once, to a listener that is added while the app starts", async () => {
  const { adapter, native, emitEvent } = loadAdapter("android");
  const launch = {
    notification: { id: "lunch", data: { itemId: "lunch" } },
    pressAction: { id: "default" },
  };
  native.getInitialNotification.mockResolvedValue(launch);
  const listener = jest.fn();
  adapter.registerBackgroundTask(async () => adapter.onPress(listener));
  await flushPromises();

  emitEvent({ type: 1, detail: launch });
  emitEvent({ type: 3, detail: { notification: { id: "delivered" } } });
  emitEvent({
    type: 2,
    detail: { notification: { id: "dinner" }, pressAction: { id: "done" } },
  });
  await flushPromises();

  expect(listener.mock.calls.flat()).toEqual([
    { notificationId: "lunch", actionId: null, data: { itemId: "lunch" } },
    { notificationId: "dinner", actionId: "done", data: {} },
  ]);
});

test("delivers a press on a reminder that was pressed before it was rescheduled", async () => {
  const { adapter, emitEvent } = loadAdapter("ios");
  const listener = jest.fn();
  adapter.registerBackgroundTask(async () => adapter.onPress(listener));
  const getTime = jest.spyOn(Date, "now");

  for (const time of ["2027-01-11T13:00", "2027-01-11T13:05"]) {
    getTime.mockReturnValue(parseTime(time));
    emitEvent({ type: 1, detail: { notification: { id: "lunch" } } });
    await flushPromises();
  }
  getTime.mockRestore();

  expect(listener).toHaveBeenCalledTimes(2);
});

test("a reminder's delivery is reported after its trigger is removed", async () => {
  const { adapter, native, emitEvent } = loadAdapter("ios");
  const listener = jest.fn(
    () => native.cancelTriggerNotification.mock.lastCall,
  );
  adapter.registerBackgroundTask(async () => adapter.onDelivery(listener));

  emitEvent({ type: 3, detail: { notification: { id: "missed" } } });
  emitEvent({
    type: 3,
    detail: { notification: { id: "asr", data: { destination: "prayer" } } },
  });
  await flushPromises();

  expect(listener.mock.results).toMatchObject([{ value: ["asr"] }]);
});

test("only the buddy URL is reported as a press", async () => {
  const { adapter, Linking } = loadAdapter("android");
  Linking.getInitialURL.mockResolvedValue("bukoor://buddy");
  const listener = jest.fn();
  adapter.registerBackgroundTask(async () => adapter.onPress(listener));

  Linking.addEventListener.mock.lastCall[1]({ url: "bukoor://other" });
  await flushPromises();

  expect(listener.mock.calls).toMatchObject([
    [{ data: { destination: "buddy" } }],
  ]);
});
