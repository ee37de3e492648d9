import type { Timestamp } from "../../models/time";
import type { WakePhase, WakeState } from "../../models/wake";
import {
  BACKUP_DELAY_MS,
  CHECK_DELAY_MS,
  CONFIRMATION_TIMEOUT_MS,
  getWakeExpiry,
  MISS_TIMEOUT_MS,
} from "./wakeRules";

/** True while the alarm rings at full volume. */
export function isChallengePhase(phase: WakePhase): boolean {
  return phase === "math" || phase === "barcode";
}

/** When "Are you awake?" appears, once the challenge is complete. */
export function getCheckTime(state: WakeState): Timestamp {
  return (state.solvedAt ?? Infinity) + CHECK_DELAY_MS;
}

/** When the wake counts as missed if the user does nothing more. */
export function getMissDeadline(state: WakeState): Timestamp {
  switch (state.phase) {
    case "math":
    case "barcode":
      return state.wake.dueAt + MISS_TIMEOUT_MS;
    case "countdown":
      return state.phaseStartedAt + CONFIRMATION_TIMEOUT_MS;
    case "awaitingCheck":
    case "check":
      return getCheckTime(state) + CONFIRMATION_TIMEOUT_MS;
    case "awaitingBackup":
    case "ended":
      return state.phaseStartedAt;
  }
}

/** When the backup rings if the user does nothing more, once the challenge is complete. */
export function getBackupTime(state: WakeState): Timestamp {
  return getMissDeadline(state) + BACKUP_DELAY_MS;
}

/** When `state` next changes by itself. Infinity once it has ended. */
export function getNextDeadline(state: WakeState): Timestamp {
  const { wake, isEarly } = state;
  const limit = isEarly ? wake.dueAt : getWakeExpiry(wake);
  switch (state.phase) {
    case "math":
    case "barcode":
      return state.missedAt === null ? getMissDeadline(state) : limit;
    case "countdown":
    case "check":
      return Math.min(getMissDeadline(state), limit);
    case "awaitingCheck":
      return Math.min(getCheckTime(state), limit);
    case "awaitingBackup":
      return Math.min(getBackupTime(state), limit);
    case "ended":
      return Infinity;
  }
}
