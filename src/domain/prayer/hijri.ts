// Importing moment-hijri sets moment's global locale to ar-sa. `iConvert` takes
// and returns plain numbers, so the locale does not affect it.
import { iConvert } from "moment-hijri";

import type { HijriDate } from "../../models/prayer";
import type { DateRange, LocalDate } from "../../models/time";
import { addDaysToDate, toLocalDate } from "../time/localDate";

export const RAMADAN_MONTH = 9;

/** The range of moment-hijri's Umm al-Qura table. */
const FIRST_SUPPORTED_DATE = "1937-03-14";
const LAST_SUPPORTED_DATE = "2077-11-16";
const LAST_SUPPORTED_HIJRI_YEAR = 1500;

/**
 * Returns the Umm al-Qura date of the daytime of `date`, plus `offsetDays`.
 * Null outside the calendar's range.
 */
export function getHijriDate(
  date: LocalDate,
  offsetDays: number,
): HijriDate | null {
  const shiftedDate = offsetDays === 0 ? date : addDaysToDate(date, offsetDays);
  if (shiftedDate < FIRST_SUPPORTED_DATE || shiftedDate > LAST_SUPPORTED_DATE)
    return null;
  const [year, month, day] = shiftedDate.split("-").map(Number);
  const { hy, hm, hd } = iConvert.toHijri(year, month - 1, day);
  return { year: hy, month: hm + 1, day: hd };
}

/** Returns the Ramadan that contains or follows `date`. Null outside the calendar's range. */
export function findRamadan(
  date: LocalDate,
  offsetDays: number,
): DateRange | null {
  const hijriDate = getHijriDate(date, offsetDays);
  if (!hijriDate) return null;
  const year = hijriDate.year + (hijriDate.month > RAMADAN_MONTH ? 1 : 0);
  if (year > LAST_SUPPORTED_HIJRI_YEAR) return null;
  return {
    startDate: addDaysToDate(getMonthStart(year, RAMADAN_MONTH), -offsetDays),
    endDate: addDaysToDate(
      getMonthStart(year, RAMADAN_MONTH + 1),
      -offsetDays - 1,
    ),
  };
}

function getMonthStart(hijriYear: number, hijriMonth: number): LocalDate {
  const { gy, gm, gd } = iConvert.toGregorian(hijriYear, hijriMonth - 1, 1);
  return toLocalDate(new Date(gy, gm, gd, 12));
}
