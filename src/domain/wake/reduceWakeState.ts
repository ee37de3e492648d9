import type { Timestamp } from "../../models/time";
import type {
  AlarmState,
  Wake,
  WakeEvent,
  WakeOutcome,
  WakePhase,
  WakeState,
} from "../../models/wake";
import { isBarcodeAccepted } from "./barcode";
import { getNextDeadline, isChallengePhase } from "./wakeDeadlines";
import {
  FALLBACK_PROBLEM_COUNT,
  getWakeExpiry,
  RULES_BY_KIND,
} from "./wakeRules";

type ChallengeOptions = Pick<AlarmState, "settings" | "lastBarcode">;

export function createWakeState(wake: Wake): WakeState {
  return {
    wake,
    phase: "math",
    phaseStartedAt: wake.dueAt,
    isEarly: false,
    backupStartedAt: null,
    backupCount: 0,
    wrongAnswerCount: 0,
    fallbackProblemCount: 0,
    rangAt: null,
    solvedAt: null,
    missedAt: null,
    endedAt: null,
    outcome: null,
  };
}

/** The state after "I'm already up" and one solved problem. */
export function createEarlyWakeState(
  wake: Wake,
  solvedAt: Timestamp,
): WakeState {
  const state = { ...createWakeState(wake), isEarly: true, solvedAt };
  return RULES_BY_KIND[wake.kind].needsConfirmation
    ? enterPhase(state, "awaitingCheck", solvedAt)
    : endWake(state, "confirmed", solvedAt);
}

export function endWake(
  state: WakeState,
  outcome: WakeOutcome,
  endedAt: Timestamp,
): WakeState {
  return { ...enterPhase(state, "ended", endedAt), outcome, endedAt };
}

/**
 * Applies every deadline up to `event.occurredAt`, then `event`. The result
 * depends only on timestamps, so it is the same whether or not the app ran in
 * between. An event that does not fit the phase changes nothing.
 */
export function reduceWakeState(
  previousState: WakeState,
  event: WakeEvent,
  options: ChallengeOptions,
): WakeState {
  const { occurredAt } = event;
  let state = previousState;
  while (getNextDeadline(state) <= occurredAt) state = passDeadline(state);
  const { phase } = state;
  if (phase === "ended") return state;

  switch (event.type) {
    case "tick":
      return followClockSetBack(state, occurredAt);
    case "rang":
      return state.rangAt === null ? { ...state, rangAt: occurredAt } : state;
    case "wrongAnswer":
      return { ...state, wrongAnswerCount: state.wrongAnswerCount + 1 };
    case "correctAnswer":
      return phase === "math"
        ? acceptAnswer(state, occurredAt, options)
        : state;
    case "barcodeScanned":
      return phase === "barcode" &&
        isBarcodeAccepted(event.code, options.lastBarcode)
        ? completeChallenge(state, occurredAt)
        : state;
    case "barcodeSkipped":
      if (phase !== "barcode") return state;
      return {
        ...enterPhase(state, "math", occurredAt),
        fallbackProblemCount: FALLBACK_PROBLEM_COUNT,
      };
    case "awakePressed":
      return phase === "countdown"
        ? enterPhase(state, "awaitingCheck", occurredAt)
        : state;
    case "checkPressed":
      return phase === "check" && occurredAt >= state.phaseStartedAt
        ? endWake(state, "confirmed", occurredAt)
        : state;
    case "stopPressed":
      return endWake(state, "stopped", occurredAt);
  }
}

function passDeadline(state: WakeState): WakeState {
  const deadline = getNextDeadline(state);
  const { wake, phase } = state;
  if (state.isEarly && (phase === "check" || deadline === wake.dueAt)) {
    // With no outcome, the wake stays in the list and rings as planned.
    return enterPhase(state, "ended", deadline);
  }
  const missedState = { ...state, missedAt: state.missedAt ?? deadline };
  if (deadline === getWakeExpiry(wake))
    return endWake(missedState, "timedOut", deadline);
  if (isChallengePhase(phase)) return missedState;
  if (phase === "awaitingCheck") return enterPhase(state, "check", deadline);
  if (phase !== "awaitingBackup")
    return enterPhase(missedState, "awaitingBackup", deadline);
  return {
    ...enterPhase(state, "math", deadline),
    backupStartedAt: deadline,
    backupCount: state.backupCount + 1,
  };
}

function acceptAnswer(
  state: WakeState,
  occurredAt: Timestamp,
  { settings }: ChallengeOptions,
): WakeState {
  const { wake, fallbackProblemCount, backupCount } = state;
  if (!RULES_BY_KIND[wake.kind].needsConfirmation)
    return endWake({ ...state, solvedAt: occurredAt }, "confirmed", occurredAt);
  if (fallbackProblemCount > 1)
    return { ...state, fallbackProblemCount: fallbackProblemCount - 1 };
  const needsBarcode =
    settings.isBarcodeOn && backupCount === 0 && fallbackProblemCount === 0;
  return needsBarcode
    ? enterPhase(state, "barcode", occurredAt)
    : completeChallenge(state, occurredAt);
}

function completeChallenge(state: WakeState, solvedAt: Timestamp): WakeState {
  return {
    ...enterPhase(state, "countdown", solvedAt),
    solvedAt,
    fallbackProblemCount: 0,
  };
}

/** Without this, setting the clock back would delay the ring, the check and the backup by as much. */
function followClockSetBack(state: WakeState, now: Timestamp): WakeState {
  const shiftMs = state.phaseStartedAt - now;
  if (shiftMs <= 0) return state;
  const shiftedState = { ...state, phaseStartedAt: now };
  return isChallengePhase(state.phase)
    ? { ...shiftedState, backupStartedAt: now }
    : { ...shiftedState, solvedAt: state.solvedAt && state.solvedAt - shiftMs };
}

function enterPhase(
  state: WakeState,
  phase: WakePhase,
  phaseStartedAt: Timestamp,
): WakeState {
  return { ...state, phase, phaseStartedAt };
}
