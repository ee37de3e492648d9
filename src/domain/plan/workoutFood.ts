import type { Timestamp } from "../../models/time";
import { containsInstant } from "../time/interval";
import { MINUTE_MS } from "../time/units";
import type { DayOutline } from "./dayOutline";
import { type Fast, findFastAt, type PlanContext } from "./planContext";
import type { TimedFood } from "./timedFood";
import {
  getWorkoutMealGap,
  listSessionsAround,
  type WorkoutSession,
} from "./workoutSessions";

const SHAKE_DELAY_MS = 15 * MINUTE_MS;
const MAX_SHAKE_DELAY_MS = 30 * MINUTE_MS;

export function listPreWorkoutMeals(
  context: PlanContext,
  day: DayOutline,
  share: number,
): TimedFood[] {
  return day.sessions.flatMap((session): TimedFood[] => {
    const plannedAt = delayUntilAwake(day, getWorkoutMealGap(session).startsAt);
    const isBeforeWorkout =
      plannedAt < session.startsAt && session.startsAt < day.sleep.bedAt;
    if (!isBeforeWorkout || !canEatAt(context, day, plannedAt)) return [];
    return [
      {
        id: `preWorkout-${session.workoutId}`,
        type: "preWorkout",
        slot: "preWorkout",
        plannedAt,
        share,
      },
    ];
  });
}

/** Omits the shakes that fall in a fast; `listIftarShakes` has those. */
export function listShakes(context: PlanContext, day: DayOutline): TimedFood[] {
  const span = { startsAt: day.wakeAt, endsAt: day.next.wakeAt };
  return day.sessions.flatMap((session) => {
    const dueAt = session.endsAt + SHAKE_DELAY_MS;
    const deadlineAt = session.endsAt + MAX_SHAKE_DELAY_MS;
    const plannedAt = delayUntilAwake(day, dueAt);
    const isInTime =
      containsInstant(span, deadlineAt) && plannedAt <= deadlineAt;
    return isInTime &&
      !findFastAt(context, dueAt) &&
      canEatAt(context, day, plannedAt)
      ? [createShake(session, plannedAt)]
      : [];
  });
}

export function listIftarShakes(context: PlanContext, fast: Fast): TimedFood[] {
  return listSessionsAround(context, fast)
    .filter((session) => containsInstant(fast, session.endsAt + SHAKE_DELAY_MS))
    .map((session) => ({
      ...createShake(session, fast.endsAt),
      isTiedToFast: true,
    }));
}

function createShake(
  { workoutId }: WorkoutSession,
  plannedAt: Timestamp,
): TimedFood {
  return {
    id: `shake-${workoutId}`,
    type: "shake",
    slot: "shake",
    plannedAt,
    share: null,
  };
}

function delayUntilAwake(
  { wakeAt, nap }: DayOutline,
  instant: Timestamp,
): Timestamp {
  return nap && containsInstant(nap, instant)
    ? nap.endsAt
    : Math.max(instant, wakeAt);
}

function canEatAt(
  context: PlanContext,
  day: DayOutline,
  instant: Timestamp,
): boolean {
  return (
    instant < day.sleep.bedAt &&
    !day.sessions.some((session) => containsInstant(session, instant)) &&
    !findFastAt(context, instant)
  );
}
