import type { Timestamp } from "../../models/time";
import type { AlarmInput, AlarmState, WakeState } from "../../models/wake";
import {
  createEarlyWakeState,
  createWakeState,
  endWake,
  reduceWakeState,
} from "./reduceWakeState";
import {
  DEFAULT_ALARM_SETTINGS,
  listImminentWakes,
  RULES_BY_KIND,
} from "./wakeRules";

const MAX_FINISHED_ID_COUNT = 30;

export const INITIAL_ALARM_STATE: AlarmState = {
  upcomingWakes: [],
  wakeStates: [],
  finishedWakeIds: [],
  settings: DEFAULT_ALARM_SETTINGS,
  lastBarcode: null,
  timedOutWake: null,
  redundantWakeId: null,
};

/** Starts the wakes that are due at `now`, and applies every deadline up to it. */
export function advanceAlarmState(
  previousState: AlarmState,
  now: Timestamp,
): AlarmState {
  function applyTick(state: AlarmState, wakeState: WakeState): AlarmState {
    const tick = { type: "tick", occurredAt: now } as const;
    return putWakeState(state, reduceWakeState(wakeState, tick, state), now);
  }
  const state = listActiveWakes(previousState).reduce(applyTick, previousState);
  const dueWakes = state.upcomingWakes.filter(({ dueAt }) => dueAt <= now);
  if (dueWakes.length === 0) return state;
  return dueWakes.map(createWakeState).reduce(applyTick, {
    ...state,
    upcomingWakes: state.upcomingWakes.filter(({ dueAt }) => dueAt > now),
  });
}

export function reduceAlarmState(
  previousState: AlarmState,
  input: AlarmInput,
): AlarmState {
  if (input.type === "reset") return INITIAL_ALARM_STATE;
  const { wakeId, occurredAt } = input;
  // A replayed native event is older than the state, which is no clock change.
  const isReplayed = previousState.wakeStates.some(
    ({ phaseStartedAt }) => phaseStartedAt > occurredAt,
  );
  const state = isReplayed
    ? previousState
    : advanceAlarmState(previousState, occurredAt);

  if (input.type === "noticeDismissed") {
    return wakeId === state.redundantWakeId
      ? { ...state, redundantWakeId: null }
      : { ...state, timedOutWake: null };
  }

  if (input.type === "upEarly" || input.type === "cancelled") {
    const wake = listImminentWakes(state.upcomingWakes, occurredAt).find(
      ({ id }) => id === wakeId,
    );
    if (!wake) return state;
    const earlyState = createEarlyWakeState(wake, occurredAt);
    if (input.type === "upEarly")
      return putWakeState(state, earlyState, occurredAt);
    if (wakeId !== state.redundantWakeId) return state;
    const endedState = endWake(earlyState, "confirmed", occurredAt);
    return putWakeState(state, endedState, occurredAt);
  }

  const wakeState = listActiveWakes(state).find(
    ({ wake }) => wake.id === wakeId,
  );
  if (!wakeState) return state;
  const nextWakeState = reduceWakeState(wakeState, input, state);
  const isBarcodeUsed =
    input.type === "barcodeScanned" &&
    nextWakeState !== wakeState &&
    wakeState.wake.kind !== "test";
  return putWakeState(
    isBarcodeUsed ? { ...state, lastBarcode: input.code } : state,
    nextWakeState,
    occurredAt,
  );
}

export function listActiveWakes({ wakeStates }: AlarmState): WakeState[] {
  return wakeStates.filter(({ phase }) => phase !== "ended");
}

function putWakeState(
  state: AlarmState,
  wakeState: WakeState,
  now: Timestamp,
): AlarmState {
  if (state.wakeStates.includes(wakeState)) return state;
  const { wake, phase, outcome } = wakeState;
  const others = state.wakeStates.filter((other) => other.wake.id !== wake.id);
  if (phase === "ended" && outcome === null)
    return { ...state, wakeStates: others };
  const nextState = { ...state, wakeStates: [...others, wakeState] };
  if (outcome === null) return nextState;
  // A timeout may come from a wrong clock, so it does not finish the wake.
  return outcome === "timedOut"
    ? { ...nextState, timedOutWake: wakeState }
    : applyConfirmation(nextState, wakeState, now);
}

function applyConfirmation(
  state: AlarmState,
  { wake, outcome }: WakeState,
  now: Timestamp,
): AlarmState {
  const redundantWake =
    wake.kind === "sleepNow" && outcome === "confirmed"
      ? listImminentWakes(state.upcomingWakes, now).find(
          ({ kind }) => RULES_BY_KIND[kind].startsPlan,
        )
      : undefined;
  return {
    ...markFinished(state, wake.id),
    redundantWakeId: redundantWake?.id ?? null,
  };
}

function markFinished(state: AlarmState, wakeId: string): AlarmState {
  return {
    ...state,
    upcomingWakes: state.upcomingWakes.filter(({ id }) => id !== wakeId),
    finishedWakeIds: [...state.finishedWakeIds, wakeId].slice(
      -MAX_FINISHED_ID_COUNT,
    ),
  };
}
