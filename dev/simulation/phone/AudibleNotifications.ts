import { MINUTE_MS, SECOND_MS } from "../../../src/domain/time/units";
import type { AppNotification } from "../../../src/models/notification";
import type { Timestamp } from "../../../src/models/time";
import { FakeNotifications } from "../../FakeNotifications";

const SOUND_DURATION_MS = 30 * SECOND_MS;

interface NotificationSound {
  notification: AppNotification;
  endsAt: Timestamp;
}

/** Adds when a notification is audible, and what a time change does to pending ones. */
export class AudibleNotifications extends FakeNotifications {
  private sounds: NotificationSound[] = [];
  private isSilenced = false;

  override async showNotification(
    notification: AppNotification,
  ): Promise<void> {
    if (notification.channel.urgency === "critical") {
      const now = this.environment.clock.getTime();
      const isSkipped = now > notification.fireAt;
      if (this.isSilenced || isSkipped) return;
      this.sounds.push({ notification, endsAt: now + SOUND_DURATION_MS });
    }
    await super.showNotification(notification);
  }

  /** Rings and checks are not presented while the phone is off or the app is open. */
  setSilenced(isSilenced: boolean): void {
    this.isSilenced = isSilenced;
    if (isSilenced) this.sounds = [];
  }

  listSounds(now: Timestamp): NotificationSound[] {
    const { shown } = this.state.get();
    this.sounds = this.sounds.filter(
      ({ notification, endsAt }) =>
        now < endsAt && shown.some(({ id }) => id === notification.id),
    );
    return this.sounds;
  }

  /** Unlocking the phone to set its clock ends the sound. */
  handleClockChange(): void {
    this.sounds = [];
    this.setPending(this.state.get().pending);
  }

  /** On iOS, Notifee's calendar triggers have no time zone, so they keep their local time. */
  keepLocalTimes(getPreviousOffsetMin: (time: Timestamp) => number): void {
    this.setPending(
      this.state
        .get()
        .pending.map((notification) => {
          const { fireAt } = notification;
          const localDateTime = new Date(
            fireAt - getPreviousOffsetMin(fireAt) * MINUTE_MS,
          )
            .toISOString()
            .replace("Z", "");
          return { ...notification, fireAt: new Date(localDateTime).getTime() };
        })
        .sort((first, second) => first.fireAt - second.fireAt),
    );
  }
}
