import { SAMPLE_PROFILE } from "../../../dev/sampleData/sampleUser";
import { MEAL_SETTINGS } from "../../../src/core/database/repositories/mealSettings";
import { assignServings } from "../../../src/domain/nutrition/assignServings";
import { findDish } from "../../../src/domain/nutrition/menu";
import { listDates } from "../../../src/domain/time/localDate";
import { MEAT_TAGS } from "../../../src/models/nutrition";
import { assignDayServings } from "../../../test/assignDayServings";

const WEEK = listDates("2027-01-11", 7);
const MONTH = listDates("2027-01-01", 30);
const CHILD = {
  ...SAMPLE_PROFILE,
  birthDate: "2022-06-01",
  heightCm: 104,
  weightKg: 17,
};
const LARGE_MAN = {
  ...SAMPLE_PROFILE,
  heightCm: 192,
  weightKg: 105,
  activity: 1.725,
  goal: "gain",
};

const chooseDish = (dishId) => ({ kind: "dish", dishId });
const listIngredientIds = (portions) =>
  portions.flatMap(({ dishId }) =>
    Object.keys(findDish(dishId).gramsByIngredient),
  );

describe("portions", () => {
  test("grams are the meal's calories divided by the dish's energy density", () => {
    const { snack } = assignDayServings({
      choices: { snack: chooseDish("dates-yogurt") },
    }).servingBySlot;

    // 276 kcal ÷ 104.7 kcal per 100 g, to the nearest 5 g.
    expect(snack.portions).toEqual([{ dishId: "dates-yogurt", grams: 265 }]);
  });

  test("sides make up for a dish capped at 600 g", () => {
    const { servingBySlot, targets } = assignDayServings({
      profile: LARGE_MAN,
      choices: { lunch: chooseDish("chicken-kabsa") },
    });

    expect(servingBySlot.lunch.portions[0]).toEqual({
      dishId: "chicken-kabsa",
      grams: 600,
    });
    expect(servingBySlot.lunch.kcal / targets.kcal).toBeCloseTo(0.35);
  });

  test("nuts are capped at 50 g", () => {
    const { snack } = assignDayServings({
      profile: LARGE_MAN,
      choices: { snack: chooseDish("mixed-nuts") },
    }).servingBySlot;

    expect(snack.portions[0].grams).toBeLessThanOrEqual(50);
  });

  test("every Iftar includes dates", () => {
    for (const date of MONTH) {
      const { iftar } = assignDayServings({
        date,
        dayKind: "fasting",
      }).servingBySlot;
      expect(iftar.portions).toContainEqual({ dishId: "dates", grams: 24 });
    }
  });
});

describe("the shake", () => {
  test.each([
    ["whey", []],
    ["soyProtein", ["dairy"]],
  ])("has 30 g of protein when made with %s", (ingredientId, excludedTags) => {
    for (const date of WEEK) {
      const { shake } = assignDayServings({
        date,
        excludedTags,
        dayKind: "workout",
      }).servingBySlot;
      expect(shake.proteinG).toBe(30);
      expect(listIngredientIds(shake.portions)).toContain(ingredientId);
    }
  });

  test("is milk or yogurt without powder at 17", () => {
    const profile = { ...SAMPLE_PROFILE, birthDate: "2009-06-01" };
    for (const date of WEEK) {
      const { shake } = assignDayServings({
        date,
        profile,
        dayKind: "workout",
      }).servingBySlot;
      const ingredientIds = listIngredientIds(shake.portions);
      expect(["milk", "yogurt"]).toContain(ingredientIds[0]);
      expect(ingredientIds).not.toContain("whey");
    }
  });
});

test("a four-year-old gets no whole nuts or seeds", () => {
  const portions = MONTH.flatMap(
    (date) => assignDayServings({ date, profile: CHILD }).portions,
  );

  expect(listIngredientIds(portions).join()).not.toMatch(
    /almonds|walnuts|pistachios|Seeds/,
  );
});

describe("variety", () => {
  test.each([
    ["nothing", []],
    ["meat", MEAT_TAGS],
    ["gluten", ["gluten"]],
    ["dairy", ["dairy"]],
  ])(
    "no main dish repeats within a week that excludes %s",
    (_name, excludedTags) => {
      const dishIds = WEEK.flatMap(
        (date) => assignDayServings({ date, excludedTags }).mainDishIds,
      );

      expect(new Set(dishIds).size).toBe(28);
    },
  );

  test("two meals of one slot get different dishes", () => {
    const request = { slot: "lunch", kcal: 700, choice: null };
    const [first, second] = assignServings({
      date: WEEK[0],
      ageYears: 30,
      settings: MEAL_SETTINGS.defaults,
      targets: { kcal: 2000, proteinG: 100 },
      requests: [request, request],
    });

    expect(first.portions[0].dishId).not.toBe(second.portions[0].dishId);
  });
});

describe("choices", () => {
  test("a restaurant dish keeps its own figures", () => {
    const lunch = {
      kind: "restaurant",
      name: "Mixed grill",
      kcal: 1130,
      proteinG: 12,
    };

    expect(
      assignDayServings({ choices: { lunch } }).servingBySlot.lunch,
    ).toEqual({
      portions: [],
      restaurantDishName: "Mixed grill",
      kcal: 1130,
      proteinG: 12,
    });
  });

  test.each([
    ["is unknown", "removed-dish"],
    ["contains an excluded food", "shrimp-machboos"],
  ])("a chosen dish that %s is ignored", (_name, dishId) => {
    const excludedTags = ["shellfish"];

    expect(
      assignDayServings({
        excludedTags,
        choices: { lunch: chooseDish(dishId) },
      }),
    ).toEqual(assignDayServings({ excludedTags }));
  });
});
