import type { AlarmEvent, AlarmSnapshot } from "../../models/alarm";
import type { Timestamp } from "../../models/time";
import type { AlarmInput, AlarmState, Wake } from "../../models/wake";
import { advanceAlarmState, reduceAlarmState } from "./reduceAlarmState";

const ACTION_BY_EVENT_TYPE = {
  fired: "rang",
  pressed: "checkPressed",
  stopped: "stopPressed",
} as const;

/** Applies what the OS reports and what the user did, in time order, up to `now`. */
export function applyInputs(
  state: AlarmState,
  events: AlarmEvent[],
  inputs: AlarmInput[],
  now: Timestamp,
): AlarmState {
  const nextState = [...events.flatMap(convertEvent), ...inputs]
    .sort((first, second) => first.occurredAt - second.occurredAt)
    .reduce(reduceAlarmState, state);
  return advanceAlarmState(nextState, now);
}

/** iOS reports no delivery, so a notification chain is taken to have started on time. */
export function inferRings(wakes: Wake[], now: Timestamp): AlarmInput[] {
  return wakes
    .filter(({ dueAt }) => dueAt <= now)
    .map(({ id, dueAt }) => ({ type: "rang", wakeId: id, occurredAt: dueAt }));
}

/** Native code has resolved each wall-clock wake in the current time zone. */
export function adoptNativeTimes(
  state: AlarmState,
  { requests }: AlarmSnapshot,
): AlarmState {
  const dueAtById = new Map(requests.map(({ id, dueAt }) => [id, dueAt]));
  const getDueAt = (wake: Wake): Timestamp =>
    dueAtById.get(wake.id) ?? wake.dueAt;
  if (state.upcomingWakes.every((wake) => getDueAt(wake) === wake.dueAt))
    return state;
  const upcomingWakes = state.upcomingWakes
    .map((wake) => ({
      ...wake,
      dueAt: getDueAt(wake),
      workStartsAt:
        wake.workStartsAt && wake.workStartsAt + getDueAt(wake) - wake.dueAt,
    }))
    .sort((first, second) => first.dueAt - second.dueAt);
  return { ...state, upcomingWakes };
}

function convertEvent(event: AlarmEvent): AlarmInput[] {
  const { type, requestId, wakeId } = event;
  // Deadlines follow from timestamps; these events only start JavaScript.
  if (type === "timeout" || (type === "fired" && requestId !== wakeId))
    return [];
  const occurredAt = Math.round(event.occurredAt);
  return [{ type: ACTION_BY_EVENT_TYPE[type], wakeId, occurredAt }];
}
