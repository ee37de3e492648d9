import type { Timestamp } from "../../models/time";
import { classifyBedtime, suggestBedtimes } from "../sleep/bedtime";
import { addDaysToDate, calculateAge, toLocalDate } from "../time/localDate";
import { toLocalTime } from "../time/localTime";
import { HOUR_MS, MINUTE_MS } from "../time/units";
import { moveAfterGaps } from "./fitMeals";
import { MEAL_TO_BED_MS } from "./mealRules";
import { listFastsAround, type PlanContext } from "./planContext";
import { listPreferredMeals } from "./preferredMeals";
import type { WakingDay } from "./wakingDay";
import { getWorkoutMealGap } from "./workoutSessions";

const BED_PREPARATION_MS = 15 * MINUTE_MS;
const PREFERRED_MIN_AWAKE_MS = 8 * HOUR_MS;
/** A sleep that ends between these times is a night's sleep, which should start after Isha. */
const NIGHT_SLEEP_WAKE_TIMES = { min: "00:30", max: "14:00" };

/**
 * Returns the earliest suggestion from `minBedAt` on. A later healthy one replaces
 * it when that keeps Isha, a delayed meal or Suhoor out of the sleep.
 */
export function chooseDefaultBedtime(
  context: PlanContext,
  day: WakingDay,
  minBedAt: Timestamp,
): Timestamp {
  const { wakeAt } = day.next;
  const ageYears = calculateAge(context.inputs.profile.birthDate, day.date);
  const isHealthy = (bedAt: Timestamp): boolean =>
    classifyBedtime(bedAt, wakeAt, ageYears) === "healthy";
  const bedtimes = suggestBedtimes(wakeAt)
    .map((suggestion) => suggestion.bedAt)
    .filter((bedAt) => bedAt >= minBedAt);
  const healthyBedtimes = bedtimes.filter(isHealthy);
  if (healthyBedtimes.length === 0)
    return bedtimes[0] ?? minBedAt + BED_PREPARATION_MS;

  const ishaAt = findIshaBeforeSleep(context, wakeAt) ?? -Infinity;
  const lastHealthyAt = Math.max(...healthyBedtimes);
  if (ishaAt >= lastHealthyAt) {
    const afterIshaAt = ishaAt + BED_PREPARATION_MS;
    return isHealthy(afterIshaAt) ? afterIshaAt : lastHealthyAt;
  }
  const reachableLimits = listSoftLowerBounds(context, day).filter(
    (limitAt) => limitAt <= lastHealthyAt,
  );
  const limitAt = Math.max(...reachableLimits);
  return Math.min(
    ...healthyBedtimes.filter((bedAt) => bedAt > ishaAt && bedAt >= limitAt),
  );
}

function findIshaBeforeSleep(
  context: PlanContext,
  wakeAt: Timestamp,
): Timestamp | undefined {
  const wakeTime = toLocalTime(wakeAt);
  const isNightSleep =
    wakeTime >= NIGHT_SLEEP_WAKE_TIMES.min &&
    wakeTime <= NIGHT_SLEEP_WAKE_TIMES.max;
  return isNightSleep
    ? context.getPrayerDay(addDaysToDate(toLocalDate(wakeAt), -1))?.times.isha
    : undefined;
}

/** Lists lower bounds of the bedtime. Each applies only if a healthy bedtime meets it. */
function listSoftLowerBounds(
  context: PlanContext,
  day: WakingDay,
): Timestamp[] {
  const span = { startsAt: day.wakeAt, endsAt: day.next.wakeAt };
  const workoutGaps = day.sessions.map(getWorkoutMealGap);
  const delayedMealLimits = listPreferredMeals(
    context.inputs.mealSettings,
    day,
    span.endsAt,
  )
    .filter((meal) => meal.slot !== "snack")
    .flatMap(({ preferredAt }) => {
      const delayedAt = moveAfterGaps(preferredAt, workoutGaps);
      return delayedAt > preferredAt ? [delayedAt + MEAL_TO_BED_MS] : [];
    });
  return [
    day.wakeAt + PREFERRED_MIN_AWAKE_MS,
    ...delayedMealLimits,
    ...listFastsAround(context, span).map(
      (fast) => fast.suhoorAt + BED_PREPARATION_MS,
    ),
  ];
}
