import { addMonths } from "date-fns/addMonths";

import {
  SUBSCRIPTION_PLANS,
  type SubscriptionPlan,
} from "../../models/premium";
import type { Timestamp } from "../../models/time";

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_ID_BY_PLAN: Record<SubscriptionPlan, string> = {
  yearly: "app.bukoor.premium.yearly",
  monthly: "app.bukoor.premium.monthly",
};

export const MONTH_COUNT_BY_PLAN: Record<SubscriptionPlan, number> = {
  yearly: 12,
  monthly: 1,
};

export function findSubscriptionPlan(
  productId: string,
): SubscriptionPlan | undefined {
  return SUBSCRIPTION_PLANS.find(
    (plan) => PRODUCT_ID_BY_PLAN[plan] === productId,
  );
}

/** Returns the first billing anniversary after `now`. Play's client reports no expiry. */
export function estimateExpiry(
  plan: SubscriptionPlan,
  purchasedAt: Timestamp,
  now: Timestamp,
): Timestamp {
  for (let periodCount = 1; ; periodCount++) {
    const monthCount = periodCount * MONTH_COUNT_BY_PLAN[plan];
    const anniversary = addMonths(purchasedAt, monthCount).getTime();
    if (anniversary > now) return anniversary;
  }
}
