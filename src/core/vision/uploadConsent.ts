import { logError } from "../logError";
import type { KeyValueStore } from "../platform/KeyValueStore";

/** Not in the database, so that an imported backup cannot grant consent. */
const CONSENT_KEY = "photoUploadConsent";

/** False if the flag is unreadable, so that the user is asked again. */
export async function hasUploadConsent(store: KeyValueStore): Promise<boolean> {
  try {
    return (await store.getItem(CONSENT_KEY)) === "true";
  } catch (error) {
    logError("Reading the upload consent", error);
    return false;
  }
}

/** Never rejects: after a failure the next scan asks again. */
export function saveUploadConsent(store: KeyValueStore): Promise<void> {
  return store
    .setItem(CONSENT_KEY, "true")
    .catch((error) => logError("Saving the upload consent", error));
}
