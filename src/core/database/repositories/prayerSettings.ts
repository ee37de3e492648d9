import type { PrayerSettings } from "../../../models/prayer";
import type { SettingsGroup } from "./settingsRepository";

export const PRAYER_SETTINGS: SettingsGroup<PrayerSettings> = {
  name: "prayer",
  defaults: {
    isEnabled: true,
    location: null,
    isAlarmOn: {
      fajr: true,
      dhuhr: true,
      asr: true,
      maghrib: true,
      isha: true,
    },
    isFajrWakeOn: false,
    hijriOffsetDays: 0,
    notFastingRanges: [],
  },
};
