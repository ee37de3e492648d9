import type {
  City,
  GeoPoint,
  PrayerLocation,
  PrayerSettings,
} from "../../models/prayer";
import cityRows from "./data/cities.json";
import { DEFAULT_PRAYER_SETTINGS } from "./defaults";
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

/** From GeoNames (CC BY 4.0), in descending order of population. */
const CITY_ROWS = cityRows as CityRow[];

const CITIES: City[] = CITY_ROWS.map(
  ([en, ar, countryCode, latitude, longitude, timeZone]) => ({
    name: { en, ar },
    countryCode,
    timeZone,
    point: { latitude, longitude },
  }),
);

/** Pairs `devicePoint` with the nearest bundled city. */
export function createDeviceLocation(devicePoint: GeoPoint): PrayerLocation {
  const distancesKm = CITIES.map(({ point }) =>
    calculateDistanceKm(devicePoint, point),
  );
  const nearestIndex = distancesKm.indexOf(Math.min(...distancesKm));
  return { city: CITIES[nearestIndex], devicePoint };
}

/** The settings of a user who allowed location at `point` and changed nothing. */
export function createDefaultPrayerSettings(point: GeoPoint): PrayerSettings {
  return { ...DEFAULT_PRAYER_SETTINGS, location: createDeviceLocation(point) };
}
