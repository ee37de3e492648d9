import type { MovementPattern, WorkoutFocus } from "../../models/gym";

export interface WorkoutTemplate {
  /** Planned at any duration. Over a week they cover the major muscle groups. */
  required: MovementPattern[];
  /** Added in this order while time remains. */
  optional: MovementPattern[];
}

/** For a week with a single workout. */
export const SINGLE_WORKOUT_TEMPLATE: WorkoutTemplate = {
  required: [
    "squat",
    "chestPress",
    "row",
    "hinge",
    "overheadPress",
    "coreStability",
  ],
  optional: ["verticalPull", "elbowFlexion", "elbowExtension"],
};

const LOWER_BODY_TEMPLATES: WorkoutTemplate[] = [
  {
    required: ["squat", "hinge", "coreStability"],
    optional: ["lunge", "kneeFlexion", "calfRaise", "hipExtension"],
  },
  {
    required: ["hinge", "squat", "coreFlexion"],
    optional: ["hipExtension", "kneeExtension", "calfRaise", "kneeFlexion"],
  },
];

/** A focus that recurs within a week uses its next template. */
export const TEMPLATES_BY_FOCUS: Record<WorkoutFocus, WorkoutTemplate[]> = {
  full: [
    {
      required: ["squat", "chestPress", "row", "coreStability"],
      optional: ["kneeFlexion", "lateralRaise", "elbowFlexion", "calfRaise"],
    },
    {
      required: ["hinge", "overheadPress", "verticalPull", "lunge"],
      optional: ["inclinePress", "coreFlexion", "elbowExtension", "reverseFly"],
    },
    {
      required: ["squat", "row", "chestPress", "hipExtension"],
      optional: [
        "coreStability",
        "reverseFly",
        "elbowExtension",
        "elbowFlexion",
      ],
    },
  ],
  upper: [
    {
      required: ["chestPress", "row", "overheadPress", "verticalPull"],
      optional: ["elbowFlexion", "elbowExtension", "reverseFly", "chestFly"],
    },
    {
      required: ["verticalPull", "chestPress", "row"],
      optional: [
        "lateralRaise",
        "inclinePress",
        "elbowFlexion",
        "elbowExtension",
        "reverseFly",
      ],
    },
  ],
  lower: LOWER_BODY_TEMPLATES,
  push: [
    {
      required: ["chestPress", "overheadPress"],
      optional: ["elbowExtension", "inclinePress", "lateralRaise", "chestFly"],
    },
    {
      required: ["overheadPress", "chestPress"],
      optional: ["elbowExtension", "chestFly", "lateralRaise", "inclinePress"],
    },
  ],
  pull: [
    {
      required: ["verticalPull", "row"],
      optional: ["elbowFlexion", "reverseFly", "row", "coreStability"],
    },
    {
      required: ["row", "verticalPull"],
      optional: ["elbowFlexion", "reverseFly", "coreFlexion", "row"],
    },
  ],
  // Reversed, so that a five-day week gets both templates.
  legs: [...LOWER_BODY_TEMPLATES].reverse(),
  recovery: [
    {
      required: ["mobility", "mobility", "mobility"],
      optional: ["mobility", "mobility"],
    },
  ],
};
