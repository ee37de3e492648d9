import type { Database } from "../../src/core/database/Database";
import {
  addLeave,
  saveDateOverride,
  saveSchedule,
} from "../../src/core/database/repositories/scheduleRepository";
import { addDaysToDate } from "../../src/domain/time/localDate";
import type { Schedule } from "../../src/models/schedule";
import type { DateRange } from "../../src/models/time";
import { OFFICE_SCHEDULE } from "./sampleUser";

const LEAVE_INTERVAL_DAYS = 120;

const [officeShift] = OFFICE_SCHEDULE.shifts;

/** Two days, two nights and four days off, from Sunday 10 January 2027. */
const NURSE_SCHEDULE: Schedule = {
  ...OFFICE_SCHEDULE,
  shifts: [
    { ...officeShift, id: 1, startTime: "07:00", endTime: "19:00" },
    {
      ...officeShift,
      id: 2,
      name: "ICU",
      startTime: "19:00",
      endTime: "07:00",
    },
  ],
  pattern: {
    kind: "rotation",
    startDate: "2027-01-10",
    shiftIds: [1, 1, 2, 2, null, null, null, null],
  },
};

export function seedNurseSchedule(database: Database): void {
  saveSchedule(database, NURSE_SCHEDULE);
}

/** Stores a leave with an early departure every four months, the last one shortly after `range`. */
export function seedSchedule(database: Database, range: DateRange): void {
  database.deleteRows("leaves", "endDate >= ?", [range.startDate]);
  for (
    let date = addDaysToDate(range.endDate, 14);
    date >= range.startDate;
    date = addDaysToDate(date, -LEAVE_INTERVAL_DAYS)
  ) {
    addLeave(database, { startDate: date, endDate: addDaysToDate(date, 3) });
    saveDateOverride(database, {
      date,
      shiftId: null,
      wakeTime: "05:00",
      isAlarmOn: true,
    });
  }
}
