import type { WakingPeriod } from "../../models/schedule";
import type { Timestamp } from "../../models/time";
import { addDaysToDate, toLocalDate } from "../time/localDate";
import { hasDayOffAlarm, hasWorkDays } from "./daysOff";
import type { Roster } from "./Roster";

/**
 * Lists the first `periodCount` periods whose alarm rings at or after `from`, however long
 * a leave is. There are fewer only when the pattern itself never rings.
 */
export function listRingingPeriods(
  roster: Roster,
  from: Timestamp,
  periodCount: number,
): WakingPeriod[] {
  const { schedule, overrides } = roster.inputs;
  const isRinging = (period: WakingPeriod): boolean =>
    period.isAlarmOn && period.alarmAt >= from;
  if (!hasWorkDays(schedule) && !hasDayOffAlarm(schedule)) {
    const overrideDates = overrides.map((override) => override.date).sort();
    return overrideDates
      .map((date) => roster.getWakingPeriod(date))
      .filter(isRinging)
      .slice(0, periodCount);
  }

  const periods: WakingPeriod[] = [];
  for (
    let date = addDaysToDate(toLocalDate(from), -1);
    periods.length < periodCount;
    date = addDaysToDate(date, 1)
  ) {
    const period = roster.getWakingPeriod(date);
    if (isRinging(period)) periods.push(period);
  }
  return periods;
}
