import fc from "fast-check";

import { createDefaultPrayerSettings } from "../../../dev/createDefaultPrayerSettings";
import { sumServings } from "../../../src/domain/nutrition/servingTotals";
import {
  buildDayPlan,
  buildDayPlans,
  findCurrentPlan,
} from "../../../src/domain/plan/buildDayPlan";
import { listPlannedAlarms } from "../../../src/domain/plan/plannedAlarms";
import { calculatePrayerDay } from "../../../src/domain/prayer/prayerTimes";
import { isFastingDate } from "../../../src/domain/prayer/ramadan";
import { addDaysToDate, listDates } from "../../../src/domain/time/localDate";
import { HOUR_MS, MINUTE_MS } from "../../../src/domain/time/units";
import type { DayPlan, PlanInputs } from "../../../src/models/plan";
import { PRAYER_NAMES } from "../../../src/models/prayer";
import {
  createInputsArbitrary,
  createLatenessArbitrary,
  profileArbitrary,
  PROPERTY_DAY_COUNT,
} from "../../../test/planArbitraries";
import { listFoodItems } from "../../../test/planInputs";
import { setTimeZone } from "../../../test/time";

interface Week {
  timeZone: string;
  startDate: string;
  latitude: number;
  longitude: number;
}

const SEED = 20270111;
const RUN_COUNT_PER_WEEK = 8;

/** Each week but Riyadh's contains a clock change. Cairo's and Santiago's are at midnight. */
const WEEKS: Week[] = [
  {
    timeZone: "Asia/Riyadh",
    startDate: "2027-01-10",
    latitude: 24.71,
    longitude: 46.68,
  },
  {
    timeZone: "Europe/London",
    startDate: "2027-03-25",
    latitude: 51.51,
    longitude: -0.13,
  },
  {
    timeZone: "America/New_York",
    startDate: "2027-11-04",
    latitude: 40.71,
    longitude: -74.01,
  },
  {
    timeZone: "Africa/Cairo",
    startDate: "2027-04-27",
    latitude: 30.04,
    longitude: 31.24,
  },
  {
    timeZone: "America/Santiago",
    startDate: "2027-04-01",
    latitude: -33.45,
    longitude: -70.67,
  },
];

/** The start and the end of Ramadan, one with a clock change, and one of 19-hour fasts. */
const RAMADAN_WEEKS: Week[] = [
  {
    timeZone: "Asia/Riyadh",
    startDate: "2027-02-05",
    latitude: 24.71,
    longitude: 46.68,
  },
  {
    timeZone: "Asia/Jakarta",
    startDate: "2027-03-05",
    latitude: -6.21,
    longitude: 106.85,
  },
  {
    timeZone: "America/New_York",
    startDate: "2026-03-05",
    latitude: 40.71,
    longitude: -74.01,
  },
  {
    timeZone: "Europe/Oslo",
    startDate: "2048-06-15",
    latitude: 59.91,
    longitude: 10.75,
  },
];

/** The properties share their seeds, so most of them can share the plans too. */
const plansByInputs: Record<string, DayPlan[]> = {};

function assertForPlans(
  weeks: Week[],
  assertPlans: (plans: DayPlan[], inputs: PlanInputs) => void,
  createChangesArbitrary: (
    startDate: string,
  ) => fc.Arbitrary<Partial<PlanInputs>> = () => fc.constant({}),
) {
  weeks.forEach(({ timeZone, startDate, ...point }, index) => {
    setTimeZone(timeZone);
    const prayerSettings = createDefaultPrayerSettings(point);
    fc.assert(
      fc.property(
        fc.constant(timeZone),
        createInputsArbitrary(startDate),
        createChangesArbitrary(startDate),
        (_timeZone, baseInputs, changes) => {
          const inputs = { ...baseInputs, prayerSettings, ...changes };
          const key = JSON.stringify([startDate, inputs]);
          const plans = (plansByInputs[key] ??= buildDayPlans(
            inputs,
            startDate,
            PROPERTY_DAY_COUNT,
          ));
          assertPlans(plans, inputs);
        },
      ),
      { seed: SEED + index, numRuns: RUN_COUNT_PER_WEEK },
    );
  });
}

