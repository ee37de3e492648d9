import type { Interval } from "../../models/schedule";
import { listDatesAround } from "../time/interval";
import { getWeekday } from "../time/localDate";
import { toTimestamp } from "../time/localTime";
import { MINUTE_MS } from "../time/units";
import type { PlanContext } from "./planContext";

export interface WorkoutSession extends Interval {
  workoutId: number;
}

const PRE_WORKOUT_LEAD_MS = 90 * MINUTE_MS;
const MEAL_AFTER_WORKOUT_MS = 45 * MINUTE_MS;

/** Lists the sessions of the dates around `interval`; some fall outside it. */
export function listSessionsAround(
  context: PlanContext,
  interval: Interval,
): WorkoutSession[] {
  return listDatesAround(interval).flatMap((date) => {
    const weekday = getWeekday(date);
    return context.inputs.workouts
      .filter((workout) => workout.weekday === weekday)
      .map(({ id, startTime, fastingStartTime, durationMin }) => {
        const startsAt = toTimestamp(
          date,
          fastingStartTime && context.getFast(date)
            ? fastingStartTime
            : startTime,
        );
        return {
          workoutId: id,
          startsAt,
          endsAt: startsAt + durationMin * MINUTE_MS,
        };
      });
  });
}

/** From the pre-workout meal to the earliest main meal after the workout. */
export function getWorkoutMealGap(session: WorkoutSession): Interval {
  return {
    startsAt: session.startsAt - PRE_WORKOUT_LEAD_MS,
    endsAt: session.endsAt + MEAL_AFTER_WORKOUT_MS,
  };
}
