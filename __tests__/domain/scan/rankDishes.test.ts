import fc from "fast-check";

import { rankDishes } from "../../../src/domain/scan/rankDishes";
import { GOALS } from "../../../src/models/profile";

const createDish = (kcal: number, protein = 40) => ({
  name: `${kcal}/${protein}`,
  kcal,
  protein,
  reason: "",
});

test.each([
  ["lose", [800, 500, 950, 1300]],
  ["keep", [800, 950, 500, 1300]],
  ["gain", [800, 950, 1300, 500]],
] as const)(
  "goal %s orders dishes around 800 kcal as %j",
  (goal, expectedKcal) => {
    const dishes = [1300, 500, 950, 800].map((kcal) => createDish(kcal));
    expect(
      rankDishes(dishes, { kcal: 800, proteinG: 40, goal }).map(
        ({ kcal }) => kcal,
      ),
    ).toEqual(expectedKcal);
  },
);

test.each([
  [849, "under", -151],
  [850, "within", -150],
  [1150, "within", 150],
  [1151, "over", 151],
])("%i kcal is %s a budget of 1000", (kcal, fit, kcalDifference) => {
  expect(
    rankDishes([createDish(kcal)], { kcal: 1000, proteinG: 40, goal: "keep" }),
  ).toMatchObject([{ fit, kcalDifference }]);
});

test.each(GOALS)(
  "an exhausted budget ranks the lightest dish first for goal %s",
  (goal) => {
    const [best] = rankDishes([createDish(900), createDish(300)], {
      kcal: 0,
      proteinG: 0,
      goal,
    });
    expect(best.kcal).toBe(300);
  },
);

test("at equal kcal, the dish with the smaller protein shortfall ranks first", () => {
  fc.assert(
    fc.property(
      fc.nat(4000),
      fc.nat(3000),
      fc.nat(100),
      fc.constantFrom(...GOALS),
      (dishKcal, kcal, protein, goal) => {
        const dishes = [
          createDish(dishKcal, protein),
          createDish(dishKcal, protein + 1),
        ];
        const [best] = rankDishes(dishes, {
          kcal,
          proteinG: protein + 5,
          goal,
        });
        expect(best.protein).toBe(protein + 1);
      },
    ),
    { seed: 8 },
  );
});
