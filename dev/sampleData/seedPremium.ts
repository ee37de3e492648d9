import { savePairing } from "../../src/core/buddy/pairingStorage";
import type { Database } from "../../src/core/database/Database";
import { saveEntitlement } from "../../src/core/database/repositories/subscriptionRepository";
import type { BuddyRole } from "../../src/models/buddy";
import type { FakeServices } from "../createFakeServices";

const SAMPLE_CODE = "482913";

/** Subscribes yearly, both in the store and in the app's cache. */
export function seedPremium(
  database: Database,
  { billing, clock }: FakeServices,
): void {
  saveEntitlement(database, billing.createOrder("yearly"), clock.getTime());
}

/** Pairs the app, in `role`, with `services.push.friend`. */
export async function seedPairing(
  { push, secureStore }: FakeServices,
  role: BuddyRole,
): Promise<void> {
  const pairId = await (role === "owner"
    ? push.createPair(SAMPLE_CODE)
    : push.joinPair(push.friend.createCode()));
  if (role === "owner") push.friend.enterCode(SAMPLE_CODE);
  await savePairing(secureStore, { state: "paired", role, pairId });
}

export function seedPairedSubscriber(
  database: Database,
  services: FakeServices,
): Promise<void> {
  seedPremium(database, services);
  return seedPairing(services, "owner");
}
