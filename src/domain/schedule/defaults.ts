import type { Schedule } from "../../models/schedule";
import { WEEKDAYS } from "../../models/time";

export const MAX_COMMUTE_MIN = 240;
export const MAX_PREPARATION_MIN = 180;

export const EMPTY_SCHEDULE: Schedule = {
  shifts: [],
  pattern: { kind: "weekly", shiftIds: WEEKDAYS.map(() => null) },
  preparationMin: 60,
  dayOffWakeTime: null,
  isDayOffAlarmOn: null,
};
