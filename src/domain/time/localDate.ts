import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInYears } from "date-fns/differenceInYears";
import { formatISO } from "date-fns/formatISO";

import type {
  DateRange,
  LocalDate,
  Timestamp,
  Weekday,
} from "../../models/time";

/** Slices `date`, because parsing a date string is several times slower. */
export function createDate(date: LocalDate, minuteOfDay: number): Date {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return new Date(year, monthIndex, Number(date.slice(8)), 0, minuteOfDay);
}

/** Returns local noon of `date`, an hour that no daylight saving change skips. */
export function toNoonDate(date: LocalDate): Date {
  return createDate(date, 12 * 60);
}

export function toLocalDate(instant: Timestamp | Date): LocalDate {
  return formatISO(instant, { representation: "date" });
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toNoonDate(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return differenceInCalendarDays(toNoonDate(endDate), toNoonDate(startDate));
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDaysToDate(startDate, index),
  );
}

export function listRangeDates({ startDate, endDate }: DateRange): LocalDate[] {
  return listDates(startDate, countDaysBetween(startDate, endDate) + 1);
}

/** Returns the previous date, `date` and the next date. */
export function listDateAndNeighbors(date: LocalDate): LocalDate[] {
  return [addDaysToDate(date, -1), date, addDaysToDate(date, 1)];
}

export function containsDate(range: DateRange, date: LocalDate): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function getWeekday(date: LocalDate): Weekday {
  return toNoonDate(date).getDay() as Weekday;
}

export function calculateAge(birthDate: LocalDate, date: LocalDate): number {
  return differenceInYears(toNoonDate(date), toNoonDate(birthDate));
}
