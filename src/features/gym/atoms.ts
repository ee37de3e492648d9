import { atom } from "jotai";

import { currentDateAtom } from "../../atoms/clock";
import { createQueryAtom } from "../../atoms/database";
import { equipmentAtom, workoutsAtom } from "../../atoms/gym";
import { currentPlanDateAtom } from "../../atoms/plan";
import { profileAtom } from "../../atoms/profile";
import { listExerciseSwaps } from "../../core/database/repositories/exerciseRepository";
import { buildGymPlan } from "../../domain/gym/buildGymPlan";
import { createTrainee } from "../../domain/gym/trainee";

/** Null when there is no profile. */
export const traineeAtom = atom((get) => {
  const profile = get(profileAtom);
  return (
    profile && createTrainee(profile, get(equipmentAtom), get(currentDateAtom))
  );
});

/** Follows `workouts` too, because a cascading delete reports only that table. */
export const exerciseSwapsAtom = createQueryAtom(
  ["exercise_swaps", "workouts"],
  listExerciseSwaps,
);

export const gymPlanAtom = atom((get) => {
  const trainee = get(traineeAtom);
  return trainee
    ? buildGymPlan(get(workoutsAtom), trainee, get(exerciseSwapsAtom))
    : [];
});

/** The first of the seven dates on display. It is yesterday from midnight until the wake. */
export const firstVisibleDateAtom = atom((get) => {
  const currentDate = get(currentDateAtom);
  const planDate = get(currentPlanDateAtom) ?? currentDate;
  return planDate < currentDate ? planDate : currentDate;
});
