import { buildDayPlan } from "../../../src/domain/plan/buildDayPlan";
import {
  buildMondayPlan,
  createLateness,
  formatFood,
  MONDAY,
} from "../../../test/mondayPlan";
import {
  createAdjustments,
  createMondayToWednesdaySchedule,
  createPlanInputs,
  formatItems,
  listFoodItems,
} from "../../../test/planInputs";
import { parseTime } from "../../../test/time";

describe("lateness", () => {
  function createDoneItems(id: string) {
    return buildMondayPlan()
      .items.filter((item) => item.id === id)
      .map((item) => ({ ...item, isDone: true }));
  }

  it("adds up and shifts the meals that are not done", () => {
    const plan = buildMondayPlan(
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
    expect(formatFood(buildMondayPlan({}, createLateness(75)))).toMatch(
      /20:15 dinner$/,
    );
  });

  it("drops a meal within 2 h of bed, with its calories", () => {
    const { kcal } = listFoodItems(buildMondayPlan())[3].serving;
    expect(buildMondayPlan({}, createLateness(76)).droppedMeals).toEqual([
      { id: "dinner", slot: "dinner", reason: "nearBedtime", kcal },
    ]);
  });

  it.each([
    [30, []],
    [31, [{ slot: "snack", reason: "nearMeal" }]],
  ])(
    "of %i min, toward a done meal 3 h later, drops %j",
    (durationMin, expected) => {
      const plan = buildMondayPlan(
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
        buildMondayPlan({}, { wokeAt: parseTime(`${MONDAY}T${wakeTime}`) }),
      ),
    ).toContain(`${expected} breakfast`);
  });

  it("from the nap before a night shift moves only the later meals", () => {
    const plan = buildMondayPlan(
      { schedule: createMondayToWednesdaySchedule("19:00-07:00") },
      { wokeAt: parseTime(`${MONDAY}T17:50`) },
    );
    expect(formatFood(plan)).toMatch(
      /^08:00 breakfast, 13:00 lunch, 18:20 breakfast/,
    );
  });

  it("from leaving work late also moves the rest", () => {
    const plan = buildMondayPlan(
      {},
      { latenessEntries: [{ id: 1, reason: "leftWork", durationMin: 45 }] },
    );
    expect(formatItems(plan.items)).toContain("18:15 rest");
  });
});
