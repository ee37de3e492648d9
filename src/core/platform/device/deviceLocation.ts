import Geolocation from "@react-native-community/geolocation";
import { PermissionsAndroid, Platform } from "react-native";

import { MINUTE_MS, SECOND_MS } from "../../../domain/time/units";
import type { LocationResult, LocationService } from "../LocationService";

/** The library's defaults are a 10-minute timeout and a position of any age. */
const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 10 * SECOND_MS,
  maximumAge: 15 * MINUTE_MS,
};

let hasIosAuthorizationSettled = false;

async function requestIosPermission(): Promise<boolean> {
  // After its first answer the library calls back only when the status changes,
  // so a second request would never settle. `getCurrentLocation` reports a denial.
  if (hasIosAuthorizationSettled) return true;
  const isGranted = await new Promise<boolean>((resolve) =>
    Geolocation.requestAuthorization(
      () => resolve(true),
      () => resolve(false),
    ),
  );
  hasIosAuthorizationSettled = true;
  return isGranted;
}

async function requestAndroidPermission(): Promise<boolean> {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const result = await PermissionsAndroid.request(
    PERMISSIONS.ACCESS_COARSE_LOCATION,
  );
  return result === RESULTS.GRANTED;
}

function getCurrentLocation(): Promise<LocationResult> {
  // The library's own request on Android includes the precise permission.
  if (Platform.OS === "android")
    Geolocation.setRNConfiguration({ skipPermissionRequests: true });
  return new Promise((resolve) =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: "found",
          point: {
            latitude: roundCoordinate(coords.latitude),
            longitude: roundCoordinate(coords.longitude),
          },
        }),
      ({ code, PERMISSION_DENIED, TIMEOUT }) => {
        if (code === PERMISSION_DENIED) resolve({ status: "denied" });
        else resolve({ status: code === TIMEOUT ? "timeout" : "unavailable" });
      },
      POSITION_OPTIONS,
    ),
  );
}

/** 0.01° is about 1 km, or 2 s of solar time, and does not identify a home. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

export const deviceLocation: LocationService = {
  requestPermission: () =>
    Platform.OS === "android"
      ? requestAndroidPermission()
      : requestIosPermission(),
  getCurrentLocation,
};
