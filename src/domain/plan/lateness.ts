import type { DayAdjustments, DroppedMeal, Lateness } from "../../models/plan";
import type { Timestamp } from "../../models/time";
import { sumBy } from "../numbers";
import { MINUTE_MS } from "../time/units";
import { getAdjustments } from "./adjustments";
import type { ServedFood } from "./dateMenu";
import type { DayOutline } from "./dayOutline";
import { moveAfterGaps } from "./fitMeals";
import { MEAL_SPACING_MS, MEAL_TO_BED_MS } from "./mealRules";
import { getMealWindow } from "./mealWindow";
import { findFastAt, type PlanContext } from "./planContext";

interface ShiftedMeals {
  foods: ServedFood[];
  droppedMeals: DroppedMeal[];
  latenessEntries: Lateness[];
}

const MIN_LATE_WAKE_MIN = 15;

/** Shifts the meals that are not done, and drops those that then break a spacing limit. */
export function applyLateness(
  context: PlanContext,
  day: DayOutline,
  foods: ServedFood[],
): ShiftedMeals {
  const adjustments = getAdjustments(context.inputs, day.date);
  const lateWake = findLateWake(day, adjustments);
  const reportedMin = sumBy(
    adjustments.latenessEntries,
    (entry) => entry.durationMin,
  );
  const window = getMealWindow(context, day);
  const doneMeals = adjustments.doneItems.filter(
    (item) => item.type === "meal",
  );
  const mealTimes = doneMeals.map((meal) => meal.plannedAt);
  const droppedMeals: DroppedMeal[] = [];

  const findDropReason = (
    plannedAt: Timestamp,
  ): DroppedMeal["reason"] | null => {
    if (plannedAt > day.sleep.bedAt - MEAL_TO_BED_MS) return "nearBedtime";
    if (findFastAt(context, plannedAt)) return "fasting";
    const isNearMeal =
      plannedAt > window.latestAt ||
      mealTimes.some(
        (mealAt) => Math.abs(plannedAt - mealAt) < MEAL_SPACING_MS,
      );
    return isNearMeal ? "nearMeal" : null;
  };

  const keptFoods = foods.flatMap((food) => {
    if (food.type !== "meal" || doneMeals.some((meal) => meal.id === food.id))
      return [food];
    const lateWakeMin =
      lateWake && food.plannedAt >= lateWake.plannedAt
        ? lateWake.durationMin
        : 0;
    const plannedAt = moveAfterGaps(
      delayMeal(food, reportedMin + lateWakeMin),
      window.gaps,
    );
    const reason =
      reportedMin + lateWakeMin > 0 ? findDropReason(plannedAt) : null;
    if (reason) {
      droppedMeals.push({
        id: food.id,
        slot: food.slot,
        reason,
        kcal: food.serving.kcal,
      });
      return [];
    }
    mealTimes.push(plannedAt);
    return [
      {
        ...food,
        plannedAt,
        shiftedMin: (plannedAt - food.plannedAt) / MINUTE_MS,
      },
    ];
  });

  const hasChanges =
    droppedMeals.length > 0 || keptFoods.some((food) => food.shiftedMin > 0);
  const lateWakeEntries: Lateness[] =
    lateWake && hasChanges
      ? [
          {
            id: "lateWake",
            reason: "lateWake",
            durationMin: lateWake.durationMin,
          },
        ]
      : [];
  return {
    foods: keptFoods,
    droppedMeals,
    latenessEntries: [...lateWakeEntries, ...adjustments.latenessEntries],
  };
}

/** Returns the planned wake, in the morning or after the nap, that `wokeAt` records. */
export function matchPlannedWake(
  { wakeAt, nap }: DayOutline,
  wokeAt: Timestamp,
): Timestamp {
  return nap && wokeAt > (wakeAt + nap.endsAt) / 2 ? nap.endsAt : wakeAt;
}

function findLateWake(
  day: DayOutline,
  { wokeAt, isLateWakeIgnored }: DayAdjustments,
): { plannedAt: Timestamp; durationMin: number } | null {
  if (wokeAt === null || isLateWakeIgnored) return null;
  const plannedAt = matchPlannedWake(day, wokeAt);
  const durationMin = Math.floor((wokeAt - plannedAt) / MINUTE_MS);
  return durationMin >= MIN_LATE_WAKE_MIN ? { plannedAt, durationMin } : null;
}

/** A delay from `preferredAt` to `plannedAt`, such as a workout causes, counts toward `latenessMin`. */
function delayMeal(
  { plannedAt, preferredAt = plannedAt }: ServedFood,
  latenessMin: number,
): Timestamp {
  return Math.max(
    plannedAt,
    Math.min(plannedAt, preferredAt) + latenessMin * MINUTE_MS,
  );
}
