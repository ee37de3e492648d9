import type { Subscription } from "../../models/premium";
import type { Timestamp } from "../../models/time";
import { DAY_MS } from "../time/units";

const OFFLINE_GRACE_MS = 3 * DAY_MS;

export function grantsPremium(
  subscription: Subscription | null,
  now: Timestamp,
): boolean {
  if (!subscription?.isActive) return false;
  // While a store retries a failed payment, it confirms an entitlement whose `expiresAt` is past.
  const confirmedUntil = Math.max(
    subscription.expiresAt,
    subscription.lastCheckedAt,
  );
  return now < confirmedUntil + OFFLINE_GRACE_MS;
}
