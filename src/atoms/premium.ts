import { atom } from "jotai";

import {
  getSubscription,
  saveEntitlement,
} from "../core/database/repositories/subscriptionRepository";
import { logError } from "../core/logError";
import type { AppServices } from "../core/platform/AppServices";
import type { BillingService } from "../core/platform/BillingService";
import { raceTimeout, TimeoutError } from "../core/raceTimeout";
import { grantsPremium } from "../domain/subscription/access";
import { SECOND_MS } from "../domain/time/units";
import type { Entitlement, PremiumFeature } from "../models/premium";
import { currentMinuteAtom } from "./clock";
import { createQueryAtom, databaseAtom } from "./database";
import { i18nAtom } from "./i18n";
import { noticeAtom } from "./notice";
import { type AppStore, servicesAtom } from "./services";

const STORE_TIMEOUT_MS = 10 * SECOND_MS;

export type StoreFailure = "offline" | "timeout" | "failed";

export const subscriptionAtom = createQueryAtom(
  ["subscription"],
  getSubscription,
);

export const isPremiumAtom = atom((get) =>
  grantsPremium(get(subscriptionAtom), get(currentMinuteAtom)),
);

/** What the paywall opens once the user has premium. */
export const paywallContinuationAtom = atom<{ open: () => void } | null>(null);

/** False if the build lacks the endpoint that `feature` needs. */
export function isFeatureAvailable(
  { push, vision }: AppServices,
  feature: PremiumFeature,
): boolean {
  if (feature === "buddy") return push.isConfigured();
  if (feature === "menuScan" || feature === "equipmentScan")
    return vision.isConfigured();
  return true;
}

/**
 * Stops waiting for `operation` after the timeout, but lets it run on: the user
 * may still be in the store's sheet, and a late result counts.
 */
export async function callStore<Result>(
  { billing, clock, network }: AppServices,
  operation: (billing: BillingService) => Promise<Result>,
): Promise<Result | StoreFailure> {
  try {
    // Offline, both stores return cached data, which omits renewals and expiries.
    if (!(await network.isOnline())) return "offline";
    return await raceTimeout(clock, STORE_TIMEOUT_MS, operation(billing));
  } catch (error) {
    if (error instanceof TimeoutError) return "timeout";
    logError("Calling the store", error);
    return "failed";
  }
}

export const saveEntitlementAtom = atom(
  null,
  (get, _set, entitlement: Entitlement | null) =>
    saveEntitlement(
      get(databaseAtom),
      entitlement,
      get(servicesAtom).clock.getTime(),
    ),
);

/** Keeps the cached subscription if the store cannot answer. Never rejects. */
export const refreshSubscriptionAtom = atom(null, async (get, set) => {
  await callStore(get(servicesAtom), async (billing) => {
    const previousSubscription = get(subscriptionAtom);
    const entitlement = await billing.getEntitlement();
    // A check that overlapped a purchase must not revoke it.
    if (entitlement || get(subscriptionAtom) === previousSubscription)
      set(saveEntitlementAtom, entitlement);
  });
});

/** Reports its outcome in the snackbar, within the timeout. Never rejects. */
export const restorePurchasesAtom = atom(null, async (get, set) => {
  const outcome = await callStore(get(servicesAtom), async (billing) => {
    const entitlement = await billing.restore();
    set(saveEntitlementAtom, entitlement);
    return entitlement ? "restored" : "notFound";
  });
  set(noticeAtom, { message: get(i18nAtom).t(`premium.restore.${outcome}`) });
});

export function watchSubscription(store: AppStore): void {
  const { billing, network, system } = store.get(servicesAtom);
  const refreshSubscription = (): Promise<void> =>
    store.set(refreshSubscriptionAtom);
  billing.onEntitlementChange(refreshSubscription);
  network.onConnectivityChange(refreshSubscription);
  system.onResume(refreshSubscription);
  refreshSubscription();
}
