import type {
  InstantItem,
  IntervalItem,
  PlanInputs,
  PlanItem,
} from "../../models/plan";
import type { Interval } from "../../models/schedule";
import type { Timestamp } from "../../models/time";
import { isWeighInReminderOn } from "../nutrition/weighIn";
import { containsInstant, hasOverlap, listDatesAround } from "../time/interval";
import { calculateAge, getWeekday } from "../time/localDate";
import { toTimestamp } from "../time/localTime";
import { HOUR_MS, MINUTE_MS } from "../time/units";
import { getAdjustments, getArrivalTime } from "./adjustments";
import type { DayOutline } from "./dayOutline";
import { matchPlannedWake } from "./lateness";

const REST_MS = 30 * MINUTE_MS;

/** Lists the items other than food and prayers. */
export function listRoutineItems(
  inputs: PlanInputs,
  day: DayOutline,
  bounds: Interval,
): PlanItem[] {
  const { sleep } = day;
  const sleepInterval =
    sleep.bedAt < bounds.endsAt
      ? { startsAt: sleep.bedAt, endsAt: bounds.endsAt }
      : null;
  return [
    ...listWakeItems(inputs, day, bounds),
    ...listWeighInItems(inputs, day, bounds),
    ...listIntervalItems("work", "work", day.work),
    ...listIntervalItems("rest", "rest", findRest(inputs, day)),
    ...listIntervalItems("nap", "nap", day.nap),
    ...listIntervalItems("bed", sleep.type, sleepInterval),
    ...day.sessions
      .filter((session) => containsInstant(bounds, session.startsAt))
      .map(({ workoutId, startsAt, endsAt }): PlanItem => ({
        id: `gym-${workoutId}`,
        type: "gym",
        workoutId,
        plannedAt: startsAt,
        endsAt,
        isDone: false,
      })),
  ];
}

function listIntervalItems(
  id: string,
  type: IntervalItem["type"],
  interval: Interval | null,
): IntervalItem[] {
  return interval
    ? [
        {
          id,
          type,
          plannedAt: interval.startsAt,
          endsAt: interval.endsAt,
          isDone: false,
        },
      ]
    : [];
}

/** A recorded wake time marks its wake, and any earlier one, as done. */
function listWakeItems(
  inputs: PlanInputs,
  day: DayOutline,
  bounds: Interval,
): InstantItem[] {
  if (bounds.startsAt >= bounds.endsAt) return [];
  const { wokeAt } = getAdjustments(inputs, day.date);
  const recordedWakeAt = wokeAt === null ? null : matchPlannedWake(day, wokeAt);
  const items: InstantItem[] = [
    {
      id: "wake",
      type: "wake",
      plannedAt: bounds.startsAt,
      isDone: recordedWakeAt !== null,
    },
  ];
  if (day.nap) {
    const plannedAt = day.nap.endsAt;
    items.push({
      id: "wake-2",
      type: "wake",
      plannedAt,
      isDone: recordedWakeAt === plannedAt,
    });
  }
  return items;
}

function listWeighInItems(
  { mealSettings, profile }: PlanInputs,
  day: DayOutline,
  bounds: Interval,
): InstantItem[] {
  const { weighInWeekday, weighInTime } = mealSettings;
  const ageYears = calculateAge(profile.birthDate, day.date);
  if (!isWeighInReminderOn(mealSettings, ageYears)) return [];
  return (weighInTime ? listDatesAround(bounds) : [day.date])
    .filter((date) => getWeekday(date) === weighInWeekday)
    .map((date): Timestamp =>
      weighInTime ? toTimestamp(date, weighInTime) : bounds.startsAt,
    )
    .filter((plannedAt) => containsInstant(bounds, plannedAt))
    .map((plannedAt) => ({
      id: "weighIn",
      type: "weighIn",
      plannedAt,
      isDone: false,
    }));
}

/** Returns the rest on arriving home, unless a workout or sleep follows within the hour. */
function findRest(
  inputs: PlanInputs,
  { date, work, nap, sessions, sleep }: DayOutline,
): Interval | null {
  if (!work) return null;
  const startsAt = getArrivalTime(inputs, date, work);
  const nextHour = { startsAt, endsAt: startsAt + HOUR_MS + MINUTE_MS };
  const activities = [
    ...sessions,
    ...(nap ? [nap] : []),
    { startsAt: sleep.bedAt, endsAt: Infinity },
  ];
  return activities.some((activity) => hasOverlap(activity, nextHour))
    ? null
    : { startsAt, endsAt: startsAt + REST_MS };
}
