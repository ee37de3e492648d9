import type { Database } from "../../../src/core/database/Database";
import { ALARM_SETTINGS } from "../../../src/core/database/repositories/alarmSettings";
import { PRAYER_SETTINGS } from "../../../src/core/database/repositories/prayerSettings";
import { saveProfile } from "../../../src/core/database/repositories/profileRepository";
import { saveSchedule } from "../../../src/core/database/repositories/scheduleRepository";
import { updateSettings } from "../../../src/core/database/repositories/settingsRepository";
import { saveEntitlement } from "../../../src/core/database/repositories/subscriptionRepository";
import { createDeviceLocation } from "../../../src/domain/prayer/cities";
import { findScheduleConflict } from "../../../src/domain/schedule/conflicts";
import { toLocalDate } from "../../../src/domain/time/localDate";
import { fromMinuteOfDay } from "../../../src/domain/time/localTime";
import { DAY_MS } from "../../../src/domain/time/units";
import { ALARM_SOUNDS } from "../../../src/models/notification";
import type { GeoPoint } from "../../../src/models/prayer";
import type { Schedule, WorkShift } from "../../../src/models/schedule";
import type { LocalDate, LocalTime } from "../../../src/models/time";
import { type AlarmSettings, MATH_LEVELS } from "../../../src/models/wake";
import { SAMPLE_PROFILE } from "../../sampleData/sampleUser";
import type { Random } from "../Random";
import type { SimulationContext } from "../SimulationContext";

/** Includes daylight saving at midnight (Cairo), around Ramadan (Casablanca) and in the south. */
const POSITION_BY_ZONE: Record<string, GeoPoint> = {
  "Asia/Riyadh": { latitude: 24.7, longitude: 46.7 },
  "Africa/Cairo": { latitude: 30, longitude: 31.2 },
  "Africa/Casablanca": { latitude: 33.6, longitude: -7.6 },
  "Europe/London": { latitude: 51.5, longitude: -0.1 },
  "Europe/Oslo": { latitude: 59.9, longitude: 10.8 },
  "America/New_York": { latitude: 40.7, longitude: -74 },
  "Asia/Kolkata": { latitude: 22.6, longitude: 88.4 },
  "Australia/Sydney": { latitude: -33.9, longitude: 151.2 },
};

export const TIME_ZONES = Object.keys(POSITION_BY_ZONE);

export function seedRandomUser(
  database: Database,
  { random, timeline, zones }: SimulationContext,
): void {
  const { now } = timeline;
  saveProfile(database, SAMPLE_PROFILE);
  saveSchedule(database, drawSchedule(random, toLocalDate(now)));
  updateSettings(database, ALARM_SETTINGS, drawAlarmSettings(random));
  if (random.drawBoolean(0.4)) {
    updateSettings(database, PRAYER_SETTINGS, {
      location: createDeviceLocation(POSITION_BY_ZONE[zones.systemZone]),
      isFajrWakeOn: random.drawBoolean(0.4),
    });
  }
  if (random.drawBoolean(0.4)) {
    const expiresAt = now + random.drawInteger(1, 90) * DAY_MS;
    saveEntitlement(
      database,
      { productId: "monthly", plan: "monthly", expiresAt },
      now,
    );
  }
}

export function drawAlarmSettings(random: Random): AlarmSettings {
  return {
    sound: random.drawItem(ALARM_SOUNDS),
    volumePercent: random.drawItem([50, 70, 100]),
    mathLevel: random.drawItem(MATH_LEVELS),
    isBarcodeOn: random.drawBoolean(0.5),
  };
}

export function drawWakeTime(random: Random): LocalTime {
  return fromMinuteOfDay(random.drawInteger(0, 11 * 60));
}

/** A weekly pattern or a rotation that the editor would accept. */
export function drawSchedule(random: Random, startDate: LocalDate): Schedule {
  const shifts = Array.from({ length: random.drawInteger(1, 3) }, (_, index) =>
    drawShift(random, index + 1),
  );
  const isWeekly = random.drawBoolean(0.5);
  const shiftIds = Array.from(
    { length: isWeekly ? 7 : random.drawInteger(2, 28) },
    () => (random.drawBoolean(0.75) ? random.drawItem(shifts).id : null),
  );
  const schedule: Schedule = {
    shifts,
    pattern: isWeekly
      ? { kind: "weekly", shiftIds }
      : { kind: "rotation", startDate, shiftIds },
    preparationMin: random.drawItem([15, 45, 60, 90]),
    dayOffWakeTime: random.drawItem([null, drawWakeTime(random)]),
    isDayOffAlarmOn: random.drawItem([null, true, true, false]),
  };
  return findScheduleConflict(schedule)
    ? drawSchedule(random, startDate)
    : schedule;
}

function drawShift(random: Random, id: number): WorkShift {
  // Early starts put wakes near Suhoor, Fajr and the daylight saving transitions.
  const [minHour, maxHour] = random.drawItem([
    [0, 23],
    [2, 6],
    [6, 9],
  ]);
  const startMinute = random.drawInteger(minHour * 4, maxHour * 4) * 15;
  const hasRamadanHours = random.drawBoolean(0.3);
  return {
    id,
    name: null,
    startTime: fromMinuteOfDay(startMinute),
    endTime: fromMinuteOfDay(startMinute + random.drawItem([6, 8, 12]) * 60),
    commuteMin: random.drawItem([0, 20, 30, 75]),
    earlyWakeTime: random.drawBoolean(0.15) ? drawWakeTime(random) : null,
    ramadanStartTime: hasRamadanHours
      ? fromMinuteOfDay(startMinute + 60)
      : null,
    ramadanEndTime: hasRamadanHours
      ? fromMinuteOfDay(startMinute + 6 * 60)
      : null,
  };
}
