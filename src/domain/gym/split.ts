import type { Workout, WorkoutFocus } from "../../models/gym";
import { type Weekday, WEEKDAYS } from "../../models/time";
import { wrapIndex } from "../numbers";

const UPPER_LOWER: WorkoutFocus[] = ["upper", "lower"];
const PUSH_PULL_LEGS: WorkoutFocus[] = ["push", "pull", "legs"];

/** By day count. Neighbours, the last and the first included, train different muscles. */
const ROTATIONS: Record<number, WorkoutFocus[]> = {
  1: ["full"],
  2: UPPER_LOWER,
  3: PUSH_PULL_LEGS,
  4: [...UPPER_LOWER, ...UPPER_LOWER],
  5: [...UPPER_LOWER, ...PUSH_PULL_LEGS],
  6: [...PUSH_PULL_LEGS, ...PUSH_PULL_LEGS],
  7: [...PUSH_PULL_LEGS, ...PUSH_PULL_LEGS, "recovery"],
};

const MAX_FULL_BODY_DAY_COUNT = 3;

/** Assigns a focus to each of `weekdays`. The map iterates in training order. */
export function chooseSplit(
  weekdays: readonly Weekday[],
): Map<Weekday, WorkoutFocus> {
  const blocks = groupConsecutiveDays(weekdays);
  const orderedDays = blocks.flat();
  const hasIsolatedDay = blocks.some((block) => block.length === 1);
  const focuses =
    orderedDays.length > MAX_FULL_BODY_DAY_COUNT && hasIsolatedDay
      ? ROTATIONS[orderedDays.length]
      : blocks.flatMap((block) => ROTATIONS[block.length]);
  return new Map(
    orderedDays.map((weekday, index) => [weekday, focuses[index]]),
  );
}

/** Returns null if `workoutId` is not in `workouts`, as after its deletion. */
export function getWorkoutFocus(
  workouts: readonly Workout[],
  workoutId: number,
): WorkoutFocus | null {
  const workout = workouts.find(({ id }) => id === workoutId);
  const split = chooseSplit(workouts.map(({ weekday }) => weekday));
  return (workout && split.get(workout.weekday)) ?? null;
}

/** Saturday and Sunday are consecutive. */
function groupConsecutiveDays(weekdays: readonly Weekday[]): Weekday[][] {
  const selectedDays = new Set(weekdays);
  if (selectedDays.size === WEEKDAYS.length) return [[...WEEKDAYS]];
  const firstDays = WEEKDAYS.filter(
    (weekday) =>
      selectedDays.has(weekday) && !selectedDays.has(shiftWeekday(weekday, -1)),
  );
  return firstDays.map((firstDay) => {
    const block: Weekday[] = [];
    for (let day = firstDay; selectedDays.has(day); day = shiftWeekday(day, 1))
      block.push(day);
    return block;
  });
}

function shiftWeekday(weekday: Weekday, offset: -1 | 1): Weekday {
  return WEEKDAYS[wrapIndex(weekday + offset, WEEKDAYS.length)];
}
