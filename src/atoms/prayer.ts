import { atom } from "jotai";

import type { Database } from "../core/database/Database";
import { PRAYER_SETTINGS } from "../core/database/repositories/prayerSettings";
import { updateSettings } from "../core/database/repositories/settingsRepository";
import { logError } from "../core/logError";
import type {
  LocationResult,
  LocationService,
} from "../core/platform/LocationService";
import { createDeviceLocation } from "../domain/prayer/cities";
import { findNextPrayer } from "../domain/prayer/nextPrayer";
import { getRamadanStatus } from "../domain/prayer/ramadanStatus";
import type { PrayerLocation, PrayerSettings } from "../models/prayer";
import { currentMinuteAtom } from "./clock";
import { createSettingsAtom } from "./database";
import { servicesAtom } from "./services";
import { writeDatabaseAtom } from "./writeDatabase";

export const prayerSettingsAtom = createSettingsAtom(PRAYER_SETTINGS);

export const nextPrayerAtom = atom((get) =>
  findNextPrayer(get(prayerSettingsAtom), get(currentMinuteAtom)),
);

export const ramadanStatusAtom = atom((get) =>
  getRamadanStatus(get(prayerSettingsAtom), get(currentMinuteAtom)),
);

/** Read again each minute, since `SystemService` has no event for a change. */
export const deviceTimeZoneAtom = atom((get) => {
  get(currentMinuteAtom);
  return get(servicesAtom).system.getLocale().timeZone;
});

/**
 * Shows `undoMessage`, if given, with an undo action. Returns false if the write
 * failed; the user has then been told.
 */
export const updatePrayerSettingsAtom = atom(
  null,
  (
    get,
    set,
    changes: Partial<PrayerSettings>,
    undoMessage?: string,
  ): boolean => {
    const previousValues = Object.fromEntries(
      Object.entries(get(prayerSettingsAtom)).filter(([key]) => key in changes),
    );
    const createWrite =
      (values: Partial<PrayerSettings>) =>
      (database: Database): void =>
        updateSettings(database, PRAYER_SETTINGS, values);
    return set(
      writeDatabaseAtom,
      createWrite(changes),
      undoMessage
        ? { message: undoMessage, undo: createWrite(previousValues) }
        : undefined,
    );
  },
);

const locationSaveCountAtom = atom(0);

export const saveLocationAtom = atom(
  null,
  (get, set, location: PrayerLocation): boolean => {
    set(locationSaveCountAtom, (count) => count + 1);
    return set(updatePrayerSettingsAtom, {
      location,
      confirmedTimeZone: get(deviceTimeZoneAtom),
    });
  },
);

/**
 * Requests the permission, reads the position and stores it with the nearest
 * city. Any status but "found" leaves the stored location unchanged.
 */
export const locateUserAtom = atom(
  null,
  async (get, set): Promise<LocationResult["status"]> => {
    const initialSaveCount = get(locationSaveCountAtom);
    const result = await requestLocation(get(servicesAtom).location);
    if (result.status !== "found") return result.status;
    // A city that the user chose while the request was pending takes precedence.
    if (get(locationSaveCountAtom) !== initialSaveCount) return "found";
    const location = createDeviceLocation(
      result.point,
      get(deviceTimeZoneAtom),
    );
    return set(saveLocationAtom, location) ? "found" : "unavailable";
  },
);

async function requestLocation(
  service: LocationService,
): Promise<LocationResult> {
  try {
    if (!(await service.requestPermission())) return { status: "denied" };
    return await service.getCurrentLocation();
  } catch (error) {
    logError("Reading the location", error);
    return { status: "unavailable" };
  }
}
