import { SAMPLE_PROFILE } from "../../../dev/sampleData/sampleUser";
import {
  buildDayPlan,
  findCurrentPlan,
} from "../../../src/domain/plan/buildDayPlan";
import { toLocalTime } from "../../../src/domain/time/localTime";
import type { PlanInputs } from "../../../src/models/plan";
import {
  createAdjustments,
  createMondayToWednesdaySchedule,
  createMondayWorkout,
  createPlanInputs,
  createWeeklySchedule,
  formatItems,
  RIYADH_PRAYER_SETTINGS,
  toLocalDateTime,
} from "../../../test/planInputs";
import { parseTime } from "../../../test/time";

const MONDAY = "2027-01-11";
const TUESDAY = "2027-01-12";

function formatRoutine(changes: Partial<PlanInputs>, date: string) {
  const { items } = buildDayPlan(createPlanInputs(changes), date);
  return formatItems(items.filter((item) => !("serving" in item))).join(", ");
}

describe("a week with shifts from Monday 11 to Wednesday 13 January", () => {
  it.each([
    ["09:00-17:00", 11, "07:30 wake, 09:00 work, 17:30 rest, 22:15 bed"],
    ["09:00-17:00", 14, "07:30 wake, 22:15 bed"],
    ["05:00-13:00", 11, "03:30 wake, 05:00 work, 13:30 rest, 18:15 bed"],
    ["14:00-22:00", 11, "12:30 wake, 14:00 work, 22:30 rest, 03:15 bed"],
    [
      "18:00-22:00",
      12,
      "07:30 wake, 15:00 nap, 16:30 wake, 18:00 work, 22:30 rest, 23:45 bed",
    ],
    ["18:00-02:00", 14, "11:00 wake, 22:15 bed"],
    ["19:00-07:00", 10, "07:30 wake, 22:15 bed"],
    [
      "19:00-07:00",
      11,
      "07:30 wake, 16:00 nap, 17:30 wake, 19:00 work, 08:15 bed",
    ],
    ["19:00-07:00", 12, "17:30 wake, 19:00 work, 08:15 bed"],
    ["19:00-07:00", 14, "13:00 wake, 22:15 bed"],
    ["22:00-06:00", 12, "20:30 wake, 22:00 work, 06:30 rest, 11:15 bed"],
    ["22:00-06:00", 13, "20:30 wake, 22:00 work, 07:15 bed"],
    ["00:00-08:00", 10, "07:30 wake, 21:00 nap"],
    ["00:00-08:00", 11, "22:30 wake, 00:00 work, 08:30 rest, 13:15 bed"],
    [
      "00:00-08:00",
      13,
      "22:30 wake, 00:00 work, 09:15 nap, 14:00 wake, 22:15 bed",
    ],
    ["02:00-10:00", 10, "07:30 wake, 16:45 bed"],
  ])("plans %s on day %i as %s", (timeRange, day, expected) => {
    expect(
      formatRoutine(
        { schedule: createMondayToWednesdaySchedule(timeRange) },
        `2027-01-${day}`,
      ),
    ).toBe(expected);
  });
});

describe("mixed shifts", () => {
  it("adds a nap when an afternoon shift after an early one would mean over 20 h awake", () => {
    const schedule = createWeeklySchedule({
      1: "06:00-14:00",
      2: "14:00-22:00",
    });
    expect(formatRoutine({ schedule }, TUESDAY)).toMatch(
      /^04:30 wake, 11:00 nap, 12:30 wake/,
    );
  });

  it("plans a full sleep before a first night when a nap would come over 20 h after waking", () => {
    const schedule = createWeeklySchedule({
      1: "02:00-10:00",
      2: "00:00-08:00",
    });
    expect(formatRoutine({ schedule }, MONDAY)).toMatch(/13:15 bed$/);
  });

  it("warns when two shifts leave under 7 h, and goes to bed soon after arriving", () => {
    const schedule = createWeeklySchedule({
      1: "14:00-22:00",
      2: "06:00-14:00",
    });
    const plan = buildDayPlan(createPlanInputs({ schedule }), MONDAY);
    expect(plan.warnings).toEqual([{ kind: "shortSleep", sleepMin: 345 }]);
    expect(toLocalTime(plan.sleep.bedAt)).toBe("22:45");
    expect(plan.sleep.suggestions.map(({ isPossible }) => isPossible)).toEqual([
      false,
      false,
      false,
    ]);
  });

  it("plans no sleep inside a double shift, and an early one after it", () => {
    const schedule = createWeeklySchedule({
      1: "23:00-07:00",
      2: "07:00-15:00",
    });
    expect(formatRoutine({ schedule }, MONDAY)).toMatch(/23:00 work$/);
    expect(formatRoutine({ schedule }, TUESDAY)).toMatch(/17:30 bed$/);
  });
});

