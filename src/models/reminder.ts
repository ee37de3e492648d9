import type { AppNotification } from "./notification";
import type { FoodSlot } from "./nutrition";
import type { PrayerName } from "./prayer";
import type { LocalDate, Timestamp } from "./time";

/** Prayers and the weigh-in have their switches in their own settings groups. */
export const SWITCHABLE_REMINDER_KINDS = [
  "meal",
  "workout",
  "windDown",
  "focus",
  "fasting",
  "water",
] as const;
export type SwitchableReminderKind = (typeof SWITCHABLE_REMINDER_KINDS)[number];

/** Each kind is one Android notification channel. */
export type ReminderKind = SwitchableReminderKind | "prayer" | "weighIn";

export interface ReminderSettings {
  disabledKinds: SwitchableReminderKind[];
}

export interface Reminder extends AppNotification {
  /** Scheduled further ahead than the others when the OS's limit binds. */
  hasPriority?: boolean;
  /** Replaces `body` if no later reminder is scheduled. It asks to open the app. */
  finalBody?: string;
}

/** What a reminder is about. `key` is unique across plans and unchanged when it moves. */
export type ReminderEvent = { key: string; fireAt: Timestamp } & (
  | { kind: "prayer"; prayerName: PrayerName }
  | {
      kind: "meal" | "workout" | "fasting";
      planDate: LocalDate;
      itemId: string;
      slot: FoodSlot;
    }
  | { kind: "workout" | "water" | "weighIn" | "focus" }
  | { kind: "windDown"; bedAt: Timestamp }
);

/** The screen that a tap opens, stored in a notification's `data.destination`. */
export type NotificationDestination =
  | "prayer"
  | "meal"
  | "workout"
  | "water"
  | "weighIn"
  | "windDown"
  | "focus"
  | "buddy";

export const DONE_ACTION_ID = "done";
