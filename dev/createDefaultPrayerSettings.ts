import { createDeviceLocation } from "../src/domain/prayer/cities";
import { DEFAULT_PRAYER_SETTINGS } from "../src/domain/prayer/defaults";
import type { GeoPoint, PrayerSettings } from "../src/models/prayer";

/** The settings of a user who allowed location at `point` and changed nothing. */
export function createDefaultPrayerSettings(point: GeoPoint): PrayerSettings {
  return { ...DEFAULT_PRAYER_SETTINGS, location: createDeviceLocation(point) };
}
