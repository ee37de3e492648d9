import {
  isWeighInReminderOn,
  needsWeightConfirmation,
} from "../../../src/domain/nutrition/weighIn";

test.each([
  [80, 85, false],
  [60.4, 65.4, false],
  [80, 85.1, true],
  [80, 74.9, true],
])(
  "a change from %d to %d kg needs confirmation: %s",
  (previousKg, weightKg, expected) => {
    expect(needsWeightConfirmation(previousKg, weightKg)).toBe(expected);
  },
);

test.each([
  [null, 17, false],
  [null, 18, true],
  [true, 12, true],
  [false, 30, false],
])(
  "isWeighInOn %s at %d years gives a reminder: %s",
  (isWeighInOn, ageYears, expected) => {
    expect(isWeighInReminderOn({ isWeighInOn }, ageYears)).toBe(expected);
  },
);
