import type { StackRoute } from "../../models/routes";
import { PrayerScreen } from "./screens/PrayerScreen";
import { PrayerSettingsScreen } from "./screens/PrayerSettingsScreen";
import { RamadanScreen } from "./screens/RamadanScreen";

export const PRAYER_ROUTES: StackRoute[] = [
  { name: "Prayer", getComponent: () => PrayerScreen },
  { name: "PrayerSettings", getComponent: () => PrayerSettingsScreen },
  { name: "Ramadan", getComponent: () => RamadanScreen },
];
