import type { Schedule, WorkHours } from "../../models/schedule";
import { WEEKDAYS } from "../../models/time";

export const MAX_COMMUTE_MIN = 240;
export const MAX_PREPARATION_MIN = 180;
export const MAX_SHIFT_NAME_LENGTH = 24;
export const ROTATION_DAY_COUNT = { min: 2, max: 56 } as const;
/** How far ahead leave and single dates can be set. */
export const PLANNING_MONTH_COUNT = 24;

export const DEFAULT_WAKE_TIME = "07:30";

export const DEFAULT_WORK_HOURS: WorkHours = {
  startTime: "09:00",
  endTime: "17:00",
  commuteMin: 30,
  earlyWakeTime: null,
};

export const EMPTY_SCHEDULE: Schedule = {
  shifts: [],
  pattern: { kind: "weekly", shiftIds: WEEKDAYS.map(() => null) },
  preparationMin: 60,
  dayOffWakeTime: null,
  isDayOffAlarmOn: null,
};
