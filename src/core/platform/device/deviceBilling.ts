import { Platform } from "react-native";

import {
  estimateExpiry,
  findSubscriptionPlan,
  PRODUCT_ID_BY_PLAN,
} from "../../../domain/subscription/products";
import { type Entitlement, SUBSCRIPTION_PLANS } from "../../../models/premium";
import { logError } from "../../logError";
import type { BillingService } from "../BillingService";
import NativeStoreBilling from "../native/NativeStoreBilling";
import { deviceClock } from "./deviceClock";

export const deviceBilling: BillingService = {
  async getProducts() {
    const products = await NativeStoreBilling.queryProducts(
      Object.values(PRODUCT_ID_BY_PLAN),
    );
    return SUBSCRIPTION_PLANS.flatMap((plan) =>
      products
        .filter(({ productId }) => productId === PRODUCT_ID_BY_PLAN[plan])
        .map(({ priceMicros, ...product }) => ({
          ...product,
          plan,
          price: priceMicros / 1_000_000,
        })),
    );
  },
  async purchase(productId) {
    const status = await NativeStoreBilling.launchPurchase(productId);
    if (status === "pending" || status === "cancelled") return { status };
    // Play reports a repeated purchase as owned even while its payment is pending.
    const entitlement = await getEntitlement();
    return entitlement
      ? { status: "purchased", entitlement }
      : { status: "pending" };
  },
  async restore() {
    await NativeStoreBilling.syncPurchases();
    return getEntitlement();
  },
  getEntitlement,
  onEntitlementChange(listener) {
    const subscription = NativeStoreBilling.onPurchasesChanged(listener);
    return () => subscription.remove();
  },
  getManagementUrl: (productId) =>
    Platform.OS === "ios"
      ? "https://apps.apple.com/account/subscriptions"
      : `https://play.google.com/store/account/subscriptions?sku=${productId}&package=app.bukoor`,
};

/** Also acknowledges, because Play refunds a purchase left unacknowledged for 3 days. */
async function getEntitlement(): Promise<Entitlement | null> {
  let latestEntitlement: Entitlement | null = null;
  for (const purchase of await NativeStoreBilling.queryPurchases()) {
    const { productId, purchasedAt } = purchase;
    const plan = findSubscriptionPlan(productId);
    if (!plan || purchase.isPending) continue;
    if (!purchase.isAcknowledged) {
      // A failure must not withhold what was paid for. The next check retries.
      NativeStoreBilling.acknowledgePurchase(purchase.token).catch((error) =>
        logError("Acknowledging the purchase", error),
      );
    }
    const expiresAt = Math.round(
      purchase.expiresAt ??
        estimateExpiry(plan, purchasedAt, deviceClock.getTime()),
    );
    if (!latestEntitlement || expiresAt > latestEntitlement.expiresAt)
      latestEntitlement = { productId, plan, expiresAt };
  }
  return latestEntitlement;
}
