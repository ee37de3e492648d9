import { atom, type createStore, useAtomValue } from "jotai";

import type { AppServices } from "../core/platform/AppServices";

export type AppStore = ReturnType<typeof createStore>;

const providedServicesAtom = atom<AppServices | null>(null);

/** Set once, when the store is created. */
export const servicesAtom = atom(
  (get) => {
    const services = get(providedServicesAtom);
    if (!services) throw new Error("servicesAtom was read before it was set");
    return services;
  },
  (_get, set, services: AppServices) => set(providedServicesAtom, services),
);

export function useServices(): AppServices {
  return useAtomValue(servicesAtom);
}
