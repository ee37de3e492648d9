import { atom } from "jotai";

import { logUnexpectedError } from "../core/buddy/logUnexpectedError";
import { loadPairing, savePairing } from "../core/buddy/pairingStorage";
import { deleteAllAlerts } from "../core/database/repositories/buddyAlertRepository";
import { isPushFailure } from "../core/platform/PushService";
import { REQUEST_TIMEOUT_MS } from "../domain/buddy/alertDelivery";
import type { Pairing } from "../models/buddy";
import { currentMinuteAtom } from "./clock";
import { databaseAtom } from "./database";
import { i18nAtom } from "./i18n";
import { isPremiumAtom } from "./premium";
import { servicesAtom } from "./services";

/** Null until the keychain has been read. */
export const pairingAtom = atom<Pairing | null>(null);

/** A key of `buddy.status`, for a one-line summary. */
export const buddyStatusAtom = atom((get) => {
  if (!get(servicesAtom).push.isConfigured()) return "unavailable";
  const pairing = get(pairingAtom);
  if (pairing?.state === "pending")
    return pairing.expiresAt > get(currentMinuteAtom) ? "pending" : "expired";
  if (pairing?.state !== "paired") return pairing?.state ?? "none";
  return pairing.role === "owner" && !get(isPremiumAtom)
    ? "paused"
    : pairing.role;
});

/** True while the OS refuses to deliver alerts to a buddy's phone. */
export const hasReceiverFailedAtom = atom(false);

export const loadPairingAtom = atom(null, async (get, set) => {
  const storedPairing =
    get(pairingAtom) ?? (await loadPairing(get(servicesAtom).secureStore));
  // A save during the read is newer than its result.
  const pairing = get(pairingAtom) ?? storedPairing;
  set(pairingAtom, pairing);
  return pairing;
});

export const savePairingAtom = atom(
  null,
  async (get, set, pairing: Pairing) => {
    await savePairing(get(servicesAtom).secureStore, pairing);
    set(pairingAtom, pairing);
  },
);

/** Removes the pair, its device token and its alerts from this phone. */
export const leavePairAtom = atom(
  null,
  async (get, set, state: "none" | "ended") => {
    await get(servicesAtom).push.unpair();
    await set(savePairingAtom, { state });
    deleteAllAlerts(get(databaseAtom));
  },
);

/** Applies the endpoint's report that `pairId` has ended, if `error` is one. */
export const detectEndedPairAtom = atom(
  null,
  async (get, set, pairId: string, error: unknown) => {
    const pairing = get(pairingAtom);
    // An unused code stays pending, and the screen shows it as expired.
    const isCurrentPair =
      pairing?.state === "paired" && pairing.pairId === pairId;
    if (isCurrentPair && isPushFailure(error, "pairEnded"))
      await set(leavePairAtom, "ended");
  },
);

/** Asks the endpoint whether the other side has joined or left. */
export const refreshPairingAtom = atom(null, async (get, set) => {
  const { clock, push } = get(servicesAtom);
  const pairing = await set(loadPairingAtom);
  if (
    !pairing.role ||
    (pairing.state === "pending" && pairing.hasExpiredUnused)
  )
    return;
  const { pairId, role } = pairing;
  const requestedAt = clock.getTime();
  const state = await push.getPairState(pairId).catch(async (error) => {
    if (!isPushFailure(error, "pairEnded")) throw error;
    await set(detectEndedPairAtom, pairId, error);
  });
  if (pairing.state !== "pending" || get(pairingAtom) !== pairing) return;
  if (state === "paired") {
    await set(savePairingAtom, { state, role, pairId });
  } else if (requestedAt > pairing.expiresAt + REQUEST_TIMEOUT_MS) {
    // The endpoint's expiry is later than `expiresAt` by at most one request.
    await set(savePairingAtom, { ...pairing, hasExpiredUnused: true });
  }
});

/** Does nothing unless this phone is a buddy. */
export const startReceivingAtom = atom(null, async (get, set) => {
  const pairing = await set(loadPairingAtom);
  if (pairing.role !== "buddy") return;
  const texts = get(i18nAtom).t("buddy.notification", { returnObjects: true });
  try {
    await get(servicesAtom).push.startReceiving(pairing.pairId, texts);
    set(hasReceiverFailedAtom, false);
  } catch (error) {
    set(hasReceiverFailedAtom, true);
    logUnexpectedError("Starting to receive alerts", error);
    await set(detectEndedPairAtom, pairing.pairId, error);
  }
});
