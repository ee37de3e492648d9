import type { Interval, WakingPeriod } from "../../models/schedule";
import type { LocalDate } from "../../models/time";
import { getSleepAfterShift, NAP_MS } from "../schedule/sleepLimits";
import { isAfterMidnightShift } from "../schedule/workHours";
import { listDateAndNeighbors } from "../time/localDate";
import { HOUR_MS } from "../time/units";
import type { PlanContext } from "./planContext";
import { listSessionsAround, type WorkoutSession } from "./workoutSessions";

/** The fixed parts of a plan, around which its bedtime and meals are placed. */
export interface WakingDay extends WakingPeriod {
  previous: WakingPeriod;
  next: WakingPeriod;
  /** A sleep inside the plan, which does not start a new one. */
  nap: Interval | null;
  /** True for the days into and out of night shifts. */
  isTransition: boolean;
  sessions: WorkoutSession[];
}

const MIN_RECOVERY_TO_NEXT_WAKE_MS = 12 * HOUR_MS;

export function resolveWakingDay(
  context: PlanContext,
  date: LocalDate,
): WakingDay {
  const [previous, period, next] = listDateAndNeighbors(date).map(
    context.roster.getWakingPeriod,
  );
  const recoveryNap = findRecoveryNap(period, next);
  const preShiftNap =
    period.alarmAt > period.wakeAt
      ? { startsAt: period.alarmAt - NAP_MS, endsAt: period.alarmAt }
      : null;
  const entersNights = worksNight(period)
    ? !worksNight(previous) && !worksAfterMidnight(period)
    : worksAfterMidnight(next);
  const leavesNights = worksNight(period)
    ? recoveryNap !== null
    : worksNight(previous) && !findRecoveryNap(previous, period);
  return {
    ...period,
    previous,
    next,
    nap: recoveryNap ?? preShiftNap,
    isTransition: entersNights || leavesNights,
    sessions: listSessionsAround(context, {
      startsAt: period.wakeAt,
      endsAt: next.wakeAt,
    }),
  };
}

export function worksNight({ work }: WakingPeriod): boolean {
  return work !== null && work.isNight;
}

export function worksAfterMidnight({ work }: WakingPeriod): boolean {
  return work !== null && isAfterMidnightShift(work.shift);
}

/**
 * A last night shift that starts after midnight also ends on its own date, so its
 * plan holds both the short sleep after it and the normal night.
 */
function findRecoveryNap(
  period: WakingPeriod,
  next: WakingPeriod,
): Interval | null {
  if (!period.work || !worksAfterMidnight(period) || worksAfterMidnight(next))
    return null;
  const sleep = getSleepAfterShift(period.work);
  return next.wakeAt - sleep.endsAt >= MIN_RECOVERY_TO_NEXT_WAKE_MS
    ? sleep
    : null;
}
