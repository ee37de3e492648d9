import type { FoodSlot, Serving } from "../../models/nutrition";
import type { PlanInputs } from "../../models/plan";
import type { ReminderEvent, ReminderKind } from "../../models/reminder";
import type { Interval } from "../../models/schedule";
import type { OpenSleep } from "../../models/sleep";
import type { LocalDate, Timestamp } from "../../models/time";
import { getAdjustments } from "../plan/adjustments";
import { buildDayOutline, type DayOutline } from "../plan/dayOutline";
import { applyLateness } from "../plan/lateness";
import { findPlanDate, getPlanBounds } from "../plan/planBounds";
import { createPlanContext, type PlanContext } from "../plan/planContext";
import { listAlarms } from "../plan/plannedAlarms";
import { listPrayerItems } from "../plan/prayerItems";
import { listRoutineItems } from "../plan/routineItems";
import { scheduleFood } from "../plan/scheduleFood";
import { containsInstant } from "../time/interval";
import {
  addDaysToDate,
  listDateAndNeighbors,
  listDates,
} from "../time/localDate";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/units";

/** Five prayers a day fill the larger OS limit, 64, within this. */
const HORIZON_DAY_COUNT = 13;

/** About four days. Outside Ramadan, no further day is planned once there are as many. */
const SUFFICIENT_EVENT_COUNT = 20;

const WIND_DOWN_MS = 30 * MINUTE_MS;

/** Reminders name no dish, and lateness does not depend on the serving. */
const EMPTY_SERVING: Serving = {
  portions: [],
  restaurantDishName: null,
  kcal: 0,
  proteinG: 0,
};

const KIND_BY_SLOT = {
  breakfast: "meal",
  lunch: "meal",
  snack: "meal",
  dinner: "meal",
  preWorkout: "workout",
  shake: "workout",
  suhoor: "fasting",
  iftar: "fasting",
} as const satisfies Record<FoodSlot, ReminderKind>;

const SLEEP_WITHOUT_ALARM_MS = 10 * HOUR_MS;

interface EventQuery {
  from: Timestamp;
  disabledKinds: readonly ReminderKind[];
  /** The time of the stored Sleep Now alarm, which may belong to an earlier sleep. */
  sleepNowAlarmAt: Timestamp | null;
}

/** Lists the plan's events that get a reminder, prayers first. Chooses no dishes. */
export function listPlanEvents(
  inputs: PlanInputs,
  { from, disabledKinds, sleepNowAlarmAt }: EventQuery,
): ReminderEvent[] {
  const context = createPlanContext(inputs);
  const horizon = {
    startsAt: from,
    endsAt: from + HORIZON_DAY_COUNT * DAY_MS,
  };
  const isRequested = ({ kind, fireAt }: ReminderEvent): boolean =>
    containsInstant(horizon, fireAt) && !disabledKinds.includes(kind);

  const dayEvents: ReminderEvent[] = [];
  const sleeps = inputs.openSleep
    ? [resolveOpenSleep(context, inputs.openSleep, sleepNowAlarmAt)]
    : [];
  // A night worker's plan can hold the food of the previous or the next date's fast.
  const firstDate = findPlanDate(context, from);
  for (const date of listDates(
    addDaysToDate(firstDate, -1),
    HORIZON_DAY_COUNT + 3,
  )) {
    const isNeeded =
      (date >= firstDate && dayEvents.length < SUFFICIENT_EVENT_COUNT) ||
      isNearFast(context, date);
    if (!isNeeded) continue;
    const day = buildDayOutline(context, date);
    const routine = listRoutineEvents(context, day);
    sleeps.push(...routine.sleeps);
    dayEvents.push(
      ...[...listFoodEvents(context, day), ...routine.events].filter(
        isRequested,
      ),
    );
  }

  const loudAlarmIds = listAlarms(context, [], horizon).map(({ id }) => id);
  return [
    ...listPrayerEvents(context, horizon).filter(isRequested),
    ...dayEvents,
  ].filter(
    (event) =>
      !loudAlarmIds.includes(event.key) &&
      (event.kind === "prayer" ||
        !sleeps.some((sleep) => containsInstant(sleep, event.fireAt))),
  );
}

