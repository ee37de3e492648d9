import type { PrayerSettings } from "../../models/prayer";

export const MAX_PRAYER_OFFSET_MIN = 30;
export const MAX_HIJRI_OFFSET_DAYS = 2;

export const DEFAULT_PRAYER_SETTINGS: PrayerSettings = {
  isEnabled: true,
  location: null,
  confirmedTimeZone: null,
  method: null,
  asrSchool: null,
  offsetsMin: { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
  isAlarmOn: { fajr: true, dhuhr: true, asr: true, maghrib: true, isha: true },
  isFajrWakeOn: false,
  hijriOffsetDays: 0,
  notFastingRanges: [],
  isChildFastingOn: false,
};
