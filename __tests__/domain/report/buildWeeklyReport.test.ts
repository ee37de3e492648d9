import { buildDayPlan } from "../../../src/domain/plan/buildDayPlan";
import { buildWeeklyReport } from "../../../src/domain/report/buildWeeklyReport";
import type { ReportHistory } from "../../../src/domain/report/summarizeWeek";
import { addDaysToDate } from "../../../src/domain/time/localDate";
import { HOUR_MS } from "../../../src/domain/time/units";
import type { SleepLog } from "../../../src/models/sleep";
import type { WakeRecord } from "../../../src/models/wake";
import {
  createMondayWorkout,
  createPlanInputs,
} from "../../../test/planInputs";
import { parseTime } from "../../../test/time";

const PREVIOUS_START_DATE = "2026-12-29";
const START_DATE = "2027-01-05";
const END_DATE = "2027-01-11";
const DUE_AT = parseTime(`${END_DATE}T07:30`);

function buildReport(history: Partial<ReportHistory>) {
  return buildWeeklyReport(
    {
      sleepLogs: [],
      wakeRecords: [],
      doneItems: [],
      focusSecondsByDate: new Map(),
      ...history,
    },
    END_DATE,
  );
}

function createSleepLogs(startDate: string, sleepHours: number[]): SleepLog[] {
  return sleepHours.map((hours, index) => {
    const wakeDate = addDaysToDate(startDate, index);
    const wakeAt = parseTime(`${wakeDate}T07:30`);
    return {
      id: index,
      wakeDate,
      wakeAt,
      bedAt: wakeAt - hours * HOUR_MS,
      source: "manual",
      needsReview: false,
    };
  });
}

function createWake(changes: Partial<WakeRecord>): WakeRecord {
  return {
    wakeId: "wake",
    kind: "work",
    date: END_DATE,
    dueAt: DUE_AT,
    rangAt: DUE_AT,
    solvedAt: DUE_AT,
    missedAt: null,
    endedAt: DUE_AT,
    outcome: "confirmed",
    ...changes,
  };
}

test("an empty week has no averages and no changes", () => {
  const report = buildReport({});
  expect(report).toMatchObject({
    activeDayCount: 0,
    averageSleepMin: null,
    deficitMin: null,
    onTimePercent: null,
  });
  expect(Object.values(report.changes)).toEqual(Array(6).fill(null));
});

test("unlogged nights affect neither the average nor the deficit", () => {
  expect(
    buildReport({ sleepLogs: createSleepLogs(START_DATE, [6, 9]) }),
  ).toMatchObject({ activeDayCount: 2, averageSleepMin: 450, deficitMin: 120 });
});

test.each<[string, number | null, Partial<WakeRecord>]>([
  ["an on-time wake", 100, {}],
  ["an early wake", 100, { rangAt: null, solvedAt: DUE_AT - HOUR_MS }],
  ["a wake after a miss", 0, { missedAt: DUE_AT }],
  ["an unanswered alarm", 0, { outcome: "timedOut", solvedAt: null }],
  [
    "an alarm that never rang",
    null,
    { outcome: "timedOut", rangAt: null, solvedAt: null },
  ],
  ["a wake in progress", null, { outcome: null }],
  ["a Fajr alarm", null, { kind: "fajr" }],
])("%s gives onTimePercent %s", (_name, expectedPercent, changes) => {
  expect(
    buildReport({ wakeRecords: [createWake(changes)] }).onTimePercent,
  ).toBe(expectedPercent);
});

test("counts meals and workouts, and no other done item", () => {
  const { items } = buildDayPlan(createPlanInputs(), END_DATE);
  const workouts = buildDayPlan(
    createPlanInputs({ workouts: [createMondayWorkout("18:00")] }),
    END_DATE,
  ).items.filter(({ type }) => type === "gym");
  expect(buildReport({ doneItems: [...items, ...workouts] })).toMatchObject({
    mealCount: 4,
    workoutCount: 1,
  });
});

test("assigns each date to exactly one week", () => {
  const report = buildReport({
    focusSecondsByDate: new Map([
      ["2026-12-28", 6000],
      [PREVIOUS_START_DATE, 60],
      ["2027-01-04", 120],
      [START_DATE, 240],
      [END_DATE, 480],
      ["2027-01-12", 6000],
    ]),
  });
  expect(report.focusMin).toBe(12);
  expect(report.changes.focusMin).toEqual({
    previousValue: 3,
    direction: "up",
    isImprovement: true,
  });
});

test.each([
  [[8, 7], { previousValue: 120, direction: "down", isImprovement: true }],
  [[6, 7], { previousValue: 120, direction: "up", isImprovement: false }],
  [[6, 8], { previousValue: 120, direction: "same", isImprovement: false }],
  [[7], null],
])(
  "after nights of 7 and 7 h, nights of %j h change the deficit by %j",
  (sleepHours, expectedChange) => {
    const sleepLogs = [
      ...createSleepLogs(PREVIOUS_START_DATE, [7, 7]),
      ...createSleepLogs(START_DATE, sleepHours),
    ];
    expect(buildReport({ sleepLogs }).changes.deficitMin).toEqual(
      expectedChange,
    );
  },
);

test("a first week is not compared with zero", () => {
  expect(
    buildReport({ focusSecondsByDate: new Map([[END_DATE, 600]]) }).changes
      .focusMin,
  ).toBeNull();
});

test("a work alarm cancelled after a Sleep Now alarm is not a second wake", () => {
  const wokeAt = DUE_AT - HOUR_MS;
  const sleepNowWake = createWake({
    kind: "sleepNow",
    dueAt: wokeAt,
    solvedAt: wokeAt,
  });
  const cancelledWake = createWake({ rangAt: null, solvedAt: wokeAt });

  expect(buildReport({ wakeRecords: [sleepNowWake, cancelledWake] })).toEqual(
    buildReport({ wakeRecords: [sleepNowWake] }),
  );
});
