import type { Language } from "./preferences";
import type { DateRange, Timestamp } from "./time";

export const PRAYER_NAMES = [
  "fajr",
  "dhuhr",
  "asr",
  "maghrib",
  "isha",
] as const;
export type PrayerName = (typeof PRAYER_NAMES)[number];

export const PRAYER_METHODS = [
  "ummAlQura",
  "emirates",
  "kuwait",
  "qatar",
  "oman",
  "egypt",
  "morocco",
  "turkey",
  "tehran",
  "karachi",
  "malaysia",
  "indonesia",
  "singapore",
  "muslimWorldLeague",
  "northAmerica",
  "moonsightingCommittee",
] as const;
export type PrayerMethod = (typeof PRAYER_METHODS)[number];

export const ASR_SCHOOLS = ["standard", "hanafi"] as const;
export type AsrSchool = (typeof ASR_SCHOOLS)[number];

export interface GeoPoint {
  latitude: number;
  longitude: number;
}

export interface City {
  name: Record<Language, string>;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** IANA identifier. */
  timeZone: string;
  point: GeoPoint;
}

export interface PrayerLocation {
  /** The chosen city, or the bundled city nearest to `devicePoint`. */
  city: City;
  /** The phone's position. Null when the user chose `city` from the list. */
  devicePoint: GeoPoint | null;
}

export interface PrayerSettings {
  /** False turns off prayers, adhkar and Ramadan altogether. */
  isEnabled: boolean;
  location: PrayerLocation | null;
  /** The phone's time zone when the user last set or confirmed `location`. */
  confirmedTimeZone: string | null;
  /** Null follows the country of `location`. */
  method: PrayerMethod | null;
  /** Null follows the country of `location`. */
  asrSchool: AsrSchool | null;
  offsetsMin: Record<PrayerName, number>;
  isAlarmOn: Record<PrayerName, boolean>;
  isFajrWakeOn: boolean;
  /** Added to the Hijri day: -1 makes Ramadan start one day later. */
  hijriOffsetDays: number;
  notFastingRanges: DateRange[];
  /** The opt-in to fasting of a user under 13. */
  isChildFastingOn: boolean;
}

export interface PrayerDay {
  times: Record<PrayerName | "sunrise", Timestamp>;
  /** True when the times are those of a latitude nearer to the equator. */
  isEstimated: boolean;
}

export interface HijriDate {
  year: number;
  /** 1 is Muharram and 9 is Ramadan. */
  month: number;
  day: number;
}
