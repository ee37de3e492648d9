import type { GeoPoint } from "../../models/prayer";
import { clampNumber } from "../numbers";

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance, by the spherical law of cosines. */
export function calculateDistanceKm(start: GeoPoint, end: GeoPoint): number {
  const startLatitude = start.latitude * RADIANS_PER_DEGREE;
  const endLatitude = end.latitude * RADIANS_PER_DEGREE;
  const longitudeDelta = (end.longitude - start.longitude) * RADIANS_PER_DEGREE;
  const cosine =
    Math.sin(startLatitude) * Math.sin(endLatitude) +
    Math.cos(startLatitude) * Math.cos(endLatitude) * Math.cos(longitudeDelta);
  // Rounding can put `cosine` just outside the domain of acos.
  return EARTH_RADIUS_KM * Math.acos(clampNumber(cosine, -1, 1));
}
