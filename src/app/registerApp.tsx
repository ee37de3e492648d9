import { AppRegistry } from "react-native";

import type { AppServices } from "../core/platform/AppServices";
import { App } from "./App";

/** Registers the roots and background tasks under the names that native code starts. */
export function registerApp(services: AppServices): void {
  AppRegistry.registerComponent("Bukoor", () => () => (
    <App services={services} />
  ));
}
