import type { Database } from "../../src/core/database/Database";
import { PRAYER_SETTINGS } from "../../src/core/database/repositories/prayerSettings";
import { updateSettings } from "../../src/core/database/repositories/settingsRepository";
import { createDeviceLocation } from "../../src/domain/prayer/cities";
import { RIYADH } from "../FakeLocation";

/** Stores Riyadh as the phone's position, so the method is Umm al-Qura. */
export function seedPrayer(database: Database): void {
  updateSettings(database, PRAYER_SETTINGS, {
    location: createDeviceLocation(RIYADH),
  });
}
