import type { WakeDeadline } from "../../models/buddy";
import type { Timestamp } from "../../models/time";
import type { AlarmState, WakePhase, WakeState } from "../../models/wake";
import { listActiveWakes } from "./reduceAlarmState";
import { createWakeState } from "./reduceWakeState";
import { getMissDeadline, getNextDeadline } from "./wakeDeadlines";
import { RULES_BY_KIND } from "./wakeRules";

const HELD_ALERT_COUNT = 3;

/** A step with a 60-second deadline comes before a ring, and a ring before waiting. */
const URGENCY_BY_PHASE: Record<WakePhase, number> = {
  check: 3,
  countdown: 3,
  math: 2,
  barcode: 2,
  awaitingBackup: 1,
  awaitingCheck: 1,
  ended: 0,
};

/** The wake that the alarm screen shows when several overlap. */
export function findForemostWake(state: AlarmState): WakeState | null {
  const [foremostWake = null] = listActiveWakes(state).sort(
    (first, second) =>
      URGENCY_BY_PHASE[second.phase] - URGENCY_BY_PHASE[first.phase] ||
      RULES_BY_KIND[second.wake.kind].priority -
        RULES_BY_KIND[first.wake.kind].priority ||
      first.wake.dueAt - second.wake.dueAt,
  );
  return foremostWake;
}

/** The position of a ringing or just solved wake among math, barcode and "I'm awake". */
export function getStepProgress(
  { wake, phase, backupCount, fallbackProblemCount }: WakeState,
  isBarcodeOn: boolean,
): { stepNumber: number; stepCount: number } {
  if (!RULES_BY_KIND[wake.kind].needsConfirmation)
    return { stepNumber: 1, stepCount: 1 };
  const stepCount = isBarcodeOn && backupCount === 0 ? 3 : 2;
  if (phase === "countdown") return { stepNumber: stepCount, stepCount };
  const isFirstStep = phase === "math" && fallbackProblemCount === 0;
  return { stepNumber: isFirstStep ? 1 : 2, stepCount };
}

/** When `state` next changes by itself, or Infinity. */
export function getNextTransitionTime(state: AlarmState): Timestamp {
  return Math.min(
    ...state.upcomingWakes.map(({ dueAt }) => dueAt),
    ...state.wakeStates.map(getNextDeadline),
  );
}

/** Misses that a buddy can still do something about. */
export function listOngoingMisses(state: AlarmState): WakeState[] {
  return listActiveWakes(state).filter(
    ({ wake, missedAt }) =>
      missedAt !== null && RULES_BY_KIND[wake.kind].alertsBuddy,
  );
}

/** When the buddy must be alerted if the user does nothing more. */
export function listBuddyDeadlines(state: AlarmState): WakeDeadline[] {
  return [
    ...listActiveWakes(state).filter(({ isEarly }) => !isEarly),
    ...state.upcomingWakes.map(createWakeState),
  ]
    .filter(
      ({ wake, missedAt }) =>
        missedAt === null && RULES_BY_KIND[wake.kind].alertsBuddy,
    )
    .slice(0, HELD_ALERT_COUNT)
    .map((wakeState) => ({
      wakeId: wakeState.wake.id,
      deadlineAt: getMissDeadline(wakeState),
    }));
}
