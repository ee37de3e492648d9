import type { PrayerSettings, RamadanStatus } from "../../models/prayer";
import type { LocalDate, Timestamp } from "../../models/time";
import { addDaysToDate, listDates, toLocalDate } from "../time/localDate";
import { toLocalTime } from "../time/localTime";
import { findRamadan } from "./hijri";
import { calculatePrayerDay } from "./prayerTimes";
import { getSuhoorTime, isFastingDate, isRamadanDate } from "./ramadan";

/** Early enough for a user who works or sleeps through the evening. */
const ANNOUNCEMENT_TIME = "15:00";
const MAX_HIJRI_MONTH_DAYS = 30;

export interface RamadanDay {
  date: LocalDate;
  suhoorAt: Timestamp;
  fajrAt: Timestamp;
  iftarAt: Timestamp;
  isFasting: boolean;
}

/** Null when prayer is turned off, or outside the calendar's range. */
export function getRamadanStatus(
  settings: PrayerSettings,
  now: Timestamp,
): RamadanStatus | null {
  if (!settings.isEnabled) return null;
  const today = toLocalDate(now);
  const tomorrow = addDaysToDate(today, 1);
  const maghribAt =
    calculatePrayerDay(settings, today)?.times.maghrib ?? Infinity;
  const date = now > maghribAt ? tomorrow : today;
  const month = findRamadan(date, settings.hijriOffsetDays);
  if (!month) return null;

  if (today >= month.startDate)
    return { phase: "ongoing", month, nextFastDate: date };
  let phase: RamadanStatus["phase"] = "upcoming";
  if (isRamadanDate(settings, today)) phase = "eidEve";
  else if (isRamadanDate(settings, addDaysToDate(today, -1))) phase = "eid";
  else if (
    tomorrow === month.startDate &&
    toLocalTime(now) >= ANNOUNCEMENT_TIME
  )
    phase = "eve";
  return { phase, month, nextFastDate: month.startDate };
}

/** Returns the days from `startDate` to the end of its Ramadan. */
export function listRamadanDays(
  settings: PrayerSettings,
  birthDate: LocalDate | null,
  startDate: LocalDate,
): RamadanDay[] {
  return listDates(startDate, MAX_HIJRI_MONTH_DAYS).flatMap(
    (date) => getRamadanDay(settings, birthDate, date) ?? [],
  );
}

/** Null outside Ramadan, and when there are no prayer times. */
export function getRamadanDay(
  settings: PrayerSettings,
  birthDate: LocalDate | null,
  date: LocalDate,
): RamadanDay | null {
  const times = calculatePrayerDay(settings, date)?.times;
  if (!times || !isRamadanDate(settings, date)) return null;
  return {
    date,
    suhoorAt: getSuhoorTime(times.fajr),
    fajrAt: times.fajr,
    iftarAt: times.maghrib,
    isFasting: isFastingDate(settings, birthDate, date),
  };
}
