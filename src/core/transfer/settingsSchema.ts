import { z } from "zod/v3";

import { MAX_MEAL_OFFSET_MIN } from "../../domain/nutrition/mealOffsets";
import {
  MAX_HIJRI_OFFSET_DAYS,
  MAX_PRAYER_OFFSET_MIN,
} from "../../domain/prayer/defaults";
import {
  MAX_PREPARATION_MIN,
  ROTATION_DAY_COUNT,
} from "../../domain/schedule/defaults";
import {
  MAX_VOLUME_PERCENT,
  MIN_VOLUME_PERCENT,
} from "../../domain/wake/wakeRules";
import { ALARM_SOUNDS } from "../../models/notification";
import {
  FOOD_TAGS,
  MEAL_SLOTS,
  type MealSettings,
} from "../../models/nutrition";
import {
  ASR_SCHOOLS,
  type City,
  PRAYER_METHODS,
  PRAYER_NAMES,
  type PrayerSettings,
} from "../../models/prayer";
import { LANGUAGES } from "../../models/preferences";
import {
  type ReminderSettings,
  SWITCHABLE_REMINDER_KINDS,
} from "../../models/reminder";
import type { Schedule } from "../../models/schedule";
import { WEEKDAYS } from "../../models/time";
import { type AlarmSettings, MATH_LEVELS } from "../../models/wake";
import type { SLEEP_SETTINGS } from "../database/repositories/sleepSettings";
import {
  createChoiceSchema,
  createIntegerSchema,
  createListSchema,
  dateRangeShape,
  dateSchema,
  identifierSchema,
  isOrderedRange,
  rowIdSchema,
  type Schema,
  type Shape,
  timeSchema,
  weekdaySchema,
} from "./fieldSchemas";

const MAX_LIST_LENGTH = 2000;

const nameSchema = z.string().max(200);

const pointSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

const citySchema = z.object({
  name: createRecordSchema(LANGUAGES, nameSchema),
  countryCode: z.string().regex(/^[A-Z]{2}$/),
  timeZone: nameSchema,
  point: pointSchema,
} satisfies Shape<City>);

const shiftIdsSchema = createListSchema(
  rowIdSchema.nullable(),
  ROTATION_DAY_COUNT.max,
);

const scheduleSchema = z.strictObject({
  pattern: z.discriminatedUnion("kind", [
    z.object({
      kind: z.literal("weekly"),
      shiftIds: shiftIdsSchema.refine((ids) => ids.length === WEEKDAYS.length),
    }),
    z.object({
      kind: z.literal("rotation"),
      startDate: dateSchema,
      shiftIds: shiftIdsSchema.refine(
        (ids) => ids.length >= ROTATION_DAY_COUNT.min,
      ),
    }),
  ]),
  preparationMin: createIntegerSchema(0, MAX_PREPARATION_MIN),
  dayOffWakeTime: timeSchema.nullable(),
  isDayOffAlarmOn: z.boolean().nullable(),
} satisfies Shape<Omit<Schedule, "shifts">>);

const alarmSchema = z.strictObject({
  sound: z.enum(ALARM_SOUNDS),
  volumePercent: createIntegerSchema(MIN_VOLUME_PERCENT, MAX_VOLUME_PERCENT),
  mathLevel: createChoiceSchema(MATH_LEVELS),
  isBarcodeOn: z.boolean(),
} satisfies Shape<AlarmSettings>);

const mealsSchema = z.strictObject({
  offsetMinBySlot: createRecordSchema(
    MEAL_SLOTS,
    createIntegerSchema(0, MAX_MEAL_OFFSET_MIN),
  ),
  excludedTags: createListSchema(z.enum(FOOD_TAGS), MAX_LIST_LENGTH),
  weighInWeekday: weekdaySchema,
  weighInTime: timeSchema.nullable(),
  isWeighInOn: z.boolean().nullable(),
} satisfies Shape<MealSettings>);

const prayerSchema = z.strictObject({
  isEnabled: z.boolean(),
  location: z
    .object({ city: citySchema, devicePoint: pointSchema.nullable() })
    .nullable(),
  confirmedTimeZone: nameSchema.nullable(),
  method: z.enum(PRAYER_METHODS).nullable(),
  asrSchool: z.enum(ASR_SCHOOLS).nullable(),
  offsetsMin: createRecordSchema(
    PRAYER_NAMES,
    createIntegerSchema(-MAX_PRAYER_OFFSET_MIN, MAX_PRAYER_OFFSET_MIN),
  ),
  isAlarmOn: createRecordSchema(PRAYER_NAMES, z.boolean()),
  isFajrWakeOn: z.boolean(),
  hijriOffsetDays: createIntegerSchema(
    -MAX_HIJRI_OFFSET_DAYS,
    MAX_HIJRI_OFFSET_DAYS,
  ),
  notFastingRanges: createListSchema(
    z.object(dateRangeShape).refine(isOrderedRange),
    MAX_LIST_LENGTH,
  ),
  isChildFastingOn: z.boolean(),
} satisfies Shape<PrayerSettings>);

const remindersSchema = z.strictObject({
  disabledKinds: createListSchema(
    z.enum(SWITCHABLE_REMINDER_KINDS),
    MAX_LIST_LENGTH,
  ),
} satisfies Shape<ReminderSettings>);

const sleepSchema = z.strictObject({
  dismissedWakeId: identifierSchema.nullable(),
} satisfies Shape<typeof SLEEP_SETTINGS.defaults>);

/**
 * The stored fields of each settings group, or null for a group that was never
 * changed. Groups are strict, because a misspelled optional field would silently
 * get its default. The schedule is always stored whole.
 */
export const settingsSchema = z.strictObject({
  schedule: scheduleSchema.nullable(),
  alarm: alarmSchema.partial().nullable(),
  meals: mealsSchema.partial().nullable(),
  prayer: prayerSchema.partial().nullable(),
  reminders: remindersSchema.partial().nullable(),
  sleep: sleepSchema.partial().nullable(),
});

export const EXPORTED_GROUPS = settingsSchema.keyof().options;

/** Unlike `z.record`, it requires every key. */
function createRecordSchema<Key extends string, Value>(
  keys: readonly Key[],
  valueSchema: Schema<Value>,
): Schema<Record<Key, Value>> {
  const schema: z.ZodTypeAny = z.object(
    Object.fromEntries(keys.map((key) => [key, valueSchema])),
  );
  return schema;
}
