import type {
  DayPlan,
  FoodItem,
  PlanInputs,
  PlanItem,
} from "../../models/plan";
import type { LocalDate, Timestamp } from "../../models/time";
import { containsInstant } from "../time/interval";
import { listDateAndNeighbors, listDates } from "../time/localDate";
import { memoizeByDate } from "../time/memoizeByDate";
import { getAdjustments } from "./adjustments";
import { buildDateMenu, type ServedFood } from "./dateMenu";
import { buildDayOutline } from "./dayOutline";
import { applyLateness } from "./lateness";
import { findCurrentPlanDate, getPlanBounds } from "./planBounds";
import { createPlanContext, listFastsAround } from "./planContext";
import { listAlarms } from "./plannedAlarms";
import { listPrayerItems } from "./prayerItems";
import { listRoutineItems } from "./routineItems";
import { listWarnings } from "./warnings";

export function buildDayPlan(inputs: PlanInputs, date: LocalDate): DayPlan {
  return createPlanBuilder(inputs)(date);
}

export function buildDayPlans(
  inputs: PlanInputs,
  startDate: LocalDate,
  dayCount: number,
): DayPlan[] {
  return listDates(startDate, dayCount).map(createPlanBuilder(inputs));
}

/**
 * Builds the previous plan, that of `date` and the next one. A date's Suhoor,
 * Iftar and workout can be in any of the three.
 */
export function buildPlanAndNeighbors(
  inputs: PlanInputs,
  date: LocalDate,
): DayPlan[] {
  return listDateAndNeighbors(date).map(createPlanBuilder(inputs));
}

/** Returns the plan that contains `now`; after midnight, that is often yesterday's. */
export function findCurrentPlan(inputs: PlanInputs, now: Timestamp): DayPlan {
  return buildDayPlan(inputs, findCurrentPlanDate(inputs, now));
}

function createPlanBuilder(inputs: PlanInputs): (date: LocalDate) => DayPlan {
  const context = createPlanContext(inputs);
  const getOutline = memoizeByDate((date) => buildDayOutline(context, date));
  const getMenu = memoizeByDate((date) =>
    buildDateMenu(context, getOutline(date)),
  );

  return (date) => {
    const day = getOutline(date);
    const bounds = getPlanBounds(context, date);
    const { foods: dateFoods, ...nutrition } = getMenu(date);
    const { foods, ...lateness } = applyLateness(
      context,
      day,
      dateFoods.filter((food) => !food.isTiedToFast),
    );
    const fastingFoods = listFastsAround(context, bounds)
      .filter(
        (fast) =>
          containsInstant(bounds, fast.suhoorAt) ||
          containsInstant(bounds, fast.endsAt),
      )
      .flatMap((fast) => getMenu(fast.date).foods)
      .filter(
        (food) => food.isTiedToFast && containsInstant(bounds, food.plannedAt),
      );
    const items = [
      ...listRoutineItems(inputs, day, bounds),
      ...[...foods, ...fastingFoods].map(toFoodItem),
      ...listPrayerItems(context, bounds),
    ];
    return {
      date,
      ...bounds,
      ...nutrition,
      ...lateness,
      items: overlayDoneItems(
        items,
        getAdjustments(inputs, date).doneItems,
      ).sort(compareItems),
      alarms: listAlarms(context, [day], bounds),
      work: day.work,
      sleep: day.sleep,
      isFasting: context.getFast(date) !== null,
      warnings: listWarnings(context, day, bounds),
    };
  };
}

/** Iftar sorts first among the items at Maghrib, so that Today counts down to it. */
function compareItems(first: PlanItem, second: PlanItem): number {
  return (
    first.plannedAt - second.plannedAt ||
    Number(second.type === "iftar") - Number(first.type === "iftar")
  );
}

function toFoodItem({
  id,
  type,
  slot,
  plannedAt,
  targetDate,
  shiftedMin,
  serving,
}: ServedFood): FoodItem {
  return {
    id,
    type,
    slot,
    plannedAt,
    targetDate,
    shiftedMin,
    serving,
    isDone: false,
  };
}

/** A snapshot replaces the item with its id, and stays when that item is no longer planned. */
function overlayDoneItems(
  items: PlanItem[],
  doneItems: PlanItem[],
): PlanItem[] {
  return [
    ...new Map(
      [...items, ...doneItems].map((item) => [item.id, item]),
    ).values(),
  ];
}
