import {
  PRAYER_NAMES,
  type PrayerSettings,
  type PrayerTime,
} from "../../models/prayer";
import type { Timestamp } from "../../models/time";
import { listDateAndNeighbors, toLocalDate } from "../time/localDate";
import { calculatePrayerDay } from "./prayerTimes";

/** Returns the first prayer at or after `now`. Null when there are no times. */
export function findNextPrayer(
  settings: PrayerSettings,
  now: Timestamp,
): PrayerTime | null {
  // At high latitudes the previous date's Isha can fall after midnight.
  for (const date of listDateAndNeighbors(toLocalDate(now))) {
    const times = calculatePrayerDay(settings, date)?.times;
    const name =
      times && PRAYER_NAMES.find((candidate) => times[candidate] >= now);
    if (name) return { name, date, time: times[name] };
  }
  return null;
}
