import type { AlarmMode, AlarmRequest } from "../../models/alarm";
import type { Timestamp } from "../../models/time";
import type {
  AlarmSettings,
  AlarmState,
  Wake,
  WakeKind,
  WakeState,
} from "../../models/wake";
import { MINUTE_MS, SECOND_MS } from "../time/units";
import { listActiveWakes } from "./reduceAlarmState";
import {
  getBackupTime,
  getCheckTime,
  getNextDeadline,
  isChallengePhase,
} from "./wakeDeadlines";
import {
  CONFIRMATION_TIMEOUT_MS,
  getWakeExpiry,
  MAX_VOLUME_PERCENT,
  MIN_VOLUME_PERCENT,
  MISS_TIMEOUT_MS,
  RULES_BY_KIND,
} from "./wakeRules";

/** Counted in wakes, not days, so that a long leave cannot empty the list. */
export const WAKE_COUNT_BY_MODE: Record<AlarmMode, number> = {
  android: 30,
  alarmKit: 14,
  notifications: 7,
};

const SOFT_VOLUME_PERCENT = 30;
const CHECK_VOLUME_PERCENT = 60;
const CHECK_PRIORITY = 0;
const CALL_DELAY_MS = MINUTE_MS;
const SCREEN_TIMEOUT_MS = 30 * SECOND_MS;
const WATCHDOG_DELAY_MS = MINUTE_MS;
const ALARM_KIT_RESTART_DELAY_MS = 30 * SECOND_MS;

/** A hardware button stops an AlarmKit alarm, and may skip the intent that restarts it. */
const FOLLOW_UP_DELAYS_MIN = [2, 5, 10, 20];
const FOLLOWED_UP_RING_COUNT = 3;
const FINAL_REPEAT_LEAD_MS = MINUTE_MS;

type Message = Pick<AlarmRequest, "title" | "body" | "actionLabel">;

export interface AlarmTexts {
  getRingMessage(kind: WakeKind): Message;
  backup: Message;
  countdown: Message;
  check: Message;
  stopLabel: string;
  unlockMessage: string;
}

interface RequestContext {
  mode: AlarmMode;
  settings: AlarmSettings;
  texts: AlarmTexts;
}

/**
 * Everything that must sound from now on if the user does nothing more. Every
 * phase without a loud ring includes the backup, and the list is replaced in
 * one write, so the sound cannot stop before the backup is registered.
 */
export function buildAlarmRequests(
  state: AlarmState,
  mode: AlarmMode,
  texts: AlarmTexts,
): AlarmRequest[] {
  const context = { mode, settings: state.settings, texts };
  return [
    ...listActiveWakes(state).flatMap((wakeState) =>
      buildSequence(wakeState, context),
    ),
    ...state.upcomingWakes.map((wake) => buildFirstRing(wake, context)),
  ];
}

/** The part of `requests` that the native module executes in `mode`. */
export function selectNativeRequests(
  requests: AlarmRequest[],
  mode: AlarmMode,
): AlarmRequest[] {
  if (mode === "android") return requests;
  const rings = requests.filter(isLoudRing);
  if (mode === "notifications") return rings;
  return [
    ...rings,
    ...rings.slice(0, FOLLOWED_UP_RING_COUNT).flatMap(buildFollowUps),
  ];
}

export function isLoudRing({ type, volumePercent }: AlarmRequest): boolean {
  return type === "ring" && volumePercent > SOFT_VOLUME_PERCENT;
}

/**
 * The delays of `ring`'s repeats on iOS: those of `delaysMin` that fit, then one
 * in its last minute, so that the OS holds a further ring until the wake expires.
 */
export function listRepeatDelaysMs(
  ring: AlarmRequest,
  delaysMin: number[],
  elapsedMs = 0,
): number[] {
  const finalDelayMs = Math.max(
    elapsedMs,
    ring.ringTimeoutMs - FINAL_REPEAT_LEAD_MS,
  );
  const delaysMs = delaysMin
    .map((delayMin) => elapsedMs + delayMin * MINUTE_MS)
    .filter((delayMs) => delayMs < finalDelayMs);
  return finalDelayMs < ring.ringTimeoutMs ? [...delaysMs, finalDelayMs] : [];
}

function buildSequence(
  state: WakeState,
  context: RequestContext,
): AlarmRequest[] {
  const { phase } = state;
  if (isChallengePhase(phase)) return [buildCurrentRing(state, context)];
  // The wake itself is still upcoming, and takes the backup's role.
  if (state.isEarly) return [buildCheck(state, context)];
  const fallback = buildFallback(state, context);
  if (phase === "countdown") return [buildSoftRing(state, context), fallback];
  const hasCheck =
    phase !== "awaitingBackup" &&
    getCheckTime(state) < getWakeExpiry(state.wake);
  return hasCheck ? [buildCheck(state, context), fallback] : [fallback];
}

