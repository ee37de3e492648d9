import fc from "fast-check";

import {
  listDensestDishes,
  listSwapDishes,
} from "../../../src/domain/nutrition/mainDishes";
import { findDish, listIngredients } from "../../../src/domain/nutrition/menu";
import { PROFILE_LIMITS } from "../../../src/domain/profile/limits";
import {
  addDaysToDate,
  countDaysBetween,
} from "../../../src/domain/time/localDate";
import { FOOD_TAGS, MEAT_TAGS } from "../../../src/models/nutrition";
import {
  assignDayServings,
  SHARES_BY_DAY_KIND,
} from "../../../test/assignDayServings";
import {
  createProfileArbitrary,
  typicalAdultArbitrary,
} from "../../../test/nutritionArbitraries";

const ANY_DAY = {
  date: fc.nat(363).map((dayCount) => addDaysToDate("2027-01-01", dayCount)),
  profile: fc.oneof(
    createProfileArbitrary(PROFILE_LIMITS.ageYears),
    typicalAdultArbitrary,
  ),
  excludedTags: fc.subarray([...FOOD_TAGS]),
  dayKind: fc.constantFrom(...Object.keys(SHARES_BY_DAY_KIND)),
};

/** At most one excluded food, or a vegetarian diet. */
const COMMON_DAY = {
  ...ANY_DAY,
  profile: typicalAdultArbitrary,
  excludedTags: fc.oneof(
    fc.subarray([...FOOD_TAGS], { maxLength: 1 }),
    fc.constant(MEAT_TAGS),
  ),
};

function assertProperty(arbitraries, checkSetup) {
  fc.assert(fc.property(fc.record(arbitraries), checkSetup), {
    seed: 5,
    numRuns: 500,
  });
}

test("calories are within 5% of the target", () => {
  assertProperty(ANY_DAY, (setup) => {
    const { targets, totals } = assignDayServings(setup);
    expect(Math.abs(totals.kcal / targets.kcal - 1)).toBeLessThanOrEqual(0.05);
  });
});

test("every portion is from 1 to 600 g", () => {
  assertProperty(ANY_DAY, (setup) => {
    expect(
      assignDayServings(setup).portions.filter(
        ({ grams }) => !(grams >= 1 && grams <= 600),
      ),
    ).toEqual([]);
  });
});

test("no portion has an ingredient that is excluded or unsuitable for the age", () => {
  assertProperty(ANY_DAY, (setup) => {
    const { portions, ageYears } = assignDayServings(setup);
    const forbiddenAmounts = portions
      .flatMap(({ dishId }) => listIngredients(findDish(dishId)))
      .filter(
        ({ ingredient: { tags, minAgeYears = 0 } }) =>
          minAgeYears > ageYears ||
          tags.some((tag) => setup.excludedTags.includes(tag)),
      );
    expect(forbiddenAmounts).toEqual([]);
  });
});

test("no main dish repeats on consecutive days of any kinds", () => {
  assertProperty({ ...ANY_DAY, nextDayKind: ANY_DAY.dayKind }, (setup) => {
    const { mainDishIds } = assignDayServings(setup);
    const nextDay = assignDayServings({
      ...setup,
      date: addDaysToDate(setup.date, 1),
      dayKind: setup.nextDayKind,
    });
    expect(
      nextDay.mainDishIds.filter((dishId) => mainDishIds.includes(dishId)),
    ).toEqual([]);
  });
});

test("a swap keeps the earlier meals, the other main dishes and the calories", () => {
  assertProperty(
    { ...ANY_DAY, mealSeed: fc.nat(), dishSeed: fc.nat() },
    (setup) => {
      const original = assignDayServings(setup);
      const index = setup.mealSeed % original.servings.length;
      const slot = Object.keys(original.servingBySlot)[index];
      const dishes = listSwapDishes(slot, {
        ...setup,
        ageYears: original.ageYears,
      });
      const dishId = dishes[setup.dishSeed % dishes.length].id;

      const swapped = assignDayServings({
        ...setup,
        choices: { [slot]: { kind: "dish", dishId } },
      });

      expect(swapped.mainDishIds).toEqual(
        original.mainDishIds.with(index, dishId),
      );
      expect(swapped.servings.slice(0, index)).toEqual(
        original.servings.slice(0, index),
      );
      expect(
        Math.abs(swapped.totals.kcal / swapped.targets.kcal - 1),
      ).toBeLessThanOrEqual(0.05);
    },
  );
});

test("a protein shortfall remains when every meal is swapped for its densest dish", () => {
  const hasShortfall = ({ targets, totals }) =>
    totals.proteinG < 0.9 * targets.proteinG;
  const setups = fc
    .sample(fc.record({ ...ANY_DAY, profile: typicalAdultArbitrary }), {
      seed: 5,
      numRuns: 1000,
    })
    .filter((setup) => hasShortfall(assignDayServings(setup)));

  const avoidableSetups = setups.filter((setup) => {
    const { ageYears, servingBySlot } = assignDayServings(setup);
    const day = {
      ...setup,
      ageYears,
      dayIndex: countDaysBetween("1970-01-01", setup.date),
    };
    const choices = Object.keys(servingBySlot).map((slot) => [
      slot,
      { kind: "dish", dishId: listDensestDishes(day, slot)[0].id },
    ]);
    return !hasShortfall(
      assignDayServings({ ...setup, choices: Object.fromEntries(choices) }),
    );
  });

  expect(setups.length).toBeGreaterThan(0);
  expect(avoidableSetups).toEqual([]);
});

describe("for a typical adult on a common diet", () => {
  test("protein is at least 90% of the target", () => {
    assertProperty(COMMON_DAY, (setup) => {
      const { targets, totals } = assignDayServings(setup);
      expect(totals.proteinG / targets.proteinG).toBeGreaterThanOrEqual(0.9);
    });
  });

  test("protein above 30% of calories is at most 1.4 times the target", () => {
    assertProperty(COMMON_DAY, (setup) => {
      const { targets, totals } = assignDayServings(setup);
      expect(totals.proteinG).toBeLessThanOrEqual(
        Math.max(1.4 * targets.proteinG, (0.3 * targets.kcal) / 4),
      );
    });
  });

  test("four meals of up to 4,000 kcal keep every dish within its realistic cap", () => {
    assertProperty(
      { ...COMMON_DAY, dayKind: fc.constantFrom("regular", "workout") },
      (setup) => {
        const { portions, targets } = assignDayServings(setup);
        fc.pre(targets.kcal <= 4000);
        expect(
          portions.filter(
            ({ dishId, grams }) => grams > findDish(dishId).maxGrams,
          ),
        ).toEqual([]);
      },
    );
  });
});
