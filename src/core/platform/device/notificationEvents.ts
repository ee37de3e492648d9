import notifee, {
  type Event,
  type EventDetail,
  EventType,
} from "@notifee/react-native";
import { Linking } from "react-native";

import type { NotificationPress } from "../../../models/notification";
import { AsyncEmitter } from "../../AsyncEmitter";
import { logError } from "../../logError";
import type { NotificationService } from "../NotificationService";

/** Notifee's id for a tap on the body, which opens the app. */
export const BODY_ACTION_ID = "default";

/** Opened by a tap on the buddy alert, which Android posts without Notifee. */
const BUDDY_URL = "bukoor://buddy";

const presses = new AsyncEmitter<NotificationPress>();
const deliveries = new AsyncEmitter();

export const notificationEvents: Pick<
  NotificationService,
  "onPress" | "onDelivery" | "registerBackgroundTask"
> = {
  onPress: presses.subscribe,
  onDelivery: deliveries.subscribe,
  registerBackgroundTask(startApp) {
    watchNotifee(startApp);
    watchBuddyUrl(startApp);
  },
};

function watchNotifee(startApp: () => Promise<unknown>): void {
  let lastPressedId: string | null = null;

  async function handlePress(detail: EventDetail): Promise<void> {
    const press = toPress(detail);
    // A press that launches the app can arrive both as an event and as the initial notification.
    if (press.notificationId === lastPressedId) return;
    lastPressedId = press.notificationId;
    await startApp();
    await presses.emit(press);
  }

  async function handleDelivery({ notification }: EventDetail): Promise<void> {
    if (!notification?.id || !notification.data?.destination) return;
    // While Notifee still lists its trigger, a synchronization would show it again.
    await notifee.cancelTriggerNotification(notification.id);
    await startApp();
    await deliveries.emit();
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.DELIVERED) await handleDelivery(detail);
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS)
      await handlePress(detail);
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then((initial) => initial && handlePress(initial))
    .catch((error) => logError("getInitialNotification", error));
}

function watchBuddyUrl(startApp: () => Promise<unknown>): void {
  async function handleUrl(url: string | null): Promise<void> {
    if (url !== BUDDY_URL) return;
    await startApp();
    await presses.emit({
      notificationId: url,
      actionId: null,
      data: { destination: "buddy" },
    });
  }

  Linking.addEventListener("url", ({ url }) => handleUrl(url));
  Linking.getInitialURL()
    .then(handleUrl)
    .catch((error) => logError("getInitialURL", error));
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
