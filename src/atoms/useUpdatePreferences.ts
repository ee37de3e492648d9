import { useSetAtom } from "jotai";

import type { Preferences } from "../models/preferences";
import { updatePreferencesAtom } from "./preferences";
import { reportSaveFailureAtom } from "./writeDatabase";

/** Returns a function that stores preferences and tells the user if it cannot. */
export function useUpdatePreferences(): (
  changes: Partial<Preferences>,
) => Promise<void> {
  const updatePreferences = useSetAtom(updatePreferencesAtom);
  const reportSaveFailure = useSetAtom(reportSaveFailureAtom);
  return (changes) => updatePreferences(changes).catch(reportSaveFailure);
}
