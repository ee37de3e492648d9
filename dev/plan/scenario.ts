import { z } from "zod/v3";

import { MEAL_SETTINGS } from "../../src/core/database/repositories/mealSettings";
import { DEFAULT_PRAYER_SETTINGS } from "../../src/domain/prayer/defaults";
import { PROFILE_LIMITS } from "../../src/domain/profile/limits";
import { buildWeeklySchedule } from "../../src/domain/schedule/buildWeeklySchedule";
import { findScheduleConflict } from "../../src/domain/schedule/conflicts";
import { MAX_COMMUTE_MIN } from "../../src/domain/schedule/defaults";
import {
  normalizeDigits,
  parseDecimal,
} from "../../src/domain/text/numberInput";
import { calculateAge } from "../../src/domain/time/localDate";
import type { PlanInputs } from "../../src/models/plan";
import { ACTIVITY_FACTORS, GOALS, SEXES } from "../../src/models/profile";
import type { Schedule } from "../../src/models/schedule";
import { type LocalDate, type Weekday, WEEKDAYS } from "../../src/models/time";
import { createDefaultPrayerSettings } from "../createDefaultPrayerSettings";

export interface Scenario {
  inputs: PlanInputs;
  startDate: LocalDate;
  dayCount: number;
}

type InputSchema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

interface Limits {
  min: number;
  max: number;
}

const DAY_COUNT_LIMITS = { min: 1, max: 3660 };
const DURATION_MIN_LIMITS = { min: 5, max: 300 };

const dateSchema = z
  .string()
  .transform(normalizeDigits)
  .pipe(z.string().date("Expected an existing date as YYYY-MM-DD"))
  .pipe(z.string().regex(/^(19|20)/, "Expected a year from 1900 to 2099"));

const timeSchema = z
  .string()
  .transform((text) => normalizeDigits(text).replace(/^\d:/, "0$&"))
  .pipe(
    z
      .string()
      .regex(
        /^([01]\d|2[0-3]):[0-5]\d$/,
        "Expected a time from 00:00 to 23:59",
      ),
  );

const weekdaySchema = createChoiceSchema(WEEKDAYS);

// Strict, so that a misspelled optional key is an error and not a different plan.
const scenarioSchema = z.strictObject({
  profile: z.object({
    sex: createChoiceSchema(SEXES),
    birthDate: dateSchema,
    heightCm: createRangeSchema(PROFILE_LIMITS.heightCm),
    weightKg: createRangeSchema(PROFILE_LIMITS.weightKg),
    activity: createChoiceSchema(ACTIVITY_FACTORS),
    goal: createChoiceSchema(GOALS),
  }),
  shifts: z
    .array(
      z
        .object({
          weekday: weekdaySchema,
          startTime: timeSchema,
          endTime: timeSchema,
          commuteMin: createIntegerSchema({ min: 0, max: MAX_COMMUTE_MIN }),
        })
        .refine(
          (shift) => shift.startTime !== shift.endTime,
          "startTime equals endTime",
        ),
    )
    .refine(hasUniqueWeekdays, "Expected at most one shift per weekday"),
  workouts: z
    .array(
      z.object({
        weekday: weekdaySchema,
        startTime: timeSchema,
        durationMin: createIntegerSchema(DURATION_MIN_LIMITS),
      }),
    )
    .refine(hasUniqueWeekdays, "Expected at most one workout per weekday")
    .nullish(),
  location: z
    .object({
      lat: createRangeSchema({ min: -90, max: 90 }),
      lon: createRangeSchema({ min: -180, max: 180 }),
    })
    .nullish(),
  startDate: dateSchema,
  dayCount: createIntegerSchema(DAY_COUNT_LIMITS),
});

/** Applies the app's default settings. Throws an error that names each invalid field. */
export function parseScenario(json: string): Scenario {
  const result = scenarioSchema.safeParse(JSON.parse(json));
  if (!result.success) {
    const lines = result.error.issues.map(
      ({ path, message }) => `${path.join(".") || "scenario"}: ${message}`,
    );
    throw new Error(lines.join("\n"));
  }
  const { profile, shifts, workouts, location, startDate, dayCount } =
    result.data;
  const schedule = buildWeeklySchedule(
    WEEKDAYS.map((weekday) => {
      const hours = shifts.find((shift) => shift.weekday === weekday);
      return hours ? { ...hours, earlyWakeTime: null } : null;
    }),
  );
  assertAcceptedAge(profile.birthDate, startDate);
  assertNoOverlap(schedule);
  return {
    inputs: {
      profile,
      schedule,
      leaves: [],
      overrides: [],
      workouts: (workouts ?? []).map((workout, index) => ({
        ...workout,
        id: index + 1,
        fastingStartTime: null,
      })),
      mealSettings: MEAL_SETTINGS.defaults,
      prayerSettings: location
        ? createDefaultPrayerSettings({
            latitude: location.lat,
            longitude: location.lon,
          })
        : DEFAULT_PRAYER_SETTINGS,
      openSleep: null,
      adjustmentsByDate: {},
    },
    startDate,
    dayCount,
  };
}

function createRangeSchema({ min, max }: Limits): InputSchema<number> {
  const message = `Expected a number from ${min} to ${max}`;
  return z.preprocess(
    (value) =>
      typeof value === "string" ? (parseDecimal(value) ?? value) : value,
    z.number().min(min, message).max(max, message),
  );
}

function createIntegerSchema(limits: Limits): InputSchema<number> {
  return createRangeSchema(limits).pipe(z.number().int());
}

/** Ignores case, surrounding spaces, and quotes around a number. */
function createChoiceSchema<Value>(
  values: readonly Value[],
): InputSchema<Value> {
  return z.preprocess(
    (input) =>
      values.find(
        (value) => String(value) === String(input).trim().toLowerCase(),
      ),
    z.custom<Value>(
      (value) => value !== undefined,
      `Expected one of ${values.join(", ")}`,
    ),
  );
}

function hasUniqueWeekdays(entries: { weekday: Weekday }[]): boolean {
  return new Set(entries.map((entry) => entry.weekday)).size === entries.length;
}

function assertAcceptedAge(birthDate: LocalDate, startDate: LocalDate): void {
  const ageYears = calculateAge(birthDate, startDate);
  const { min, max } = PROFILE_LIMITS.ageYears;
  if (ageYears < min || ageYears > max) {
    throw new Error(
      `profile.birthDate: Expected an age from ${min} to ${max} on startDate, received ${ageYears}`,
    );
  }
}

function assertNoOverlap(schedule: Schedule): void {
  const conflict = findScheduleConflict(schedule);
  if (conflict?.kind !== "overlap") return;
  const { dayIndex, nextDayIndex, shift, nextShift } = conflict;
  throw new Error(
    `shifts: The shift of weekday ${dayIndex} (endTime ${shift.endTime}) overlaps that of weekday ${nextDayIndex} (startTime ${nextShift.startTime})`,
  );
}
