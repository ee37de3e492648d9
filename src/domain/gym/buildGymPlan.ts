import {
  type Exercise,
  type ExerciseSwap,
  type GymPlanDay,
  MUSCLE_BY_PATTERN,
  type PlannedExercise,
  type Workout,
} from "../../models/gym";
import { estimateDurationSec, fitExercises, reduceSets } from "./duration";
import { isCompound, prescribeExercise } from "./prescription";
import { applySwap, chooseExercises } from "./selection";
import { chooseSplit } from "./split";
import { SINGLE_WORKOUT_TEMPLATE, TEMPLATES_BY_FOCUS } from "./templates";
import type { AgeGroup, Trainee } from "./trainee";

interface WorkoutDraft {
  /** In order of priority, with cardio last. */
  originals: Exercise[];
  requiredCount: number;
  durationMin: number;
  swaps: ExerciseSwap[];
}

const MAX_EXERCISE_COUNT: Record<AgeGroup, number> = {
  child: 6,
  teen: 7,
  adult: 9,
  senior: 8,
  elder: 7,
};

/** The first entry whose `maxDurationMin` covers the workout applies. */
const TIMINGS_BY_DURATION = [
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
    const draft: WorkoutDraft = {
      originals: chooseExercises(template, trainee, weekExercises),
      requiredCount: template.required.length,
      durationMin: workout.durationMin,
      swaps: swaps.filter(({ workoutId }) => workoutId === workout.id),
    };
    weekExercises.push(...draft.originals);
    days.push({ workout, focus, ...scheduleExercises(draft, trainee) });
  }
  return days;
}

function scheduleExercises(
  { originals, requiredCount, durationMin, swaps }: WorkoutDraft,
  trainee: Trainee,
): Pick<GymPlanDay, "warmUpMin" | "exercises"> {
  const { warmUpMin, maxRestSec } = TIMINGS_BY_DURATION.find(
    ({ maxDurationMin }) => durationMin <= maxDurationMin,
  )!;
  const { reservedMin, maxMin } = getCardioBounds(durationMin, trainee);
  const budgetSec = (durationMin - warmUpMin - reservedMin) * 60;
  const planExercise = (exercise: Exercise, index: number): PlannedExercise => {
    const { restSec, ...sets } = prescribeExercise(exercise, index, trainee);
    return {
      ...sets,
      exercise,
      originalId: originals[index].id,
      restSec: Math.min(restSec, maxRestSec),
    };
  };

  const candidates = originals
    .slice(0, -1)
    .slice(0, MAX_EXERCISE_COUNT[trainee.ageGroup])
    .map(planExercise);
  // Swaps apply after `fitExercises`, so that a slower replacement removes sets, never an exercise.
  const swapped = fitExercises(
    candidates.slice(0, requiredCount),
    candidates.slice(requiredCount),
    budgetSec,
  ).map(({ exercise, setCount }, index) => ({
    ...planExercise(applySwap(exercise, swaps, trainee), index),
    setCount,
  }));
  const exercises = orderExercises(
    reduceSets(removeDuplicates(swapped), 1, budgetSec),
  );

  const remainingMin =
    durationMin - warmUpMin - estimateDurationSec(exercises) / 60;
  const cardioMin = Math.min(
    maxMin,
    Math.floor(remainingMin / CARDIO_STEP_MIN) * CARDIO_STEP_MIN,
  );
  if (cardioMin > 0) {
    const cardio = originals[originals.length - 1];
    exercises.push({
      exercise: applySwap(cardio, swaps, trainee),
      originalId: cardio.id,
      setCount: 1,
      amount: cardioMin,
      unit: "minutes",
      restSec: 0,
    });
  }
  return { warmUpMin, exercises };
}

/** A longer duration can add an exercise that an earlier swap already selected. */
function removeDuplicates(
  exercises: readonly PlannedExercise[],
): PlannedExercise[] {
  return exercises.filter(
    ({ exercise }, index) =>
      exercises.findIndex((other) => other.exercise === exercise) === index,
  );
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

/** Balance comes first, before fatigue. Core comes last, because the other exercises rely on it. */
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
