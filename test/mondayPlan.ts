import { buildDayPlan } from "../src/domain/plan/buildDayPlan";
import type { DayAdjustments, DayPlan, PlanInputs } from "../src/models/plan";
import {
  createAdjustments,
  createPlanInputs,
  formatItems,
  listFoodItems,
} from "./planInputs";

export const MONDAY = "2027-01-11";

export function buildMondayPlan(
  changes: Partial<PlanInputs> = {},
  adjustments: Partial<DayAdjustments> = {},
) {
  return buildDayPlan(
    createPlanInputs({
      ...changes,
      adjustmentsByDate: createAdjustments(MONDAY, adjustments),
    }),
    MONDAY,
  );
}

export function formatFood(plan: DayPlan) {
  return formatItems(listFoodItems(plan)).join(", ");
}

export function createLateness(
  ...durationsMin: number[]
): Partial<DayAdjustments> {
  return {
    latenessEntries: durationsMin.map((durationMin, id) => ({
      id,
      reason: "reported",
      durationMin,
    })),
  };
}
