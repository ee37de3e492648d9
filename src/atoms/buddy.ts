import { atom, type Getter } from "jotai";

import {
  generateAlertId,
  reserveAlerts,
  runWithRetries,
} from "../core/buddy/alertSending";
import { logUnexpectedError } from "../core/buddy/logUnexpectedError";
import type { Database } from "../core/database/Database";
import {
  deleteExpiredAlerts,
  findWakeAlert,
  saveAlert,
} from "../core/database/repositories/buddyAlertRepository";
import { hasPremium } from "../core/database/repositories/subscriptionRepository";
import { logError } from "../core/logError";
import type { HeldAlert, PushMessage } from "../core/platform/PushService";
import type { BuddyAlert, WakeDeadline } from "../models/buddy";
import {
  detectEndedPairAtom,
  leavePairAtom,
  loadPairingAtom,
  pairingAtom,
  refreshPairingAtom,
  startReceivingAtom,
} from "./buddyPairing";
import { databaseAtom } from "./database";
import { refreshSubscriptionAtom, subscriptionAtom } from "./premium";
import { type AppStore, servicesAtom } from "./services";

const alertedWakeIdsAtom = atom(() => new Set<string>());
const wakeDeadlinesAtom = atom<WakeDeadline[] | null>(null);

/** A full disk or an unreadable database must not stop an alert. */
function tryDatabase<Result>(
  get: Getter,
  operation: (database: Database) => Result,
): Result | undefined {
  try {
    return operation(get(databaseAtom));
  } catch (error) {
    logError("Accessing the database for a buddy alert", error);
  }
}

export const recordAlertAtom = atom(null, (get, _set, alert: BuddyAlert) =>
  tryDatabase(get, (database) => saveAlert(database, alert)),
);

const sendMissAtom = atom(
  null,
  async (get, set, pairId: string, wakeId: string) => {
    const { clock, push, system } = get(servicesAtom);
    const storedAlert = tryDatabase(get, (database) =>
      findWakeAlert(database, wakeId),
    );
    if (storedAlert?.status === "sent" || storedAlert?.status === "failed")
      return;
    const alertId = storedAlert?.alertId ?? generateAlertId(system);
    const occurredAt = clock.getTime();

    function isPaired(): boolean {
      const pairing = get(pairingAtom);
      return pairing?.state === "paired" && pairing.pairId === pairId;
    }
    function recordStatus(status: BuddyAlert["status"]): void {
      if (isPaired())
        set(recordAlertAtom, {
          alertId,
          wakeId,
          kind: "missed",
          status,
          occurredAt,
        });
    }

    try {
      await runWithRetries(clock, async () => {
        // The buddy may have entered the code after the owner left the app.
        if (!isPaired()) await set(refreshPairingAtom);
        if (!isPaired()) return;
        recordStatus("sending");
        await push.send(pairId, "missed", alertId);
        recordStatus("sent");
      });
    } catch (error) {
      recordStatus("failed");
      await set(detectEndedPairAtom, pairId, error);
      throw error;
    }
  },
);

/** Tells a subscriber's buddy of a miss, once per `wakeId`. Never rejects. */
export const alertBuddyAtom = atom(null, async (get, set, wakeId: string) => {
  const { clock, push } = get(servicesAtom);
  const alertedWakeIds = get(alertedWakeIdsAtom);
  if (!push.isConfigured() || alertedWakeIds.has(wakeId)) return;
  alertedWakeIds.add(wakeId);
  const isPremium = (): boolean =>
    tryDatabase(get, (database) => hasPremium(database, clock.getTime())) ??
    true;
  try {
    const pairing = await set(loadPairingAtom);
    if (pairing.role !== "owner") return;
    // The subscription may have renewed since the app was last opened.
    if (!isPremium()) await set(refreshSubscriptionAtom);
    if (isPremium()) await set(sendMissAtom, pairing.pairId, wakeId);
  } catch (error) {
    logUnexpectedError("Alerting the buddy", error);
  }
});

/** Replaces the misses that an iPhone sends while the app is suspended. Never rejects. */
export const holdBuddyAlertsAtom = atom(
  null,
  async (get, set, deadlines: WakeDeadline[]) => {
    const { push, system } = get(servicesAtom);
    if (system.getPlatform() !== "ios" || !push.isConfigured()) return;
    set(wakeDeadlinesAtom, deadlines);
    await set(replaceHeldAlertsAtom);
  },
);

const replaceHeldAlertsAtom = atom(null, async (get, set) => {
  const { push, system } = get(servicesAtom);
  let alerts: HeldAlert[] = [];
  try {
    const pairing = await set(loadPairingAtom);
    const deadlines = get(wakeDeadlinesAtom);
    if (!deadlines) return;
    alerts = reserveAlerts(get(databaseAtom), system, pairing, deadlines);
  } catch (error) {
    // Holding nothing is safer than keeping the alert of a wake that was confirmed.
    logError("Reserving buddy alerts", error);
  }
  await push
    .holdAlerts(alerts)
    .catch((error) => logError("Holding buddy alerts", error));
});

/** Works offline. Rejects only if the keychain or the database cannot be written. */
export const unpairAtom = atom(null, (_get, set) => set(leavePairAtom, "none"));

/**
 * Synchronizes the pairing between this phone and the endpoint. Never rejects.
 * A paired owner polls only on `display` of the pairing: the alarm resumes the
 * app, so a request on each `lifecycle` event would reveal every wake time.
 */
export const syncBuddyAtom = atom(
  null,
  async (get, set, trigger: "display" | "lifecycle") => {
    const { clock, push } = get(servicesAtom);
    push.sendRevocations();
    try {
      const { role, state } = await set(loadPairingAtom);
      if (role === "buddy") await set(startReceivingAtom);
      else if (state === "pending" || trigger === "display")
        await set(refreshPairingAtom);
      if (role) deleteExpiredAlerts(get(databaseAtom), clock.getTime());
    } catch (error) {
      logUnexpectedError("Synchronizing the buddy", error);
    }
  },
);

const receiveMessageAtom = atom(null, (_get, set, message: PushMessage) => {
  if (message.kind === "pairEnded") {
    set(leavePairAtom, "ended").catch((error) =>
      logError("Leaving the pair", error),
    );
    return;
  }
  set(recordAlertAtom, {
    alertId: String(message.sequence),
    wakeId: null,
    kind: message.kind,
    status: "received",
    occurredAt: message.sentAt,
  });
});

export function watchBuddy(store: AppStore): void {
  const { network, push, system } = store.get(servicesAtom);
  if (!push.isConfigured()) return;
  const syncBuddy = (): Promise<void> => store.set(syncBuddyAtom, "lifecycle");
  const replaceHeldAlerts = (): Promise<void> =>
    store.set(replaceHeldAlertsAtom);
  push.onReceive((message) => store.set(receiveMessageAtom, message));
  network.onConnectivityChange((isOnline) => isOnline && syncBuddy());
  system.onResume(syncBuddy);
  store.sub(pairingAtom, replaceHeldAlerts);
  store.sub(subscriptionAtom, replaceHeldAlerts);
  syncBuddy();
}
