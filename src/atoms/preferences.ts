import { atom } from "jotai";

import { getDirection } from "../core/i18n/createI18n";
import { savePreferences } from "../core/preferencesStorage";
import type { Preferences } from "../models/preferences";
import { servicesAtom } from "./services";

/** Holds the stored preferences from start-up on. Write with `updatePreferencesAtom`. */
export const preferencesAtom = atom<Preferences>({
  language: "en",
  themeMode: "system",
  isOnboardingClosed: false,
});

export const languageAtom = atom((get) => get(preferencesAtom).language);

/** Saves before it applies, because a change of direction reloads the app. */
export const updatePreferencesAtom = atom(
  null,
  async (get, set, changes: Partial<Preferences>) => {
    const services = get(servicesAtom);
    const preferences = { ...get(preferencesAtom), ...changes };
    await savePreferences(services, preferences);
    set(preferencesAtom, preferences);
    services.system.applyLayoutDirection(getDirection(preferences.language));
  },
);
