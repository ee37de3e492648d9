import { z } from "zod/v3";

import { type DateRange, WEEKDAYS } from "../../models/time";

export type Schema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** With `satisfies`, a field added to `Model` without a schema is a type error. */
export type Shape<Model> = { [Field in keyof Model]-?: Schema<Model[Field]> };

/** Wide enough for the oldest birth date, and for rows written under a wrong clock. */
const DATE_LIMITS = { min: "1900-01-01", max: "2199-12-31" };

export const dateSchema = z
  .string()
  .date()
  .refine((date) => date >= DATE_LIMITS.min && date <= DATE_LIMITS.max);

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const timestampSchema = createIntegerSchema(
  Date.parse(DATE_LIMITS.min),
  Date.parse(DATE_LIMITS.max),
);

export const weekdaySchema = createChoiceSchema(WEEKDAYS);

/** A boolean column. */
export const flagSchema = createChoiceSchema([0, 1]);

export const rowIdSchema = createIntegerSchema(1, 2 ** 31 - 1);

/** The ID of a plan item, wake, dish or exercise. Some become object keys, so `__proto__` must fail. */
export const identifierSchema = z.string().regex(/^[a-z\d][\w:.@-]{0,99}$/i);

export const dateRangeShape = {
  startDate: dateSchema,
  endDate: dateSchema,
} satisfies Shape<DateRange>;

export function isOrderedRange({ startDate, endDate }: DateRange): boolean {
  return startDate <= endDate;
}

export function createIntegerSchema(min: number, max: number): z.ZodNumber {
  return z.number().int().min(min).max(max);
}

/** Like `z.enum`, but also for numbers and for arrays that are not tuples. */
export function createChoiceSchema<Value extends number | string>(
  values: readonly Value[],
): Schema<Value> {
  return z.custom<Value>((value) => values.includes(value));
}

/**
 * Stops at the first invalid element. `z.array` collects an issue for each one,
 * which for a large file exhausts the memory.
 */
export function createListSchema<Element>(
  elementSchema: Schema<Element>,
  maxLength = Infinity,
): Schema<Element[]> {
  return z
    .custom<unknown[]>(
      (value) => Array.isArray(value) && value.length <= maxLength,
    )
    .transform((values, context) => {
      const elements: Element[] = [];
      for (const value of values) {
        const result = elementSchema.safeParse(value);
        if (!result.success) {
          const [issue] = result.error.issues;
          context.addIssue({
            ...issue,
            path: [elements.length, ...issue.path],
            fatal: true,
          });
          return z.NEVER;
        }
        elements.push(result.data);
      }
      return elements;
    });
}
