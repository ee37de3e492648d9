import { HOUR_MS, MINUTE_MS } from "../../../src/domain/time/units";
import type { Timestamp } from "../../../src/models/time";
import type { Wake } from "../../../src/models/wake";
import type { OsLimit } from "./OsLimits";

// The product's times, restated so that a change to the engine's constants is detected.
const CHECK_DELAY_MS = 3 * MINUTE_MS;
export const COUNTDOWN_MS = MINUTE_MS;
const UNSOLVED_MISS_DELAY_MS = 5 * MINUTE_MS;
const BACKUP_DELAY_MS = 2 * MINUTE_MS;
const WAKE_DURATION_MS = HOUR_MS;

/**
 * What the rules require of one wake, given what the user did. An action is
 * acknowledged if the process survived it; otherwise either result is valid.
 */
export class ObservedWake {
  wake: Wake;
  isDue = false;
  /** It may ring, but need not. */
  isOptional = false;
  hasRung = false;
  hasCheckSounded = false;
  confirmation: "none" | "unacknowledged" | "acknowledged" = "none";
  /** False after a time change or an unacknowledged action. */
  isTimingExact = true;
  hasSeenTimeChange = false;
  solvedAt: Timestamp | null = null;
  checkAt: Timestamp | null = null;
  missedAt: Timestamp | null = null;
  backupAt = -Infinity;
  /** The end of an earlier occurrence, if a time change has made it due again. */
  previousExpiresAt = -Infinity;
  /** The latest time at which the next loud ring may start. */
  ringDeadline: Timestamp | null = null;
  /** The earliest time at which it may start. */
  silentUntil = -Infinity;
  /** An OS limit or another wake's ring was in effect at the last check. */
  isRingSuspended = false;
  challengeStepCount = 0;
  /** Why the OS cannot ring it until the app next runs. */
  pendingLimit: OsLimit | null = null;
  /** The limit that has silenced it, if any. */
  appliedLimit: OsLimit | null = null;
  /** Why iOS dropped an alert, which leaves only the rings registered in advance. */
  alertLoss: OsLimit | null = null;
  /** No other wake became due between the app's last run and this one. */
  isFirstSinceRun = true;
  /** The app has run since it became due. */
  hasAppRun = false;
  private missDeadline = Infinity;

  constructor(wake: Wake) {
    this.wake = wake;
  }

  get expiresAt(): Timestamp {
    return this.wake.dueAt + WAKE_DURATION_MS;
  }

  markDue(wake: Wake, now: Timestamp): void {
    this.wake = wake;
    this.isDue = true;
    this.checkAt = null;
    this.ringDeadline = now;
    this.missDeadline = wake.dueAt + UNSOLVED_MISS_DELAY_MS;
  }

  applyMissDeadline(now: Timestamp): void {
    const deadline = Math.min(this.missDeadline, this.expiresAt);
    if (this.confirmation === "none" && now >= deadline)
      this.missedAt ??= deadline;
  }

  recordTimeChange(): void {
    this.hasSeenTimeChange = true;
    this.isTimingExact = false;
    this.silentUntil = -Infinity;
  }

  recordEarlySolution(now: Timestamp, isAcknowledged: boolean): void {
    this.isTimingExact &&= isAcknowledged;
    this.checkAt = now + CHECK_DELAY_MS;
  }

  recordSolution(now: Timestamp, isAcknowledged: boolean): void {
    this.solvedAt = now;
    this.checkAt = null;
    this.challengeStepCount = 0;
    this.startCountdown(now, isAcknowledged);
  }

  recordAwakePress(now: Timestamp, isAcknowledged: boolean): void {
    this.checkAt = (this.solvedAt ?? now) + CHECK_DELAY_MS;
    this.hasCheckSounded = false;
    this.startCountdown(this.checkAt, isAcknowledged);
  }

  recordConfirmation(isAcknowledged: boolean): void {
    if (this.confirmation === "acknowledged") return;
    this.confirmation = isAcknowledged ? "acknowledged" : "unacknowledged";
    this.isTimingExact &&= isAcknowledged;
  }

  isCheckOpen(now: Timestamp): boolean {
    if (this.checkAt === null) return false;
    const limit = this.isDue ? this.expiresAt : this.wake.dueAt;
    return (
      now >= this.checkAt && now < Math.min(this.checkAt + COUNTDOWN_MS, limit)
    );
  }

  private startCountdown(startsAt: Timestamp, isAcknowledged: boolean): void {
    this.missDeadline = startsAt + COUNTDOWN_MS;
    this.backupAt = this.missDeadline + BACKUP_DELAY_MS;
    this.ringDeadline = this.backupAt;
    this.isTimingExact &&= isAcknowledged;
    if (isAcknowledged && !this.hasSeenTimeChange)
      this.silentUntil = this.backupAt;
  }
}
