import type { Interval } from "../../models/schedule";
import type { LocalDate, Timestamp } from "../../models/time";
import {
  addDaysToDate,
  countDaysBetween,
  listDates,
  toLocalDate,
} from "./localDate";

export function containsInstant(
  interval: Interval,
  instant: Timestamp,
): boolean {
  return interval.startsAt <= instant && instant < interval.endsAt;
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

/**
 * Lists the dates that `interval` touches and one more on each side, because a
 * date's events, such as Isha and Suhoor, can cross midnight.
 */
export function listDatesAround(interval: Interval): LocalDate[] {
  const startDate = addDaysToDate(toLocalDate(interval.startsAt), -1);
  const endDate = toLocalDate(interval.endsAt);
  return listDates(startDate, countDaysBetween(startDate, endDate) + 2);
}
