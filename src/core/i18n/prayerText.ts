import type { TFunction } from "i18next";

import { calculateDistanceKm } from "../../domain/prayer/distance";
import type { PrayerLocation } from "../../models/prayer";
import type { Language } from "../../models/preferences";
import { isolateLeftToRight } from "./Formatter";

const MAX_IN_CITY_DISTANCE_KM = 25;
const MAX_NEAR_CITY_DISTANCE_KM = 150;

/** "Riyadh", "Near Riyadh" or, far from every bundled city, "My location". */
export function formatLocation(
  { city, devicePoint }: PrayerLocation,
  t: TFunction,
  language: Language,
): string {
  const distanceKm = devicePoint
    ? calculateDistanceKm(devicePoint, city.point)
    : 0;
  if (distanceKm <= MAX_IN_CITY_DISTANCE_KM) return city.name[language];
  if (distanceKm <= MAX_NEAR_CITY_DISTANCE_KM)
    return t("prayer.location.near", { city: city.name[language] });
  return t("prayer.location.mine");
}

/** "+3", "0" or "−3", isolated so that the sign stays on the left in Arabic. */
export function formatOffset(offset: number): string {
  const sign = ["−", "", "+"][Math.sign(offset) + 1];
  return isolateLeftToRight(`${sign}${Math.abs(offset)}`);
}
