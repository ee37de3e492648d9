import type { Database } from "../../../src/core/database/Database";
import type { Timestamp } from "../../../src/models/time";
import type { Wake } from "../../../src/models/wake";
import type { SimulatedPhone } from "../phone/SimulatedPhone";
import { findNextSoundChange, listSounds, type Sound } from "../phone/sounds";
import type { SystemSettings } from "../phone/SystemSettings";
import type { SimulationContext } from "../SimulationContext";
import { type ExpectedWake, ExpectedWakes } from "./ExpectedWakes";
import { HistoryChecker } from "./HistoryChecker";
import { ObservedWake } from "./ObservedWake";
import { type OsLimit, OsLimits } from "./OsLimits";
import { ScreenChecker } from "./ScreenChecker";
import { SoundChecker } from "./SoundChecker";

/** Follows each wake from the schedule to its end, and runs the checkers after every event. */
export class Oracle {
  /** The wakes that are due, unconfirmed and within their 60 minutes. */
  readonly activeWakes = new Set<ObservedWake>();
  sounds: Sound[] = [];
  private readonly context: SimulationContext;
  private readonly phone: SimulatedPhone;
  private readonly settings: SystemSettings;
  private readonly expected: ExpectedWakes;
  private readonly limits: OsLimits;
  private readonly soundChecker: SoundChecker;
  private readonly screenChecker: ScreenChecker;
  private readonly historyChecker: HistoryChecker;
  private readonly observedById = new Map<string, ObservedWake>();
  private hasRunCompleted = false;

  constructor(
    context: SimulationContext,
    phone: SimulatedPhone,
    settings: SystemSettings,
    database: Database,
  ) {
    this.context = context;
    this.phone = phone;
    this.settings = settings;
    this.expected = new ExpectedWakes(context, database);
    this.limits = new OsLimits(context, phone, settings);
    this.soundChecker = new SoundChecker(context, phone, this.limits);
    this.screenChecker = new ScreenChecker(context.recorder, phone, settings);
    this.historyChecker = new HistoryChecker(context, database);
    phone.completedRuns.subscribe(() => (this.hasRunCompleted = true));
    phone.commits.subscribe((tables) => {
      if ([...tables].some((table) => table !== "wake_records"))
        this.expected.handleEdit();
    });
    phone.buddyAlerts.subscribe((wakeId) => this.checkBuddyAlert(wakeId));
    settings.timeChanges.subscribe((cause) => this.prepareForTimeChange(cause));
  }

  listUpcomingWakes(): Wake[] {
    return this.expected.upcoming.filter(({ id }) => {
      const observed = this.observedById.get(id);
      return (
        !observed ||
        (observed.confirmation === "none" &&
          !observed.hasRung &&
          !this.activeWakes.has(observed))
      );
    });
  }

  findObservedWake(wakeId: string | null): ObservedWake | undefined {
    return wakeId === null ? undefined : this.observedById.get(wakeId);
  }

  getObservedWake(wake: Wake): ObservedWake {
    const observed = this.observedById.get(wake.id) ?? new ObservedWake(wake);
    this.observedById.set(wake.id, observed);
    return observed;
  }

  /** Returns when to call it again if no event comes first. */
  checkInvariants(): Timestamp {
    const { now } = this.context.timeline;
    for (const wake of this.expected.takeDueWakes()) this.startWake(wake);
    for (const observed of this.activeWakes) {
      observed.applyMissDeadline(now);
      if (observed.confirmation === "acknowledged" || now >= observed.expiresAt)
        this.endWake(observed);
    }
    this.historyChecker.trackWritability(
      !this.phone.os.sqlite.failsWrites,
      this.hasRunCompleted,
    );
    if (this.hasRunCompleted || this.phone.isAppReady)
      this.handleCompletedRun();

    this.sounds = listSounds(this.phone, now);
    for (const sound of this.sounds)
      this.soundChecker.checkSoundIsAllowed(
        sound,
        this.findObservedWake(sound.wakeId),
      );
    // The app's timer may share its instant with the event of the OS.
    if (this.phone.isAppReady && !this.context.timeline.hasDueTimer())
      this.screenChecker.checkScreen(this.sounds, this.listUpcomingWakes());
    return Math.min(
      this.expected.nextChangeAt,
      ...this.checkActiveWakes(),
      findNextSoundChange(this.phone, now),
    );
  }

  checkWholeHistory(): void {
    this.historyChecker.checkWholeHistory(this.observedById);
  }

  private checkActiveWakes(): Timestamp[] {
    const phoneLimit = this.limits.readPhoneLimit();
    const activeWakes = [...this.activeWakes];
    const rings = this.sounds.filter(
      ({ wakeId, level }) =>
        level !== "chime" && activeWakes.some(({ wake }) => wake.id === wakeId),
    );
    const isChimeBlocked =
      this.phone.platform !== "android" &&
      this.settings.deniedPermissions.has("notifications");
    return activeWakes.map((observed) => {
      if (observed.isOptional || observed.confirmation !== "none")
        return observed.expiresAt;
      const deadline = this.soundChecker.checkRequiredRing(
        observed,
        rings,
        phoneLimit,
      );
      this.soundChecker.checkChime(
        observed,
        this.sounds.length > 0 || isChimeBlocked,
      );
      return Math.min(deadline, observed.expiresAt);
    });
  }

