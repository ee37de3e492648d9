import {
  type Exercise,
  type ExerciseSwap,
  type GymPlanDay,
  MUSCLE_BY_PATTERN,
  type PlannedExercise,
  type Workout,
} from "../../models/gym";
import { estimateDurationSec, fitExercises } from "./duration";
import { isCompound, prescribeExercise } from "./prescription";
import { chooseExercises, listAllowedExercises } from "./selection";
import { chooseSplit } from "./split";
import { SINGLE_WORKOUT_TEMPLATE, TEMPLATES_BY_FOCUS } from "./templates";
import type { AgeGroup, Trainee } from "./trainee";

type Selection = Pick<PlannedExercise, "exercise" | "originalId">;

const MAX_EXERCISE_COUNT: Record<AgeGroup, number> = {
  child: 6,
  teen: 7,
  adult: 9,
  senior: 8,
  elder: 7,
};

/** The first entry whose `maxDurationMin` covers the workout applies. */
const PACING = [
  { maxDurationMin: 25, warmUpMin: 3, maxRestSec: 45 },
  { maxDurationMin: 40, warmUpMin: 5, maxRestSec: 60 },
  { maxDurationMin: 55, warmUpMin: 5, maxRestSec: 90 },
  { maxDurationMin: Infinity, warmUpMin: 8, maxRestSec: Infinity },
];

const CARDIO_STEP_MIN = 5;
const MAX_CARDIO_MIN = { standard: 30, reduced: 15 };
const WEIGHT_LOSS_CARDIO = { minWorkoutMin: 45, reservedMin: 10 };

/** Returns one day per workout, in training order. Equal arguments give equal plans. */
export function buildGymPlan(
  workouts: readonly Workout[],
  trainee: Trainee,
  swaps: readonly ExerciseSwap[],
): GymPlanDay[] {
  const split = chooseSplit(workouts.map(({ weekday }) => weekday));
  const days: GymPlanDay[] = [];
  // Holds the choices before swaps, so that a swap changes no other day.
  const weekExercises: Exercise[] = [];
  for (const [weekday, focus] of split) {
    const workout = workouts.find(
      (candidate) => candidate.weekday === weekday,
    )!;
    const occurrenceIndex = days.filter((day) => day.focus === focus).length;
    const template =
      split.size === 1
        ? SINGLE_WORKOUT_TEMPLATE
        : TEMPLATES_BY_FOCUS[focus][occurrenceIndex];
    const dayExercises = chooseExercises(template, trainee, weekExercises);
    weekExercises.push(...dayExercises);
    const daySwaps = swaps.filter(({ workoutId }) => workoutId === workout.id);
    const selections = applySwaps(dayExercises, daySwaps, trainee);
    days.push({
      workout,
      focus,
      ...scheduleExercises(
        selections,
        template.required.length,
        workout.durationMin,
        trainee,
      ),
    });
  }
  return days;
}

/** Ignores a swap whose replacement is no longer allowed. */
function applySwaps(
  exercises: readonly Exercise[],
  swaps: readonly ExerciseSwap[],
  trainee: Trainee,
): Selection[] {
  const allowedExercises = listAllowedExercises(trainee);
  return exercises.map((original) => {
    const swap = swaps.find(({ originalId }) => originalId === original.id);
    const replacement = allowedExercises.find(
      ({ id }) => id === swap?.replacementId,
    );
    return { exercise: replacement ?? original, originalId: original.id };
  });
}

function scheduleExercises(
  selections: readonly Selection[],
  requiredCount: number,
  durationMin: number,
  trainee: Trainee,
): Pick<GymPlanDay, "warmUpMin" | "exercises"> {
  const { warmUpMin, maxRestSec } = PACING.find(
    ({ maxDurationMin }) => durationMin <= maxDurationMin,
  )!;
  const candidates = selections
    .slice(0, -1)
    // A swap can select an exercise that the template also lists further on.
    .filter(
      ({ exercise }, index) =>
        selections.findIndex((other) => other.exercise === exercise) === index,
    )
    .slice(0, MAX_EXERCISE_COUNT[trainee.ageGroup])
    .map((selection, index) => {
      const prescription = prescribeExercise(
        selection.exercise,
        index,
        trainee,
      );
      return {
        ...selection,
        ...prescription,
        restSec: Math.min(prescription.restSec, maxRestSec),
      };
    });
  const { reservedMin, maxMin } = getCardioBounds(durationMin, trainee);
  const availableMin = durationMin - warmUpMin;
  const exercises = orderExercises(
    fitExercises(
      candidates.slice(0, requiredCount),
      candidates.slice(requiredCount),
      (availableMin - reservedMin) * 60,
    ),
  );
  const remainingMin = availableMin - estimateDurationSec(exercises) / 60;
  const cardioMin = Math.min(
    maxMin,
    Math.floor(remainingMin / CARDIO_STEP_MIN) * CARDIO_STEP_MIN,
  );
  if (cardioMin > 0) {
    exercises.push({
      ...selections[selections.length - 1],
      setCount: 1,
      amount: cardioMin,
      unit: "minutes",
      restSec: 0,
    });
  }
  return { warmUpMin, exercises };
}

function getCardioBounds(
  durationMin: number,
  { ageGroup, goal }: Trainee,
): { reservedMin: number; maxMin: number } {
  const adultGoal = ageGroup === "adult" ? goal : null;
  const isReserved =
    adultGoal === "lose" && durationMin >= WEIGHT_LOSS_CARDIO.minWorkoutMin;
  const isReduced = adultGoal === "gain" || ageGroup === "elder";
  return {
    reservedMin: isReserved ? WEIGHT_LOSS_CARDIO.reservedMin : 0,
    maxMin: MAX_CARDIO_MIN[isReduced ? "reduced" : "standard"],
  };
}

/** Balance precedes fatigue. Core comes last, because the other exercises rely on it. */
function orderExercises(
  exercises: readonly PlannedExercise[],
): PlannedExercise[] {
  const getRank = ({ exercise }: PlannedExercise): number => {
    if (exercise.pattern === "balance") return 0;
    if (isCompound(exercise)) return 1;
    return MUSCLE_BY_PATTERN[exercise.pattern] === "core" ? 3 : 2;
  };
  return [...exercises].sort(
    (first, second) => getRank(first) - getRank(second),
  );
}
