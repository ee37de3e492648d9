import fc from "fast-check";

import { SAMPLE_PROFILE } from "../../../dev/sampleData/sampleUser";
import { calculateTargets } from "../../../src/domain/nutrition/targets";
import { createProfileArbitrary } from "../../../test/nutritionArbitraries";

const DATE = "2027-01-11";
const calculateSampleTargets = (changes) =>
  calculateTargets({ ...SAMPLE_PROFILE, ...changes }, DATE);

test("an active man of 30 years, 180 cm and 80 kg gets the reference targets", () => {
  expect(calculateSampleTargets({})).toEqual({
    kcal: 2759,
    proteinG: 128,
    waterMl: 2800,
    idealWeightKg: 71.3,
    appliedLimits: [],
  });
});

const SEDENTARY_LOSS = { activity: 1.2, goal: "lose" };

test.each([
  ["losing subtracts 500", { goal: "lose" }, 2259, []],
  ["gaining adds 300", { goal: "gain" }, 3059, []],
  [
    "a woman's deficit stops at 1,200",
    { ...SEDENTARY_LOSS, sex: "f", heightCm: 155, weightKg: 60 },
    1200,
    ["deficitFloor"],
  ],
  [
    "a man's deficit stops at 1,500",
    { ...SEDENTARY_LOSS, heightCm: 165, weightKg: 65 },
    1500,
    ["deficitFloor"],
  ],
  [
    "the floor never exceeds maintenance",
    { ...SEDENTARY_LOSS, sex: "f", heightCm: 140, weightKg: 40 },
    1157,
    ["deficitFloor"],
  ],
  [
    "there is no deficit below BMI 18.5",
    { goal: "lose", heightCm: 200, weightKg: 73.9 },
    2858,
    ["underweightNoDeficit"],
  ],
  [
    "there is a deficit at BMI 18.5",
    { goal: "lose", heightCm: 200, weightKg: 74 },
    2360,
    [],
  ],
  [
    "there is no deficit the day before turning 18",
    { goal: "lose", birthDate: "2009-01-12" },
    2860,
    ["minorNoDeficit"],
  ],
  [
    "there is a deficit on the 18th birthday",
    { goal: "lose", birthDate: "2009-01-11" },
    2352,
    [],
  ],
  [
    "a negative formula result is raised to 500",
    { sex: "f", birthDate: "1907-01-01", heightCm: 90, weightKg: 12 },
    500,
    ["minimumKcal"],
  ],
])("calories: %s", (_name, changes, kcal, appliedLimits) => {
  expect(calculateSampleTargets(changes)).toMatchObject({
    kcal,
    appliedLimits,
  });
});

test.each([
  [128, 205, 4480, []],
  [130, 208, 4500, ["waterCap"]],
  [150, 220, 4500, ["proteinCap", "waterCap"]],
])(
  "%d kg gives %d g of protein and %d ml of water",
  (weightKg, proteinG, waterMl, appliedLimits) => {
    expect(calculateSampleTargets({ weightKg })).toMatchObject({
      proteinG,
      waterMl,
      appliedLimits,
    });
  },
);

test("no minor gets a deficit or an ideal weight", () => {
  fc.assert(
    fc.property(createProfileArbitrary({ min: 4, max: 17 }), (profile) => {
      const targets = calculateSampleTargets({ ...profile, goal: "lose" });
      expect(targets.kcal).toBe(
        calculateSampleTargets({ ...profile, goal: "keep" }).kcal,
      );
      expect(targets.idealWeightKg).toBeNull();
    }),
    { seed: 5, numRuns: 500 },
  );
});
