import { createDefaultPrayerSettings } from "../dev/createDefaultPrayerSettings";
import { RIYADH } from "../dev/FakeLocation";
import { OFFICE_SCHEDULE, SAMPLE_PROFILE } from "../dev/sampleData/sampleUser";
import { SAMPLE_WORKOUT } from "../dev/sampleData/seedGym";
import { MEAL_SETTINGS } from "../src/core/database/repositories/mealSettings";
import { createEmptyAdjustments } from "../src/domain/plan/adjustments";
import { DEFAULT_PRAYER_SETTINGS } from "../src/domain/prayer/defaults";
import { buildWeeklySchedule } from "../src/domain/schedule/buildWeeklySchedule";
import { toLocalDate } from "../src/domain/time/localDate";
import { toLocalTime } from "../src/domain/time/localTime";
import type { Workout } from "../src/models/gym";
import type {
  DayAdjustments,
  DayPlan,
  FoodItem,
  PlanInputs,
  PlanItem,
} from "../src/models/plan";
import type { DateOverride, WorkHours } from "../src/models/schedule";
import { type Weekday, WEEKDAYS } from "../src/models/time";

export const RIYADH_PRAYER_SETTINGS = createDefaultPrayerSettings(RIYADH);

/** The office worker, with default settings and no location. */
export function createPlanInputs(
  changes: Partial<PlanInputs> = {},
): PlanInputs {
  return {
    profile: SAMPLE_PROFILE,
    schedule: OFFICE_SCHEDULE,
    leaves: [],
    overrides: [],
    workouts: [],
    mealSettings: MEAL_SETTINGS.defaults,
    prayerSettings: DEFAULT_PRAYER_SETTINGS,
    openSleep: null,
    adjustmentsByDate: {},
    ...changes,
  };
}

/** `timeRange` is written `09:00-17:00`. The commute is 30 minutes. */
export function createHours(
  timeRange: string,
  changes: Partial<WorkHours> = {},
): WorkHours {
  const [startTime, endTime] = timeRange.split("-");
  return {
    startTime,
    endTime,
    commuteMin: 30,
    earlyWakeTime: null,
    ...changes,
  };
}

export function createWeeklySchedule(
  timeRangeByWeekday: Partial<Record<Weekday, string>>,
) {
  return buildWeeklySchedule(
    WEEKDAYS.map((weekday) => {
      const timeRange = timeRangeByWeekday[weekday];
      return timeRange ? createHours(timeRange) : null;
    }),
  );
}

export function createMondayToWednesdaySchedule(timeRange: string) {
  return createWeeklySchedule({ 1: timeRange, 2: timeRange, 3: timeRange });
}

export function createOverride(
  date: string,
  changes: Partial<DateOverride>,
): DateOverride {
  return { date, shiftId: null, wakeTime: null, isAlarmOn: null, ...changes };
}

export function createMondayWorkout(
  startTime: string,
  changes: Partial<Workout> = {},
): Workout {
  return { ...SAMPLE_WORKOUT, startTime, ...changes };
}

export function createAdjustments(
  date: string,
  changes: Partial<DayAdjustments>,
) {
  return { [date]: { ...createEmptyAdjustments(), ...changes } };
}

export function listFoodItems(plan: DayPlan) {
  return plan.items.filter((item): item is FoodItem => "serving" in item);
}

/** Formats each item as `07:30 wake`, with the slot in place of the type for food. */
export function formatItems(items: PlanItem[]) {
  return items.map(
    (item) =>
      `${toLocalTime(item.plannedAt)} ${"slot" in item ? item.slot : item.type}`,
  );
}

export function toLocalDateTime(timestamp: number) {
  return `${toLocalDate(timestamp)}T${toLocalTime(timestamp)}`;
}
