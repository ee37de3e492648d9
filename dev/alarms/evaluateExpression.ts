/** Calculates a displayed problem such as `12 × 14 + 37`, independently of the app's own answer. */
export function evaluateExpression(expression: string): number {
  return expression
    .replace(/[^\d+×]/g, "")
    .split("+")
    .map((term) =>
      term.split("×").reduce((product, factor) => product * Number(factor), 1),
    )
    .reduce((sum, term) => sum + term, 0);
}
