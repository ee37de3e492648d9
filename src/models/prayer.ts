import type { DateRange, Timestamp } from "./time";

export const PRAYER_NAMES = [
  "fajr",
  "dhuhr",
  "asr",
  "maghrib",
  "isha",
] as const;
export type PrayerName = (typeof PRAYER_NAMES)[number];

export interface GeoPoint {
  latitude: number;
  longitude: number;
}

export interface PrayerSettings {
  /** False turns off prayers, adhkar and Ramadan altogether. */
  isEnabled: boolean;
  location: GeoPoint | null;
  isAlarmOn: Record<PrayerName, boolean>;
  isFajrWakeOn: boolean;
  hijriOffsetDays: number;
  notFastingRanges: DateRange[];
}

export interface PrayerDay {
  times: Record<PrayerName | "sunrise", Timestamp>;
  isEstimated: boolean;
}