function isNearFast(context: PlanContext, date: LocalDate): boolean {
  return context.hasPrayers && listDateAndNeighbors(date).some(context.getFast);
}

function resolveOpenSleep(
  context: PlanContext,
  { bedAt }: OpenSleep,
  alarmAt: Timestamp | null,
): Interval {
  if (alarmAt !== null && alarmAt > bedAt)
    return { startsAt: bedAt, endsAt: alarmAt };
  const nextDate = addDaysToDate(findPlanDate(context, bedAt), 1);
  const next = context.roster.getWakingPeriod(nextDate);
  const hasAlarm = next.isAlarmOn && next.alarmAt === next.wakeAt;
  return {
    startsAt: bedAt,
    endsAt: hasAlarm
      ? next.wakeAt
      : Math.max(next.wakeAt, bedAt + SLEEP_WITHOUT_ALARM_MS),
  };
}

function isItemDone(
  { inputs }: PlanContext,
  planDate: LocalDate,
  itemId: string,
): boolean {
  return getAdjustments(inputs, planDate).doneItems.some(
    ({ id }) => id === itemId,
  );
}

/** The ids of prayers and of the water item carry their date, so they serve as keys. */
function listPrayerEvents(
  context: PlanContext,
  horizon: Interval,
): ReminderEvent[] {
  const { adjustmentsByDate, prayerSettings } = context.inputs;
  const adjustedDates = Object.keys(adjustmentsByDate);
  return listPrayerItems(context, horizon)
    .filter(
      ({ id }) => !adjustedDates.some((date) => isItemDone(context, date, id)),
    )
    .flatMap((item): ReminderEvent[] => {
      const event = { key: item.id, fireAt: item.plannedAt };
      if (item.type !== "prayer") return [{ ...event, kind: "water" }];
      const { prayerName } = item;
      return prayerSettings.isAlarmOn[prayerName]
        ? [{ ...event, kind: "prayer", prayerName }]
        : [];
    });
}

function listFoodEvents(
  context: PlanContext,
  day: DayOutline,
): ReminderEvent[] {
  const foods = scheduleFood(context, day);
  const movableFoods = foods
    .filter(({ isTiedToFast }) => !isTiedToFast)
    .map((food) => ({
      ...food,
      targetDate: day.date,
      serving: EMPTY_SERVING,
      shiftedMin: 0,
    }));
  return [
    ...foods.filter(({ isTiedToFast }) => isTiedToFast),
    ...applyLateness(context, day, movableFoods).foods,
  ]
    .map(({ id, slot, plannedAt, isTiedToFast }) => ({
      kind: KIND_BY_SLOT[slot],
      // Suhoor's id carries its date, and is also the id of its loud alarm.
      key: KIND_BY_SLOT[slot] === "fasting" ? id : `${id}-${day.date}`,
      fireAt: plannedAt,
      planDate: isTiedToFast ? findPlanDate(context, plannedAt) : day.date,
      itemId: id,
      slot,
    }))
    .filter(({ planDate, itemId }) => !isItemDone(context, planDate, itemId));
}

function listRoutineEvents(
  context: PlanContext,
  day: DayOutline,
): { events: ReminderEvent[]; sleeps: Interval[] } {
  const events: ReminderEvent[] = [];
  const sleeps: Interval[] = [];
  for (const item of listRoutineItems(
    context.inputs,
    day,
    getPlanBounds(context, day.date),
  )) {
    const { id, plannedAt } = item;
    const isSleep = item.type === "bed" || item.type === "nap";
    if (isSleep) sleeps.push({ startsAt: plannedAt, endsAt: item.endsAt });
    if (isItemDone(context, day.date, id)) continue;

    const key = `${id}-${day.date}`;
    if (item.type === "gym")
      events.push({ kind: "workout", key, fireAt: plannedAt });
    if (item.type === "weighIn")
      events.push({ kind: "weighIn", key, fireAt: plannedAt });
    if (isSleep && plannedAt === day.sleep.bedAt)
      events.push({
        kind: "windDown",
        key,
        fireAt: plannedAt - WIND_DOWN_MS,
        bedAt: plannedAt,
      });
  }
  return { events, sleeps };
}
