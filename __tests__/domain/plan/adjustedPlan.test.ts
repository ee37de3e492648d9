import { sumServings } from "../../../src/domain/nutrition/servingTotals";
import { buildDayPlan } from "../../../src/domain/plan/buildDayPlan";
import { toLocalTime } from "../../../src/domain/time/localTime";
import {
  createAdjustments,
  createMondayToWednesdaySchedule,
  createMondayWorkout,
  createPlanInputs,
  listFoodItems,
  RIYADH_PRAYER_SETTINGS,
} from "../../../test/planInputs";
import { parseTime } from "../../../test/time";

test("leaving work late moves a bedtime that would precede arriving home", () => {
  const inputs = createPlanInputs({
    schedule: createMondayToWednesdaySchedule("19:00-07:00"),
    adjustmentsByDate: createAdjustments("2027-01-12", {
      latenessEntries: [{ id: 1, reason: "leftWork", durationMin: 90 }],
    }),
  });

  expect(toLocalTime(buildDayPlan(inputs, "2027-01-12").sleep.bedAt)).toBe(
    "09:45",
  );
});

test("a late wake that moves no meal is not reported", () => {
  const inputs = createPlanInputs({
    prayerSettings: RIYADH_PRAYER_SETTINGS,
    adjustmentsByDate: createAdjustments("2027-02-09", {
      wokeAt: parseTime("2027-02-09T08:00"),
    }),
  });

  expect(buildDayPlan(inputs, "2027-02-09").latenessEntries).toEqual([]);
});

describe("a Suhoor eaten before the fast is cancelled", () => {
  const eve = buildDayPlan(
    createPlanInputs({ prayerSettings: RIYADH_PRAYER_SETTINGS }),
    "2027-02-08",
  );
  const suhoor = listFoodItems(eve).find((item) => item.type === "suhoor");
  const inputs = createPlanInputs({
    prayerSettings: {
      ...RIYADH_PRAYER_SETTINGS,
      notFastingRanges: [{ startDate: "2027-02-09", endDate: "2027-02-09" }],
    },
    adjustmentsByDate: createAdjustments("2027-02-08", { doneItems: [suhoor] }),
  });

  const plan = buildDayPlan(inputs, "2027-02-09");

  test("counts toward the day's calories", () => {
    const foods = [suhoor, ...listFoodItems(plan)].filter(
      (item) => item.targetDate === plan.date,
    );

    expect(sumServings(foods).kcal / plan.targets.kcal).toBeCloseTo(1, 1);
  });

  test("counts toward the day's protein", () => {
    expect(plan.proteinShortfallG).toBe(0);
  });
});

test("Iftar is the first of the items at Maghrib", () => {
  const inputs = createPlanInputs({
    prayerSettings: RIYADH_PRAYER_SETTINGS,
    workouts: [createMondayWorkout("07:45")],
  });

  const { items } = buildDayPlan(inputs, "2027-02-08");

  expect(
    items.find((item) => toLocalTime(item.plannedAt) === "17:45").type,
  ).toBe("iftar");
});

test.each([
  [null, ["work"]],
  [{ bedAt: parseTime("2027-02-10T01:00") }, ["work", "suhoor"]],
])(
  "with bed planned after Suhoor and the open sleep %j, the alarms are %j",
  (openSleep, expectedKinds) => {
    const inputs = createPlanInputs({
      prayerSettings: RIYADH_PRAYER_SETTINGS,
      schedule: createMondayToWednesdaySchedule("14:00-23:30"),
      openSleep,
    });

    const { alarms } = buildDayPlan(inputs, "2027-02-09");

    expect(alarms.map((alarm) => alarm.kind)).toEqual(expectedKinds);
  },
);

test("a morning workout does not keep a late-shift worker up all night", () => {
  const inputs = createPlanInputs({
    schedule: createMondayToWednesdaySchedule("14:00-22:00"),
    workouts: [createMondayWorkout("07:00", { weekday: 2 })],
  });

  expect(toLocalTime(buildDayPlan(inputs, "2027-01-11").sleep.bedAt)).toBe(
    "03:15",
  );
});
