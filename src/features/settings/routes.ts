import type { StackRoute } from "../../models/routes";
import { AboutAppScreen } from "./screens/AboutAppScreen";
import { LicenseListScreen } from "./screens/LicenseListScreen";
import { PolicyScreen } from "./screens/PolicyScreen";
import { ProfileEditorScreen } from "./screens/ProfileEditorScreen";
import { SettingsScreen } from "./screens/SettingsScreen";

export const SETTINGS_ROUTES: StackRoute[] = [
  { name: "Settings", getComponent: () => SettingsScreen },
  {
    name: "ProfileEditor",
    getComponent: () => ProfileEditorScreen,
    isModal: true,
  },
  { name: "About", getComponent: () => AboutAppScreen },
  { name: "Terms", getComponent: () => PolicyScreen },
  { name: "Privacy", getComponent: () => PolicyScreen },
  { name: "Licenses", getComponent: () => LicenseListScreen },
];
