import type { SettingsGroup } from "./settingsRepository";

export const SLEEP_SETTINGS: SettingsGroup<{
  /** The latest wake whose suggested log the user has dismissed. */
  dismissedWakeId: string | null;
}> = { name: "sleep", defaults: { dismissedWakeId: null } };
