import {
  type CalculationParameters,
  Coordinates,
  HighLatitudeRule,
  Madhab,
  PrayerTimes,
} from "adhan";

import {
  type GeoPoint,
  PRAYER_TIME_NAMES,
  type PrayerDay,
  type PrayerSettings,
} from "../../models/prayer";
import type { LocalDate } from "../../models/time";
import { addDaysToDate, toNoonDate } from "../time/localDate";
import { floorToMinute } from "../time/localTime";
import { DAY_MS, MINUTE_MS } from "../time/units";
import { getAsrSchool, getPrayerMethod } from "./countryDefaults";
import { createMethodParameters } from "./methodParameters";
import { isRamadanDate } from "./ramadan";

type Times = PrayerDay["times"];

const HIGH_LATITUDE_DEGREES = 48;
const LATITUDE_STEP_DEGREES = 0.5;
const RAMADAN_MAGHRIB_PRECAUTION_MIN = 2;
const UMM_AL_QURA_RAMADAN_ISHA_DELAY_MIN = 30;

/**
 * Returns the times of `date` in strictly increasing order, on whole minutes,
 * with every offset and Ramadan rule applied: Iftar is `times.maghrib`. Null
 * when prayer is turned off or has no location.
 */
export function calculatePrayerDay(
  settings: PrayerSettings,
  date: LocalDate,
): PrayerDay | null {
  const { isEnabled, location } = settings;
  if (!isEnabled || !location) return null;
  const point = location.devicePoint ?? location.city.point;

  const parameters = createMethodParameters(getPrayerMethod(settings));
  if (getAsrSchool(settings) === "hanafi") parameters.madhab = Madhab.Hanafi;
  // adhan's `HighLatitudeRule.recommended` ignores the southern hemisphere.
  if (Math.abs(point.latitude) > HIGH_LATITUDE_DEGREES)
    parameters.highLatitudeRule = HighLatitudeRule.SeventhOfTheNight;

  const { times, isEstimated } = findOrderedTimes(point, date, parameters);
  return {
    times: applyOffsets(times, getOffsetsMin(settings, date)),
    isEstimated,
  };
}

/** Moves towards the equator until the sun gives six ordered times. */
function findOrderedTimes(
  point: GeoPoint,
  date: LocalDate,
  parameters: CalculationParameters,
): PrayerDay {
  let { latitude } = point;
  let times = calculateTimes(point, date, parameters);
  while (
    !areTimesOrdered(times) &&
    Math.abs(latitude) > LATITUDE_STEP_DEGREES
  ) {
    latitude -= Math.sign(latitude) * LATITUDE_STEP_DEGREES;
    times = calculateTimes({ ...point, latitude }, date, parameters);
  }
  return { times, isEstimated: latitude !== point.latitude };
}

function calculateTimes(
  { latitude, longitude }: GeoPoint,
  date: LocalDate,
  parameters: CalculationParameters,
): Times {
  const coordinates = new Coordinates(latitude, longitude);
  const noon = toNoonDate(date);
  let result = new PrayerTimes(coordinates, noon, parameters);
  // adhan dates a day by longitude, which is one day off in a time zone on the
  // other side of the date line, such as Pacific/Apia.
  const dayOffset = Math.round(
    (noon.getTime() - result.dhuhr.getTime()) / DAY_MS,
  );
  if (dayOffset !== 0) {
    const solarDate = toNoonDate(addDaysToDate(date, dayOffset));
    result = new PrayerTimes(coordinates, solarDate, parameters);
  }
  // adhan leaves milliseconds in a time that comes from a fraction of the night.
  return {
    fajr: floorToMinute(result.fajr.getTime()),
    sunrise: floorToMinute(result.sunrise.getTime()),
    dhuhr: floorToMinute(result.dhuhr.getTime()),
    asr: floorToMinute(result.asr.getTime()),
    maghrib: floorToMinute(result.maghrib.getTime()),
    isha: floorToMinute(result.isha.getTime()),
  };
}

/**
 * False if a time is NaN. The solar midnights on both sides keep Isha before
 * the next day's Fajr.
 */
function areTimesOrdered(times: Times): boolean {
  const sequence = [
    times.dhuhr - DAY_MS / 2,
    ...PRAYER_TIME_NAMES.map((name) => times[name]),
    times.dhuhr + DAY_MS / 2,
  ];
  return sequence.slice(1).every((time, index) => time > sequence[index]);
}

function getOffsetsMin(
  settings: PrayerSettings,
  date: LocalDate,
): Record<keyof Times, number> {
  const offsetsMin = { ...settings.offsetsMin, sunrise: 0 };
  if (isRamadanDate(settings, date)) {
    offsetsMin.maghrib += RAMADAN_MAGHRIB_PRECAUTION_MIN;
    if (getPrayerMethod(settings) === "ummAlQura")
      offsetsMin.isha += UMM_AL_QURA_RAMADAN_ISHA_DELAY_MIN;
  }
  return offsetsMin;
}

/** Keeps each time at least one minute after the previous one. */
function applyOffsets(
  times: Times,
  offsetsMin: Record<keyof Times, number>,
): Times {
  const adjustedTimes = { ...times };
  let earliestTime = -Infinity;
  for (const name of PRAYER_TIME_NAMES) {
    adjustedTimes[name] = Math.max(
      times[name] + offsetsMin[name] * MINUTE_MS,
      earliestTime,
    );
    earliestTime = adjustedTimes[name] + MINUTE_MS;
  }
  return adjustedTimes;
}
