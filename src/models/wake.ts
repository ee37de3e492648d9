import type { AlarmCondition, AlarmMode } from "./alarm";
import type { AlarmSound } from "./notification";
import type { PlannedAlarm } from "./plan";
import type { LocalDate, Timestamp } from "./time";

export const MATH_LEVELS = [1, 2, 3] as const;
export type MathLevel = (typeof MATH_LEVELS)[number];

export interface AlarmSettings {
  sound: AlarmSound;
  volumePercent: number;
  mathLevel: MathLevel;
  isBarcodeOn: boolean;
}

/** An alarm that the user adds outside the plan. There is at most one of each kind. */
export interface ExtraAlarm {
  kind: "sleepNow" | "test";
  ringAt: Timestamp;
}

export type WakeKind = PlannedAlarm["kind"] | ExtraAlarm["kind"];

/** One occurrence of a loud alarm. */
export interface Wake {
  id: string;
  kind: WakeKind;
  planDate: LocalDate | null;
  dueAt: Timestamp;
  /** `YYYY-MM-DDTHH:mm` if it follows the wall clock; null for an instant. */
  localDateTime: string | null;
  workStartsAt: Timestamp | null;
}

export type WakePhase =
  | "math"
  | "barcode"
  | "countdown"
  | "awaitingCheck"
  | "check"
  | "awaitingBackup"
  | "ended";

/** `stopped` is the plain stop; `timedOut` is the 60-minute limit. */
export type WakeOutcome = "confirmed" | "stopped" | "timedOut";

interface WakeMilestones {
  /** Null if the OS never rang it. */
  rangAt: Timestamp | null;
  /** When the challenge was last completed. The check and the backup count from here. */
  solvedAt: Timestamp | null;
  /** The first deadline that passed. A missed wake can still be confirmed. */
  missedAt: Timestamp | null;
  endedAt: Timestamp | null;
  /** Null while the wake is in progress. */
  outcome: WakeOutcome | null;
}

export interface WakeState extends WakeMilestones {
  wake: Wake;
  phase: WakePhase;
  phaseStartedAt: Timestamp;
  /** True from "I'm already up" until the wake is due. */
  isEarly: boolean;
  /** When the latest backup started, or the ring restarted after the clock was set back. */
  backupStartedAt: Timestamp | null;
  backupCount: number;
  wrongAnswerCount: number;
  /** The problems still to solve in place of a barcode. */
  fallbackProblemCount: number;
}

export type WakeAction =
  | { type: "tick" | "rang" }
  | { type: "correctAnswer" | "wrongAnswer" | "barcodeSkipped" }
  | { type: "awakePressed" | "checkPressed" | "stopPressed" }
  | { type: "barcodeScanned"; code: string };

export type WakeEvent = WakeAction & { occurredAt: Timestamp };

/** `upEarly` and `cancelled` apply to a wake that is not due yet. */
export type AlarmAction =
  | WakeAction
  | { type: "upEarly" }
  | { type: "cancelled" }
  | { type: "noticeDismissed" }
  | { type: "reset" };

export type AlarmInput = AlarmAction & {
  wakeId: string;
  occurredAt: Timestamp;
};

/**
 * Everything that ringing and stopping need. It is stored with the native
 * list, not in SQLite, so that it outlives an unreadable database.
 */
export interface AlarmState {
  /** In time order. */
  upcomingWakes: Wake[];
  /** Wakes in progress, and ended ones that are not in the database yet. */
  wakeStates: WakeState[];
  /** Recent wakes that must not ring again if the clock is set back. */
  finishedWakeIds: string[];
  /** As last read. `isBarcodeOn` is false without premium. */
  settings: AlarmSettings;
  lastBarcode: string | null;
  /** The latest wake that timed out, until the user dismisses its notice. */
  timedOutWake: WakeState | null;
  /** A work alarm to offer cancelling, after a Sleep Now alarm was confirmed. */
  redundantWakeId: string | null;
}

/** A row of the wake history. */
export interface WakeRecord extends WakeMilestones {
  wakeId: string;
  kind: WakeKind;
  /** The local date of `dueAt`. */
  date: LocalDate;
  dueAt: Timestamp;
}

export interface AlarmStatus {
  mode: AlarmMode;
  /** `blocked` if a condition fails, even with no alarm set. */
  readiness: "ready" | "mayBeQuiet" | "blocked" | "noAlarm";
  /** Every condition of this phone, the failing ones first. */
  conditions: AlarmCondition[];
  /** The coming wakes that the OS holds, at the times that it will ring them. */
  registeredWakes: Wake[];
}
