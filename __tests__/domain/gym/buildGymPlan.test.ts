import fc from "fast-check";

import { SAMPLE_PROFILE } from "../../../dev/sampleData/sampleUser";
import { SAMPLE_WORKOUT } from "../../../dev/sampleData/seedGym";
import { buildGymPlan } from "../../../src/domain/gym/buildGymPlan";
import { estimateDurationSec } from "../../../src/domain/gym/duration";
import { WORKOUT_DURATION_MIN } from "../../../src/domain/gym/limits";
import { listAlternatives } from "../../../src/domain/gym/selection";
import { createTrainee } from "../../../src/domain/gym/trainee";
import { EQUIPMENT_KINDS, MUSCLE_BY_PATTERN } from "../../../src/models/gym";
import { ACTIVITY_FACTORS, GOALS } from "../../../src/models/profile";
import { WEEKDAYS } from "../../../src/models/time";

function buildWeek({
  weekdays = [1],
  durationMin = 60,
  ageYears = 30,
  equipment = EQUIPMENT_KINDS,
  swaps = [],
  ...profile
} = {}) {
  const trainee = createTrainee(
    { ...SAMPLE_PROFILE, ...profile, birthDate: `${2027 - ageYears}-01-11` },
    equipment,
    "2027-01-11",
  );
  const workouts = weekdays.map((weekday) => ({
    ...SAMPLE_WORKOUT,
    id: weekday,
    weekday,
    durationMin,
  }));
  const days = buildGymPlan(workouts, trainee, swaps);
  const planned = days.flatMap((day) => day.exercises);
  const exercises = planned.map(({ exercise }) => exercise);
  return {
    trainee,
    days,
    planned,
    exercises,
    ids: exercises.map(({ id }) => id),
  };
}

/** Applies the swaps that `swapIndexes` select from those that the app offers. */
function buildSwappedWeek({ swapIndexes, ...options }) {
  let week = buildWeek(options);
  const swaps = [];
  for (const [dayIndex, exerciseIndex, alternativeIndex] of swapIndexes) {
    const day = week.days[dayIndex % week.days.length];
    const { exercise, originalId } =
      day.exercises[exerciseIndex % day.exercises.length];
    const alternatives = listAlternatives(exercise, day, week.trainee);
    const replacement =
      alternatives[alternativeIndex % alternatives.length] ?? exercise;
    swaps.unshift({
      workoutId: day.workout.id,
      originalId,
      replacementId: replacement.id,
    });
    week = buildWeek({ ...options, swaps });
  }
  return { ...week, lastSwap: swaps[0] };
}

const getTotalMin = (day) =>
  day.warmUpMin + estimateDurationSec(day.exercises) / 60;

describe("for any user, days, equipment and swaps", () => {
  const samples = fc
    .sample(
      fc.record({
        weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
        durationMin: fc.oneof(
          fc.constant(WORKOUT_DURATION_MIN.min),
          fc.integer(WORKOUT_DURATION_MIN),
        ),
        ageYears: fc.integer({ min: 4, max: 90 }),
        goal: fc.constantFrom(...GOALS),
        activity: fc.constantFrom(...ACTIVITY_FACTORS),
        equipment: fc.subarray(EQUIPMENT_KINDS),
        swapIndexes: fc.array(fc.tuple(fc.nat(), fc.nat(), fc.nat()), {
          maxLength: 3,
        }),
      }),
      { seed: 2027, numRuns: 1000 },
    )
    .map((options) => ({ options, ...buildSwappedWeek(options) }));

  function expectProperty(predicate) {
    expect(
      samples.find((sample) => !predicate(sample))?.options,
    ).toBeUndefined();
  }

  test("no exercise requires missing equipment", () => {
    expectProperty(({ options, exercises }) =>
      exercises
        .flatMap(({ equipment }) => equipment)
        .every((kind) => options.equipment.includes(kind)),
    );
  });

  test("each workout fits its duration", () => {
    expectProperty(({ options, days }) =>
      days.every((day) => getTotalMin(day) <= options.durationMin),
    );
  });

  test.each(["chest", "back", "shoulders", "quads", "hamstrings", "core"])(
    "the week trains %s",
    (muscle) => {
      expectProperty(({ exercises }) =>
        exercises.some(({ pattern }) => MUSCLE_BY_PATTERN[pattern] === muscle),
      );
    },
  );

  test("no workout lists an exercise twice", () => {
    expectProperty(({ days }) =>
      days.every(
        ({ exercises }) =>
          new Set(exercises.map(({ exercise }) => exercise)).size ===
          exercises.length,
      ),
    );
  });

  test("the replacement of a swap is in its workout", () => {
    expectProperty(
      ({ days, lastSwap }) =>
        !lastSwap ||
        days.some(
          ({ workout, exercises }) =>
            workout.id === lastSwap.workoutId &&
            exercises.some(
              ({ exercise }) => exercise.id === lastSwap.replacementId,
            ),
        ),
    );
  });

  test("a minor gets no intermediate or barbell exercise", () => {
    expectProperty(
      ({ options, exercises }) =>
        options.ageYears >= 18 ||
        exercises.every(
          ({ level, equipment }) =>
            level !== "intermediate" && !equipment.includes("barbell"),
        ),
    );
  });

  test("a child uses no equipment", () => {
    expectProperty(
      ({ options, exercises }) =>
        options.ageYears >= 13 ||
        exercises.every(({ equipment }) => equipment.length === 0),
    );
  });

  test("from 75 every exercise is gentle", () => {
    expectProperty(
      ({ options, exercises }) =>
        options.ageYears < 75 ||
        exercises.every(({ level }) => level === "gentle"),
    );
  });

  test("an adult's workout of up to an hour leaves at most 15 minutes unused", () => {
    expectProperty(
      ({ options, trainee, days }) =>
        trainee.ageGroup !== "adult" ||
        options.durationMin > 60 ||
        days.every(
          (day) =>
            day.focus === "recovery" ||
            options.durationMin - getTotalMin(day) <= 15,
        ),
    );
  });
});

