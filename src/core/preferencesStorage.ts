import type { Language, Preferences } from "../models/preferences";
import { logError } from "./logError";
import type { AppServices } from "./platform/AppServices";

const PREFERENCES_KEY = "preferences";

function isLanguage(code: string): code is Language {
  return code === "en" || code === "ar";
}

export function getDefaultPreferences({ system }: AppServices): Preferences {
  return {
    language: system.getLocale().languageCodes.find(isLanguage) ?? "en",
    themeMode: "system",
    isOnboardingClosed: false,
  };
}

/** Never rejects, so that unreadable storage cannot block the alarm screen. */
export async function loadPreferences(
  services: AppServices,
): Promise<Preferences> {
  const defaults = getDefaultPreferences(services);
  try {
    const json = await services.keyValueStore.getItem(PREFERENCES_KEY);
    return { ...defaults, ...JSON.parse(json ?? "{}") };
  } catch (error) {
    logError("loadPreferences", error);
    return defaults;
  }
}

export function savePreferences(
  { keyValueStore }: AppServices,
  preferences: Preferences,
): Promise<void> {
  return keyValueStore.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
