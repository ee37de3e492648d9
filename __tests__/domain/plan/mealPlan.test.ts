import { SAMPLE_PROFILE } from "../../../dev/sampleData/sampleUser";
import { MEAL_SETTINGS } from "../../../src/core/database/repositories/mealSettings";
import { sumServings } from "../../../src/domain/nutrition/servingTotals";
import {
  buildDayPlan,
  buildDayPlans,
} from "../../../src/domain/plan/buildDayPlan";
import type {
  DayAdjustments,
  DayPlan,
  PlanInputs,
} from "../../../src/models/plan";
import {
  createAdjustments,
  createMondayToWednesdaySchedule,
  createMondayWorkout,
  createPlanInputs,
  createWeeklySchedule,
  formatItems,
  listFoodItems,
  toLocalDateTime,
} from "../../../test/planInputs";
import { parseTime } from "../../../test/time";

const MONDAY = "2027-01-11";

function buildMonday(
  changes: Partial<PlanInputs> = {},
  adjustments: Partial<DayAdjustments> = {},
) {
  return buildDayPlan(
    createPlanInputs({
      ...changes,
      adjustmentsByDate: createAdjustments(MONDAY, adjustments),
    }),
    MONDAY,
  );
}

function formatFood(plan: DayPlan) {
  return formatItems(listFoodItems(plan)).join(", ");
}

function createLateness(...durationsMin: number[]): Partial<DayAdjustments> {
  return {
    latenessEntries: durationsMin.map((durationMin, id) => ({
      id,
      reason: "reported",
      durationMin,
    })),
  };
}

function calculateKcalRatio(plan: DayPlan) {
  return sumServings(listFoodItems(plan)).kcal / plan.targets.kcal;
}

describe("meal times", () => {
  it("follow the wake, with shares of 25, 35, 10 and 30%", () => {
    const plan = buildMonday();
    expect(formatFood(plan)).toBe(
      "08:00 breakfast, 13:00 lunch, 16:00 snack, 19:00 dinner",
    );
    expect(
      listFoodItems(plan).map(({ serving }) =>
        Math.round((100 * serving.kcal) / plan.targets.kcal),
      ),
    ).toEqual([25, 35, 10, 30]);
  });

  it("follow edited offsets in any order, 2.5 h apart", () => {
    const offsetMinBySlot = {
      breakfast: 0,
      snack: 60,
      lunch: 330,
      dinner: 720,
    };
    expect(
      formatFood(
        buildMonday({
          mealSettings: { ...MEAL_SETTINGS.defaults, offsetMinBySlot },
        }),
      ),
    ).toBe("07:30 breakfast, 10:00 snack, 13:00 lunch, 19:30 dinner");
  });

  it.each([
    ["20:00", "08:00 breakfast, 13:00 lunch, 15:30 snack, 18:00 dinner"],
    ["16:00", "08:00 breakfast, 11:30 lunch, 14:00 dinner"],
    ["13:00", "08:00 breakfast, 11:00 lunch"],
  ])("still deliver the target before a bedtime of %s", (bedtime, expected) => {
    const plan = buildMonday(
      { schedule: createWeeklySchedule({}) },
      { bedAt: parseTime(`${MONDAY}T${bedtime}`) },
    );
    expect(formatFood(plan)).toBe(expected);
    expect(calculateKcalRatio(plan)).toBeCloseTo(1, 1);
  });

  it("are in proportion to the waking hours into and out of night shifts", () => {
    const plans = buildDayPlans(
      createPlanInputs({
        schedule: createMondayToWednesdaySchedule("19:00-07:00"),
      }),
      MONDAY,
      4,
    );
    const expectedFractions = [23.25 / 16, 1, 1, 9.25 / 16];
    expect(plans.map((plan) => plan.targetFraction)).toEqual(expectedFractions);
    expect(plans.map(calculateKcalRatio)).toEqual(
      expectedFractions.map((fraction) => expect.closeTo(fraction, 1)),
    );
  });

  it("include snacks through the night of a 23-hour shift", () => {
    expect(
      formatFood(
        buildMonday({ schedule: createWeeklySchedule({ 1: "08:00-07:00" }) }),
      ),
    ).toMatch(/18:00 dinner, 22:00 snack, 02:00 snack, 06:00 snack$/);
  });
});

describe("a workout", () => {
  it.each([
    [
      "18:00",
      "08:00 breakfast, 13:00 lunch, 16:30 preWorkout, 19:15 shake, 19:45 dinner",
      "22:15 bed",
    ],
    [
      "19:30",
      "08:00 breakfast, 13:00 lunch, 18:00 preWorkout, 20:45 shake, 21:15 dinner",
      "23:45 bed",
    ],
    [
      "20:15",
      "08:00 breakfast, 13:00 lunch, 18:45 dinner, 21:30 shake",
      "22:15 bed",
    ],
    [
      "08:00",
      "07:30 preWorkout, 09:15 shake, 09:45 breakfast, 13:00 lunch, 19:00 dinner",
      "22:15 bed",
    ],
    [
      "06:00",
      "07:30 shake, 08:00 breakfast, 13:00 lunch, 16:00 snack, 19:00 dinner",
      "22:15 bed",
    ],
  ])("at %s gives %s and %s", (startTime, expectedFood, expectedBed) => {
    const plan = buildMonday({ workouts: [createMondayWorkout(startTime)] });
    expect(formatFood(plan)).toBe(expectedFood);
    expect(formatItems(plan.items)).toContain(expectedBed);
    expect(calculateKcalRatio(plan)).toBeCloseTo(1, 1);
  });

  it("makes dinner the pre-workout meal when no healthy bedtime is late enough", () => {
    const { items } = buildMonday({ workouts: [createMondayWorkout("20:15")] });
    expect(items.filter((item) => item.type === "preWorkout")).toMatchObject([
      { id: "dinner" },
    ]);
  });

  it.each([
    ["18:30", false],
    ["18:31", true],
  ])("at %s leaves the rest after work: %s", (startTime, expected) => {
    expect(
      buildMonday({ workouts: [createMondayWorkout(startTime)] }).items.some(
        (item) => item.type === "rest",
      ),
    ).toBe(expected);
  });

  it("keeps the times of its food when the user is late", () => {
    expect(
      formatFood(
        buildMonday(
          { workouts: [createMondayWorkout("18:00")] },
          createLateness(60),
        ),
      ),
    ).toBe(
      "09:00 breakfast, 14:00 lunch, 16:30 preWorkout, 19:15 shake, 20:00 dinner",
    );
  });
});

