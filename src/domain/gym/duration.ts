import type { PlannedExercise } from "../../models/gym";
import { sumBy } from "../numbers";

const SECONDS_PER_UNIT = { reps: 4, seconds: 1, minutes: 60 };
const SETUP_SEC = { bodyweight: 15, equipment: 45 };
const MIN_OPTIONAL_SET_COUNT = 2;

/** Counts each set with its rest, and the set-up of each exercise except cardio. */
export function estimateDurationSec(
  exercises: readonly PlannedExercise[],
): number {
  return sumBy(exercises, ({ exercise, setCount, amount, unit, restSec }) => {
    const workSec =
      amount * SECONDS_PER_UNIT[unit] * (exercise.isPerSide ? 2 : 1);
    const setupSec =
      SETUP_SEC[exercise.equipment.length > 0 ? "equipment" : "bodyweight"];
    return setCount * (workSec + restSec) + (unit === "minutes" ? 0 : setupSec);
  });
}

/**
 * Keeps every `required` exercise, with fewer sets if necessary, then adds
 * `optional` exercises in order until one exceeds `budgetSec`.
 */
export function fitExercises(
  required: readonly PlannedExercise[],
  optional: readonly PlannedExercise[],
  budgetSec: number,
): PlannedExercise[] {
  const fitted = reduceSets(required, 1, budgetSec);
  for (const candidate of optional) {
    const remainingSec = budgetSec - estimateDurationSec(fitted);
    const addition = reduceSets(
      [candidate],
      MIN_OPTIONAL_SET_COUNT,
      remainingSec,
    );
    if (estimateDurationSec(addition) > remainingSec) break;
    fitted.push(...addition);
  }
  return fitted;
}

/** Repeatedly removes a set from the last exercise that has the most. */
export function reduceSets(
  exercises: readonly PlannedExercise[],
  minSetCount: number,
  budgetSec: number,
): PlannedExercise[] {
  const reduced = exercises.map((exercise) => ({ ...exercise }));
  while (estimateDurationSec(reduced) > budgetSec) {
    const setCounts = reduced.map(({ setCount }) => setCount);
    const maxSetCount = Math.max(...setCounts);
    if (maxSetCount <= minSetCount) break;
    reduced[setCounts.lastIndexOf(maxSetCount)].setCount--;
  }
  return reduced;
}
