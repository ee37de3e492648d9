import type { City, GeoPoint, PrayerLocation } from "../../models/prayer";
import cityRows from "./data/cities.json";
import { calculateDistanceKm } from "./distance";

type CityRow = [
  englishName: string,
  arabicName: string,
  countryCode: string,
  latitude: number,
  longitude: number,
  timeZone: string,
  alternateNames?: string,
];

/** How much farther a city counts when it is outside the phone's time zone. */
const OTHER_TIME_ZONE_DISTANCE_FACTOR = 3;

/** From GeoNames (CC BY 4.0), in descending order of population. */
export const CITY_RECORDS: { city: City; alternateNames: string }[] = (
  cityRows as CityRow[]
).map(
  ([
    en,
    ar,
    countryCode,
    latitude,
    longitude,
    timeZone,
    alternateNames = "",
  ]) => ({
    city: {
      name: { en, ar },
      countryCode,
      timeZone,
      point: { latitude, longitude },
    },
    alternateNames,
  }),
);

/**
 * Pairs `devicePoint` with the nearest bundled city. Near a border,
 * `deviceTimeZone` selects the side, and so the country's method.
 */
export function createDeviceLocation(
  devicePoint: GeoPoint,
  deviceTimeZone?: string,
): PrayerLocation {
  const weightedDistances = CITY_RECORDS.map(
    ({ city }) =>
      calculateDistanceKm(devicePoint, city.point) *
      (city.timeZone === deviceTimeZone ? 1 : OTHER_TIME_ZONE_DISTANCE_FACTOR),
  );
  const nearestIndex = weightedDistances.indexOf(
    Math.min(...weightedDistances),
  );
  return { city: CITY_RECORDS[nearestIndex].city, devicePoint };
}
