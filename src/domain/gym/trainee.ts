import type { EquipmentKind, Exercise, ExerciseLevel } from "../../models/gym";
import type { Goal, Profile } from "../../models/profile";
import type { LocalDate } from "../../models/time";
import { ADULT_AGE_YEARS } from "../nutrition/targets";
import { calculateAge } from "../time/localDate";

export type AgeGroup = "child" | "teen" | "adult" | "senior" | "elder";

/** The user's attributes that `buildGymPlan` depends on. */
export interface Trainee {
  ageGroup: AgeGroup;
  goal: Goal;
  /** If false, beginner exercises are preferred and demanding ones need a swap. */
  isConditioned: boolean;
  equipment: readonly EquipmentKind[];
}

const LEVELS_BY_AGE_GROUP: Record<AgeGroup, ExerciseLevel[]> = {
  child: ["play", "gentle", "beginner"],
  teen: ["gentle", "beginner"],
  adult: ["gentle", "beginner", "intermediate"],
  senior: ["gentle", "beginner"],
  elder: ["gentle"],
};

const MIN_CONDITIONED_ACTIVITY = 1.55;
const MAX_CONDITIONED_BMI = 30;

export function createTrainee(
  profile: Profile,
  equipment: readonly EquipmentKind[],
  date: LocalDate,
): Trainee {
  const ageGroup = getAgeGroup(calculateAge(profile.birthDate, date));
  const bmi = profile.weightKg / (profile.heightCm / 100) ** 2;
  const isConditioned =
    (ageGroup === "teen" || ageGroup === "adult") &&
    profile.activity >= MIN_CONDITIONED_ACTIVITY &&
    bmi < MAX_CONDITIONED_BMI;
  return { ageGroup, goal: profile.goal, isConditioned, equipment };
}

export function isExerciseAllowed(
  exercise: Exercise,
  { ageGroup, equipment }: Trainee,
): boolean {
  const usableEquipment = ageGroup === "child" ? [] : equipment;
  return (
    LEVELS_BY_AGE_GROUP[ageGroup].includes(exercise.level) &&
    exercise.equipment.every((kind) => usableEquipment.includes(kind))
  );
}

function getAgeGroup(ageYears: number): AgeGroup {
  if (ageYears < 13) return "child";
  if (ageYears < ADULT_AGE_YEARS) return "teen";
  if (ageYears < 65) return "adult";
  return ageYears < 75 ? "senior" : "elder";
}
