import { atom } from "jotai";

import { PRAYER_SETTINGS } from "../core/database/repositories/prayerSettings";
import { updateSettings } from "../core/database/repositories/settingsRepository";
import type { LocationResult } from "../core/platform/LocationService";
import { createDeviceLocation } from "../domain/prayer/cities";
import type { PrayerLocation, PrayerSettings } from "../models/prayer";
import { createSettingsAtom } from "./database";
import { servicesAtom } from "./services";
import { writeDatabaseAtom } from "./writeDatabase";

export const prayerSettingsAtom = createSettingsAtom(PRAYER_SETTINGS);

/** Returns false if the write failed; the user has then been told. */
export const updatePrayerSettingsAtom = atom(
  null,
  (_get, set, changes: Partial<PrayerSettings>): boolean =>
    set(writeDatabaseAtom, (database) =>
      updateSettings(database, PRAYER_SETTINGS, changes),
    ),
);

export const saveLocationAtom = atom(
  null,
  (get, set, location: PrayerLocation): boolean =>
    set(updatePrayerSettingsAtom, {
      location,
      confirmedTimeZone: get(servicesAtom).system.getLocale().timeZone,
    }),
);

/**
 * Requests the permission, reads the position and stores it with the nearest
 * city. Any status but "found" leaves the stored location unchanged.
 */
export const locateUserAtom = atom(
  null,
  async (get, set): Promise<LocationResult["status"]> => {
    const { location } = get(servicesAtom);
    if (!(await location.requestPermission())) return "denied";
    const result = await location.getCurrentLocation();
    if (result.status !== "found") return result.status;
    const isSaved = set(saveLocationAtom, createDeviceLocation(result.point));
    return isSaved ? "found" : "unavailable";
  },
);
