import type { Database } from "../../src/core/database/Database";
import { PRAYER_SETTINGS } from "../../src/core/database/repositories/prayerSettings";
import { updateSettings } from "../../src/core/database/repositories/settingsRepository";
import { createDeviceLocation } from "../../src/domain/prayer/cities";
import type { PrayerSettings } from "../../src/models/prayer";
import { RIYADH } from "../FakeLocation";

/** Stores Riyadh as the phone's position, so the method is Umm al-Qura. */
export function seedPrayer(database: Database): void {
  updateSettings(database, PRAYER_SETTINGS, {
    location: createDeviceLocation(RIYADH),
  });
}

/** Returns a seed function that applies `changes` on top of `seedPrayer`. */
export function createPrayerSeed(
  changes: Partial<PrayerSettings>,
): (database: Database) => void {
  return (database) => {
    seedPrayer(database);
    updateSettings(database, PRAYER_SETTINGS, changes);
  };
}
