import { watchBuddy } from "../atoms/buddy";
import { languageAtom } from "../atoms/preferences";
import { watchSubscription } from "../atoms/premium";
import { type AppStore, servicesAtom } from "../atoms/services";
import { getDirection } from "../core/i18n/createI18n";

const startedStores = new WeakSet<AppStore>();

/**
 * Starts what only the main root needs. Android mounts that root again with
 * each new activity, while the store lives as long as the process.
 */
export function startForegroundTasks(store: AppStore): void {
  if (startedStores.has(store)) return;
  startedStores.add(store);
  store
    .get(servicesAtom)
    .system.applyLayoutDirection(getDirection(store.get(languageAtom)));
  watchSubscription(store);
  watchBuddy(store);
}
