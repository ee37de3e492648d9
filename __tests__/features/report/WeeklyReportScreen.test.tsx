import { act, screen } from "@testing-library/react-native";

import type { DeviceSetup } from "../../../dev/prepareDevice";
import { seedAlarm } from "../../../dev/sampleData/seedAlarm";
import { seedSleep } from "../../../dev/sampleData/seedSleep";
import type { Database } from "../../../src/core/database/Database";
import { addFocusTime } from "../../../src/core/database/repositories/focusTimeRepository";
import { setItemDone } from "../../../src/core/database/repositories/planRepository";
import { buildDayPlan } from "../../../src/domain/plan/buildDayPlan";
import { MINUTE_MS } from "../../../src/domain/time/units";
import type { PlanItem } from "../../../src/models/plan";
import {
  launchApp,
  openRoute,
  openTab,
  pressTestId,
  waitForTabTransition,
} from "../../../test/launchApp";
import {
  createMondayWorkout,
  createPlanInputs,
  RIYADH_PRAYER_SETTINGS,
} from "../../../test/planInputs";
import { launchSubscriberApp } from "../../../test/scanSteps";

const CURRENT_WEEK = { startDate: "2027-01-05", endDate: "2027-01-11" };
const PREVIOUS_WEEK = { startDate: "2026-12-29", endDate: "2027-01-04" };

function markItemsDone(
  database: Database,
  date: string,
  type: PlanItem["type"],
) {
  const inputs = createPlanInputs({
    workouts: [createMondayWorkout("10:00")],
    prayerSettings: RIYADH_PRAYER_SETTINGS,
  });
  for (const item of buildDayPlan(inputs, date).items)
    if (item.type === type) setItemDone(database, date, item, true);
}

function seedTwoWeeks(database: Database) {
  seedSleep(database, PREVIOUS_WEEK, [7]);
  seedSleep(database, CURRENT_WEEK, [6, 7, 8, 8, 5, 8, 8]);
  seedAlarm(database, PREVIOUS_WEEK);
  seedAlarm(database, CURRENT_WEEK);
  markItemsDone(database, "2027-01-10", "meal");
  markItemsDone(database, "2027-01-04", "gym");
  markItemsDone(database, "2027-01-11", "gym");
  addFocusTime(database, "2027-01-03", 90 * MINUTE_MS);
  addFocusTime(database, "2027-01-06", 50 * MINUTE_MS);
}

async function openReport(setup?: DeviceSetup) {
  const app = await launchSubscriberApp(setup);
  await openRoute("WeeklyReport");
  return app;
}

function expectMetric(name: string, expectedText: RegExp) {
  expect(screen.getByTestId(`report-${name}`)).toHaveTextContent(expectedText);
}

test("shows each metric with its change from the previous week", async () => {
  await openReport({ seed: seedTwoWeeks });
  expectMetric("wakes", /4 of 5.*Down from 100%80%/);
  expectMetric("sleep", /Up from 7\sh7\sh\s9\smin$/);
  expectMetric("deficit", /Down from 7\sh6\sh$/);
  expectMetric("meals", /Up from 04$/);
  expectMetric("workouts", /No change1$/);
  expectMetric("focus", /Down from 90 min50 min$/);
  expect(screen.queryByTestId("report-partial")).toBeNull();
});

test("gives every chart a text alternative", async () => {
  await openReport({ seed: seedTwoWeeks });
  for (const label of [
    /Thursday overslept, Friday no alarm/,
    /Saturday 5\sh/,
    /Sunday 4, Monday 0/,
    /Monday workout done/,
    /Wednesday 50\smin/,
  ])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test("pages through past weeks, but not into the future", async () => {
  await openReport({ seed: seedTwoWeeks });
  expect(screen.getByTestId("next-week")).toBeDisabled();
  await pressTestId("previous-week");
  await pressTestId("previous-week");
  expect(screen.getByText("A quiet week")).toBeOnTheScreen();
  await pressTestId("next-week");
  expect(screen.getByText("29 December – 4 January")).toBeOnTheScreen();
  expectMetric("wakes", /5 of 5/);
});

test("an empty week leads to Today, also without a profile", async () => {
  await openReport({ user: "noProfile" });
  await pressTestId("report-empty-action");
  expect(screen.getByTestId("today-screen")).toBeOnTheScreen();
});

test.each([
  ["sleep", "sleep"],
  ["meals", "meals"],
  ["workouts", "gym"],
])(
  "a partial week links its empty %s row to the %s screen",
  async (metric, screenName) => {
    await openReport({
      seed: (database) => addFocusTime(database, "2027-01-10", MINUTE_MS),
    });
    expectMetric("partial", /Based on 1 day of the 7/);
    await pressTestId(`report-${metric}`);
    await waitForTabTransition();
    expect(screen.getByTestId(`${screenName}-screen`)).toBeOnTheScreen();
  },
);

test("counts Suhoor on the date of its fast", async () => {
  await openReport({
    time: "2027-02-22T12:00",
    seed: (database) => markItemsDone(database, "2027-02-15", "suhoor"),
  });
  expect(screen.getByLabelText(/^Tuesday 1, Wednesday 0/)).toBeOnTheScreen();
});

test("updates after a commit", async () => {
  const { database } = await openReport();
  await act(async () => addFocusTime(database, "2027-01-11", 25 * MINUTE_MS));
  expectMetric("focus", /25 min/);
});

test("the More card summarizes a subscriber's sleep and opens the report", async () => {
  await launchSubscriberApp({ seed: seedTwoWeeks });
  await openTab("more");
  expectMetric("card", /Averaging 7\sh\s9\smin/);
  await pressTestId("report-card");
  expect(screen.getByTestId("weekly-report-screen")).toBeOnTheScreen();
});

test("the More card opens the paywall for a free user", async () => {
  await launchApp({ seed: seedTwoWeeks });
  await openTab("more");
  expectMetric("card", /Your week at a glance/);
  await pressTestId("report-card");
  expect(screen.getByTestId("paywall-screen")).toBeOnTheScreen();
});
