import ingredients from "../../../src/domain/nutrition/data/ingredients.json";
import {
  listMainDishes,
  listSwapDishes,
} from "../../../src/domain/nutrition/mainDishes";
import {
  DISHES,
  findDish,
  MAIN_DISHES,
  SIDE_DISHES,
} from "../../../src/domain/nutrition/menu";
import { FOOD_SLOTS, FOOD_TAGS } from "../../../src/models/nutrition";

test("there are at least 120 main dishes", () => {
  expect(MAIN_DISHES.length).toBeGreaterThanOrEqual(120);
});

test.each([
  ["id", (dish) => dish.id, /^[a-z-]+$/],
  ["English name", (dish) => dish.names.en, /^[A-Z][A-Za-zé’ -]+$/],
  ["Arabic name", (dish) => dish.names.ar, /^[\p{scx=Arabic} ()]+$/u],
])("each dish has a unique, well-formed %s", (_name, getField, pattern) => {
  const values = DISHES.map(getField);
  expect(new Set(values).size).toBe(DISHES.length);
  expect(values.filter((value) => !pattern.test(value))).toEqual([]);
});

test("the ingredient table holds exactly the ingredients that recipes use", () => {
  const usedIds = DISHES.flatMap((dish) => Object.keys(dish.gramsByIngredient));
  expect(new Set(usedIds)).toEqual(new Set(Object.keys(ingredients)));
});

test.each([
  ["tags", Object.values(ingredients).flatMap(({ tags }) => tags), FOOD_TAGS],
  ["slots", DISHES.flatMap((dish) => dish.slots), FOOD_SLOTS],
  ["day parities", MAIN_DISHES.map((dish) => dish.dayParity), [0, 1]],
  [
    "side kinds",
    SIDE_DISHES.map((dish) => dish.kind),
    [
      "salad",
      "soup",
      "dairy",
      "fruit",
      "driedFruit",
      "starch",
      "nuts",
      "protein",
    ],
  ],
])("the data uses exactly the declared %s", (_name, actual, expected) => {
  expect(new Set(actual)).toEqual(new Set(expected));
});

test("each cap lies between the typical portion and 600 g", () => {
  const invalidDishes = DISHES.filter(
    ({ maxGrams, typicalGrams }) => maxGrams < typicalGrams || maxGrams > 600,
  );
  expect(invalidDishes).toEqual([]);
});

test("nutrients are the weighted mean of the ingredients", () => {
  // 170 g of yogurt (63 kcal, 5.25 g per 100 g) and 40 g of dates (282, 2.45).
  expect(findDish("dates-yogurt")).toMatchObject({
    typicalGrams: 210,
    kcalPer100g: expect.closeTo(104.71),
    proteinPer100g: expect.closeTo(4.72),
  });
});

test.each([
  ["mansaf", ["redMeat", "dairy", "gluten", "treeNuts"], false],
  ["shrimp-machboos", ["shellfish"], false],
  ["ful-eggs", ["egg", "gluten", "fava"], true],
  ["mujaddara-salad", [], true],
])("%s takes its tags from its ingredients", (dishId, tags, isVegetarian) => {
  expect(findDish(dishId)).toMatchObject({ tags, isVegetarian });
});

test.each(FOOD_SLOTS)(
  "%s has dishes of both parities under the strictest diet",
  (slot) => {
    const dishes = listMainDishes(slot, {
      ageYears: 4,
      excludedTags: FOOD_TAGS,
    });
    expect(new Set(dishes.map((dish) => dish.dayParity))).toEqual(
      new Set([0, 1]),
    );
  },
);

test.each([
  ["dinner", "chicken-kabsa", "masoub"],
  ["shake", "dates-laban", "chicken-kabsa"],
])("%s can be swapped for %s but not for %s", (slot, includedId, omittedId) => {
  const dishIds = listSwapDishes(slot, { ageYears: 30, excludedTags: [] }).map(
    (dish) => dish.id,
  );
  expect(dishIds).toContain(includedId);
  expect(dishIds).not.toContain(omittedId);
});
