import type { PlanWarning } from "../../models/plan";
import type { Interval } from "../../models/schedule";
import { findShortSleepMin } from "../schedule/sleepLimits";
import { containsInstant } from "../time/interval";
import { toLocalTime } from "../time/localTime";
import { MINUTE_MS } from "../time/units";
import type { DayOutline } from "./dayOutline";
import { findFastAt, type PlanContext } from "./planContext";

/** Long enough to digest Iftar and to pray Isha. */
const IFTAR_TO_WORKOUT_MS = 150 * MINUTE_MS;
const WORKOUT_TIME_STEP_MS = 15 * MINUTE_MS;

export function listWarnings(
  context: PlanContext,
  day: DayOutline,
  bounds: Interval,
): PlanWarning[] {
  const warnings: PlanWarning[] = [];
  const sleepMin = findShortSleepMin(day.work, day.next.work);
  if (sleepMin !== null) warnings.push({ kind: "shortSleep", sleepMin });

  for (const { workoutId, startsAt } of day.sessions) {
    const fast =
      containsInstant(bounds, startsAt) && findFastAt(context, startsAt);
    if (!fast) continue;
    const stepCount = Math.ceil(
      (fast.endsAt + IFTAR_TO_WORKOUT_MS) / WORKOUT_TIME_STEP_MS,
    );
    warnings.push({
      kind: "workoutWhileFasting",
      workoutId,
      suggestedStartTime: toLocalTime(stepCount * WORKOUT_TIME_STEP_MS),
    });
  }
  return warnings;
}
