import { AppRegistry } from "react-native";

import type { AppServices } from "../core/platform/AppServices";
import { AlarmApp } from "./AlarmApp";
import { App } from "./App";
import { getAppStore } from "./getAppStore";

/** Registers the roots and background tasks under the names that native code starts. */
export function registerApp(services: AppServices): void {
  AppRegistry.registerComponent("Bukoor", () => () => (
    <App services={services} />
  ));
  AppRegistry.registerComponent("BukoorAlarm", () => () => (
    <AlarmApp services={services} />
  ));
  services.alarms.registerBackgroundTask(() => getAppStore(services));
  services.notifications.registerBackgroundTask(() => getAppStore(services));
}
