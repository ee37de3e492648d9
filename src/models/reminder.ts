import type { AppNotification } from "./notification";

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
