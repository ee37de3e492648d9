import { z } from "zod/v3";

import {
  MAX_DISH_KCAL,
  MAX_DISH_NAME_LENGTH,
  MAX_DISH_PROTEIN_G,
} from "../../domain/scan/limits";
import {
  FOOD_SLOTS,
  type MealChoice,
  type Serving,
} from "../../models/nutrition";
import type { PlanItem } from "../../models/plan";
import { PRAYER_NAMES } from "../../models/prayer";
import {
  createListSchema,
  dateSchema,
  identifierSchema,
  rowIdSchema,
  type Schema,
  type Shape,
  timestampSchema,
} from "./fieldSchemas";

const MAX_PORTION_COUNT = 50;

/** Grams, kcal or minutes that the planner calculated. The bound is far above any result. */
const amountSchema = z.number().min(0).max(100_000);

const dishNameSchema = z.string().min(1).max(MAX_DISH_NAME_LENGTH);

const servingSchema = z.object({
  portions: createListSchema(
    z.object({ dishId: identifierSchema, grams: amountSchema }),
    MAX_PORTION_COUNT,
  ),
  restaurantDishName: dishNameSchema.nullable(),
  kcal: amountSchema,
  proteinG: amountSchema,
} satisfies Shape<Serving>);

const baseItemSchema = z.object({
  id: identifierSchema,
  plannedAt: timestampSchema,
  isDone: z.literal(true),
});

export const doneItemSchema: Schema<PlanItem> = z.discriminatedUnion("type", [
  baseItemSchema.extend({
    type: z.enum(["meal", "preWorkout", "shake", "suhoor", "iftar"]),
    slot: z.enum(FOOD_SLOTS),
    targetDate: dateSchema,
    shiftedMin: amountSchema,
    serving: servingSchema,
  }),
  baseItemSchema.extend({
    type: z.literal("prayer"),
    prayerName: z.enum(PRAYER_NAMES),
  }),
  baseItemSchema.extend({
    type: z.literal("gym"),
    workoutId: rowIdSchema,
    endsAt: timestampSchema,
  }),
  baseItemSchema.extend({
    type: z.enum(["work", "rest", "nap", "bed"]),
    endsAt: timestampSchema,
  }),
  baseItemSchema.extend({ type: z.enum(["wake", "water", "weighIn"]) }),
]);

export const mealChoiceSchema: Schema<MealChoice> = z.discriminatedUnion(
  "kind",
  [
    z.object({ kind: z.literal("dish"), dishId: identifierSchema }),
    z.object({
      kind: z.literal("restaurant"),
      name: dishNameSchema,
      kcal: z.number().min(0).max(MAX_DISH_KCAL),
      proteinG: z.number().min(0).max(MAX_DISH_PROTEIN_G),
    }),
  ],
);
