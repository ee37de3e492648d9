import { MINUTE_MS, SECOND_MS } from "../../../src/domain/time/units";
import type { Timestamp } from "../../../src/models/time";
import {
  APP_READY_DELAY_MS,
  type SimulatedPhone,
} from "../phone/SimulatedPhone";
import { findNextRingTime, type Sound } from "../phone/sounds";
import type { SimulationContext } from "../SimulationContext";
import { COUNTDOWN_MS, type ObservedWake } from "./ObservedWake";
import type { OsLimit, OsLimits } from "./OsLimits";

/** Covers the start of a process. */
const TOLERANCE_MS = 5 * SECOND_MS;
/** How soon a killed or stopped ring must return. */
const RESTART_TIMEOUT_MS = MINUTE_MS;

/** The invariants on what the phone sounds. */
export class SoundChecker {
  private readonly context: SimulationContext;
  private readonly phone: SimulatedPhone;
  private readonly limits: OsLimits;
  private readonly extraRingWakeIds = new Set<string | null>();

  constructor(
    context: SimulationContext,
    phone: SimulatedPhone,
    limits: OsLimits,
  ) {
    this.context = context;
    this.phone = phone;
    this.limits = limits;
  }

  /**
   * Checks an unconfirmed wake within its 60 minutes. `rings` are the loud and
   * soft sounds of all such wakes. Returns when to check again.
   */
  checkRequiredRing(
    observed: ObservedWake,
    rings: Sound[],
    phoneLimit: OsLimit | null,
  ): Timestamp {
    const { recorder, timeline } = this.context;
    const { now } = timeline;
    const { id } = observed.wake;
    const invariant = observed.hasRung ? "ringReturnsOnTime" : "dueWakeRings";
    if (rings.some(({ wakeId, level }) => wakeId === id && level === "loud")) {
      if (observed.ringDeadline !== null)
        recorder.countEvent("invariants", invariant);
      observed.hasRung = true;
      observed.ringDeadline = null;
      return Infinity;
    }

    const hasBackup = findNextRingTime(this.phone, id) < observed.expiresAt;
    // iOS holds follow-ups only for the next wakes.
    const lacksFollowUps =
      !hasBackup && !observed.isFirstSinceRun && !observed.hasAppRun;
    const limit =
      phoneLimit ??
      observed.pendingLimit ??
      (lacksFollowUps ? observed.alertLoss : null);
    if (limit) this.limits.applyLimit(observed, limit);
    // One sound at a time: the deadline restarts when the other wake's ring ends.
    if (limit || rings.some(({ wakeId }) => wakeId !== id)) {
      observed.isRingSuspended = true;
      return Infinity;
    }

    const deadline = this.updateRingDeadline(observed);
    if (deadline >= observed.expiresAt) return Infinity;
    if (observed.hasRung)
      recorder.assertInvariant(
        "backupIsRegistered",
        hasBackup,
        `${id} is silent and unconfirmed, and the OS holds no further ring`,
      );
    if (now >= deadline)
      recorder.reportViolation(
        invariant,
        `${id} is still silent at its deadline`,
      );
    return deadline;
  }

  /** `isSatisfied` if anything sounds, since a ring takes precedence, or if iOS blocks the notification. */
  checkChime(observed: ObservedWake, isSatisfied: boolean): void {
    const { recorder, timeline } = this.context;
    const { checkAt, wake } = observed;
    if (checkAt === null || timeline.now < checkAt || !observed.isTimingExact)
      return;
    if (timeline.now < checkAt + COUNTDOWN_MS) {
      observed.hasCheckSounded ||= isSatisfied;
      return;
    }
    observed.checkAt = null;
    const hasProcessDied =
      this.phone.lastDeathAt >= checkAt - APP_READY_DELAY_MS;
    if (observed.appliedLimit === null && !hasProcessDied)
      recorder.assertInvariant(
        "checkSounds",
        observed.hasCheckSounded,
        `The check of ${wake.id} made no sound`,
      );
  }

  checkSoundIsAllowed(sound: Sound, observed: ObservedWake | undefined): void {
    const { recorder, timeline } = this.context;
    const description = `A ${sound.level} ${sound.source} sound of ${sound.wakeId}`;
    recorder.assertInvariant(
      "noRingAfterConfirmation",
      observed?.confirmation !== "acknowledged",
      `${description} plays after its confirmation`,
    );
    if (sound.level !== "loud") return;

    const isPlanned =
      observed !== undefined &&
      observed.isDue &&
      timeline.now <
        Math.max(observed.expiresAt, observed.previousExpiresAt) + TOLERANCE_MS;
    const extraRingCause = isPlanned
      ? null
      : this.findExtraRingCause(sound, observed);
    if (extraRingCause && !this.extraRingWakeIds.has(sound.wakeId)) {
      this.extraRingWakeIds.add(sound.wakeId);
      recorder.countEvent("extraRings", extraRingCause);
    }
    recorder.assertInvariant(
      "noUnplannedRing",
      isPlanned || extraRingCause !== null,
      `${description} plays outside its 60 minutes`,
    );
    if (observed && timeline.now < observed.silentUntil)
      recorder.reportViolation(
        "solvingStopsRing",
        `${description} plays between the solution and the backup`,
      );
  }

  private updateRingDeadline(observed: ObservedWake): Timestamp {
    const { now } = this.context.timeline;
    const { platform, isAppReady, lastDeathAt } = this.phone;
    const isChainGap =
      platform !== "android" && !this.limits.usesAlarmKit && observed.hasRung;
    const awaitsBackup = observed.ringDeadline === observed.silentUntil;
    // Follow-ups and a chain's later notifications are minutes apart, so only their existence is checked.
    const hasNoDeadline =
      !isAppReady &&
      !awaitsBackup &&
      (isChainGap || observed.alertLoss !== null);
    if (
      observed.ringDeadline === null ||
      observed.isRingSuspended ||
      hasNoDeadline
    )
      observed.ringDeadline = Math.max(
        observed.backupAt,
        now + RESTART_TIMEOUT_MS,
      );
    observed.isRingSuspended = false;
    const restartAt = lastDeathAt + RESTART_TIMEOUT_MS;
    return Math.max(observed.ringDeadline, restartAt) + TOLERANCE_MS;
  }

  /** Only running app code can cancel or move what iOS holds. */
  private findExtraRingCause(
    sound: Sound,
    observed: ObservedWake | undefined,
  ): string | null {
    if (
      this.phone.platform === "android" ||
      this.phone.isAppReady ||
      sound.source === "app"
    )
      return null;
    if (observed?.isDue && sound.source === "native")
      return "alertUnansweredAtLimit";
    return this.limits.timeChanges.has("timeZoneChanged")
      ? "timeZoneChanged"
      : null;
  }
}