  private checkBuddyAlert(wakeId: string): void {
    const observed = this.observedById.get(wakeId);
    if (!observed?.isTimingExact || observed.isOptional) return;
    observed.applyMissDeadline(this.context.timeline.now);
    if (observed.missedAt === null)
      this.context.recorder.reportViolation(
        "noFalseMiss",
        `The buddy was alerted for ${wakeId}, which is not missed`,
      );
  }

  private startWake(wake: ExpectedWake): void {
    const { recorder, timeline } = this.context;
    const previous = this.observedById.get(wake.id);
    if (previous?.isDue) {
      // A time change has made it due again.
      const isOngoing = this.activeWakes.has(previous) && !previous.isOptional;
      if (previous.confirmation === "acknowledged" || isOngoing) return;
      this.activeWakes.delete(previous);
      this.historyChecker.uncheckedWakes.delete(previous);
      this.observedById.delete(wake.id);
    }
    const observed = this.getObservedWake(wake);
    observed.isOptional =
      wake.isOptional ||
      (previous?.isDue === true &&
        (previous.hasRung ||
          previous.isOptional ||
          previous.confirmation === "unacknowledged"));
    if (previous?.isDue)
      observed.previousExpiresAt = Math.max(
        previous.expiresAt,
        previous.previousExpiresAt,
      );
    observed.markDue(wake, timeline.now);
    if (previous?.isDue || wake.dueAt < timeline.now)
      observed.recordTimeChange();
    if (observed.confirmation !== "acknowledged")
      this.limits.handleDueWake(observed);
    this.activeWakes.add(observed);
    recorder.countEvent("wakes", wake.kind);
    recorder.trace?.(`due: ${wake.id}`);
    if (observed.isOptional) recorder.countEvent("totals", "optionalWakes");
    if (this.activeWakes.size > 1)
      recorder.countEvent("totals", "overlappingWakes");
  }

  private endWake(observed: ObservedWake): void {
    this.activeWakes.delete(observed);
    const isRecurrence =
      this.screenChecker.unreportedWake?.wake.id === observed.wake.id;
    if (isRecurrence && observed.confirmation !== "none")
      this.screenChecker.unreportedWake = null;
    if (observed.isOptional) return;
    // The app cannot log a wake that it never had the chance to register.
    if (observed.pendingLimit !== "listEnded")
      this.historyChecker.uncheckedWakes.add(observed);
    if (observed.hasRung || observed.confirmation !== "none") return;
    this.screenChecker.unreportedWake = observed;
    if (observed.appliedLimit === null && observed.hasSeenTimeChange)
      this.context.recorder.countEvent("preventedRings", "wholeHourSkipped");
  }

  private handleCompletedRun(): void {
    this.hasRunCompleted = false;
    this.expected.handleCompletedRun();
    this.limits.handleCompletedRun();
    for (const observed of this.activeWakes) {
      // The app does not start a wake that was not in its list when it became due.
      observed.isOptional ||= observed.pendingLimit === "listEnded";
      observed.pendingLimit = null;
      observed.hasAppRun = true;
    }
    const { historyChecker, screenChecker } = this;
    for (const observed of historyChecker.uncheckedWakes)
      if (this.isTimeoutUndone(observed))
        historyChecker.uncheckedWakes.delete(observed);
    if (
      screenChecker.unreportedWake &&
      this.isTimeoutUndone(screenChecker.unreportedWake)
    )
      screenChecker.unreportedWake = null;
    historyChecker.checkEndedWakes();
  }

  /** A time change has put the end of its 60 minutes in the future again. */
  private isTimeoutUndone({
    wake,
    confirmation,
    expiresAt,
  }: ObservedWake): boolean {
    return (
      confirmation === "none" &&
      (this.context.timeline.now < expiresAt ||
        this.expected.upcoming.some(({ id }) => id === wake.id))
    );
  }

  private prepareForTimeChange(cause: OsLimit): void {
    this.expected.prepareForTimeChange();
    this.limits.timeChanges.add(cause);
    for (const observed of this.historyChecker.uncheckedWakes)
      observed.recordTimeChange();
    for (const { id } of this.expected.upcoming)
      this.observedById.get(id)?.recordTimeChange();
    for (const observed of this.activeWakes) {
      observed.recordTimeChange();
      observed.isRingSuspended = true;
      if (this.phone.platform === "android") {
        // A wake that the OS has prevented so far still follows the wall clock.
        observed.isOptional ||=
          cause === "timeZoneChanged" &&
          !observed.hasRung &&
          observed.appliedLimit !== null;
        continue;
      }
      observed.pendingLimit ??= cause;
      // iOS reports no delivery, so the app will place the wake by the new time.
      if (!observed.hasAppRun) {
        this.limits.applyLimit(observed, cause);
        observed.isOptional = true;
      }
    }
  }
}
