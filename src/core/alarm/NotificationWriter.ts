import { allocateReminders } from "../../domain/reminders/allocateReminders";
import {
  buildNotices,
  buildSequenceNotifications,
  listObsoleteIds,
  type NoticeTexts,
} from "../../domain/wake/buildWakeNotifications";
import { postponeReminders } from "../../domain/wake/postponeReminders";
import type { AlarmMode, AlarmRequest } from "../../models/alarm";
import type {
  AppNotification,
  NotificationPermission,
} from "../../models/notification";
import type { Reminder } from "../../models/reminder";
import type { AlarmState } from "../../models/wake";
import { logError } from "../logError";
import type { AlarmDependencies } from "./AlarmDependencies";

const MAX_PENDING_COUNT = { android: 50, ios: 64 };

interface NotificationPlan {
  state: AlarmState;
  mode: AlarmMode;
  requests: AlarmRequest[];
  reminders: Reminder[];
  texts: NoticeTexts;
}

/** Makes the OS's pending notifications match a plan, with as few calls as it can. */
export class NotificationWriter {
  private readonly services: AlarmDependencies["services"];
  /**
   * Empty in a new process, which therefore schedules everything again: after
   * a force stop, Notifee still lists triggers that the OS has cancelled.
   */
  private jsonById = new Map<string, string>();

  constructor(services: AlarmDependencies["services"]) {
    this.services = services;
  }

  /** Never rejects: a permission that cannot be read counts as denied. */
  getPermission(): Promise<NotificationPermission> {
    return this.services.notifications.getPermission().catch((error) => {
      logError("Reading the notification permission", error);
      return { status: "denied", allowsCriticalAlerts: false };
    });
  }

  /** Resolves to the pending ids as read back, or to none after a failure. */
  writeNotifications(plan: NotificationPlan): Promise<string[]> {
    return this.applyPlan(plan).catch((error) => {
      logError("Writing notifications", error);
      return [];
    });
  }

  private async applyPlan(plan: NotificationPlan): Promise<string[]> {
    const { clock, notifications, system } = this.services;
    const pendingIds = new Set(await notifications.listPendingIds());
    const now = clock.getTime();
    // One that is past and still pending was postponed by an alarm, or by Doze.
    const isUndelivered = ({ id, fireAt }: AppNotification): boolean =>
      fireAt > now || pendingIds.has(id);
    const alarmNotifications = [
      ...buildSequenceNotifications(plan.requests, plan.mode, now),
      ...buildNotices(plan.state, plan.mode, plan.texts).filter(isUndelivered),
    ];
    const reminders = postponeReminders(
      plan.reminders.filter(isUndelivered),
      plan.requests,
      now,
    );
    const isFuture = ({ fireAt }: AppNotification): boolean => fireAt > now;
    const maxCount = MAX_PENDING_COUNT[system.getPlatform()];
    const expected = alarmNotifications.filter(isFuture).slice(0, maxCount);
    const freeCount = maxCount - expected.length;
    expected.push(
      ...allocateReminders(reminders.filter(isFuture), freeCount, now),
    );
    await this.replacePending(expected, pendingIds, maxCount);

    await this.cancel(
      listObsoleteIds(await notifications.listShownIds(), plan.requests),
    );
    for (const notification of [...alarmNotifications, ...reminders]) {
      if (!isFuture(notification))
        await notifications.showNotification(notification);
    }
    return notifications.listPendingIds();
  }

  /** Schedules before it cancels, so that a backup's chain exists before the ring's is gone. */
  private async replacePending(
    expected: AppNotification[],
    pendingIds: Set<string>,
    maxCount: number,
  ): Promise<void> {
    const expectedIds = new Set(expected.map(({ id }) => id));
    // An id ends with its time, so eviction leaves the end of a chain until last.
    const obsoleteIds = [...pendingIds]
      .filter((id) => !expectedIds.has(id))
      .sort();
    let freeCount = maxCount - pendingIds.size;
    // iOS stores a trigger as a local time, so a new zone can move it.
    const { timeZone } = this.services.system.getLocale();
    const previousJsonById = this.jsonById;
    this.jsonById = new Map();

    for (const notification of expected) {
      const { id } = notification;
      const json = JSON.stringify([notification, timeZone]);
      const isPending = pendingIds.has(id);
      if (!isPending && freeCount-- <= 0)
        await this.cancel(obsoleteIds.splice(0, 1));
      try {
        if (!isPending || previousJsonById.get(id) !== json)
          await this.services.notifications.scheduleNotification(notification);
        this.jsonById.set(id, json);
      } catch (error) {
        // Its time may have passed meanwhile. The others must still be scheduled.
        logError(`Scheduling notification ${id}`, error);
      }
    }
    await this.cancel(obsoleteIds);
  }

  private async cancel(ids: string[]): Promise<void> {
    if (ids.length > 0)
      await this.services.notifications.cancelNotifications(ids);
  }
}
