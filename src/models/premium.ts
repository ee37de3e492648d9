import type { Timestamp } from "./time";

export const PREMIUM_FEATURES = [
  "barcode",
  "buddy",
  "menuScan",
  "equipmentScan",
  "report",
] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

/** In the paywall's order. */
export const SUBSCRIPTION_PLANS = ["yearly", "monthly"] as const;
export type SubscriptionPlan = (typeof SUBSCRIPTION_PLANS)[number];

export interface StoreProduct {
  productId: string;
  plan: SubscriptionPlan;
  /** As the store formats it. */
  formattedPrice: string;
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

/** A subscription that the store reports as current. */
export interface Entitlement {
  productId: string;
  plan: SubscriptionPlan;
  /** The end of the billing period. An estimate on Android. */
  expiresAt: Timestamp;
}

/** The cached result of the last successful store check. */
export interface Subscription extends Entitlement {
  isActive: boolean;
  lastCheckedAt: Timestamp;
}
