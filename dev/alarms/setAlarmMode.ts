import type { AlarmMode } from "../../src/models/alarm";
import type { FakeServices } from "../createFakeServices";

/** Makes the simulated phone an Android, an iPhone with AlarmKit, or an older iPhone. */
export function setAlarmMode(
  { system, alarms }: Pick<FakeServices, "system" | "alarms">,
  mode: AlarmMode,
): void {
  system.state.update({ platform: mode === "android" ? "android" : "ios" });
  alarms.state.update({ hasAlarmKit: mode !== "notifications" });
}
