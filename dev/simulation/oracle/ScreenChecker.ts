import type { AlarmState, AlarmStatus, Wake } from "../../../src/models/wake";
import type { SimulatedPhone } from "../phone/SimulatedPhone";
import { findNextRingTime, type Sound } from "../phone/sounds";
import type { SystemSettings } from "../phone/SystemSettings";
import type { Recorder } from "../Recorder";
import type { ObservedWake } from "./ObservedWake";

/** The invariants on what the open app shows. */
export class ScreenChecker {
  /** The latest wake that ended without a ring, until the user has been told. */
  unreportedWake: ObservedWake | null = null;
  private readonly recorder: Recorder;
  private readonly phone: SimulatedPhone;
  private readonly settings: SystemSettings;

  constructor(
    recorder: Recorder,
    phone: SimulatedPhone,
    settings: SystemSettings,
  ) {
    this.recorder = recorder;
    this.phone = phone;
    this.settings = settings;
  }

  checkScreen(sounds: Sound[], upcomingWakes: Wake[]): void {
    const { state, status } = this.phone.process ?? {};
    if (!state || !status) {
      this.recorder.reportViolation(
        "readyIsTrue",
        "The open app has no alarm status",
      );
      return;
    }
    for (const { wakeId, level } of sounds) {
      if (level !== "loud") continue;
      this.recorder.assertInvariant(
        "ringShowsChallenge",
        state.wakeStates.some(
          ({ wake, phase }) =>
            wake.id === wakeId && (phase === "math" || phase === "barcode"),
        ),
        `${wakeId} rings, but the open app has no challenge for it`,
      );
    }
    // The alarm screen covers Today.
    if (this.phone.getShownWake()) return;
    if (status.readiness === "ready" || status.readiness === "mayBeQuiet")
      this.checkReadiness(status, upcomingWakes[0]);
    this.checkPermissionWarnings(status);
    this.checkUnrungWakeNotice(state);
  }

  private checkReadiness(
    { readiness, registeredWakes }: AlarmStatus,
    expectedWake?: Wake,
  ): void {
    const { os, platform } = this.phone;
    // During a leave the next wake is beyond the horizon of the expected ones.
    const wake = expectedWake ?? registeredWakes[0];
    const canBeMuted =
      platform === "notifications" &&
      !os.notifications.state.get().allowsCriticalAlerts;
    this.recorder.assertInvariant(
      "readyIsTrue",
      wake !== undefined &&
        findNextRingTime(this.phone, wake.id) === wake.dueAt &&
        this.settings.deniedPermissions.size === 0 &&
        canBeMuted === (readiness === "mayBeQuiet"),
      `readiness is "${readiness}", but the OS will not ring ${wake?.id} as that implies`,
    );
  }

  private checkPermissionWarnings({
    readiness,
    conditions,
  }: AlarmStatus): void {
    for (const permission of this.settings.deniedPermissions) {
      this.recorder.assertInvariant(
        "deniedPermissionIsNamed",
        readiness === "blocked" &&
          conditions.some(
            ({ name, status }) => name === permission && status === "denied",
          ),
        `${permission} is denied, but readiness is "${readiness}" or the condition is not listed`,
      );
    }
  }

  private checkUnrungWakeNotice({ timedOutWake }: AlarmState): void {
    if (!this.unreportedWake) return;
    const { wake, pendingLimit, hasSeenTimeChange } = this.unreportedWake;
    this.unreportedWake = null;
    // The app knows no wake past the end of its list, and a time change moves `dueAt`.
    const minDueAt =
      pendingLimit === "listEnded" || hasSeenTimeChange
        ? -Infinity
        : wake.dueAt;
    this.recorder.assertInvariant(
      "unrungWakeIsReported",
      timedOutWake !== null && timedOutWake.wake.dueAt >= minDueAt,
      `${wake.id} never rang, and Today shows no notice of it or of a later wake`,
    );
  }
}
