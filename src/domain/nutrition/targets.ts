import type { NutritionTargets, SafetyLimit } from "../../models/nutrition";
import type { Goal, Profile, Sex } from "../../models/profile";
import type { LocalDate } from "../../models/time";
import { calculateAge } from "../time/localDate";

export const ADULT_AGE_YEARS = 18;

const KCAL_CHANGE_BY_GOAL: Record<Goal, number> = {
  lose: -500,
  keep: 0,
  gain: 300,
};
const DEFICIT_FLOOR_KCAL: Record<Sex, number> = { f: 1200, m: 1500 };
/** Mifflin-St Jeor is negative for some accepted combinations of age and size. */
const MIN_KCAL = 500;
const UNDERWEIGHT_BMI = 18.5;
const IDEAL_BMI = 22;
const PROTEIN_G_PER_KG = 1.6;
const MAX_PROTEIN_G = 220;
const WATER_ML_PER_KG = 35;
const MAX_WATER_ML = 4500;

/** Basal metabolic rate by the Mifflin-St Jeor equation. */
export function calculateRestingKcal(
  profile: Profile,
  ageYears: number,
): number {
  const { weightKg, heightCm, sex } = profile;
  return (
    10 * weightKg + 6.25 * heightCm - 5 * ageYears + (sex === "m" ? 5 : -161)
  );
}

export function calculateTargets(
  profile: Profile,
  date: LocalDate,
): NutritionTargets {
  const ageYears = calculateAge(profile.birthDate, date);
  const { kcal, limit } = calculateKcalTarget(profile, ageYears);
  const proteinG = Math.round(PROTEIN_G_PER_KG * profile.weightKg);
  const waterMl = Math.round(WATER_ML_PER_KG * profile.weightKg);

  const appliedLimits = limit ? [limit] : [];
  if (kcal < MIN_KCAL) appliedLimits.push("minimumKcal");
  if (proteinG > MAX_PROTEIN_G) appliedLimits.push("proteinCap");
  if (waterMl > MAX_WATER_ML) appliedLimits.push("waterCap");

  return {
    kcal: Math.max(kcal, MIN_KCAL),
    proteinG: Math.min(proteinG, MAX_PROTEIN_G),
    waterMl: Math.min(waterMl, MAX_WATER_ML),
    idealWeightKg:
      ageYears < ADULT_AGE_YEARS
        ? null
        : Math.round(calculateWeightAtBmi(profile, IDEAL_BMI) * 10) / 10,
    appliedLimits,
  };
}

function calculateKcalTarget(
  profile: Profile,
  ageYears: number,
): { kcal: number; limit: SafetyLimit | null } {
  const maintenanceKcal = Math.round(
    calculateRestingKcal(profile, ageYears) * profile.activity,
  );
  const kcal = maintenanceKcal + KCAL_CHANGE_BY_GOAL[profile.goal];
  if (profile.goal !== "lose") return { kcal, limit: null };
  if (ageYears < ADULT_AGE_YEARS) {
    return { kcal: maintenanceKcal, limit: "minorNoDeficit" };
  }
  if (profile.weightKg < calculateWeightAtBmi(profile, UNDERWEIGHT_BMI)) {
    return { kcal: maintenanceKcal, limit: "underweightNoDeficit" };
  }
  const floorKcal = Math.min(DEFICIT_FLOOR_KCAL[profile.sex], maintenanceKcal);
  return kcal < floorKcal
    ? { kcal: floorKcal, limit: "deficitFloor" }
    : { kcal, limit: null };
}

function calculateWeightAtBmi({ heightCm }: Profile, bmi: number): number {
  return (bmi * heightCm ** 2) / 10_000;
}
