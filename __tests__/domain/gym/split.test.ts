import { SAMPLE_WORKOUT } from "../../../dev/sampleData/seedGym";
import { chooseSplit, getWorkoutFocus } from "../../../src/domain/gym/split";
import { WEEKDAYS } from "../../../src/models/time";

test.each([
  [[], []],
  [[1], ["full"]],
  [
    [0, 2, 4],
    ["full", "full", "full"],
  ],
  [
    [6, 0],
    ["upper", "lower"],
  ],
  [
    [1, 2, 5],
    ["upper", "lower", "full"],
  ],
  [
    [1, 2, 3],
    ["push", "pull", "legs"],
  ],
  [
    [1, 2, 4, 6],
    ["upper", "lower", "upper", "lower"],
  ],
  [
    [0, 1, 2, 3, 4],
    ["upper", "lower", "push", "pull", "legs"],
  ],
  [
    [0, 1, 2, 4, 5],
    ["push", "pull", "legs", "upper", "lower"],
  ],
  [
    [6, 0, 1, 2, 3, 4],
    ["push", "pull", "legs", "push", "pull", "legs"],
  ],
])("weekdays %j get %j", (weekdays, expected) => {
  const split = chooseSplit(weekdays);
  expect(weekdays.map((weekday) => split.get(weekday))).toEqual(expected);
});

test("a seventh day is for recovery", () => {
  expect(chooseSplit(WEEKDAYS).get(6)).toBe("recovery");
});

test("no choice of days trains one region on consecutive days", () => {
  const regionsByFocus = {
    full: ["push", "pull", "legs"],
    upper: ["push", "pull"],
    lower: ["legs"],
    push: ["push"],
    pull: ["pull"],
    legs: ["legs"],
  };
  for (let mask = 0; mask < 2 ** 7; mask++) {
    const split = chooseSplit(
      WEEKDAYS.filter((weekday) => Math.floor(mask / 2 ** weekday) % 2),
    );
    const getRegions = (weekday) =>
      regionsByFocus[split.get(weekday % 7)] ?? [];
    const conflicts = WEEKDAYS.filter((weekday) =>
      getRegions(weekday).some((region) =>
        getRegions(weekday + 1).includes(region),
      ),
    );
    expect({ mask, conflicts }).toEqual({ mask, conflicts: [] });
  }
});

test("a deleted workout has no focus", () => {
  expect(getWorkoutFocus([SAMPLE_WORKOUT], 1)).toBe("full");
  expect(getWorkoutFocus([SAMPLE_WORKOUT], 2)).toBeNull();
});
