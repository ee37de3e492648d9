import { MEAL_SETTINGS } from "../../../src/core/database/repositories/mealSettings";
import { sumServings } from "../../../src/domain/nutrition/servingTotals";
import { buildDayPlans } from "../../../src/domain/plan/buildDayPlan";
import type { DayPlan } from "../../../src/models/plan";
import {
  buildMondayPlan,
  createLateness,
  formatFood,
  MONDAY,
} from "../../../test/mondayPlan";
import {
  createMondayToWednesdaySchedule,
  createMondayWorkout,
  createPlanInputs,
  createWeeklySchedule,
  formatItems,
  listFoodItems,
} from "../../../test/planInputs";
import { parseTime } from "../../../test/time";

function calculateKcalRatio(plan: DayPlan) {
  return sumServings(listFoodItems(plan)).kcal / plan.targets.kcal;
}

describe("meal times", () => {
  it("follow the wake, with shares of 25, 35, 10 and 30%", () => {
    const plan = buildMondayPlan();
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
        buildMondayPlan({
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
    const plan = buildMondayPlan(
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
        buildMondayPlan({
          schedule: createWeeklySchedule({ 1: "08:00-07:00" }),
        }),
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
    const plan = buildMondayPlan({
      workouts: [createMondayWorkout(startTime)],
    });
    expect(formatFood(plan)).toBe(expectedFood);
    expect(formatItems(plan.items)).toContain(expectedBed);
    expect(calculateKcalRatio(plan)).toBeCloseTo(1, 1);
  });

  it("makes dinner the pre-workout meal when no healthy bedtime is late enough", () => {
    const { items } = buildMondayPlan({
      workouts: [createMondayWorkout("20:15")],
    });
    expect(items.filter((item) => item.type === "preWorkout")).toMatchObject([
      { id: "dinner" },
    ]);
  });

  it.each([
    ["18:30", false],
    ["18:31", true],
  ])("at %s leaves the rest after work: %s", (startTime, expected) => {
    expect(
      buildMondayPlan({
        workouts: [createMondayWorkout(startTime)],
      }).items.some((item) => item.type === "rest"),
    ).toBe(expected);
  });

  it("keeps the times of its food when the user is late", () => {
    expect(
      formatFood(
        buildMondayPlan(
          { workouts: [createMondayWorkout("18:00")] },
          createLateness(60),
        ),
      ),
    ).toBe(
      "09:00 breakfast, 14:00 lunch, 16:30 preWorkout, 19:15 shake, 20:00 dinner",
    );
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
    expect(buildMondayPlan().proteinShortfallG).toBe(0);
    expect(buildMondayPlan({}, { mealChoiceByItemId }).proteinShortfallG).toBe(
      100,
    );
  });
});
