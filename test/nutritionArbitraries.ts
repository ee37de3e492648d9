import fc from "fast-check";

import { PROFILE_LIMITS } from "../src/domain/profile/limits";
import { ACTIVITY_FACTORS, GOALS, SEXES } from "../src/models/profile";

/** Any accepted profile whose age throughout 2027 is in `ageRange`. */
export function createProfileArbitrary(ageRange: { min: number; max: number }) {
  return fc.record({
    sex: fc.constantFrom(...SEXES),
    birthDate: fc.integer(ageRange).map((age) => `${2027 - age}-01-01`),
    heightCm: fc.integer(PROFILE_LIMITS.heightCm),
    weightKg: fc.integer(PROFILE_LIMITS.weightKg),
    activity: fc.constantFrom(...ACTIVITY_FACTORS),
    goal: fc.constantFrom(...GOALS),
  });
}

/** 18–80 years, 148–198 cm and BMI 18–40. */
export const typicalAdultArbitrary = fc
  .tuple(
    createProfileArbitrary({ min: 18, max: 80 }),
    fc.integer({ min: 148, max: 198 }),
    fc.integer({ min: 18, max: 40 }),
  )
  .map(([profile, heightCm, bmi]) => ({
    ...profile,
    heightCm,
    weightKg: Math.round(bmi * (heightCm / 100) ** 2),
  }));
