/*
 * The contract between JavaScript and the Kotlin and Swift alarm modules.
 *
 * Native code executes a list of requests and holds no product rule. There is
 * no start, soften or stop method: JavaScript replaces the list, and the sound
 * follows it.
 *
 * STORAGE. One record, written atomically and synchronously, readable before
 * the first unlock and excluded from backups: the requests, each fired
 * request's frozen `dueAt`, the `state` string, the unacknowledged events, the
 * next event id and the plain stop's bookkeeping. An unreadable record counts
 * as empty. All access is serialized.
 *
 * TERMS. Times are epoch milliseconds.
 * - `dueAt`: `localDateTime` resolved in the current time zone, or `fireAt` if
 *   that is null. A repeated local time resolves to its first occurrence, and a
 *   skipped one to the instant at which the clock jumps.
 * - fired: marked once, when `dueAt <= now` and the request has not expired.
 *   That freezes `dueAt`. The mark lasts as long as the `id` stays in the list,
 *   so no clock or time zone change fires a request twice.
 * - expired: `now >= dueAt + ringTimeoutMs`. For a fired request this is also a
 *   lasting mark. An expired request stays in the list and does nothing.
 * - active: fired and not expired.
 * - current: the active "ring" or "check" with the highest `priority`, then the
 *   earliest `dueAt`. Only it sounds. The next one takes over when it ends.
 *
 * RECONCILE. One idempotent routine, run by `replaceRequests`, `getSnapshot`
 * and every OS callback: mark and record what has become due, store, register
 * the future with the OS, and only then make the sound match the current
 * request. A past request that has not expired therefore fires at once, whether
 * it was just added or the phone has just booted.
 *
 * ANDROID.
 * - OS callbacks: our own alarm, locked boot, boot, app update, time change,
 *   time zone change and the grant of the exact-alarm permission.
 * - Reconcile calls `setAlarmClock` for the earliest future instant among each
 *   `dueAt`, each active request's miss deadline and expiry, and, while there
 *   is a current request, `now + restartDelayMs` (the watchdog). A second alarm
 *   60 s later covers a kill between a delivery and the next registration.
 * - While there is a current request, the foreground service plays it on the
 *   alarm stream through the speaker and shows an ongoing, silent, public
 *   notification with `title` and `body`, posted again if swiped away. Its
 *   channel is "wake_alarm", named from string resources. Its full-screen
 *   intent opens the alarm activity, again for each new current `id`. It has no
 *   stop action. With no current request the service restores the stream's
 *   previous volume (kept in storage, so that it survives a kill) and stops.
 * - The alarm activity hosts the root "BukoorAlarm" over the lock screen, turns
 *   the screen on, and consumes Back and the volume keys. Before the first
 *   unlock it loads no React Native and shows `title`, `unlockMessage` and a
 *   button labelled `actionLabel` that asks for the unlock.
 * - The headless task "BukoorAlarmTask" (empty data, 90 s timeout, allowed in
 *   the foreground) is the only signal to JavaScript. Start it after recording
 *   any event, and after boot, app update, time change, time zone change and
 *   the permission grant. Before the first unlock skip it: boot starts it
 *   later. It runs in a short foreground service of its own, and a failure to
 *   start it is logged and never affects the sound.
 *
 * IOS. JavaScript sends only "ring" requests, follow-ups included, and itself
 * handles the check, the softened sound and the notification fallback. It reads
 * the snapshot on launch and resume, so it needs no signal.
 * - Without AlarmKit authorization, and before iOS 26, the module still stores
 *   and returns everything, but registers nothing and fires nothing.
 * - Each unfired request is one AlarmKit alarm with `title` and `sound`, a stop
 *   button (`stopLabel`) and a custom secondary button (`actionLabel`) that
 *   opens the app. Its schedule is relative, weekly on one weekday, if
 *   `localDateTime` is under 6 days ahead and not skipped by daylight saving,
 *   because only that follows a time zone change. Otherwise it is fixed at
 *   `dueAt`. At AlarmKit's count limit, the latest alarm is evicted.
 * - Reconcile schedules what is missing or changed first. It then cancels the
 *   alarms of removed and expired requests, alerting or not. It leaves an
 *   active request's alarm alone. A request that is already due when added is
 *   scheduled at `now + restartDelayMs`. After an unreadable record it cancels
 *   nothing until `replaceRequests`.
 * - AlarmKit has no firing callback, so reconcile marks a request fired, even an
 *   expired one, if its `dueAt` passed while it was registered. The event's
 *   `occurredAt` is then `dueAt`.
 * - Both intents stop the alert and reconcile. If a request of the same
 *   `wakeId` is still active, they schedule one fixed restart alarm per
 *   `wakeId` at `now + restartDelayMs`, replacing the previous one. It is
 *   cancelled as soon as that `wakeId` has no active request.
 * - `priority`, `volumePercent`, `vibrates`, `callDelayMs`, `missTimeoutMs`,
 *   `body` and `unlockMessage` are unused.
 *
 * PLAIN STOP. The way out when JavaScript cannot show the alarm screen; see
 * `reportScreenReady` for when it is offered. It removes every request with the
 * current request's `wakeId` and records "stopped". Until that event is
 * acknowledged, `replaceRequests` drops requests with that `wakeId`.
 */
import { type TurboModule, TurboModuleRegistry } from "react-native";

