import {
  calculateMealOffset,
  calculateMealTime,
} from "../../../src/domain/nutrition/mealOffsets";

test.each([
  ["07:30", "07:30", 0],
  ["07:30", "23:30", 960],
  ["20:30", "02:00", 330],
])("waking at %s puts %s at offset %d", (wakeTime, mealTime, offsetMin) => {
  expect(calculateMealOffset(wakeTime, mealTime)).toBe(offsetMin);
  expect(calculateMealTime(wakeTime, offsetMin)).toBe(mealTime);
});

test.each(["07:29", "23:31"])(
  "%s is outside the waking hours from 07:30",
  (mealTime) => {
    expect(calculateMealOffset("07:30", mealTime)).toBeNull();
  },
);
