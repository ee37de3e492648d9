import { screen, within } from "@testing-library/react-native";

import {
  OFFICE_SCHEDULE,
  SAMPLE_PROFILE,
} from "../../../dev/sampleData/sampleUser";
import { seedPrayer } from "../../../dev/sampleData/seedPrayer";
import { currentPlanAtom } from "../../../src/atoms/plan";
import { MEAL_SETTINGS } from "../../../src/core/database/repositories/mealSettings";
import { addLateness } from "../../../src/core/database/repositories/planRepository";
import { saveProfile } from "../../../src/core/database/repositories/profileRepository";
import { saveSchedule } from "../../../src/core/database/repositories/scheduleRepository";
import { updateSettings } from "../../../src/core/database/repositories/settingsRepository";
import { addWater } from "../../../src/core/database/repositories/waterRepository";
import { FOOD_TAGS } from "../../../src/models/nutrition";
import { launchApp, openTab, pressTestId } from "../../../test/launchApp";

const SMALL_WOMAN = {
  ...SAMPLE_PROFILE,
  sex: "f",
  heightCm: 152,
  weightKg: 74,
  activity: 1.2,
  goal: "lose",
};

async function launchMeals(setup) {
  const app = await launchApp(setup);
  await openTab("meals");
  return app;
}

const getMealsText = (text) =>
  within(screen.getByTestId("meals-screen")).getByText(text);

test("acceptance 7: the reference profile shows its calories, protein, water and ideal weight", async () => {
  await launchMeals();

  expect(getMealsText("of 2,759 kcal")).toBeOnTheScreen();
  expect(getMealsText("0 / 128 g")).toBeOnTheScreen();
  expect(getMealsText("0.0 / 2.8 L")).toBeOnTheScreen();
  expect(getMealsText("80.0 kg · ideal 71.3 kg")).toBeOnTheScreen();
});

test("the explanation uses the user's own figures", async () => {
  await launchMeals();

  await pressTestId("explain-targets");

  expect(screen.getByTestId("targets-sheet")).toHaveTextContent(
    /1,780 kcal.*1\.55/,
  );
});

test("ticking a meal adds it to the progress", async () => {
  const { store } = await launchMeals();
  const { serving } = store
    .get(currentPlanAtom)
    .items.find(({ id }) => id === "breakfast");

  await pressTestId("meal-done-breakfast");

  expect(screen.getByTestId("eaten-kcal")).toHaveTextContent(
    String(serving.kcal),
  );
  expect(getMealsText(`${serving.proteinG} / 128 g`)).toBeOnTheScreen();
});

describe("water", () => {
  test("each tap adds a glass, and undo removes the last one", async () => {
    await launchMeals();
    await pressTestId("add-water");
    await pressTestId("add-water");
    expect(getMealsText("0.5 / 2.8 L")).toBeOnTheScreen();

    await pressTestId("notice-action");

    expect(getMealsText("0.25 / 2.8 L")).toBeOnTheScreen();
  });

  test("the total resets at the next wake, not at midnight", async () => {
    const app = await launchMeals({
      time: "2027-01-15T07:29",
      seed: (database) => addWater(database, "2027-01-14", 2000),
    });
    expect(getMealsText("2.0 / 2.8 L")).toBeOnTheScreen();

    await app.advanceTo("2027-01-15T07:31");

    expect(getMealsText("0.0 / 2.8 L")).toBeOnTheScreen();
  });
});

test("a minor is told why there is no deficit, and sees no ideal weight", async () => {
  await launchMeals({
    seed: (database) =>
      saveProfile(database, {
        ...SAMPLE_PROFILE,
        birthDate: "2011-01-01",
        goal: "lose",
      }),
  });

  expect(screen.getByTestId("limit-notice")).toHaveTextContent(/under 18/);
  expect(screen.getByTestId("weight-summary")).toHaveTextContent(
    /80\.0 kgWeigh-in reminder is off/,
  );
});

test("the calorie floor is explained with its figure", async () => {
  await launchMeals({ seed: (database) => saveProfile(database, SMALL_WOMAN) });

  expect(screen.getByTestId("limit-notice")).toHaveTextContent(/1,200 kcal/);
  expect(screen.queryByTestId("protein-shortfall")).toBeNull();
});

test("a protein target that the allowed dishes cannot reach shows the shortfall", async () => {
  await launchMeals({
    seed: (database) => {
      saveProfile(database, SMALL_WOMAN);
      updateSettings(database, MEAL_SETTINGS, { excludedTags: FOOD_TAGS });
    },
  });

  expect(screen.getByTestId("protein-shortfall")).toHaveTextContent(
    /\d+ g short/,
  );
});

test("a dropped meal is named with its calories and reason", async () => {
  await launchMeals({
    seed: (database) => addLateness(database, "2027-01-11", 120),
  });

  expect(getMealsText(/Dinner.*8\d\d kcal.*bedtime/)).toBeOnTheScreen();
});

test("the day into a night shift shows targets for its waking hours", async () => {
  const shifts = [
    { ...OFFICE_SCHEDULE.shifts[0], startTime: "22:00", endTime: "06:00" },
  ];
  const { store } = await launchMeals({
    time: "2027-01-10T12:00",
    seed: (database) => saveSchedule(database, { ...OFFICE_SCHEDULE, shifts }),
  });

  const expectedKcal = Math.round(
    2759 * store.get(currentPlanAtom).targetFraction,
  );
  expect(expectedKcal).toBeGreaterThan(2759);
  expect(screen.getByTestId("scaled-targets")).toBeOnTheScreen();
  expect(
    getMealsText(`of ${expectedKcal.toLocaleString("en-US")} kcal`),
  ).toBeOnTheScreen();
});

test("Suhoor counts toward the date of its fast", async () => {
  const app = await launchMeals({ time: "2027-02-12T07:29", seed: seedPrayer });
  await pressTestId("meal-done-suhoor-2027-02-12");
  expect(screen.getByTestId("eaten-kcal")).toHaveTextContent("0");

  await app.advanceTo("2027-02-12T07:31");

  expect(screen.getByTestId("eaten-kcal")).toHaveTextContent(/^1,2\d\d$/);
  expect(screen.getByTestId("meal-done-suhoor-2027-02-12")).toBeChecked();
});

test("eating out opens the paywall for a free user", async () => {
  await launchMeals();

  await pressTestId("eating-out");

  expect(screen.getByTestId("paywall-screen")).toBeOnTheScreen();
});

test("with no profile, the tab prompts for one and the menu still opens", async () => {
  await launchMeals({ user: "noProfile" });
  expect(getMealsText("Finish setting up")).toBeOnTheScreen();

  await pressTestId("meals-section-menu");

  expect(getMealsText("Apple with peanut butter")).toBeOnTheScreen();
});
