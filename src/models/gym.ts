import type { Language } from "./preferences";
import type { LocalTime, Weekday } from "./time";

/** A weekly workout. A weekday has at most one. */
export interface Workout {
  id: number;
  weekday: Weekday;
  startTime: LocalTime;
  durationMin: number;
  /** Replaces `startTime` on fasting days. */
  fastingStartTime: LocalTime | null;
}

export type WorkoutFocus =
  "full" | "upper" | "lower" | "push" | "pull" | "legs" | "recovery";

export const EQUIPMENT_GROUPS = [
  { name: "weights", kinds: ["dumbbells", "barbell", "kettlebell"] },
  {
    name: "stations",
    kinds: ["bench", "inclineBench", "rack", "pullUpBar", "dipBars"],
  },
  {
    name: "portable",
    kinds: ["bands", "suspensionTrainer", "stabilityBall", "step", "jumpRope"],
  },
  {
    name: "machines",
    kinds: [
      "cableMachine",
      "latPulldown",
      "seatedRow",
      "chestPress",
      "pecDeck",
      "shoulderPress",
      "smithMachine",
      "legPress",
      "legExtension",
      "legCurl",
    ],
  },
  { name: "cardio", kinds: ["treadmill", "exerciseBike", "rowingMachine"] },
] as const;

export const EQUIPMENT_KINDS = EQUIPMENT_GROUPS.flatMap(({ kinds }) => kinds);
export type EquipmentKind = (typeof EQUIPMENT_KINDS)[number];

/** The main muscle group of each movement pattern. */
export const MUSCLE_BY_PATTERN = {
  squat: "quads",
  lunge: "quads",
  kneeExtension: "quads",
  hinge: "hamstrings",
  kneeFlexion: "hamstrings",
  hipExtension: "glutes",
  calfRaise: "calves",
  chestPress: "chest",
  inclinePress: "chest",
  chestFly: "chest",
  row: "back",
  verticalPull: "back",
  overheadPress: "shoulders",
  lateralRaise: "shoulders",
  reverseFly: "shoulders",
  elbowFlexion: "biceps",
  elbowExtension: "triceps",
  coreStability: "core",
  coreFlexion: "core",
  balance: "balance",
  cardio: "cardio",
  mobility: "mobility",
} as const;
export type MovementPattern = keyof typeof MUSCLE_BY_PATTERN;

/** `play` is for children only. `gentle` is seated or supported, and never on the floor. */
export type ExerciseLevel = "play" | "gentle" | "beginner" | "intermediate";

/** From most to least resistance: weights, body weight or bands, and easier variants. */
export const EXERCISE_LOADS = ["heavy", "moderate", "light"] as const;

export interface Exercise {
  id: string;
  pattern: MovementPattern;
  /** Every item is required. Empty for body weight. */
  equipment: EquipmentKind[];
  level: ExerciseLevel;
  load: (typeof EXERCISE_LOADS)[number];
  /** Moves most of the body's weight, which not every adult can do. */
  isDemanding?: boolean;
  /** Substitutes for missing equipment, so it never alternates with a better exercise. */
  isFallback?: boolean;
  isPerSide?: boolean;
  /** Counted in seconds instead of repetitions. */
  isTimed?: boolean;
  maxRepCount?: number;
  name: Record<Language, string>;
  cue: Record<Language, string>;
}

export interface Prescription {
  setCount: number;
  /** The size of one set, in `unit`. */
  amount: number;
  unit: "reps" | "seconds" | "minutes";
  restSec: number;
}

export interface PlannedExercise extends Prescription {
  exercise: Exercise;
  /** The generator's choice. It differs from `exercise.id` after a swap. */
  originalId: string;
}

export interface ExerciseSwap {
  workoutId: number;
  originalId: string;
  replacementId: string;
}

export interface GymPlanDay {
  workout: Workout;
  focus: WorkoutFocus;
  warmUpMin: number;
  /** In the order of execution. */
  exercises: PlannedExercise[];
}
