import {
  type Exercise,
  EXERCISE_LOADS,
  type ExerciseSwap,
  type GymPlanDay,
  type MovementPattern,
  MUSCLE_BY_PATTERN,
} from "../../models/gym";
import { EXERCISES } from "./exercises/catalog";
import type { WorkoutTemplate } from "./templates";
import { isExerciseAllowed, type Trainee } from "./trainee";

/** Returns the exercises of `template` in order of priority, with cardio last. */
export function chooseExercises(
  { required, optional }: WorkoutTemplate,
  trainee: Trainee,
  weekExercises: readonly Exercise[],
): Exercise[] {
  const { ageGroup, isConditioned } = trainee;
  const candidates = listAllowedExercises(trainee).filter(
    ({ isDemanding }) => isConditioned || !isDemanding,
  );
  const optionalCandidates =
    isConditioned || ageGroup === "child"
      ? candidates.filter(
          ({ level, load }) => level !== "gentle" || load !== "light",
        )
      : candidates;

  const exercises: Exercise[] = [];
  const addExercise = (
    pattern: MovementPattern,
    eligibleExercises: Exercise[],
  ): void => {
    const matches = eligibleExercises.filter(
      (exercise) =>
        exercise.pattern === pattern && !exercises.includes(exercise),
    );
    if (matches.length > 0)
      exercises.push(chooseVariation(matches, weekExercises));
  };
  for (const pattern of required) addExercise(pattern, candidates);
  if (ageGroup === "senior" || ageGroup === "elder")
    addExercise("balance", candidates);
  for (const pattern of optional) addExercise(pattern, optionalCandidates);
  addExercise("cardio", candidates);
  return exercises;
}

/** Lists the replacements for the same muscle group, those of the same pattern first. */
export function listAlternatives(
  { pattern }: Exercise,
  day: GymPlanDay,
  trainee: Trainee,
): Exercise[] {
  const alternatives = listAllowedExercises(trainee).filter(
    (candidate) =>
      MUSCLE_BY_PATTERN[candidate.pattern] === MUSCLE_BY_PATTERN[pattern] &&
      !day.exercises.some(({ exercise }) => exercise === candidate),
  );
  return [
    ...alternatives.filter((exercise) => exercise.pattern === pattern),
    ...alternatives.filter((exercise) => exercise.pattern !== pattern),
  ];
}

/** Returns `original` if it has no swap, or if its replacement is no longer allowed. */
export function applySwap(
  original: Exercise,
  swaps: readonly ExerciseSwap[],
  trainee: Trainee,
): Exercise {
  const swap = swaps.find(({ originalId }) => originalId === original.id);
  const replacement =
    swap && EXERCISES.find(({ id }) => id === swap.replacementId);
  return replacement && isExerciseAllowed(replacement, trainee)
    ? replacement
    : original;
}

/** In order of preference. */
function listAllowedExercises(trainee: Trainee): Exercise[] {
  const getLoadRank = ({ load }: Exercise): number =>
    EXERCISE_LOADS.indexOf(load);
  const getLevelRank = ({ level }: Exercise): number =>
    Number(!trainee.isConditioned && level === "intermediate");
  return EXERCISES.filter((exercise) =>
    isExerciseAllowed(exercise, trainee),
  ).sort(
    (first, second) =>
      getLoadRank(first) - getLoadRank(second) ||
      getLevelRank(first) - getLevelRank(second),
  );
}

/** The two best candidates alternate through the week, unless the second is easier. */
function chooseVariation(
  [first, second]: readonly Exercise[],
  weekExercises: readonly Exercise[],
): Exercise {
  const countUses = (exercise: Exercise): number =>
    weekExercises.filter((used) => used === exercise).length;
  const isEquivalent =
    second?.load === first.load &&
    second.load !== "light" &&
    !second.isFallback;
  return isEquivalent && countUses(second) < countUses(first) ? second : first;
}
