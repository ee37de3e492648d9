import type { MealSettings } from "../../models/nutrition";
import { ADULT_AGE_YEARS } from "./targets";

const MAX_UNCONFIRMED_CHANGE_KG = 5;

export function isWeighInReminderOn(
  settings: MealSettings,
  ageYears: number,
): boolean {
  return settings.isWeighInOn ?? ageYears >= ADULT_AGE_YEARS;
}

/** Rounded to 0.1 kg, the displayed precision. */
export function calculateWeightChange(
  previousKg: number,
  weightKg: number,
): number {
  return Math.round((weightKg - previousKg) * 10) / 10;
}

/** True for a change that is more likely a typing error than a measurement. */
export function needsWeightConfirmation(
  previousKg: number,
  weightKg: number,
): boolean {
  return (
    Math.abs(calculateWeightChange(previousKg, weightKg)) >
    MAX_UNCONFIRMED_CHANGE_KG
  );
}
