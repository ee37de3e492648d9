import type { LocalDate, Timestamp } from "./time";

export interface Countdown {
  durationMin: number;
  /** The part of `durationMin` that was consumed before `runningSince`. */
  elapsedMs: number;
  /** Null unless started. It stays set after the countdown reaches zero. */
  runningSince: Timestamp | null;
}

export interface FocusTask extends Countdown {
  id: number;
  title: string;
  sortIndex: number;
  isUrgent: boolean;
  /** Exactly one task is `active`, unless all are `done`. */
  state: "inbox" | "active" | "done";
  /** The total over all of the task's countdowns, until the last pause. */
  focusedMs: number;
  doneDate: LocalDate | null;
}

export type TaskDraft = Pick<FocusTask, "title" | "isUrgent">;
