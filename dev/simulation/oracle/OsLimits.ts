import type { Timestamp } from "../../../src/models/time";
import { RELATIVE_SCHEDULE_HORIZON_MS } from "../../alarms/alarmKitModel";
import { resolveDueAt } from "../../alarms/alarmRecord";
import type { SimulatedPhone } from "../phone/SimulatedPhone";
import type { Permission, SystemSettings } from "../phone/SystemSettings";
import type { SimulationContext } from "../SimulationContext";
import type { ObservedWake } from "./ObservedWake";

/** Every accepted reason for silence. The time changes and the stop intent apply only to iOS. */
export type OsLimit =
  | "phoneOff"
  | "forceStopped"
  | "permissionRevoked"
  | "clockChanged"
  | "timeZoneChanged"
  | "stopIntentSkipped"
  | "listEnded";

const ANDROID_SOUND_PERMISSIONS: Permission[] = [
  "exactAlarms",
  "battery",
  "doNotDisturb",
];
/** How many wakes the OS must hold after each run of the app. */
const GUARANTEED_WAKE_COUNT = { android: 30, alarmKit: 14, notifications: 7 };
/** A time zone change can move a wake past Suhoor and Fajr. */
const MAX_REORDERED_WAKE_COUNT = 2;

/** Decides from the injected faults, never from the app's state, whether the OS prevents a ring. */
export class OsLimits {
  /** The time changes since the app last ran. iOS runs no app code for them. */
  readonly timeChanges = new Set<OsLimit>();
  private readonly context: SimulationContext;
  private readonly phone: SimulatedPhone;
  private readonly settings: SystemSettings;
  private lastRun = { time: 0 as Timestamp, zone: "", usedAlarmKit: false };
  private readonly permissionsDeniedSinceRun = new Set<Permission>();
  private dueCountSinceRun = 0;
  /** Lasts until a run completes, because a launch that crashes restores nothing. */
  private isForceStopped = false;

  constructor(
    context: SimulationContext,
    phone: SimulatedPhone,
    settings: SystemSettings,
  ) {
    this.context = context;
    this.phone = phone;
    this.settings = settings;
  }

  get usesAlarmKit(): boolean {
    return this.lastRun.usedAlarmKit;
  }

  handleCompletedRun(): void {
    const { timeline, zones } = this.context;
    this.lastRun = {
      time: timeline.now,
      zone: zones.systemZone,
      usedAlarmKit:
        this.phone.platform === "alarmKit" &&
        !this.settings.deniedPermissions.has("alarmKit"),
    };
    this.dueCountSinceRun = 0;
    this.isForceStopped = false;
    this.timeChanges.clear();
    this.permissionsDeniedSinceRun.clear();
  }

  /** The limit that applies to every wake now. Call it after each event. */
  readPhoneLimit(): OsLimit | null {
    const { platform, runState } = this.phone;
    const { deniedPermissions } = this.settings;
    for (const name of deniedPermissions)
      this.permissionsDeniedSinceRun.add(name);
    this.isForceStopped ||= runState === "forceStopped";
    if (runState === "off") return "phoneOff";
    if (this.isForceStopped) return "forceStopped";
    let isRevoked = deniedPermissions.has("notifications");
    if (platform === "android")
      isRevoked = ANDROID_SOUND_PERMISSIONS.some((name) =>
        deniedPermissions.has(name),
      );
    // Revoking AlarmKit deletes the alarms, and granting it again runs no app code.
    else if (this.usesAlarmKit)
      isRevoked = this.permissionsDeniedSinceRun.has("alarmKit");
    return isRevoked ? "permissionRevoked" : null;
  }

  applyLimit(observed: ObservedWake, limit: OsLimit): void {
    if (observed.appliedLimit === null)
      this.context.recorder.countEvent(
        observed.hasRung ? "interruptedRings" : "preventedRings",
        limit,
      );
    observed.appliedLimit = limit;
    if (this.phone.platform !== "android") observed.alertLoss = limit;
  }

  handleDueWake(observed: ObservedWake): void {
    observed.isFirstSinceRun = ++this.dueCountSinceRun === 1;
    if (this.phone.platform === "android") {
      // Android must refill its list by itself, unless the OS prevents that.
      if (
        this.dueCountSinceRun > GUARANTEED_WAKE_COUNT.android &&
        this.readPhoneLimit()
      )
        observed.pendingLimit = "listEnded";
      return;
    }
    const guaranteedCount =
      GUARANTEED_WAKE_COUNT[this.usesAlarmKit ? "alarmKit" : "notifications"];
    if (this.dueCountSinceRun === guaranteedCount + 1)
      this.checkListEndNotice();

    const reorderedCount = this.timeChanges.has("timeZoneChanged")
      ? MAX_REORDERED_WAKE_COUNT
      : 0;
    if (this.dueCountSinceRun > guaranteedCount - reorderedCount)
      observed.pendingLimit = "listEnded";
    else if (observed.wake.dueAt < this.context.timeline.now)
      observed.pendingLimit = [...this.timeChanges].at(-1) ?? null;
    else if (this.isMovedByTimeZone(observed))
      observed.pendingLimit = "timeZoneChanged";
  }

  /** A fixed AlarmKit alarm keeps its instant, and every notification its local time. */
  private isMovedByTimeZone({ wake }: ObservedWake): boolean {
    if (!this.timeChanges.has("timeZoneChanged")) return false;
    if (!this.usesAlarmKit) return wake.localDateTime === null;
    const { time, zone } = this.lastRun;
    const registeredDueAt = this.context.zones.runInZone(zone, () =>
      resolveDueAt({ ...wake, fireAt: wake.dueAt }),
    );
    return (
      wake.localDateTime !== null &&
      registeredDueAt - time >= RELATIVE_SCHEDULE_HORIZON_MS
    );
  }

  private checkListEndNotice(): void {
    if (
      this.timeChanges.size > 0 ||
      this.permissionsDeniedSinceRun.has("notifications")
    )
      return;
    this.context.recorder.assertInvariant(
      "listEndIsAnnounced",
      this.phone.os.notifications.state
        .get()
        .shown.some(
          ({ id, fireAt }) => id === "openApp" && fireAt >= this.lastRun.time,
        ),
      "The registered wakes ended without the openApp notification",
    );
  }
}
