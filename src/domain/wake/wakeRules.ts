import type { Timestamp } from "../../models/time";
import type { AlarmSettings, Wake, WakeKind } from "../../models/wake";
import { HOUR_MS, MINUTE_MS } from "../time/units";

/** The time allowed for "I'm awake", and for "Are you awake?". */
export const CONFIRMATION_TIMEOUT_MS = MINUTE_MS;
export const CHECK_DELAY_MS = 3 * MINUTE_MS;
export const BACKUP_DELAY_MS = 2 * MINUTE_MS;
export const MISS_TIMEOUT_MS = 5 * MINUTE_MS;
export const BARCODE_TIMEOUT_MS = 2 * MINUTE_MS;
export const FALLBACK_PROBLEM_COUNT = 3;
export const MIN_VOLUME_PERCENT = 50;
export const MAX_VOLUME_PERCENT = 100;

const RING_TIMEOUT_MS = HOUR_MS;
const EARLY_WINDOW_MS = 2 * HOUR_MS;

export const DEFAULT_ALARM_SETTINGS: AlarmSettings = {
  sound: "beep",
  volumePercent: MAX_VOLUME_PERCENT,
  mathLevel: 1,
  isBarcodeOn: false,
};

interface KindRules {
  /** Of two overlapping alarms, the higher one sounds first. */
  priority: number;
  /** The barcode, both confirmations and the backup follow the math. */
  needsConfirmation: boolean;
  alertsBuddy: boolean;
  closesSleepLog: boolean;
  /** Its real time moves the day's plan. */
  startsPlan: boolean;
}

const MAIN_WAKE_RULES: KindRules = {
  priority: 4,
  needsConfirmation: true,
  alertsBuddy: true,
  closesSleepLog: true,
  startsPlan: true,
};

/** For alarms after which people go back to sleep. */
const INTERRUPTION_RULES: KindRules = {
  ...MAIN_WAKE_RULES,
  closesSleepLog: false,
  startsPlan: false,
};

export const RULES_BY_KIND: Record<WakeKind, KindRules> = {
  work: MAIN_WAKE_RULES,
  dayOff: MAIN_WAKE_RULES,
  sleepNow: { ...MAIN_WAKE_RULES, startsPlan: false },
  suhoor: {
    ...INTERRUPTION_RULES,
    priority: 3,
    needsConfirmation: false,
    alertsBuddy: false,
  },
  fajr: { ...INTERRUPTION_RULES, priority: 2 },
  test: { ...INTERRUPTION_RULES, priority: 1, alertsBuddy: false },
};

/** When everything about `wake` ends, confirmed or not. */
export function getWakeExpiry(wake: Wake): Timestamp {
  return wake.dueAt + RING_TIMEOUT_MS;
}

/** The wakes to which "I'm already up" applies at `now`. */
export function listImminentWakes(wakes: Wake[], now: Timestamp): Wake[] {
  return wakes.filter(
    ({ kind, dueAt }) =>
      kind !== "test" && dueAt > now && dueAt - now <= EARLY_WINDOW_MS,
  );
}
