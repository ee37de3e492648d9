import type { PrayerSettings } from "../../models/prayer";
import type { DateRange, LocalDate, Timestamp } from "../../models/time";
import { addDaysToDate, calculateAge, containsDate } from "../time/localDate";
import { MINUTE_MS } from "../time/units";
import { getHijriDate, RAMADAN_MONTH } from "./hijri";

const FASTING_BY_DEFAULT_AGE_YEARS = 13;

const SUHOOR_BEFORE_FAJR_MS = 45 * MINUTE_MS;

export function getSuhoorTime(fajrAt: Timestamp): Timestamp {
  return fajrAt - SUHOOR_BEFORE_FAJR_MS;
}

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
    !settings.notFastingRanges.some((range) => containsDate(range, date))
  );
}

/** Returns `notFastingRanges` with every date of `range` set to `isFasting`. */
export function setFasting(
  notFastingRanges: DateRange[],
  range: DateRange,
  isFasting: boolean,
): DateRange[] {
  const dateBefore = addDaysToDate(range.startDate, -1);
  const dateAfter = addDaysToDate(range.endDate, 1);
  const otherRanges = notFastingRanges
    .flatMap(({ startDate, endDate }) => [
      { startDate, endDate: endDate < dateBefore ? endDate : dateBefore },
      { startDate: startDate > dateAfter ? startDate : dateAfter, endDate },
    ])
    .filter(({ startDate, endDate }) => startDate <= endDate);
  return isFasting ? otherRanges : [...otherRanges, range];
}
