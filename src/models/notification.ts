import type { Timestamp } from "./time";

export type PermissionStatus = "granted" | "denied" | "notDetermined";

export interface NotificationPermission {
  status: PermissionStatus;
  /** True if iOS lets a notification sound while the phone is muted. */
  allowsCriticalAlerts: boolean;
}

export const ALARM_SOUNDS = ["beep", "square520", "siren", "bells"] as const;
export type AlarmSound = (typeof ALARM_SOUNDS)[number];

/** A file in assets/sounds/raw, without its extension. */
export type SoundName = AlarmSound | "chime" | "prayer";

export interface NotificationChannel {
  /** Android fixes a channel's sound at creation, so one `id` has one `sound`. */
  id: string;
  /** Shown in Android's notification settings. */
  name: string;
  sound: SoundName | "default";
  /** On iOS `timeSensitive` passes Focus; `critical` also passes mute, if allowed. */
  urgency: "normal" | "timeSensitive" | "critical";
}

export interface NotificationAction {
  id: string;
  label: string;
}

export interface AppNotification {
  /** The same for the same occasion, whatever its time and text. */
  id: string;
  fireAt: Timestamp;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Buttons that run in the background. A tap on the body opens the app. */
  actions: NotificationAction[];
  data: Record<string, string>;
}

export interface NotificationPress {
  notificationId: string;
  /** Null for a tap on the body. */
  actionId: string | null;
  data: Record<string, string>;
}
