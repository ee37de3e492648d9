import { grantsPremium } from "../../../domain/subscription/access";
import type { Entitlement, Subscription } from "../../../models/premium";
import type { Timestamp } from "../../../models/time";
import type { Database } from "../Database";

export function getSubscription(database: Database): Subscription | null {
  const row = database.selectRow<Subscription>(
    "SELECT productId, plan, isActive, expiresAt, lastCheckedAt FROM subscription",
  );
  return row && { ...row, isActive: Boolean(row.isActive) };
}

export function hasPremium(database: Database, now: Timestamp): boolean {
  return grantsPremium(getSubscription(database), now);
}

/** Caches the result of a successful store check. */
export function saveEntitlement(
  database: Database,
  entitlement: Entitlement | null,
  lastCheckedAt: Timestamp,
): void {
  const check = { isActive: entitlement !== null, lastCheckedAt };
  if (entitlement)
    database.upsertRow("subscription", { id: 1, ...entitlement, ...check });
  else if (getSubscription(database))
    database.updateRows("subscription", check, "id = 1");
}
