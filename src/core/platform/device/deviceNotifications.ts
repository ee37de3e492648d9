import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from "@notifee/react-native";
import { Linking, Platform } from "react-native";

import type {
  AppNotification,
  NotificationPermission,
  PermissionStatus,
} from "../../../models/notification";
import type { NotificationService } from "../NotificationService";
import { BODY_ACTION_ID, notificationEvents } from "./notificationEvents";

const STATUS_BY_AUTHORIZATION: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: "notDetermined",
  [AuthorizationStatus.DENIED]: "denied",
  [AuthorizationStatus.AUTHORIZED]: "granted",
  // Provisional notifications are delivered without sound.
  [AuthorizationStatus.PROVISIONAL]: "denied",
};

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
  ...notificationEvents,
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
