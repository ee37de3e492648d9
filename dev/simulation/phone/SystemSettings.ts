import { Emitter } from "../../../src/core/Emitter";
import type { AlarmConditionName } from "../../../src/models/alarm";
import type { SimulationContext } from "../SimulationContext";
import type { SimulatedPhone } from "./SimulatedPhone";

export type Permission = Exclude<AlarmConditionName, "registration">;

/** Changes that are made outside the app, which is therefore in the background. */
export class SystemSettings {
  /** Emits before the change takes effect. */
  readonly timeChanges = new Emitter<"clockChanged" | "timeZoneChanged">();
  readonly deniedPermissions = new Set<Permission>();
  private readonly context: SimulationContext;
  private readonly phone: SimulatedPhone;

  constructor(context: SimulationContext, phone: SimulatedPhone) {
    this.context = context;
    this.phone = phone;
  }

  listPermissions(): Permission[] {
    const conditions = this.phone.os.alarms.listConditions();
    return ["notifications", ...conditions.map(({ name }) => name)];
  }

  setPermission(name: Permission, status: "granted" | "denied"): void {
    const { alarms, notifications } = this.phone.os;
    this.phone.closeApp();
    if (status === "denied") this.deniedPermissions.add(name);
    else this.deniedPermissions.delete(name);
    if (name === "exactAlarms" && status === "denied") this.phone.killProcess();
    if (name === "notifications") notifications.state.update({ status });
    else
      this.context.zones.runInSystemZone(() =>
        alarms.setCondition(name, status),
      );
  }

  shiftClock(offsetMs: number): void {
    const { timeline, zones } = this.context;
    const { alarms, notifications } = this.phone.os;
    const previousTime = timeline.now;
    this.phone.closeApp();
    this.timeChanges.emit("clockChanged");
    timeline.shiftWallClock(offsetMs);
    notifications.handleClockChange();
    zones.runInSystemZone(() => alarms.handleTimeChange(previousTime));
  }

  changeTimeZone(zone: string, leavesRuntimeStale: boolean): void {
    const { timeline, zones } = this.context;
    const { os, platform, process } = this.phone;
    const previousZone = zones.systemZone;
    this.phone.closeApp();
    this.timeChanges.emit("timeZoneChanged");
    zones.changeSystemZone(zone, leavesRuntimeStale && process !== null);
    zones.runInSystemZone(() => {
      os.alarms.handleTimeChange(timeline.now);
      if (platform === "android") return;
      os.notifications.keepLocalTimes((time) =>
        zones.runInZone(previousZone, () => new Date(time).getTimezoneOffset()),
      );
    });
  }
}
