import type { GeoPoint } from "../../models/prayer";

export type LocationResult =
  | { status: "found"; point: GeoPoint }
  | { status: "denied" | "timeout" | "unavailable" };

export interface LocationService {
  /** Shows the system prompt if needed. Resolves to true when granted. */
  requestPermission(): Promise<boolean>;
  /** Reads the approximate position once, without prompting. */
  getCurrentLocation(): Promise<LocationResult>;
}
