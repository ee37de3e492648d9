import { addMonths } from "date-fns/addMonths";
import { endOfMonth } from "date-fns/endOfMonth";
import { startOfMonth } from "date-fns/startOfMonth";

import type { DateRange, LocalDate } from "../../models/time";
import { toLocalDate, toNoonDate } from "./localDate";

/** Returns the month that is `monthOffset` months after the month of `date`. */
export function getMonthRange(date: LocalDate, monthOffset: number): DateRange {
  const dayInMonth = addMonths(toNoonDate(date), monthOffset);
  return {
    startDate: toLocalDate(startOfMonth(dayInMonth)),
    endDate: toLocalDate(endOfMonth(dayInMonth)),
  };
}