/** A null field may reach native code as a missing key. */
export type NativeAlarmRequest = {
  /** Unique in the list. Arbitrary text, not a UUID. */
  id: string;
  /** Shared by the ring, follow-ups, check, deadline and backup of one wake. */
  wakeId: string;
  /**
   * - "ring": loops `sound`. Tapping its notification opens the alarm activity.
   * - "check": "Are you awake?". Like "ring", but tapping its notification, or
   *   the notification's one action (`actionLabel`), records "pressed" through
   *   a broadcast, opens nothing, marks the request expired, and removes the
   *   other requests with its `wakeId`.
   * - "deadline": no sound, notification or service. It only records "fired".
   */
  type: string;
  fireAt: number;
  /** `YYYY-MM-DDTHH:mm`. Overrides `fireAt`, to follow the wall clock. */
  localDateTime: string | null;
  /** Counted from `dueAt`. Always positive. */
  ringTimeoutMs: number;
  /** If still active this long after `dueAt`, record "timeout" once. It rings on. */
  missTimeoutMs: number | null;
  priority: number;
  /**
   * A bundled WAV file's name without extension: "beep", "square520", "siren",
   * "bells" or "chime". If it is unknown or unreadable, play "beep", and failing
   * that the system's alarm sound.
   */
  sound: string;
  /**
   * 1–100, as a share of the alarm stream's maximum, rounded up. Applied again
   * at least twice a second while the request is current.
   */
  volumePercent: number;
  vibrates: boolean;
  /** During a call, vibrate without sound until `dueAt + callDelayMs`. */
  callDelayMs: number;
  /** How soon the sound returns after a kill (Android) or a stop (AlarmKit). */
  restartDelayMs: number;
  /** See `reportScreenReady`. */
  screenTimeoutMs: number;
  title: string;
  body: string;
  actionLabel: string;
  stopLabel: string;
  unlockMessage: string;
};

export type NativeHeldRequest = {
  id: string;
  dueAt: number;
  /**
   * True if it is active, or unfired and the OS will fire it. Android: the last
   * `setAlarmClock` succeeded. iOS: `AlarmManager.alarms` contains its alarm.
   */
  isRegistered: boolean;
};

export type NativeAlarmEvent = {
  /** An integer that increases with each event and is never reused. */
  id: number;
  /**
   * - "fired": a request was marked fired, whether or not it became current.
   * - "timeout": an active "ring" or "check" passed its miss deadline, expired by
   *   time, or both (Android only).
   * - "pressed": see the "check" type (Android only).
   * - "stopped": the plain stop was used.
   */
  type: string;
  requestId: string;
  wakeId: string;
  occurredAt: number;
};

export type NativeAlarmCondition = {
  /**
   * Android always reports these five:
   * - "exactAlarms": `canScheduleExactAlarms()`; granted before API 31.
   * - "fullScreen": `canUseFullScreenIntent()`; granted before API 34.
   * - "channel": the importance of "wake_alarm" is at least high.
   * - "doNotDisturb": the current interruption filter lets alarms sound.
   * - "battery": not `isBackgroundRestricted()`; granted before API 28.
   * iOS reports "alarmKit" from iOS 26 on, and nothing before.
   */
  name: string;
  /** "granted", "denied" or, for "alarmKit" only, "notDetermined". */
  status: string;
};

export type NativeAlarmSnapshot = {
  /** Every stored request, expired ones included, in any order. */
  requests: NativeHeldRequest[];
  /** The last `state` given to `replaceRequests`, or "" if there is none. */
  state: string;
  /** The unacknowledged events, oldest first. */
  events: NativeAlarmEvent[];
  conditions: NativeAlarmCondition[];
};

export interface Spec extends TurboModule {
  /**
   * Replaces the whole list and the opaque `state` in one write, then
   * reconciles. A request whose `id` was already in the list keeps its marks
   * and takes every other new field: a lower `volumePercent` softens a sounding
   * request without restarting it. A removed request stops and loses its marks.
   *
   * If storing or registering fails, the new list still takes effect in memory,
   * so that the sound can always be stopped. A failed registration shows in
   * `isRegistered`; a failed write rejects with the code "STORAGE_FAILED".
   */
  replaceRequests(requests: NativeAlarmRequest[], state: string): Promise<void>;
  /** Reconciles, which also restores what a force stop cancelled, then reads. */
  getSnapshot(): Promise<NativeAlarmSnapshot>;
  /** Deletes the events whose `id` is at most `lastEventId`. */
  acknowledgeEvents(lastEventId: number): Promise<void>;
  /**
   * For a "notDetermined" condition, shows the system prompt and resolves once
   * it is answered. Otherwise opens the system screen that changes the
   * condition, or the app's settings if there is none, and resolves at once.
   */
  requestCondition(name: string): Promise<void>;
  /**
   * Called each time a root has rendered a working alarm screen. It hides the
   * plain stop and clears that feature's stored bookkeeping.
   *
   * Android: after the first unlock, the alarm activity covers its content with
   * `title` and a `stopLabel` button if this call has not come
   * `screenTimeoutMs` after the activity was created. It also stores a count of
   * creations since the last call. If two have gone unanswered, React Native is
   * crashing the process, so it shows the plain stop without loading it. The
   * count resets whenever no request is current. A fatal JavaScript error while
   * a request is current also shows the plain stop.
   *
   * iOS: the secondary intent stores the time, unless the phone is locked, one
   * is stored or this process has had this call. A stop intent that runs
   * `screenTimeoutMs` or more after that time is the plain stop. Reconcile
   * clears the time when no request is active.
   */
  reportScreenReady(): void;
  /**
   * Finishes the alarm activity, if there is one, without dismissing the lock
   * screen or opening the main activity. Does nothing on iOS.
   */
  closeAlarmScreen(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeWakeAlarm");
