import { DEFAULT_PRAYER_SETTINGS } from "../../../domain/prayer/defaults";
import type { PrayerSettings } from "../../../models/prayer";
import type { SettingsGroup } from "./settingsRepository";

export const PRAYER_SETTINGS: SettingsGroup<PrayerSettings> = {
  name: "prayer",
  defaults: DEFAULT_PRAYER_SETTINGS,
};
