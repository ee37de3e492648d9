import { AsyncEmitter } from "../src/core/AsyncEmitter";
import type { Unsubscribe } from "../src/core/Emitter";
import type { NotificationService } from "../src/core/platform/NotificationService";
import type {
  AppNotification,
  NotificationPermission,
  NotificationPress,
} from "../src/models/notification";
import type { FakeEnvironment } from "./FakeEnvironment";
import type { StoredState } from "./FakeStorage";

const MAX_PENDING_COUNT = { android: 50, ios: 64 };
const MAX_SHOWN_COUNT = 50;

interface NotificationsState extends NotificationPermission {
  /** The user's answer to the system prompt. */
  promptAnswer: "granted" | "denied";
  /** In time order. */
  pending: AppNotification[];
  /** Oldest first. `fireAt` is the time of delivery. */
  shown: AppNotification[];
}

export class FakeNotifications implements NotificationService {
  readonly state: StoredState<NotificationsState>;
  protected readonly environment: FakeEnvironment;
  private readonly presses = new AsyncEmitter<NotificationPress>();
  private readonly deliveries = new AsyncEmitter();
  private cancelTimer?: Unsubscribe;
  private startApp?: () => Promise<unknown>;

  readonly onPress = this.presses.subscribe;
  readonly onDelivery = this.deliveries.subscribe;

  constructor(environment: FakeEnvironment) {
    this.environment = environment;
    this.state = environment.storage.openState<NotificationsState>(
      "notifications",
      {
        status: "granted",
        allowsCriticalAlerts: false,
        promptAnswer: "granted",
        pending: [],
        shown: [],
      },
    );
    this.startDeliveryTimer();
  }

  async getPermission(): Promise<NotificationPermission> {
    const { status, allowsCriticalAlerts } = this.state.get();
    return { status, allowsCriticalAlerts };
  }

  requestPermission(): Promise<NotificationPermission> {
    const { status, promptAnswer } = this.state.get();
    if (status === "notDetermined") this.state.update({ status: promptAnswer });
    return this.getPermission();
  }

  openSettings(): Promise<void> {
    return this.environment.system.openUrl("app-settings:notifications");
  }

  /** Rejects a past time, as Notifee does. Past the OS's limit, the latest is dropped silently. */
  async scheduleNotification(notification: AppNotification): Promise<void> {
    const { clock, system } = this.environment;
    if (notification.fireAt <= clock.getTime())
      throw new Error(`fireAt of ${notification.id} must be in the future`);
    this.setPending(
      [...omitIds(this.state.get().pending, [notification.id]), notification]
        .sort((first, second) => first.fireAt - second.fireAt)
        .slice(0, MAX_PENDING_COUNT[system.getPlatform()]),
    );
  }

  async showNotification(notification: AppNotification): Promise<void> {
    const { status, shown } = this.state.get();
    if (status !== "granted") return;
    const fireAt = this.environment.clock.getTime();
    this.state.update({
      shown: [
        ...omitIds(shown, [notification.id]),
        { ...notification, fireAt },
      ].slice(-MAX_SHOWN_COUNT),
    });
  }

  async listPendingIds(): Promise<string[]> {
    return this.state.get().pending.map(({ id }) => id);
  }

  async listShownIds(): Promise<string[]> {
    return this.state.get().shown.map(({ id }) => id);
  }

  async cancelNotifications(ids: string[]): Promise<void> {
    this.state.update({ shown: omitIds(this.state.get().shown, ids) });
    this.setPending(omitIds(this.state.get().pending, ids));
  }

  async cancelAllNotifications(): Promise<void> {
    this.state.update({ shown: [] });
    this.setPending([]);
  }

  registerBackgroundTask(startApp: () => Promise<unknown>): void {
    this.startApp = startApp;
  }

  /** Simulates a tap on a shown notification, or on its button `actionId`. */
  async pressNotification(
    notificationId: string,
    actionId: string | null = null,
  ): Promise<void> {
    const { shown } = this.state.get();
    const data = shown.find(({ id }) => id === notificationId)?.data;
    if (!data) throw new Error(`Notification ${notificationId} is not shown`);
    this.state.update({ shown: omitIds(shown, [notificationId]) });
    await this.startApp?.();
    await this.presses.emit({ notificationId, actionId, data });
  }

  protected setPending(pending: AppNotification[]): void {
    this.state.update({ pending });
    this.startDeliveryTimer();
  }

  private startDeliveryTimer(): void {
    const { clock } = this.environment;
    const [next, ...remaining] = this.state.get().pending;
    this.cancelTimer?.();
    if (!next) return;
    this.cancelTimer = clock.startTimer(next.fireAt - clock.getTime(), () => {
      this.setPending(remaining);
      this.deliverNotification(next);
    });
  }

  private async deliverNotification(
    notification: AppNotification,
  ): Promise<void> {
    await this.showNotification(notification);
    const isAndroid = this.environment.system.getPlatform() === "android";
    if (!isAndroid || !notification.data.destination) return;
    await this.startApp?.();
    await this.deliveries.emit();
  }
}

function omitIds(
  notifications: AppNotification[],
  ids: string[],
): AppNotification[] {
  return notifications.filter(({ id }) => !ids.includes(id));
}
