import type { MathLevel } from "../../models/wake";

const WRONG_ANSWERS_PER_LEVEL = 5;

type OperandRange = readonly [min: number, max: number];

const TWO_DIGITS: OperandRange = [10, 99];
const FACTORS: OperandRange[] = [
  [11, 29],
  [11, 19],
];

const RANGES_BY_LEVEL: Record<MathLevel, OperandRange[]> = {
  1: [TWO_DIGITS, TWO_DIGITS],
  2: FACTORS,
  3: [...FACTORS, TWO_DIGITS],
};

/** The largest answer is 29 × 19 + 99. */
export const MAX_ANSWER_LENGTH = 3;

export interface ArithmeticProblem {
  expression: string;
  answer: number;
}

/** Its answer differs from that of `previous`, so repeating an answer never succeeds. */
export function createProblem(
  level: MathLevel,
  getRandom: () => number,
  previous?: ArithmeticProblem,
): ArithmeticProblem {
  const ranges = RANGES_BY_LEVEL[level];
  const [first, ...others] = ranges.map(
    ([min, max]) => min + Math.floor(getRandom() * (max - min + 1)),
  );
  const problem = combineOperands(level, [first, ...others]);
  if (problem.answer !== previous?.answer) return problem;
  const [min, max] = ranges[0];
  return combineOperands(level, [first < max ? first + 1 : min, ...others]);
}

function combineOperands(
  level: MathLevel,
  [first, second, third]: number[],
): ArithmeticProblem {
  if (level === 1)
    return { expression: `${first} + ${second}`, answer: first + second };
  if (level === 2)
    return { expression: `${first} × ${second}`, answer: first * second };
  return {
    expression: `${first} × ${second} + ${third}`,
    answer: first * second + third,
  };
}

export function getEffectiveLevel(
  level: MathLevel,
  wrongAnswerCount: number,
): MathLevel {
  const reduction = Math.floor(wrongAnswerCount / WRONG_ANSWERS_PER_LEVEL);
  return Math.max(1, level - reduction) as MathLevel;
}
