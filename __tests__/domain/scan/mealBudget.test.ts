import { SAMPLE_PROFILE } from "../../../dev/sampleData/sampleUser";
import {
  findNearestMeal,
  listBudgetedMeals,
} from "../../../src/domain/scan/mealBudget";
import type { PlanInputs } from "../../../src/models/plan";
import {
  createAdjustments,
  createMondayWorkout,
  createPlanInputs,
  RIYADH_PRAYER_SETTINGS,
} from "../../../test/planInputs";
import { parseTime } from "../../../test/time";

const DATE = "2027-01-11";

function listMeals(changes: Partial<PlanInputs> = {}, date = DATE) {
  return listBudgetedMeals(createPlanInputs(changes), date);
}

function listMealsAfterBreakfast(extraKcal: number) {
  const [{ item }] = listMeals();
  const serving = { ...item.serving, kcal: item.serving.kcal + extraKcal };
  return listMeals({
    adjustmentsByDate: createAdjustments(DATE, {
      doneItems: [{ ...item, serving, isDone: true }],
    }),
  });
}

test("a budget is the daily target minus the other meals", () => {
  const [breakfast, lunch, snack, dinner] = listMeals();
  const otherKcal =
    breakfast.item.serving.kcal +
    snack.item.serving.kcal +
    dinner.item.serving.kcal;
  expect(lunch.budget.kcal).toBe(2759 - otherKcal);
});

test("a larger breakfast reduces the budget of lunch", () => {
  expect(listMealsAfterBreakfast(300)[1].budget.kcal).toBe(
    listMeals()[1].budget.kcal - 300,
  );
});

test("a budget is never negative", () => {
  expect(listMealsAfterBreakfast(3000)[1].budget.kcal).toBe(0);
});

test("in Ramadan each meal is budgeted against the date of its fast", () => {
  const meals = listMeals(
    { prayerSettings: RIYADH_PRAYER_SETTINGS },
    "2027-02-15",
  );
  expect(meals.map(({ item }) => item.id)).toEqual(
    expect.arrayContaining(["iftar-2027-02-15", "suhoor-2027-02-16"]),
  );
  for (const { item, budget } of meals)
    expect(Math.abs(budget.kcal - item.serving.kcal)).toBeLessThan(100);
});

test("the shake cannot be replaced", () => {
  const types = listMeals({ workouts: [createMondayWorkout("18:00")] }).map(
    ({ item }) => item.type,
  );
  expect(types).toContain("preWorkout");
  expect(types).not.toContain("shake");
});

test.each([
  ["an adult", "lose", {}],
  ["a minor", "keep", { birthDate: "2012-01-01" }],
  ["an underweight adult", "keep", { weightKg: 55 }],
])("goal lose of %s ranks as %s", (_name, expectedGoal, changes) => {
  const [meal] = listMeals({
    profile: { ...SAMPLE_PROFILE, goal: "lose", ...changes },
  });
  expect(meal.budget.goal).toBe(expectedGoal);
});

test.each([
  ["08:30", "breakfast"],
  ["13:50", "lunch"],
  ["22:00", "dinner"],
])("the nearest meal at %s is %s", (time, expectedId) => {
  expect(
    findNearestMeal(listMeals(), parseTime(`${DATE}T${time}`)).item.id,
  ).toBe(expectedId);
});

test("the nearest meal skips a done one", () => {
  expect(
    findNearestMeal(listMealsAfterBreakfast(0), parseTime(`${DATE}T08:30`)).item
      .id,
  ).toBe("lunch");
});
