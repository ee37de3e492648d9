import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";

import { loadPlanInputs, PLAN_TABLES } from "../core/plan/loadPlanInputs";
import { buildDayPlan } from "../domain/plan/buildDayPlan";
import { findCurrentPlanDate } from "../domain/plan/planBounds";
import type { DayPlan } from "../models/plan";
import type { LocalDate } from "../models/time";
import { currentDateAtom, currentMinuteAtom } from "./clock";
import { createQueryAtom } from "./database";
import { utcOffsetAtom } from "./utcOffset";

/** Null when there is no profile. */
export const planInputsAtom = createQueryAtom(PLAN_TABLES, (database, get) => {
  get(utcOffsetAtom);
  return loadPlanInputs(database, get(currentDateAtom));
});

export const currentPlanDateAtom = atom((get) => {
  const inputs = get(planInputsAtom);
  return inputs && findCurrentPlanDate(inputs, get(currentMinuteAtom));
});

/** Keeps its identity from minute to minute. */
export const currentPlanAtom = atom((get): DayPlan | null => {
  const inputs = get(planInputsAtom);
  const date = get(currentPlanDateAtom);
  return inputs && date ? buildDayPlan(inputs, date) : null;
});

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
