import type { PrayerSettings } from "../../models/prayer";
import type { LocalDate } from "../../models/time";
import { calculateAge } from "../time/localDate";
import { getHijriDate } from "./hijri";

const RAMADAN_MONTH = 9;
const FASTING_BY_DEFAULT_AGE_YEARS = 13;

export const SUHOOR_BEFORE_FAJR_MIN = 45;

/** False on every date while prayer is turned off. */
export function isRamadanDate(
  settings: PrayerSettings,
  date: LocalDate,
): boolean {
  return (
    settings.isEnabled &&
    getHijriDate(date, settings.hijriOffsetDays)?.month === RAMADAN_MONTH
  );
}

/** A null `birthDate` (no profile) counts as an adult's. */
export function isFastingOptIn(
  birthDate: LocalDate | null,
  date: LocalDate,
): boolean {
  return (
    birthDate !== null &&
    calculateAge(birthDate, date) < FASTING_BY_DEFAULT_AGE_YEARS
  );
}

/** False with no location, because a fast needs the times of Fajr and Maghrib. */
export function isFastingDate(
  settings: PrayerSettings,
  birthDate: LocalDate | null,
  date: LocalDate,
): boolean {
  return (
    settings.location !== null &&
    isRamadanDate(settings, date) &&
    (settings.isChildFastingOn || !isFastingOptIn(birthDate, date)) &&
    !settings.notFastingRanges.some(
      ({ startDate, endDate }) => startDate <= date && date <= endDate,
    )
  );
}
