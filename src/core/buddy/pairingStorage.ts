import type { Pairing } from "../../models/buddy";
import type { KeyValueStore } from "../platform/KeyValueStore";

const PAIRING_KEY = "buddy.pairing";

export async function loadPairing(
  secureStore: KeyValueStore,
): Promise<Pairing> {
  const json = await secureStore.getItem(PAIRING_KEY);
  return json ? JSON.parse(json) : { state: "none" };
}

export function savePairing(
  secureStore: KeyValueStore,
  pairing: Pairing,
): Promise<void> {
  return pairing.state === "none"
    ? secureStore.removeItem(PAIRING_KEY)
    : secureStore.setItem(PAIRING_KEY, JSON.stringify(pairing));
}