describe("lateness", () => {
  function createDoneItems(id: string) {
    return buildMonday()
      .items.filter((item) => item.id === id)
      .map((item) => ({ ...item, isDone: true }));
  }

  it("adds up and shifts the meals that are not done", () => {
    const plan = buildMonday(
      {},
      { ...createLateness(25, 15), doneItems: createDoneItems("breakfast") },
    );
    expect(formatFood(plan)).toBe(
      "08:00 breakfast, 13:40 lunch, 16:40 snack, 19:40 dinner",
    );
    expect(listFoodItems(plan).map((item) => item.shiftedMin)).toEqual([
      0, 40, 40, 40,
    ]);
  });

  it("allows a meal exactly 2 h before bed", () => {
    expect(formatFood(buildMonday({}, createLateness(75)))).toMatch(
      /20:15 dinner$/,
    );
  });

  it("drops a meal within 2 h of bed, with its calories", () => {
    const { kcal } = listFoodItems(buildMonday())[3].serving;
    expect(buildMonday({}, createLateness(76)).droppedMeals).toEqual([
      { id: "dinner", slot: "dinner", reason: "nearBedtime", kcal },
    ]);
  });

  it.each([
    [30, []],
    [31, [{ slot: "snack", reason: "nearMeal" }]],
  ])(
    "of %i min, toward a done meal 3 h later, drops %j",
    (durationMin, expected) => {
      const plan = buildMonday(
        {},
        {
          ...createLateness(durationMin),
          doneItems: createDoneItems("dinner"),
        },
      );
      expect(plan.droppedMeals).toMatchObject(expected);
    },
  );

  it("lasts one plan", () => {
    const inputs = createPlanInputs({
      adjustmentsByDate: createAdjustments(MONDAY, createLateness(40)),
    });
    expect(formatFood(buildDayPlan(inputs, "2027-01-12"))).toMatch(
      /^08:00 breakfast/,
    );
  });

  it.each([
    ["07:44", "08:00"],
    ["07:45", "08:15"],
  ])("from a wake at %s puts breakfast at %s", (wakeTime, expected) => {
    expect(
      formatFood(
        buildMonday({}, { wokeAt: parseTime(`${MONDAY}T${wakeTime}`) }),
      ),
    ).toContain(`${expected} breakfast`);
  });

  it("from the nap before a night shift moves only the later meals", () => {
    const plan = buildMonday(
      { schedule: createMondayToWednesdaySchedule("19:00-07:00") },
      { wokeAt: parseTime(`${MONDAY}T17:50`) },
    );
    expect(formatFood(plan)).toMatch(
      /^08:00 breakfast, 13:00 lunch, 18:20 breakfast/,
    );
  });

  it("from leaving work late also moves the rest", () => {
    const plan = buildMonday(
      {},
      { latenessEntries: [{ id: 1, reason: "leftWork", durationMin: 45 }] },
    );
    expect(formatItems(plan.items)).toContain("18:15 rest");
  });
});

describe("the protein shortfall", () => {
  it("is the gap to the target when the chosen food reaches under 90%", () => {
    const choice = {
      kind: "restaurant" as const,
      name: "Fries",
      kcal: 600,
      proteinG: 7,
    };
    const mealChoiceByItemId = {
      breakfast: choice,
      lunch: choice,
      snack: choice,
      dinner: choice,
    };
    expect(buildMonday().proteinShortfallG).toBe(0);
    expect(buildMonday({}, { mealChoiceByItemId }).proteinShortfallG).toBe(100);
  });
});

describe("the weigh-in", () => {
  it.each([
    ["1996", {}, ["2027-01-15T07:30"]],
    [
      "1996",
      { weighInWeekday: 2 as const, weighInTime: "06:00" },
      ["2027-01-12T06:00"],
    ],
    ["1996", { isWeighInOn: false }, []],
    ["2012", {}, []],
    ["2012", { isWeighInOn: true }, ["2027-01-15T07:30"]],
  ])(
    "for someone born in %s with %j is at %j",
    (birthYear, settings, expected) => {
      const inputs = createPlanInputs({
        profile: { ...SAMPLE_PROFILE, birthDate: `${birthYear}-01-01` },
        mealSettings: { ...MEAL_SETTINGS.defaults, ...settings },
      });
      const weighIns = buildDayPlans(inputs, MONDAY, 7).flatMap(({ items }) =>
        items.filter((item) => item.type === "weighIn"),
      );
      expect(weighIns.map((item) => toLocalDateTime(item.plannedAt))).toEqual(
        expected,
      );
    },
  );
});
