import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  type EventDetail,
  EventType,
  IOSNotificationSetting,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from "@notifee/react-native";
import { Linking, Platform } from "react-native";

import type {
  AppNotification,
  NotificationPermission,
  NotificationPress,
  PermissionStatus,
} from "../../../models/notification";
import { AsyncEmitter } from "../../AsyncEmitter";
import { logError } from "../../logError";
import type { NotificationService } from "../NotificationService";

/** Notifee's id for a tap on the body, which opens the app. */
const BODY_ACTION_ID = "default";

const STATUS_BY_AUTHORIZATION: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: "notDetermined",
  [AuthorizationStatus.DENIED]: "denied",
  [AuthorizationStatus.AUTHORIZED]: "granted",
  // Provisional notifications are delivered without sound.
  [AuthorizationStatus.PROVISIONAL]: "denied",
};

const presses = new AsyncEmitter<NotificationPress>();

export const deviceNotifications: NotificationService = {
  getPermission: async () =>
    toPermission(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    toPermission(await notifee.requestPermission({ criticalAlert: true })),
  openSettings: () =>
    Platform.OS === "android"
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),
  async scheduleNotification(notification) {
    const settings = await notifee.getNotificationSettings();
    // Without the permission, Notifee drops an exact trigger and reports no error.
    const type =
      settings.android.alarm === AndroidNotificationSetting.DISABLED
        ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(
      await prepareNotification(notification, settings),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.fireAt,
        alarmManager: { type },
      },
    );
  },
  async showNotification(notification) {
    const settings = await notifee.getNotificationSettings();
    await notifee.displayNotification(
      await prepareNotification(notification, settings),
    );
  },
  listPendingIds: () => notifee.getTriggerNotificationIds(),
  listShownIds: async () =>
    (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []),
  cancelNotifications: (ids) => notifee.cancelAllNotifications(ids),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  onPress: presses.subscribe,
  registerBackgroundTask(startApp) {
    let lastPressedId: string | null = null;
    async function handlePress(detail: EventDetail): Promise<void> {
      const press = toPress(detail);
      // A press that launches the app can arrive both as an event and as the initial notification.
      if (press.notificationId === lastPressedId) return;
      lastPressedId = press.notificationId;
      await startApp();
      await presses.emit(press);
    }
    async function handleEvent({ type, detail }: Event): Promise<void> {
      if (type === EventType.PRESS || type === EventType.ACTION_PRESS)
        await handlePress(detail);
    }
    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);
    notifee
      .getInitialNotification()
      .then((initial) => initial && handlePress(initial))
      .catch((error) => logError("getInitialNotification", error));
  },
};

function toPermission(settings: NotificationSettings): NotificationPermission {
  return {
    status: STATUS_BY_AUTHORIZATION[settings.authorizationStatus],
    // On Android, Notifee reports every iOS setting as enabled.
    allowsCriticalAlerts:
      Platform.OS === "ios" &&
      settings.ios.criticalAlert === IOSNotificationSetting.ENABLED,
  };
}

function toPress({
  notification,
  pressAction,
}: EventDetail): NotificationPress {
  const actionId = pressAction?.id ?? BODY_ACTION_ID;
  return {
    notificationId: notification?.id ?? "",
    actionId: actionId === BODY_ACTION_ID ? null : actionId,
    data: (notification?.data ?? {}) as Record<string, string>,
  };
}

/** Creates the Android channel or the iOS category that `notification` refers to. */
async function prepareNotification(
  notification: AppNotification,
  settings: NotificationSettings,
): Promise<Notification> {
  const { id, title, body, data } = notification;
  const content = { id, title, body, data };
  return Platform.OS === "android"
    ? { ...content, android: await prepareAndroidOptions(notification) }
    : { ...content, ios: await prepareIosOptions(notification, settings) };
}

async function prepareAndroidOptions({
  channel: { id, name, sound },
  actions,
}: AppNotification): Promise<Notification["android"]> {
  const importance = AndroidImportance.HIGH;
  return {
    channelId: await notifee.createChannel({ id, name, sound, importance }),
    smallIcon: "ic_notification",
    pressAction: { id: BODY_ACTION_ID },
    actions: actions.map((action) => ({
      title: action.label,
      pressAction: { id: action.id },
    })),
  };
}

async function prepareIosOptions(
  { channel: { sound, urgency }, actions }: AppNotification,
  settings: NotificationSettings,
): Promise<Notification["ios"]> {
  const isCritical =
    urgency === "critical" && toPermission(settings).allowsCriticalAlerts;
  const ordinaryLevel = urgency === "normal" ? "active" : "timeSensitive";
  // In the foreground the app shows and plays the waking sequence itself.
  const isPresented = urgency !== "critical";
  return {
    sound: sound === "default" ? sound : `${sound}.wav`,
    interruptionLevel: isCritical ? "critical" : ordinaryLevel,
    foregroundPresentationOptions: {
      banner: isPresented,
      list: isPresented,
      sound: isPresented,
      alert: isPresented,
    },
    ...(isCritical && { critical: true, criticalVolume: 1 }),
    ...(actions.length > 0 && { categoryId: await saveCategory(actions) }),
  };
}

async function saveCategory(
  actions: AppNotification["actions"],
): Promise<string> {
  const categoryId = actions.map(({ id }) => id).join("+");
  const categories = await notifee.getNotificationCategories();
  await notifee.setNotificationCategories([
    ...categories.filter(({ id }) => id !== categoryId),
    {
      id: categoryId,
      actions: actions.map(({ id, label }) => ({ id, title: label })),
    },
  ]);
  return categoryId;
}
