import type {
  AppNotification,
  NotificationPermission,
  NotificationPress,
} from "../../models/notification";
import type { Unsubscribe } from "../Emitter";

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the OS still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Replaces a pending notification with the same `id`. Only `syncAlarms` schedules. */
  scheduleNotification(notification: AppNotification): Promise<void>;
  /** Shows `notification` now, whatever its `fireAt`. */
  showNotification(notification: AppNotification): Promise<void>;
  listPendingIds(): Promise<string[]>;
  listShownIds(): Promise<string[]>;
  /** Removes pending and shown notifications. */
  cancelNotifications(ids: string[]): Promise<void>;
  /** Removes every pending and shown notification. */
  cancelAllNotifications(): Promise<void>;
  /**
   * Includes the press that launched the app, for listeners added while the
   * store starts. The OS keeps the process running until `listener` settles.
   */
  onPress(
    listener: (press: NotificationPress) => Promise<void> | void,
  ): Unsubscribe;
  /** A reminder, which has `data.destination`, was shown. iOS reports this only in the foreground. */
  onDelivery(listener: () => Promise<void>): Unsubscribe;
  /** Call once at the entry point. `startApp` is awaited before listeners run. */
  registerBackgroundTask(startApp: () => Promise<unknown>): void;
}