describe("the default bedtime", () => {
  // Isha in Riyadh is at 18:53 on 11 January.
  it.each([
    ["09:00-17:00", "1996", "22:15"],
    ["05:00-13:00", "1996", "19:45"],
    ["04:00-12:00", "1996", "19:08"],
    ["03:30-12:00", "1996", "18:15"],
    ["05:00-13:00", "2012", "19:08"],
  ])(
    "waits for Isha where sleep stays healthy: %s, born %s, at %s",
    (timeRange, birthYear, expected) => {
      const inputs = createPlanInputs({
        profile: { ...SAMPLE_PROFILE, birthDate: `${birthYear}-01-01` },
        schedule: createMondayToWednesdaySchedule(timeRange),
        prayerSettings: RIYADH_PRAYER_SETTINGS,
      });
      expect(toLocalTime(buildDayPlan(inputs, MONDAY).sleep.bedAt)).toBe(
        expected,
      );
    },
  );

  it("follows a late workout", () => {
    expect(
      formatRoutine({ workouts: [createMondayWorkout("21:30")] }, MONDAY),
    ).toMatch(/21:30 gym, 23:45 bed$/);
  });

  it("does not wait for a workout at the end of the night", () => {
    expect(
      formatRoutine({ workouts: [createMondayWorkout("06:00")] }, "2027-01-10"),
    ).toMatch(/22:15 bed, 06:00 gym$/);
  });
});

describe("a chosen bedtime", () => {
  it.each([
    ["2027-01-12T02:00", "2027-01-12T02:00"],
    ["2027-01-11T17:15", "2027-01-11T22:15"],
    ["2027-01-12T07:30", "2027-01-11T22:15"],
  ])(
    "of %s gives %s, because it must fall between arriving home and the next wake",
    (chosen, expected) => {
      const inputs = createPlanInputs({
        adjustmentsByDate: createAdjustments(MONDAY, {
          bedAt: parseTime(chosen),
        }),
      });
      const { sleep } = buildDayPlan(inputs, MONDAY);
      expect([toLocalDateTime(sleep.bedAt), sleep.isChosenByUser]).toEqual([
        expected,
        chosen === expected,
      ]);
    },
  );
});

describe("findCurrentPlan", () => {
  it.each([
    ["19:00-07:00", "2027-01-12T00:01", MONDAY],
    ["19:00-07:00", "2027-01-12T17:29", MONDAY],
    ["19:00-07:00", "2027-01-12T17:30", TUESDAY],
    ["00:00-08:00", "2027-01-11T22:30", TUESDAY],
  ])(
    "runs from wake to wake: %s at %s is the plan of %s",
    (timeRange, now, expected) => {
      const inputs = createPlanInputs({
        schedule: createMondayToWednesdaySchedule(timeRange),
      });
      expect(findCurrentPlan(inputs, parseTime(now)).date).toBe(expected);
    },
  );

  it.each([
    ["06:10", TUESDAY],
    ["01:00", MONDAY],
  ])("after a wake recorded at %s is the plan of %s", (time, expected) => {
    const wokeAt = parseTime(`${TUESDAY}T${time}:20`);
    const inputs = createPlanInputs({
      adjustmentsByDate: createAdjustments(TUESDAY, { wokeAt }),
    });
    expect(findCurrentPlan(inputs, parseTime(`${TUESDAY}T${time}`)).date).toBe(
      expected,
    );
  });
});
