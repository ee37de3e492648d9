import type { LocalDate } from "./time";

export const SEXES = ["m", "f"] as const;
export type Sex = (typeof SEXES)[number];

/** Multipliers of the basal metabolic rate, from sedentary to very active. */
export const ACTIVITY_FACTORS = [1.2, 1.375, 1.55, 1.725] as const;
export type ActivityFactor = (typeof ACTIVITY_FACTORS)[number];

export const GOALS = ["lose", "keep", "gain"] as const;
export type Goal = (typeof GOALS)[number];

export interface Profile {
  sex: Sex;
  birthDate: LocalDate;
  heightCm: number;
  weightKg: number;
  activity: ActivityFactor;
  goal: Goal;
}

export type Lifestyle = Pick<Profile, "activity" | "goal">;
