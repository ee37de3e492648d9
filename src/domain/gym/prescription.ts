import type { Exercise, MovementPattern, Prescription } from "../../models/gym";
import type { Goal } from "../../models/profile";
import type { AgeGroup, Trainee } from "./trainee";

interface Scheme {
  setCount: number;
  repCount: number;
  restSec: number;
}

/** `main` is a compound exercise among the first `MAIN_EXERCISE_COUNT` of a workout. */
type Role = "main" | "compound" | "isolation";

const MAIN_EXERCISE_COUNT = 2;

const COMPOUND_PATTERNS: MovementPattern[] = [
  "squat",
  "lunge",
  "hinge",
  "hipExtension",
  "chestPress",
  "inclinePress",
  "row",
  "verticalPull",
  "overheadPress",
];

const ADULT_SCHEMES: Record<Goal, Record<Role, Scheme>> = {
  lose: {
    main: { setCount: 3, repCount: 12, restSec: 75 },
    compound: { setCount: 3, repCount: 12, restSec: 60 },
    isolation: { setCount: 2, repCount: 15, restSec: 45 },
  },
  keep: {
    main: { setCount: 3, repCount: 10, restSec: 120 },
    compound: { setCount: 3, repCount: 10, restSec: 90 },
    isolation: { setCount: 3, repCount: 12, restSec: 60 },
  },
  gain: {
    main: { setCount: 4, repCount: 8, restSec: 120 },
    compound: { setCount: 3, repCount: 10, restSec: 90 },
    isolation: { setCount: 3, repCount: 12, restSec: 60 },
  },
};

/** Outside adulthood, age takes precedence over the goal. */
const AGE_SCHEMES: Record<
  Exclude<AgeGroup, "adult">,
  Scheme & { mainSetCount: number }
> = {
  child: { mainSetCount: 2, setCount: 2, repCount: 8, restSec: 60 },
  teen: { mainSetCount: 3, setCount: 2, repCount: 12, restSec: 75 },
  senior: { mainSetCount: 3, setCount: 2, repCount: 12, restSec: 90 },
  elder: { mainSetCount: 2, setCount: 2, repCount: 10, restSec: 90 },
};

const HOLD_SEC: Record<AgeGroup, number> = {
  child: 15,
  teen: 20,
  adult: 30,
  senior: 20,
  elder: 20,
};

/** An adult compensates for a load that cannot be increased with repetitions. */
const UNLOADED_SCHEME = { repCount: 15, perSideRepCount: 12, maxRestSec: 75 };

const LOW_EFFORT_HOLD: Prescription = {
  setCount: 2,
  amount: 30,
  unit: "seconds",
  restSec: 15,
};

export function isCompound({ pattern }: Exercise): boolean {
  return COMPOUND_PATTERNS.includes(pattern);
}

/** Returns the prescription with unlimited time. `index` is the position in the template. */
export function prescribeExercise(
  exercise: Exercise,
  index: number,
  trainee: Trainee,
): Prescription {
  if (exercise.pattern === "mobility" || exercise.pattern === "balance")
    return LOW_EFFORT_HOLD;
  const { setCount, repCount, restSec } = getScheme(
    exercise,
    getRole(exercise, index),
    trainee,
  );
  return exercise.isTimed
    ? { setCount, amount: HOLD_SEC[trainee.ageGroup], unit: "seconds", restSec }
    : {
        setCount,
        amount: Math.min(repCount, exercise.maxRepCount ?? repCount),
        unit: "reps",
        restSec,
      };
}

function getRole(exercise: Exercise, index: number): Role {
  if (!isCompound(exercise)) return "isolation";
  return index < MAIN_EXERCISE_COUNT ? "main" : "compound";
}

function getScheme(
  exercise: Exercise,
  role: Role,
  { ageGroup, goal }: Trainee,
): Scheme {
  if (ageGroup !== "adult") {
    const { mainSetCount, ...scheme } = AGE_SCHEMES[ageGroup];
    return role === "main" ? { ...scheme, setCount: mainSetCount } : scheme;
  }
  const scheme = ADULT_SCHEMES[goal][role];
  if (exercise.load === "heavy") return scheme;
  return {
    setCount: scheme.setCount,
    repCount: exercise.isPerSide
      ? UNLOADED_SCHEME.perSideRepCount
      : UNLOADED_SCHEME.repCount,
    restSec: Math.min(scheme.restSec, UNLOADED_SCHEME.maxRestSec),
  };
}
