export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item, index: number) => number,
): number {
  return items.reduce((sum, item, index) => sum + getValue(item, index), 0);
}

/** `min` takes precedence if it exceeds `max`. */
export function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** Returns `index` modulo `length`. Unlike `%`, the result is never negative. */
export function wrapIndex(index: number, length: number): number {
  return ((index % length) + length) % length;
}
