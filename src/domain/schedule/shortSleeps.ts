import type { LocalDate } from "../../models/time";
import { addDaysToDate, listDates } from "../time/localDate";
import { listDatesBesideOverrides } from "./conflicts";
import { ROTATION_DAY_COUNT } from "./defaults";
import type { Roster } from "./Roster";
import { findShortSleepMin } from "./sleepLimits";

/** The time for sleep between the shifts of `date` and the next date. */
export interface ShortSleep {
  date: LocalDate;
  sleepMin: number;
}

/** Covers the longest rotation from `startDate`, and every later override. */
export function listShortSleeps(
  roster: Roster,
  startDate: LocalDate,
): ShortSleep[] {
  const dates = new Set([
    ...listDates(startDate, ROTATION_DAY_COUNT.max),
    ...listDatesBesideOverrides(roster, startDate),
  ]);
  return [...dates].flatMap((date) => {
    const sleepMin = findShortSleepMin(
      roster.getWork(date),
      roster.getWork(addDaysToDate(date, 1)),
    );
    return sleepMin === null ? [] : [{ date, sleepMin }];
  });
}
