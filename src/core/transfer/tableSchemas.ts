import { z } from "zod/v3";

import { MAX_COUNTDOWN_MIN } from "../../domain/focus/countdown";
import { MAX_TASK_TITLE_LENGTH } from "../../domain/focus/tasks";
import { WORKOUT_DURATION_MIN } from "../../domain/gym/limits";
import { PROFILE_LIMITS } from "../../domain/profile/limits";
import {
  MAX_COMMUTE_MIN,
  MAX_SHIFT_NAME_LENGTH,
} from "../../domain/schedule/defaults";
import { DAY_MIN } from "../../domain/time/units";
import { EQUIPMENT_KINDS } from "../../models/gym";
import { ACTIVITY_FACTORS, GOALS, SEXES } from "../../models/profile";
import { SLEEP_SOURCES } from "../../models/sleep";
import { MAX_DAILY_WATER_ML } from "../database/repositories/waterRepository";
import {
  createChoiceSchema,
  createIntegerSchema,
  createListSchema,
  dateRangeShape,
  dateSchema,
  flagSchema,
  identifierSchema,
  rowIdSchema,
  type Shape,
  timeSchema,
  timestampSchema,
  weekdaySchema,
} from "./fieldSchemas";
import { doneItemSchema, mealChoiceSchema } from "./planSchemas";

/** "I just left work" is limited only by the length of a plan. */
const MAX_OVERTIME_MIN = 3 * DAY_MIN;

const { heightCm, weightKg } = PROFILE_LIMITS;
const weightSchema = z.number().min(weightKg.min).max(weightKg.max);
const counterSchema = createIntegerSchema(0, 2 ** 40);

/** The columns of each exported table. A table follows those that it references. */
export const ROW_SCHEMAS = {
  profile: z.object({
    id: z.literal(1),
    sex: z.enum(SEXES),
    birthDate: dateSchema,
    heightCm: createIntegerSchema(heightCm.min, heightCm.max),
    weightKg: weightSchema,
    activity: createChoiceSchema(ACTIVITY_FACTORS),
    goal: z.enum(GOALS),
  }),
  work_shifts: z.object({
    id: rowIdSchema,
    name: z.string().max(MAX_SHIFT_NAME_LENGTH).nullable(),
    startTime: timeSchema,
    endTime: timeSchema,
    commuteMin: createIntegerSchema(0, MAX_COMMUTE_MIN),
    earlyWakeTime: timeSchema.nullable(),
    ramadanStartTime: timeSchema.nullable(),
    ramadanEndTime: timeSchema.nullable(),
  }),
  leaves: z.object({ id: rowIdSchema, ...dateRangeShape }),
  date_overrides: z.object({
    date: dateSchema,
    shiftId: rowIdSchema.nullable(),
    isDayOff: flagSchema,
    wakeTime: timeSchema.nullable(),
    isAlarmOn: flagSchema.nullable(),
  }),
  plan_days: z.object({
    date: dateSchema,
    bedAt: timestampSchema.nullable(),
    wokeAt: timestampSchema.nullable(),
    isLateWakeIgnored: flagSchema,
  }),
  lateness_entries: z.object({
    id: rowIdSchema,
    date: dateSchema,
    reason: z.enum(["reported", "leftWork"]),
    durationMin: createIntegerSchema(0, MAX_OVERTIME_MIN),
  }),
  done_items: z.object({
    date: dateSchema,
    itemId: identifierSchema,
    json: doneItemSchema,
  }),
  meal_choices: z.object({
    date: dateSchema,
    itemId: identifierSchema,
    json: mealChoiceSchema,
  }),
  wake_records: z.object({
    wakeId: identifierSchema,
    kind: z.enum(["work", "dayOff", "suhoor", "fajr", "sleepNow", "test"]),
    date: dateSchema,
    dueAt: timestampSchema,
    rangAt: timestampSchema.nullable(),
    solvedAt: timestampSchema.nullable(),
    missedAt: timestampSchema.nullable(),
    endedAt: timestampSchema.nullable(),
    outcome: z.enum(["confirmed", "stopped", "timedOut"]).nullable(),
  }),
  sleep_logs: z.object({
    id: rowIdSchema,
    bedAt: timestampSchema,
    wakeAt: timestampSchema,
    wakeDate: dateSchema,
    source: z.enum(SLEEP_SOURCES),
    needsReview: flagSchema,
  }),
  weight_entries: z.object({ date: dateSchema, weightKg: weightSchema }),
  water_totals: z.object({
    date: dateSchema,
    volumeMl: createIntegerSchema(0, MAX_DAILY_WATER_ML),
  }),
  workouts: z.object({
    id: rowIdSchema,
    weekday: weekdaySchema,
    startTime: timeSchema,
    durationMin: createIntegerSchema(
      WORKOUT_DURATION_MIN.min,
      WORKOUT_DURATION_MIN.max,
    ),
    fastingStartTime: timeSchema.nullable(),
  }),
  equipment: z.object({
    kind: createChoiceSchema(EQUIPMENT_KINDS),
    source: z.enum(["list", "ai"]),
  }),
  exercise_swaps: z.object({
    workoutId: rowIdSchema,
    originalId: identifierSchema,
    replacementId: identifierSchema,
  }),
  done_exercises: z.object({ date: dateSchema, exerciseId: identifierSchema }),
  focus_tasks: z.object({
    id: rowIdSchema,
    title: z.string().min(1).max(MAX_TASK_TITLE_LENGTH),
    sortIndex: counterSchema,
    isUrgent: flagSchema,
    state: z.enum(["inbox", "active", "done"]),
    durationMin: createIntegerSchema(1, MAX_COUNTDOWN_MIN),
    elapsedMs: counterSchema,
    runningSince: timestampSchema.nullable(),
    focusedMs: counterSchema,
    doneDate: dateSchema.nullable(),
  }),
  focus_days: z.object({ date: dateSchema, focusedMs: counterSchema }),
};

export type TableName = keyof typeof ROW_SCHEMAS;
export type TableRow<Table extends TableName> = z.infer<
  (typeof ROW_SCHEMAS)[Table]
>;
export type Tables = { [Table in TableName]: TableRow<Table>[] };

export const EXPORTED_TABLES = Object.keys(ROW_SCHEMAS) as TableName[];

export const tablesSchema = z.strictObject(
  Object.fromEntries(
    EXPORTED_TABLES.map((table) => [
      table,
      createListSchema<unknown>(ROW_SCHEMAS[table]),
    ]),
  ) as Shape<Tables>,
);
