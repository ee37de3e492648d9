import type { PlanInputs } from "../../models/plan";
import type { Interval } from "../../models/schedule";
import type { LocalDate, Timestamp } from "../../models/time";
import { addDaysToDate, toLocalDate } from "../time/localDate";
import { floorToMinute } from "../time/localTime";
import { HOUR_MS } from "../time/units";
import { createPlanContext, type PlanContext } from "./planContext";

/** A wake recorded earlier than this is an interruption of the sleep. */
export const MAX_EARLY_WAKE_MS = 6 * HOUR_MS;

export function getPlanBounds(context: PlanContext, date: LocalDate): Interval {
  return {
    startsAt: getPlanStart(context, date),
    endsAt: getPlanStart(context, addDaysToDate(date, 1)),
  };
}

export function findPlanDate(
  context: PlanContext,
  instant: Timestamp,
): LocalDate {
  let date = addDaysToDate(toLocalDate(instant), 1);
  while (getPlanStart(context, date) > instant) date = addDaysToDate(date, -1);
  return date;
}

/** Returns the date of the plan that contains `now`, without building it. */
export function findCurrentPlanDate(
  inputs: PlanInputs,
  now: Timestamp,
): LocalDate {
  return findPlanDate(createPlanContext(inputs), now);
}

function getPlanStart(
  { inputs, roster }: PlanContext,
  date: LocalDate,
): Timestamp {
  const { wakeAt } = roster.getWakingPeriod(date);
  const wokeAt = floorToMinute(
    inputs.adjustmentsByDate[date]?.wokeAt ?? wakeAt,
  );
  return wokeAt >= wakeAt - MAX_EARLY_WAKE_MS
    ? Math.min(wokeAt, wakeAt)
    : wakeAt;
}
