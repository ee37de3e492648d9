/** Inclusive bounds. The minimum fits one set for each major muscle group. */
export const WORKOUT_DURATION_MIN = { min: 20, max: 180, step: 5 } as const;