test("the estimate counts repetitions, both sides, rests and set-up", () => {
  const { planned } = buildWeek({ equipment: ["dumbbells", "bench"] });
  const row = planned.find(({ exercise }) => exercise.id === "one-arm-row");
  expect(estimateDurationSec([row])).toBe(3 * (2 * 10 * 4 + 90) + 45);
});

test.each([
  [30, "lose", 3, 12],
  [30, "keep", 3, 10],
  [18, "gain", 4, 8],
  [17, "gain", 3, 12],
  [12, "gain", 2, 6],
  [65, "gain", 3, 12],
  [80, "gain", 2, 10],
])(
  "at %i with the goal %s, the first exercise is %i × %i",
  (ageYears, goal, setCount, amount) => {
    const { planned } = buildWeek({ ageYears, goal });
    expect(planned.find(({ unit }) => unit === "reps")).toMatchObject({
      setCount,
      amount,
    });
  },
);

test("a bodyweight exercise gets more repetitions than a loaded one", () => {
  expect(buildWeek({ goal: "gain", equipment: [] }).planned[0]).toMatchObject({
    originalId: "bodyweight-squat",
    amount: 15,
  });
});

test("losing weight reserves ten minutes for cardio", () => {
  expect(
    buildWeek({ goal: "lose", durationMin: 45 }).planned.at(-1),
  ).toMatchObject({ amount: 10, unit: "minutes" });
});

test("from 65 a workout starts with balance", () => {
  expect(buildWeek({ ageYears: 65 }).exercises[0].pattern).toBe("balance");
});

test.each([{ activity: 1.2 }, { weightKg: 110 }])(
  "a user with %j starts without pull-ups or full push-ups",
  (profile) => {
    const options = { weekdays: [1, 2], equipment: ["pullUpBar"] };
    const listDemandingIds = ({ ids }) =>
      ids.filter((id) => id === "push-up" || id === "pull-up");
    expect(listDemandingIds(buildWeek(options))).toHaveLength(2);
    expect(listDemandingIds(buildWeek({ ...options, ...profile }))).toEqual([]);
  },
);

test("a sedentary user starts on the leg press instead of the barbell", () => {
  expect(buildWeek({ activity: 1.2 }).ids[0]).toBe("leg-press");
});

test("a user with a bench never gets the floor press", () => {
  const { ids } = buildWeek({
    weekdays: [...WEEKDAYS],
    equipment: ["dumbbells", "bench"],
  });
  expect(ids).not.toContain("dumbbell-floor-press");
});

describe("a swap", () => {
  const weekdays = [1, 3, 5];
  const swaps = [
    {
      workoutId: 1,
      originalId: "barbell-back-squat",
      replacementId: "leg-press",
    },
  ];

  test("changes no other exercise of the week", () => {
    expect(buildWeek({ weekdays, swaps }).ids).toEqual([
      "leg-press",
      ...buildWeek({ weekdays }).ids.slice(1),
    ]);
  });

  test("removes a later occurrence of its replacement", () => {
    const { ids } = buildWeek({
      swaps: [
        {
          workoutId: 1,
          originalId: "barbell-row",
          replacementId: "lat-pulldown",
        },
      ],
    });
    expect(ids.lastIndexOf("lat-pulldown")).toBe(2);
  });

  test("is ignored while its equipment is missing", () => {
    expect(
      buildWeek({ weekdays, swaps, equipment: ["barbell", "rack"] }).ids[0],
    ).toBe("barbell-back-squat");
  });
});
