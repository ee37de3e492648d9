import { atom } from "jotai";

import { recordAlertAtom } from "../../atoms/buddy";
import {
  detectEndedPairAtom,
  pairingAtom,
  refreshPairingAtom,
  savePairingAtom,
  startReceivingAtom,
} from "../../atoms/buddyPairing";
import { createQueryAtom } from "../../atoms/database";
import { i18nAtom } from "../../atoms/i18n";
import { noticeAtom } from "../../atoms/notice";
import { servicesAtom } from "../../atoms/services";
import { generateAlertId } from "../../core/buddy/alertSending";
import { listRecentAlerts } from "../../core/database/repositories/buddyAlertRepository";
import type { AppServices } from "../../core/platform/AppServices";
import { isPushFailure } from "../../core/platform/PushService";
import {
  CODE_LIFETIME_MS,
  generatePairingCode,
} from "../../domain/buddy/pairingCode";
import type { PendingPairing } from "../../models/buddy";

const MAX_CODE_ATTEMPT_COUNT = 3;

export const recentAlertsAtom = createQueryAtom(
  ["buddy_alerts"],
  listRecentAlerts,
);

export const createCodeAtom = atom(null, async (get, set) => {
  // A new code ends the previous pair, which the friend may have joined unnoticed.
  await set(refreshPairingAtom);
  if (get(pairingAtom)?.state === "paired") return;
  await set(savePairingAtom, await createPendingPair(get(servicesAtom)));
});

export const joinPairAtom = atom(null, async (get, set, code: string) => {
  const { notifications, push } = get(servicesAtom);
  const pairId = await push.joinPair(code);
  // Saved before the prompt, which the user may never answer.
  await set(savePairingAtom, { state: "paired", role: "buddy", pairId });
  await Promise.all([
    set(startReceivingAtom),
    notifications.requestPermission(),
  ]);
  await set(readNotificationPermissionAtom);
});

export const areNotificationsBlockedAtom = atom(false);

export const readNotificationPermissionAtom = atom(null, async (get, set) => {
  const { status } = await get(servicesAtom).notifications.getPermission();
  set(areNotificationsBlockedAtom, status !== "granted");
});

export const allowNotificationsAtom = atom(null, async (get, set) => {
  const { notifications } = get(servicesAtom);
  const { status } = await notifications.requestPermission();
  if (status !== "granted") await notifications.openSettings();
  await set(readNotificationPermissionAtom);
});

export const sendTestAlertAtom = atom(
  null,
  async (get, set, pairId: string) => {
    const { clock, push, system } = get(servicesAtom);
    const alertId = generateAlertId(system);
    try {
      await push.send(pairId, "test", alertId);
    } catch (error) {
      await set(detectEndedPairAtom, pairId, error);
      throw error;
    }
    set(recordAlertAtom, {
      alertId,
      wakeId: null,
      kind: "test",
      status: "sent",
      occurredAt: clock.getTime(),
    });
    set(noticeAtom, { message: get(i18nAtom).t("buddy.paired.testSent") });
  },
);

async function createPendingPair({
  clock,
  push,
  system,
}: AppServices): Promise<PendingPairing> {
  for (let attemptCount = 1; ; attemptCount++) {
    const code = generatePairingCode((byteCount) =>
      system.getSecureRandomHex(byteCount),
    );
    // On this phone's clock, so the countdown is right even if that clock is wrong.
    const expiresAt = clock.getTime() + CODE_LIFETIME_MS;
    try {
      const pairId = await push.createPair(code);
      return {
        state: "pending",
        role: "owner",
        pairId,
        code,
        expiresAt,
        hasExpiredUnused: false,
      };
    } catch (error) {
      if (
        !isPushFailure(error, "codeInUse") ||
        attemptCount === MAX_CODE_ATTEMPT_COUNT
      )
        throw error;
    }
  }
}
