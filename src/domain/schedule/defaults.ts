import type { Schedule } from "../../models/schedule";
import { WEEKDAYS } from "../../models/time";

export const MAX_COMMUTE_MIN = 240;
export const MAX_PREPARATION_MIN = 180;
export const MAX_SHIFT_NAME_LENGTH = 24;
export const ROTATION_DAY_COUNT = { min: 2, max: 56 } as const;
/** How far ahead leave and single dates can be set. */
export const PLANNING_MONTH_COUNT = 24;

export const EMPTY_SCHEDULE: Schedule = {
  shifts: [],
  pattern: { kind: "weekly", shiftIds: WEEKDAYS.map(() => null) },
  preparationMin: 60,
  dayOffWakeTime: null,
  isDayOffAlarmOn: null,
};
