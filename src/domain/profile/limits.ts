/** Inclusive bounds of the accepted profile values. */
export const PROFILE_LIMITS = {
  ageYears: { min: 4, max: 120 },
  heightCm: { min: 90, max: 250 },
  weightKg: { min: 12, max: 300 },
} as const;
