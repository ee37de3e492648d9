import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /**
   * Sends WIDGET_UPDATE to the task handler of every "PlanWidgetSmall" and
   * "PlanWidgetWide" at `timestamp` (epoch milliseconds) or, if the device is
   * asleep then, when it next wakes. Replaces the previous request. Widgets are
   * also updated after a reboot, an app update, and a clock or time zone change.
   */
  scheduleRefresh(timestamp: number): void;
  cancelRefresh(): void;
}

/** Null on iOS, which has no widget. */
export default TurboModuleRegistry.get<Spec>("NativeWidgetRefresh");
