import fc from "fast-check";

import { evaluateExpression } from "../../../dev/alarms/evaluateExpression";
import {
  createProblem,
  getEffectiveLevel,
  MAX_ANSWER_LENGTH,
} from "../../../src/domain/wake/arithmetic";

const levels = fc.constantFrom(1, 2, 3);
const randomValues = fc.infiniteStream(
  fc.nat(999).map((value) => value / 1000),
);

test.each([
  [1, "10 + 10", "99 + 99"],
  [2, "11 × 11", "29 × 19"],
  [3, "11 × 11 + 10", "29 × 19 + 99"],
])("level %i ranges from %s to %s", (level, smallest, largest) => {
  expect(createProblem(level, () => 0).expression).toBe(smallest);
  expect(createProblem(level, () => 0.9999).expression).toBe(largest);
});

test("the answer is the value of the expression and fits the answer field", () => {
  fc.assert(
    fc.property(levels, randomValues, (level, values) => {
      const { expression, answer } = createProblem(
        level,
        () => values.next().value,
      );
      expect(answer).toBe(evaluateExpression(expression));
      expect(String(answer).length).toBeLessThanOrEqual(MAX_ANSWER_LENGTH);
    }),
    { seed: 1 },
  );
});

test("a new problem has a new answer, even from a constant random source", () => {
  fc.assert(
    fc.property(levels, fc.constantFrom(0, 0.5, 0.9999), (level, value) => {
      const previous = createProblem(level, () => value);
      expect(createProblem(level, () => value, previous).answer).not.toBe(
        previous.answer,
      );
    }),
    { seed: 1 },
  );
});

test.each([
  [3, 4, 3],
  [3, 5, 2],
  [3, 10, 1],
  [1, 50, 1],
])(
  "level %i after %i wrong answers is level %i",
  (level, wrongAnswerCount, expected) => {
    expect(getEffectiveLevel(level, wrongAnswerCount)).toBe(expected);
  },
);
