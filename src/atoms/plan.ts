import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";

import { loadPlanInputs, PLAN_TABLES } from "../core/plan/loadPlanInputs";
import { buildDayPlan } from "../domain/plan/buildDayPlan";
import { findCurrentPlanDate } from "../domain/plan/planBounds";
import type { DayPlan, FoodItem } from "../models/plan";
import type { MealReference } from "../models/routes/meals";
import type { LocalDate } from "../models/time";
import { currentDateAtom, currentMinuteAtom, utcOffsetAtom } from "./clock";
import { createQueryAtom } from "./database";

/** Null when there is no profile. */
export const planInputsAtom = createQueryAtom(PLAN_TABLES, (database, get) => {
  get(utcOffsetAtom);
  return loadPlanInputs(database, get(currentDateAtom));
});

export const currentPlanDateAtom = atom((get) => {
  const inputs = get(planInputsAtom);
  return inputs && findCurrentPlanDate(inputs, get(currentMinuteAtom));
});

const previousPlanRefAtom = atom(() => ({ current: null as DayPlan | null }));

/** The plan and each of its items keep their identity for as long as they are unchanged. */
export const currentPlanAtom = atom((get): DayPlan | null => {
  const inputs = get(planInputsAtom);
  const date = get(currentPlanDateAtom);
  if (!inputs || !date) return null;
  const plan = buildDayPlan(inputs, date);
  const planRef = get(previousPlanRefAtom);
  planRef.current = planRef.current
    ? reuseUnchangedParts(plan, planRef.current)
    : plan;
  return planRef.current;
});

function reuseUnchangedParts(plan: DayPlan, previousPlan: DayPlan): DayPlan {
  if (JSON.stringify(plan) === JSON.stringify(previousPlan))
    return previousPlan;
  const previousItemByJson = new Map(
    previousPlan.items.map((item) => [JSON.stringify(item), item]),
  );
  const items = plan.items.map(
    (item) => previousItemByJson.get(JSON.stringify(item)) ?? item,
  );
  return { ...plan, items };
}

/** Returns the plan of any date, or null when there is no profile. */
export function usePlan(date: LocalDate): DayPlan | null {
  const planAtom = useMemo(
    () =>
      createQueryAtom(PLAN_TABLES, (database, get) => {
        get(utcOffsetAtom);
        const inputs = loadPlanInputs(database, date);
        return inputs && buildDayPlan(inputs, date);
      }),
    [date],
  );
  return useAtomValue(planAtom);
}

/** Null if the plan no longer has the meal, e.g. after lateness dropped it. */
export function useFoodItem({ date, itemId }: MealReference): FoodItem | null {
  const item = usePlan(date)?.items.find(({ id }) => id === itemId);
  return item && "serving" in item ? item : null;
}
