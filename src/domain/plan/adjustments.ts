import type { DayAdjustments, PlanInputs } from "../../models/plan";
import type { LocalDate } from "../../models/time";

export function createEmptyAdjustments(): DayAdjustments {
  return {
    bedAt: null,
    wokeAt: null,
    isLateWakeIgnored: false,
    latenessEntries: [],
    doneItems: [],
    mealChoiceByItemId: {},
  };
}

export function getAdjustments(
  inputs: PlanInputs,
  date: LocalDate,
): DayAdjustments {
  return inputs.adjustmentsByDate[date] ?? createEmptyAdjustments();
}
