import {
  DELIVERY_WINDOW_MS,
  RETRY_OFFSETS_MS,
} from "../../domain/buddy/alertDelivery";
import type { Pairing, WakeDeadline } from "../../models/buddy";
import type { Database } from "../database/Database";
import {
  findWakeAlert,
  saveAlert,
} from "../database/repositories/buddyAlertRepository";
import { hasPremium } from "../database/repositories/subscriptionRepository";
import type { Clock } from "../platform/Clock";
import { type HeldAlert, isPushFailure } from "../platform/PushService";
import type { SystemService } from "../platform/SystemService";

const ALERT_ID_BYTE_COUNT = 16;

export function generateAlertId(system: SystemService): string {
  return system.getSecureRandomHex(ALERT_ID_BYTE_COUNT);
}

/** Runs `operation` again at each of `RETRY_OFFSETS_MS` while it fails transiently. */
export async function runWithRetries<Result>(
  clock: Clock,
  operation: () => Promise<Result>,
): Promise<Result> {
  const startedAt = clock.getTime();
  for (let retryIndex = 0; ; retryIndex++) {
    try {
      return await operation();
    } catch (error) {
      const isTransient =
        isPushFailure(error, "unreachable") ||
        isPushFailure(error, "tooManyAttempts");
      if (!isTransient || retryIndex === RETRY_OFFSETS_MS.length) throw error;
      const retryAt = startedAt + RETRY_OFFSETS_MS[retryIndex];
      await new Promise<void>((resolve) =>
        clock.startTimer(Math.max(0, retryAt - clock.getTime()), resolve),
      );
      // A suspended timer fires on resume, when the user is awake and the alert is obsolete.
      if (clock.getTime() > startedAt + DELIVERY_WINDOW_MS) throw error;
    }
  }
}

/**
 * Returns the alerts that the OS should hold. Each wake keeps its `alertId`, so
 * the buddy is alerted once even if both the OS and the app send the miss.
 */
export function reserveAlerts(
  database: Database,
  system: SystemService,
  pairing: Pairing,
  deadlines: WakeDeadline[],
): HeldAlert[] {
  if (pairing.role !== "owner") return [];
  // A pending pair counts, because the buddy may join after the owner has left the app.
  if (pairing.state === "pending" && pairing.hasExpiredUnused) return [];
  return database.runInTransaction(() =>
    deadlines
      .filter(({ deadlineAt }) => hasPremium(database, deadlineAt))
      .map(({ wakeId, deadlineAt }) => {
        let alertId = findWakeAlert(database, wakeId)?.alertId;
        if (!alertId) {
          alertId = generateAlertId(system);
          saveAlert(database, {
            alertId,
            wakeId,
            kind: "missed",
            status: "reserved",
            occurredAt: deadlineAt,
          });
        }
        return { pairId: pairing.pairId, alertId, deadlineAt };
      }),
  );
}
