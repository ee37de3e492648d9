import notifee, {
  type Event,
  type EventDetail,
  EventType,
} from "@notifee/react-native";
import { Linking } from "react-native";

import { SECOND_MS } from "../../../domain/time/units";
import type { NotificationPress } from "../../../models/notification";
import { AsyncEmitter } from "../../AsyncEmitter";
import { logError } from "../../logError";
import type { NotificationService } from "../NotificationService";
import { deviceClock } from "./deviceClock";

/** Notifee's id for a tap on the body, which opens the app. */
export const BODY_ACTION_ID = "default";

/** Opened by a tap on the buddy alert, which Android posts without Notifee. */
const BUDDY_URL = "bukoor://buddy";

/**
 * A press that launches the app can arrive both as an event and as the initial
 * notification. After this window, a repeated id is a rescheduled notification.
 */
const DUPLICATE_PRESS_WINDOW_MS = 30 * SECOND_MS;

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
  let lastPress = { notificationId: "", pressedAt: -Infinity };

  async function handlePress(detail: EventDetail): Promise<void> {
    const press = toPress(detail);
    const { notificationId } = press;
    const pressedAt = deviceClock.getTime();
    const isDuplicate =
      notificationId === lastPress.notificationId &&
      Math.abs(pressedAt - lastPress.pressedAt) < DUPLICATE_PRESS_WINDOW_MS;
    if (isDuplicate) return;
    lastPress = { notificationId, pressedAt };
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
