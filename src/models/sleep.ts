import type { LocalDate, Timestamp } from "./time";

export const SLEEP_SOURCES = ["sleepNow", "manual", "alarm"] as const;
export type SleepSource = (typeof SLEEP_SOURCES)[number];

export interface SleepInterval {
  bedAt: Timestamp;
  wakeAt: Timestamp;
}

export interface SleepLog extends SleepInterval {
  id: number;
  /** The date that the sleep counts toward, in the time zone of the wake. */
  wakeDate: LocalDate;
  source: SleepSource;
  /** An implausibly long log counts only after the user has confirmed it. */
  needsReview: boolean;
}

/** A log that Sleep Now has opened and no wake has closed yet. */
export interface OpenSleep {
  bedAt: Timestamp;
}

export interface SleepSuggestion extends SleepInterval {
  wakeId: string;
}

/** A log in the editor. It has no `id` until it is stored. */
export interface SleepDraft extends SleepInterval {
  id?: number;
  source: SleepSource;
}
