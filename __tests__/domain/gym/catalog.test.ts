import { EXERCISES } from "../../../src/domain/gym/exercises/catalog";
import { EQUIPMENT_KINDS } from "../../../src/models/gym";

test("the catalog has at least 100 exercises", () => {
  expect(EXERCISES.length).toBeGreaterThanOrEqual(100);
});

test("IDs and names are unique", () => {
  const values = EXERCISES.flatMap(({ id, name }) => [id, name.en, name.ar]);
  expect(
    values.filter((value, index) => values.indexOf(value) !== index),
  ).toEqual([]);
});

test("each name and cue is in the script of its language", () => {
  for (const { en, ar } of EXERCISES.flatMap(({ name, cue }) => [name, cue])) {
    expect(en).toMatch(/^[A-Z][\w ’,;.-]+$/);
    expect(ar).toMatch(/^[\u0600-\u06ff .]+$/);
  }
});

test("each kind of equipment is required by an exercise", () => {
  expect(new Set(EXERCISES.flatMap(({ equipment }) => equipment))).toEqual(
    new Set(EQUIPMENT_KINDS),
  );
});

test.each([
  [/dumbbell/i, ["dumbbells"]],
  [/barbell/i, ["barbell"]],
  [/kettlebell/i, ["kettlebell"]],
  [/\bband/i, ["bands"]],
  [/cable|pulley/i, ["cableMachine"]],
  [/bench/i, ["bench", "inclineBench"]],
  [/safety bars/i, ["rack"]],
  [/\bbar\b/i, ["barbell", "pullUpBar", "smithMachine", "latPulldown"]],
])("an exercise whose text matches %p requires one of %j", (pattern, kinds) => {
  const matches = EXERCISES.filter(({ name, cue }) =>
    pattern.test(`${name.en} ${cue.en}`),
  );
  expect(matches).not.toEqual([]);
  expect(
    matches.filter(
      ({ equipment }) => !kinds.some((kind) => equipment.includes(kind)),
    ),
  ).toEqual([]);
});
