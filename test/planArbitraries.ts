import fc from "fast-check";

import { createEmptyAdjustments } from "../src/domain/plan/adjustments";
import {
  findDateConflict,
  findScheduleConflict,
} from "../src/domain/schedule/conflicts";
import {
  EMPTY_SCHEDULE,
  MAX_COMMUTE_MIN,
  MAX_PREPARATION_MIN,
} from "../src/domain/schedule/defaults";
import { Roster } from "../src/domain/schedule/Roster";
import { assignShifts } from "../src/domain/schedule/shifts";
import { addDaysToDate, listDates } from "../src/domain/time/localDate";
import { fromMinuteOfDay, getMinuteOfDay } from "../src/domain/time/localTime";
import { ACTIVITY_FACTORS, GOALS, SEXES } from "../src/models/profile";
import type { Schedule } from "../src/models/schedule";
import { WEEKDAYS } from "../src/models/time";
import { createPlanInputs } from "./planInputs";

export const PROPERTY_DAY_COUNT = 7;

const timeArbitrary = fc
  .noBias(fc.integer({ min: 0, max: 95 }))
  .map((quarter) => fromMinuteOfDay(quarter * 15));

const hoursArbitrary = fc
  .record({
    startTime: timeArbitrary,
    durationMin: fc.oneof(
      fc.constantFrom(240, 480, 720),
      fc.integer({ min: 1, max: 1439 }),
    ),
    commuteMin: fc.oneof(
      fc.constant(30),
      fc.integer({ min: 0, max: MAX_COMMUTE_MIN }),
    ),
    earlyWakeTime: createMostlyNullArbitrary(timeArbitrary),
  })
  .map(({ durationMin, ...hours }) => ({
    ...hours,
    endTime: fromMinuteOfDay(getMinuteOfDay(hours.startTime) + durationMin),
  }));

const scheduleArbitrary = fc
  .record({
    hours: fc.array(hoursArbitrary, { minLength: 1, maxLength: 3 }),
    hoursIndexes: fc.array(fc.nat(3), { minLength: 2, maxLength: 9 }),
    preparationMin: fc.oneof(
      fc.constant(60),
      fc.integer({ min: 0, max: MAX_PREPARATION_MIN }),
    ),
    dayOffWakeTime: createMostlyNullArbitrary(timeArbitrary),
    isDayOffAlarmOn: createMostlyNullArbitrary(fc.boolean()),
  })
  .map(({ hours, hoursIndexes, ...settings }): Schedule => {
    const { shifts, shiftIds } = assignShifts(
      [],
      hoursIndexes.map((index) => hours[index % (hours.length + 1)] ?? null),
    );
    const pattern =
      shiftIds.length === WEEKDAYS.length
        ? { kind: "weekly" as const, shiftIds }
        : { kind: "rotation" as const, startDate: "2027-01-11", shiftIds };
    return { ...EMPTY_SCHEDULE, ...settings, shifts, pattern };
  })
  .filter((schedule) => findScheduleConflict(schedule) === null);

const workoutsArbitrary = fc
  .uniqueArray(
    fc.record({
      weekday: fc.constantFrom(...WEEKDAYS),
      startTime: timeArbitrary,
      durationMin: fc.integer({ min: 20, max: 180 }),
      fastingStartTime: createMostlyNullArbitrary(timeArbitrary),
    }),
    { selector: (workout) => workout.weekday, maxLength: 7 },
  )
  .map((workouts) =>
    workouts.map((workout, index) => ({ ...workout, id: index + 1 })),
  );

export const profileArbitrary = fc.record({
  sex: fc.constantFrom(...SEXES),
  birthDate: fc
    .integer({ min: 1940, max: 2013 })
    .map((year) => `${year}-01-01`),
  heightCm: fc.integer({ min: 140, max: 205 }),
  weightKg: fc.integer({ min: 38, max: 160 }),
  activity: fc.constantFrom(...ACTIVITY_FACTORS),
  goal: fc.constantFrom(...GOALS),
});

/** Any schedule that the app accepts, with leave, overrides and workouts in the week from `startDate`. */
export function createInputsArbitrary(startDate: string) {
  const dateArbitrary = fc.constantFrom(
    ...listDates(startDate, PROPERTY_DAY_COUNT),
  );
  const overrideArbitrary = fc.record({
    date: dateArbitrary,
    shiftId: fc.constantFrom(null, 1, "dayOff" as const),
    wakeTime: createMostlyNullArbitrary(timeArbitrary),
    isAlarmOn: createMostlyNullArbitrary(fc.boolean()),
  });
  const leaveArbitrary = dateArbitrary.map((date) => ({
    startDate: date,
    endDate: addDaysToDate(date, 1),
  }));
  return fc
    .record({
      schedule: scheduleArbitrary,
      overrides: fc.uniqueArray(overrideArbitrary, {
        selector: ({ date }) => date,
        maxLength: 2,
      }),
      leaves: fc.array(leaveArbitrary, { maxLength: 1 }),
      workouts: workoutsArbitrary,
    })
    .map(createPlanInputs)
    .filter(
      (inputs) => findDateConflict(new Roster(inputs), startDate) === null,
    );
}

export function createLatenessArbitrary(startDate: string) {
  const adjustmentsByDate = fc
    .array(fc.nat(600), {
      minLength: PROPERTY_DAY_COUNT,
      maxLength: PROPERTY_DAY_COUNT,
    })
    .map((durationsMin) =>
      Object.fromEntries(
        durationsMin.map((durationMin, index) => [
          addDaysToDate(startDate, index),
          {
            ...createEmptyAdjustments(),
            latenessEntries: [
              { id: index, reason: "reported" as const, durationMin },
            ],
          },
        ]),
      ),
    );
  return fc.record({ adjustmentsByDate }, { requiredKeys: [] });
}

function createMostlyNullArbitrary<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary },
  );
}