function listIntervalItems(plans: DayPlan[], types: string[]) {
  return plans.flatMap((plan) =>
    plan.items.flatMap((item) =>
      "endsAt" in item && types.includes(item.type) ? [item] : [],
    ),
  );
}

function listSurroundingDates(plans: DayPlan[]) {
  return listDates(addDaysToDate(plans[0].date, -2), plans.length + 5);
}

describe("any schedule, in any time zone", () => {
  const weeks = [...WEEKS, ...RAMADAN_WEEKS];

  it("wakes for every shift at start − commute − preparation, unless the user set another time", () => {
    assertForPlans(weeks, (plans, { schedule, overrides }) => {
      for (const { work, date, items, alarms } of plans) {
        if (!work) continue;
        const override = overrides.find((candidate) => candidate.date === date);
        const departureAt = work.startsAt - work.shift.commuteMin * MINUTE_MS;
        const expectedAt = departureAt - schedule.preparationMin * MINUTE_MS;
        if (override?.wakeTime)
          expect(work.wakeAt).toBeLessThanOrEqual(departureAt);
        else if (work.shift.earlyWakeTime)
          expect(work.wakeAt).toBeLessThanOrEqual(expectedAt);
        else expect(work.wakeAt).toBe(expectedAt);
        expect(
          items.some(
            (item) => item.type === "wake" && item.plannedAt === work.wakeAt,
          ),
        ).toBe(true);
        expect(
          alarms.some(
            (alarm) => alarm.kind === "work" && alarm.ringAt === work.wakeAt,
          ),
        ).toBe(override?.isAlarmOn ?? true);
      }
    });
  });

  it("never overlaps sleep with work, commute or other sleep", () => {
    assertForPlans(weeks, (plans) => {
      const sleeps = listIntervalItems(plans, ["bed", "nap"]);
      const overlappingSleeps = sleeps.filter(
        (sleep, index) =>
          sleep.endsAt > sleeps[index + 1]?.plannedAt ||
          plans.some(
            ({ work }) =>
              work &&
              sleep.plannedAt < work.arrivesHomeAt &&
              work.leavesHomeAt < sleep.endsAt,
          ),
      );
      expect(overlappingSleeps).toEqual([]);
    });
  });

  it("keeps sleeps at most 20 h apart unless a shift or a workout prevents it", () => {
    assertForPlans(weeks, (plans) => {
      const sleeps = listIntervalItems(plans, ["bed", "nap"]);
      const obligationEnds = [
        ...plans.map((plan) => plan.work?.arrivesHomeAt ?? 0),
        ...listIntervalItems(plans, ["gym"]).map((workout) => workout.endsAt),
      ];
      const lateSleeps = sleeps.slice(1).filter((sleep, index) => {
        const limitAt = sleeps[index].endsAt + 20 * HOUR_MS;
        return (
          sleep.plannedAt > limitAt &&
          !obligationEnds.some(
            (endsAt) => endsAt > limitAt - HOUR_MS && endsAt <= sleep.plannedAt,
          )
        );
      });
      expect(lateSleeps).toEqual([]);
    });
  });

  it("plans no food in sleep or in a workout, except at Suhoor and Iftar", () => {
    assertForPlans(
      weeks,
      (plans) => {
        const activities = listIntervalItems(plans, ["bed", "nap", "gym"]);
        const foods = plans.flatMap(listFoodItems);
        const exemptTimes = foods
          .filter(({ type }) => type === "suhoor" || type === "iftar")
          .map((food) => food.plannedAt);
        const misplacedFoods = foods.filter(
          ({ plannedAt }) =>
            !exemptTimes.includes(plannedAt) &&
            activities.some(
              (activity) =>
                activity.plannedAt <= plannedAt && plannedAt < activity.endsAt,
            ),
        );
        expect(misplacedFoods).toEqual([]);
      },
      createLatenessArbitrary,
    );
  });

  it("keeps meals 2.5 h apart and 2 h before bed", () => {
    assertForPlans(
      weeks,
      (plans) => {
        for (const { items, sleep } of plans) {
          const meals = items.filter((item) => item.type === "meal");
          const misplacedMeals = meals.filter(
            (meal, index) =>
              meal.plannedAt > sleep.bedAt - 2 * HOUR_MS ||
              meals[index + 1]?.plannedAt - meal.plannedAt < 2.5 * HOUR_MS,
          );
          expect(misplacedMeals).toEqual([]);
        }
      },
      createLatenessArbitrary,
    );
  });

  it("starts each plan at the end of the previous one", () => {
    assertForPlans(weeks, (plans) => {
      expect(plans.slice(1).map((plan) => plan.startsAt)).toEqual(
        plans.slice(0, -1).map((plan) => plan.endsAt),
      );
      for (const { startsAt, endsAt } of plans)
        expect(endsAt).toBeGreaterThanOrEqual(startsAt);
    });
  });

  it("gives the items of a plan unique ids", () => {
    assertForPlans(weeks, (plans) => {
      for (const { items } of plans)
        expect(new Set(items.map((item) => item.id)).size).toBe(items.length);
    });
  });

  it("includes each prayer in exactly one plan", () => {
    assertForPlans(weeks, (plans, { prayerSettings }) => {
      const expectedTimes = listSurroundingDates(plans)
        .map((date) => calculatePrayerDay(prayerSettings, date)!.times)
        .flatMap((times) => PRAYER_NAMES.map((name) => times[name]))
        .filter(
          (time) => time >= plans[0].startsAt && time < plans.at(-1)!.endsAt,
        );
      const prayers = plans.flatMap((plan) =>
        plan.items.filter((item) => item.type === "prayer"),
      );
      expect(prayers.map((prayer) => prayer.plannedAt)).toEqual(expectedTimes);
    });
  });

  it("gives the same plan and alarms through every entry point", () => {
    assertForPlans(weeks, (plans, inputs) => {
      const plan = plans[3];
      expect(buildDayPlan(inputs, plan.date)).toEqual(plan);
      if (plan.endsAt > plan.startsAt)
        expect(findCurrentPlan(inputs, plan.endsAt - 1).date).toBe(plan.date);
      const isInRange = ({ ringAt }: { ringAt: number }) =>
        ringAt >= plans[1].startsAt && ringAt < plans[5].endsAt;
      expect(
        listPlannedAlarms(inputs, plans[1].startsAt, PROPERTY_DAY_COUNT).filter(
          isInRange,
        ),
      ).toEqual(plans.flatMap(({ alarms }) => alarms).filter(isInRange));
    });
  });

  it("delivers each date's calories within 5%, and 90% of its protein or a shortfall", () => {
    assertForPlans(
      weeks,
      (plans) => {
        const foods = plans.flatMap(listFoodItems);
        for (const {
          date,
          targets,
          targetFraction,
          proteinShortfallG,
          startsAt,
          sleep,
        } of plans.slice(2, -1)) {
          // Unusual wake times can leave a date too few waking hours for any meal.
          if (sleep.bedAt - startsAt < 8 * HOUR_MS) continue;
          const { kcal, proteinG } = sumServings(
            foods.filter((food) => food.targetDate === date),
          );
          expect(
            Math.abs(kcal / (targets.kcal * targetFraction) - 1),
          ).toBeLessThanOrEqual(0.05);
          expect(proteinShortfallG > 0).toBe(
            proteinG < 0.9 * (targets.proteinG * targetFraction),
          );
        }
      },
      () => fc.record({ profile: profileArbitrary }),
    );
  });
});

describe("a fasting day", () => {
  it("plans no food or water between Fajr and Maghrib, for any shift, workout or lateness", () => {
    assertForPlans(
      RAMADAN_WEEKS,
      (plans, { prayerSettings, profile }) => {
        const fasts = listSurroundingDates(plans)
          .filter((date) =>
            isFastingDate(prayerSettings, profile.birthDate, date),
          )
          .map((date) => calculatePrayerDay(prayerSettings, date)!.times);
        const intakes = plans
          .flatMap((plan) => plan.items)
          .filter((item) => "serving" in item || item.type === "water");
        expect(intakes.some((item) => item.type === "iftar")).toBe(true);
        expect(
          intakes.filter(({ plannedAt }) =>
            fasts.some(
              ({ fajr, maghrib }) => fajr <= plannedAt && plannedAt < maghrib,
            ),
          ),
        ).toEqual([]);
      },
      createLatenessArbitrary,
    );
  });
});
