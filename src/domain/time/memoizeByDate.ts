import type { LocalDate } from "../../models/time";

export function memoizeByDate<Value>(
  compute: (date: LocalDate) => Value,
): (date: LocalDate) => Value {
  const valueByDate = new Map<LocalDate, Value>();
  return (date) => {
    if (!valueByDate.has(date)) valueByDate.set(date, compute(date));
    return valueByDate.get(date) as Value;
  };
}