function buildFirstRing(
  wake: Wake,
  { mode, settings, texts }: RequestContext,
): AlarmRequest {
  return {
    id: wake.id,
    wakeId: wake.id,
    type: "ring",
    fireAt: wake.dueAt,
    localDateTime: wake.localDateTime,
    ringTimeoutMs: getWakeExpiry(wake) - wake.dueAt,
    missTimeoutMs: MISS_TIMEOUT_MS,
    priority: RULES_BY_KIND[wake.kind].priority,
    sound: settings.sound,
    volumePercent: Math.max(MIN_VOLUME_PERCENT, settings.volumePercent),
    vibrates: true,
    callDelayMs: CALL_DELAY_MS,
    restartDelayMs:
      mode === "android" ? WATCHDOG_DELAY_MS : ALARM_KIT_RESTART_DELAY_MS,
    screenTimeoutMs: SCREEN_TIMEOUT_MS,
    ...texts.getRingMessage(wake.kind),
    stopLabel: texts.stopLabel,
    unlockMessage: texts.unlockMessage,
  };
}

/** A request of `wake` at the instant `fireAt`, which lasts until the wake expires. */
function buildInstant(
  wake: Wake,
  name: string,
  fireAt: Timestamp,
  context: RequestContext,
): AlarmRequest {
  return {
    ...buildFirstRing(wake, context),
    id: `${wake.id}/${name}`,
    fireAt,
    localDateTime: null,
    ringTimeoutMs: getWakeExpiry(wake) - fireAt,
    missTimeoutMs: null,
  };
}

function buildBackup(
  wake: Wake,
  fireAt: Timestamp,
  context: RequestContext,
): AlarmRequest {
  return {
    ...buildInstant(wake, `backup@${fireAt}`, fireAt, context),
    ...context.texts.backup,
    volumePercent: MAX_VOLUME_PERCENT,
  };
}

function buildCurrentRing(
  { wake, backupStartedAt }: WakeState,
  context: RequestContext,
): AlarmRequest {
  // A started ring is an instant, so that a time zone change cannot move its follow-ups.
  return backupStartedAt === null
    ? { ...buildFirstRing(wake, context), localDateTime: null }
    : buildBackup(wake, backupStartedAt, context);
}

function buildSoftRing(
  state: WakeState,
  context: RequestContext,
): AlarmRequest {
  const ring = buildCurrentRing(state, context);
  return {
    ...ring,
    ...context.texts.countdown,
    // The deadline precedes `fireAt` only if the clock was set back.
    ringTimeoutMs: Math.max(1, getNextDeadline(state) - ring.fireAt),
    missTimeoutMs: null,
    volumePercent: SOFT_VOLUME_PERCENT,
    vibrates: false,
  };
}

function buildCheck(state: WakeState, context: RequestContext): AlarmRequest {
  const fireAt = getCheckTime(state);
  const request = buildInstant(state.wake, `check@${fireAt}`, fireAt, context);
  return {
    ...request,
    ...context.texts.check,
    type: "check",
    ringTimeoutMs: Math.min(CONFIRMATION_TIMEOUT_MS, request.ringTimeoutMs),
    priority: CHECK_PRIORITY,
    sound: "chime",
    volumePercent: CHECK_VOLUME_PERCENT,
  };
}

/** The next backup or, if the wake expires before it, the deadline that ends the wake. */
function buildFallback(
  state: WakeState,
  context: RequestContext,
): AlarmRequest {
  const { wake } = state;
  const expiresAt = getWakeExpiry(wake);
  const backupAt = getBackupTime(state);
  if (backupAt < expiresAt) return buildBackup(wake, backupAt, context);
  return {
    ...buildInstant(wake, "expiry", expiresAt, context),
    type: "deadline",
    ringTimeoutMs: MINUTE_MS,
  };
}

function buildFollowUps(ring: AlarmRequest): AlarmRequest[] {
  return listRepeatDelaysMs(ring, FOLLOW_UP_DELAYS_MIN)
    .filter((delayMs) => delayMs > 0)
    .map((delayMs) => ({
      ...ring,
      id: `${ring.id}+${Math.ceil(delayMs / MINUTE_MS)}`,
      fireAt: ring.fireAt + delayMs,
      localDateTime: addToWallClock(ring, delayMs),
      ringTimeoutMs: ring.ringTimeoutMs - delayMs,
    }));
}

/** Null across a daylight saving transition, where wall-clock and elapsed time differ. */
function addToWallClock(
  { fireAt, localDateTime }: AlarmRequest,
  durationMs: number,
): string | null {
  const hasSameOffset =
    new Date(fireAt).getTimezoneOffset() ===
    new Date(fireAt + durationMs).getTimezoneOffset();
  if (localDateTime === null || !hasSameOffset) return null;
  // Calculates in UTC, because the runtime's offset may be stale.
  return new Date(Date.parse(`${localDateTime}:00Z`) + durationMs)
    .toISOString()
    .slice(0, localDateTime.length);
}
