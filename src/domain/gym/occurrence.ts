import type { Workout } from "../../models/gym";
import type { GymItem, PlanInputs } from "../../models/plan";
import {
  type LocalDate,
  type LocalTime,
  type Timestamp,
  type Weekday,
  WEEKDAYS,
} from "../../models/time";
import { wrapIndex } from "../numbers";
import { buildPlanAndNeighbors } from "../plan/buildDayPlan";
import { type BusyInterval, listBusyIntervals } from "../plan/busyIntervals";
import { getWorkoutMealGap } from "../plan/workoutSessions";
import { containsInstant, hasOverlap } from "../time/interval";
import { addDaysToDate, getWeekday, toLocalDate } from "../time/localDate";

/** What the day plans hold for one workout on one date. */
export interface WorkoutOccurrence {
  /** The date of the plan that contains `item`: the previous date if it precedes the wake. */
  planDate: LocalDate;
  item: GymItem;
  mealAt: Timestamp | undefined;
  shakeAt: Timestamp | undefined;
  overlap: BusyInterval | undefined;
  /** A time after Iftar, if the workout falls within a fast. */
  suggestedStartTime: LocalTime | undefined;
}

/** Returns the first date from `startDate` on that falls on `weekday`. */
export function findDateOfWeekday(
  weekday: Weekday,
  startDate: LocalDate,
): LocalDate {
  return addDaysToDate(
    startDate,
    wrapIndex(weekday - getWeekday(startDate), WEEKDAYS.length),
  );
}

/** Returns the workout on `date`, or else the next one. `workouts` is ordered by weekday. */
export function findNextWorkout(
  workouts: readonly Workout[],
  date: LocalDate,
): Workout | undefined {
  return (
    workouts.find(({ weekday }) => weekday >= getWeekday(date)) ?? workouts[0]
  );
}

/** Returns null if no plan around `date` contains the workout. */
export function findWorkoutOccurrence(
  inputs: PlanInputs,
  workoutId: number,
  date: LocalDate,
): WorkoutOccurrence | null {
  const plans = buildPlanAndNeighbors(inputs, date);
  const items = plans.flatMap((plan) => plan.items);
  const gymItems = items
    .filter((item) => item.type === "gym")
    .filter((item) => item.workoutId === workoutId);
  // A done item is a snapshot: it stays on a neighbouring date after the workout moves.
  const item =
    gymItems.find(({ plannedAt }) => toLocalDate(plannedAt) === date) ??
    gymItems[0];
  const plan = plans.find((candidate) => candidate.items.includes(item));
  if (!plan) return null;

  const session = { workoutId, startsAt: item.plannedAt, endsAt: item.endsAt };
  const mealGap = getWorkoutMealGap(session);
  return {
    planDate: plan.date,
    item,
    mealAt: items.find(
      ({ type, plannedAt }) =>
        type === "preWorkout" && containsInstant(mealGap, plannedAt),
    )?.plannedAt,
    shakeAt: items.find(
      ({ id, plannedAt }) =>
        id === `shake-${workoutId}` && plannedAt > item.plannedAt,
    )?.plannedAt,
    overlap: plans
      .flatMap(listBusyIntervals)
      .find((interval) => hasOverlap(interval, session)),
    suggestedStartTime: plan.warnings
      .filter((warning) => warning.kind === "workoutWhileFasting")
      .find((warning) => warning.workoutId === workoutId)?.suggestedStartTime,
  };
}
