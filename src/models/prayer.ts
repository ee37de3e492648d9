import type { Language } from "./preferences";
import type { DateRange, LocalDate, Timestamp } from "./time";

export const PRAYER_NAMES = [
  "fajr",
  "dhuhr",
  "asr",
  "maghrib",
  "isha",
] as const;
export type PrayerName = (typeof PRAYER_NAMES)[number];

/** The prayers and sunrise, in the order of the day. */
export const PRAYER_TIME_NAMES = [
  "fajr",
  "sunrise",
  "dhuhr",
  "asr",
  "maghrib",
  "isha",
] as const;

export const PRAYER_METHODS = [
  "ummAlQura",
  "emirates",
  "kuwait",
  "qatar",
  "oman",
  "iraq",
  "jordan",
  "egypt",
  "libya",
  "tunisia",
  "algeria",
  "morocco",
  "turkey",
  "tehran",
  "kazakhstan",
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

export interface PrayerTime {
  name: PrayerName;
  /** The date of its `PrayerDay`. At high latitudes `time` can be after midnight. */
  date: LocalDate;
  time: Timestamp;
}

export interface RamadanStatus {
  /** An eve is the evening before the first fast, or after the last one. */
  phase: "upcoming" | "eve" | "ongoing" | "eidEve" | "eid";
  /** The current Ramadan, or the next one from the last Iftar on. */
  month: DateRange;
  /** The first date of `month` whose Iftar has not passed. */
  nextFastDate: LocalDate;
}

export const ADHKAR_OCCASIONS = ["waking", "beforeSleep"] as const;
export type AdhkarOccasion = (typeof ADHKAR_OCCASIONS)[number];

export interface HadithReference {
  collection: "bukhari" | "muslim" | "abuDawud" | "tirmidhi" | "ibnMajah";
  number: number;
}

export interface QuranPassage {
  surah: number;
  firstAyah: number;
  verses: string[];
}

export type Dhikr = {
  repeatCount: number;
  references: HadithReference[];
} & (
  | { kind: "supplication"; text: string; englishMeaning: string }
  | {
      kind: "quran";
      title: Record<Language, string>;
      instruction?: Record<Language, string>;
      passages: QuranPassage[];
    }
);
