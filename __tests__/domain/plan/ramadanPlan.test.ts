import {
  buildDayPlan,
  buildDayPlans,
} from "../../../src/domain/plan/buildDayPlan";
import type { PlanInputs } from "../../../src/models/plan";
import {
  createAdjustments,
  createMondayToWednesdaySchedule,
  createMondayWorkout,
  createPlanInputs,
  createWeeklySchedule,
  formatItems,
  listFoodItems,
  RIYADH_PRAYER_SETTINGS,
} from "../../../test/planInputs";

const EVE = "2027-02-07";
const FIRST_FAST = "2027-02-08";

function createInputs(changes: Partial<PlanInputs> = {}) {
  return createPlanInputs({
    prayerSettings: RIYADH_PRAYER_SETTINGS,
    ...changes,
  });
}

function formatIntake(date: string, changes?: Partial<PlanInputs>) {
  const { items } = buildDayPlan(createInputs(changes), date);
  return formatItems(
    items.filter((item) => "serving" in item || item.type === "water"),
  ).join(", ");
}

describe("Ramadan in Riyadh", () => {
  it.each([
    [
      EVE,
      "08:00 breakfast, 13:00 lunch, 16:00 snack, 19:00 dinner, 04:27 suhoor",
    ],
    [FIRST_FAST, "17:45 iftar, 18:15 water, 20:15 snack, 04:27 suhoor"],
    ["2027-03-08", "18:01 iftar, 18:31 water"],
    ["2027-03-09", "08:00 breakfast, 13:00 lunch, 16:00 snack, 19:00 dinner"],
  ])("plans %s as %s", (date, expected) => {
    expect(formatIntake(date)).toBe(expected);
  });

  it.each([
    [FIRST_FAST, [35, 45, 20]],
    ["2027-02-09", [44, 56]],
  ])("divides the calories of %s as %j, from Suhoor on", (date, expected) => {
    const plans = buildDayPlans(createInputs(), EVE, 3);
    const foods = plans
      .flatMap(listFoodItems)
      .filter((food) => food.targetDate === date);
    expect(
      foods.map(({ serving }) =>
        Math.round((100 * serving.kcal) / plans[0].targets.kcal),
      ),
    ).toEqual(expected);
  });

  it("moves Iftar and the water reminder with the Maghrib offset", () => {
    const offsetsMin = {
      ...RIYADH_PRAYER_SETTINGS.offsetsMin,
      maghrib: 3,
    };
    expect(
      formatIntake(FIRST_FAST, {
        prayerSettings: { ...RIYADH_PRAYER_SETTINGS, offsetsMin },
      }),
    ).toMatch(/^17:48 iftar, 18:18 water/);
  });

  it.each([
    { hijriOffsetDays: -1 },
    { notFastingRanges: [{ startDate: FIRST_FAST, endDate: FIRST_FAST }] },
  ])("starts the fast a day later with %j", (settings) => {
    const plans = buildDayPlans(
      createInputs({
        prayerSettings: { ...RIYADH_PRAYER_SETTINGS, ...settings },
      }),
      EVE,
      3,
    );
    expect(plans.map((plan) => plan.isFasting)).toEqual([false, false, true]);
    expect(
      plans.map(({ items }) => items.some((item) => item.type === "suhoor")),
    ).toEqual([false, true, true]);
  });

  it("plans neither prayers nor a fast when prayer is turned off", () => {
    const inputs = createInputs({
      prayerSettings: { ...RIYADH_PRAYER_SETTINGS, isEnabled: false },
    });
    expect(buildDayPlan(inputs, FIRST_FAST)).toEqual(
      buildDayPlan(createPlanInputs(), FIRST_FAST),
    );
  });

  it("never moves Suhoor or Iftar for lateness", () => {
    const adjustmentsByDate = createAdjustments(FIRST_FAST, {
      latenessEntries: [{ id: 1, reason: "reported", durationMin: 90 }],
    });
    expect(formatIntake(FIRST_FAST, { adjustmentsByDate })).toBe(
      "17:45 iftar, 18:15 water, 04:27 suhoor",
    );
  });

  it("drops a night worker's meals that lateness moves toward Suhoor or into the first fast", () => {
    const inputs = createInputs({
      schedule: createWeeklySchedule({ 6: "19:00-07:00", 0: "19:00-07:00" }),
      adjustmentsByDate: createAdjustments(EVE, {
        latenessEntries: [{ id: 1, reason: "reported", durationMin: 210 }],
      }),
    });
    expect(buildDayPlan(inputs, EVE).droppedMeals).toMatchObject([
      { slot: "snack", reason: "nearMeal" },
      { slot: "dinner", reason: "fasting" },
    ]);
  });

  it("keeps a late sleeper up until Suhoor when a healthy bedtime follows it", () => {
    const { items, alarms } = buildDayPlan(
      createInputs({
        schedule: createMondayToWednesdaySchedule("14:00-22:00"),
      }),
      FIRST_FAST,
    );
    expect(formatItems(items).join(", ")).toContain("04:27 suhoor, 04:45 bed");
    expect(alarms.map((alarm) => alarm.kind)).toEqual(["work"]);
  });

  it("applies a Suhoor choice that is stored under the previous date's plan", () => {
    const choice = {
      kind: "restaurant" as const,
      name: "Foul",
      kcal: 500,
      proteinG: 20,
    };
    const adjustmentsByDate = createAdjustments(EVE, {
      mealChoiceByItemId: { [`suhoor-${FIRST_FAST}`]: choice },
    });
    expect(
      listFoodItems(buildDayPlan(createInputs({ adjustmentsByDate }), EVE)).at(
        -1,
      )?.serving.restaurantDishName,
    ).toBe("Foul");
  });
});

describe("a workout in Ramadan", () => {
  it("has no daytime pre-workout meal, and its shake at Iftar", () => {
    expect(
      formatIntake(FIRST_FAST, { workouts: [createMondayWorkout("16:00")] }),
    ).toMatch(/^17:45 iftar, 17:45 shake/);
  });

  it("comes with a time after Iftar to move it to", () => {
    expect(
      buildDayPlan(
        createInputs({ workouts: [createMondayWorkout("16:00")] }),
        FIRST_FAST,
      ).warnings,
    ).toEqual([
      {
        kind: "workoutWhileFasting",
        workoutId: 1,
        suggestedStartTime: "20:15",
      },
    ]);
  });

  it("uses fastingStartTime on fasting days only", () => {
    const workouts = [
      createMondayWorkout("18:00", { fastingStartTime: "20:15" }),
    ];
    expect(formatIntake(FIRST_FAST, { workouts })).toContain(
      "18:45 preWorkout, 21:30 shake",
    );
    expect(formatIntake("2027-03-15", { workouts })).toContain(
      "16:30 preWorkout, 19:15 shake",
    );
  });
});
