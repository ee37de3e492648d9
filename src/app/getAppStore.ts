import { createStore } from "jotai";

import { watchClock } from "../atoms/clock";
import { watchDatabase } from "../atoms/database";
import { watchClockFormat } from "../atoms/i18n";
import { watchNotificationPresses } from "../atoms/notificationPress";
import { preferencesAtom } from "../atoms/preferences";
import { type AppStore, servicesAtom } from "../atoms/services";
import { startAlarms } from "../atoms/wake";
import { Emitter } from "../core/Emitter";
import type { AppServices } from "../core/platform/AppServices";
import { loadPreferences } from "../core/preferencesStorage";

const storeByServices = new WeakMap<AppServices, Promise<AppStore>>();
const storeStarts = new Emitter<AppStore>();

/** Lets an entry point add watchers, which run before the first synchronization. */
export const onStoreStart = storeStarts.subscribe;

/**
 * Returns the one store that both roots and the background tasks share, and
 * starts it at the first call. Starting needs no readable database.
 */
export function getAppStore(services: AppServices): Promise<AppStore> {
  const store = storeByServices.get(services) ?? startStore(services);
  storeByServices.set(services, store);
  return store;
}

async function startStore(services: AppServices): Promise<AppStore> {
  const store = createStore();
  store.set(servicesAtom, services);
  store.set(preferencesAtom, await loadPreferences(services));
  watchClock(store);
  watchClockFormat(store);
  watchDatabase(store);
  watchNotificationPresses(store);
  storeStarts.emit(store);
  await startAlarms(store);
  return store;
}
