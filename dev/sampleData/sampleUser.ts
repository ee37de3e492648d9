import type { Database } from "../../src/core/database/Database";
import { saveProfile } from "../../src/core/database/repositories/profileRepository";
import { saveSchedule } from "../../src/core/database/repositories/scheduleRepository";
import { EMPTY_SCHEDULE } from "../../src/domain/schedule/defaults";
import type { Profile } from "../../src/models/profile";
import type { Schedule } from "../../src/models/schedule";

/** A Monday outside Ramadan. Tests and scenes start here by default. */
export const SAMPLE_TIME = "2027-01-11T12:35";

export const SAMPLE_PROFILE: Profile = {
  sex: "m",
  birthDate: "1996-06-01",
  heightCm: 180,
  weightKg: 80,
  activity: 1.55,
  goal: "keep",
};

/** Sunday to Thursday, 09:00–17:00, with a 30-minute commute. */
export const OFFICE_SCHEDULE: Schedule = {
  ...EMPTY_SCHEDULE,
  shifts: [
    {
      id: 1,
      name: null,
      startTime: "09:00",
      endTime: "17:00",
      commuteMin: 30,
      earlyWakeTime: null,
      ramadanStartTime: null,
      ramadanEndTime: null,
    },
  ],
  pattern: { kind: "weekly", shiftIds: [1, 1, 1, 1, 1, null, null] },
};

/** Sunday to Wednesday, 19:00–07:00. */
export const NIGHT_SCHEDULE: Schedule = {
  ...EMPTY_SCHEDULE,
  shifts: [
    { ...OFFICE_SCHEDULE.shifts[0], startTime: "19:00", endTime: "07:00" },
  ],
  pattern: { kind: "weekly", shiftIds: [1, 1, 1, 1, null, null, null] },
};

export function seedOfficeWorker(database: Database): void {
  saveProfile(database, SAMPLE_PROFILE);
  saveSchedule(database, OFFICE_SCHEDULE);
}
