// Importing moment-hijri sets moment's global locale to ar-sa. `iConvert` takes
// and returns plain numbers, so the locale does not affect it.
import { iConvert } from "moment-hijri";

import type { HijriDate } from "../../models/prayer";
import type { LocalDate } from "../../models/time";
import { addDaysToDate } from "../time/localDate";

/** The range of moment-hijri's Umm al-Qura table. */
const FIRST_SUPPORTED_DATE = "1937-03-14";
const LAST_SUPPORTED_DATE = "2077-11-16";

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
