import type { DayAdjustments, PlanInputs } from "../../models/plan";
import type { WorkPeriod } from "../../models/schedule";
import type { LocalDate, Timestamp } from "../../models/time";
import { MINUTE_MS } from "../time/units";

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

/** Returns the arrival home, including the overtime that "Left work now" recorded. */
export function getArrivalTime(
  inputs: PlanInputs,
  date: LocalDate,
  work: WorkPeriod,
): Timestamp {
  const overtime = getAdjustments(inputs, date).latenessEntries.find(
    (entry) => entry.reason === "leftWork",
  );
  return work.arrivesHomeAt + (overtime?.durationMin ?? 0) * MINUTE_MS;
}
