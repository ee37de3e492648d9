import { nextTick } from "node:process";

import type { AlarmAction, Wake } from "../../../src/models/wake";
import { scheduleRandomCrash } from "../faults";
import type { ObservedWake } from "../oracle/ObservedWake";
import type { World } from "../World";

const CRASH_PROBABILITY = 0.04;
/** One problem, then three in place of the barcode. */
const MAX_CHALLENGE_STEP_COUNT = 4;

/** Dispatches `action` as the alarm screen does, and tells the oracle what the user did. */
export async function performAction(
  world: World,
  wake: Wake,
  action: AlarmAction,
): Promise<void> {
  const { oracle, phone, random, recorder, timeline } = world;
  const { process } = phone;
  if (!process) return;
  const observed = oracle.getObservedWake(wake);
  recorder.countEvent("user", action.type);
  if (random.drawBoolean(CRASH_PROBABILITY)) scheduleRandomCrash(world);
  // The screen offers the action, so an unacknowledged confirmation was lost.
  if (observed.confirmation === "unacknowledged") {
    observed.confirmation = "none";
    observed.isRingSuspended = true;
  }
  process.engine.dispatchAction(wake.id, action);
  await flushPromises();

  const { isAlive } = process;
  const { now } = timeline;
  const isSolution =
    action.type === "correctAnswer" || action.type === "barcodeScanned";
  const endsSuhoor =
    wake.kind === "suhoor" && (isSolution || action.type === "upEarly");
  if (
    endsSuhoor ||
    ["checkPressed", "stopPressed", "cancelled"].includes(action.type)
  )
    observed.recordConfirmation(isAlive);
  else if (action.type === "upEarly")
    observed.recordEarlySolution(now, isAlive);
  else if (action.type === "awakePressed")
    observed.recordAwakePress(now, isAlive);
  else if (isSolution && !isAlive) observed.recordSolution(now, false);
  else if (isSolution) recordChallengeStep(world, observed);
}

/** Taps "Are you awake?" in the notification shade, if it is there. */
export async function pressCheckNotification(
  world: World,
  observed: ObservedWake,
): Promise<void> {
  const { phone, recorder, settings, timeline, zones } = world;
  const { alarms, notifications } = phone.os;
  const wakeId = observed.wake.id;
  if (
    phone.runState !== "running" ||
    settings.deniedPermissions.has("notifications")
  )
    return;
  let isAcknowledged = observed.isTimingExact;
  if (phone.platform === "android") {
    const request = alarms.getSoundingRequest();
    if (request?.type !== "check" || request.wakeId !== wakeId) return;
    zones.runInSystemZone(() => alarms.pressCheckNotification());
  } else {
    const notification = notifications.state
      .get()
      .shown.find(({ data }) => data.checkedWakeId === wakeId);
    if (!notification) return;
    notifications.pressNotification(
      notification.id,
      notification.actions[0].id,
    );
    await flushPromises();
    isAcknowledged &&= phone.process !== null;
  }
  const isInTime = observed.isCheckOpen(timeline.now);
  recorder.countEvent(
    "user",
    isInTime ? "checkNotificationPressed" : "checkNotificationPressedLate",
  );
  if (isInTime || !observed.isTimingExact)
    observed.recordConfirmation(isAcknowledged);
}

function recordChallengeStep(
  { phone, recorder, timeline }: World,
  observed: ObservedWake,
): void {
  const { id } = observed.wake;
  const phase = phone.process?.state?.wakeStates.find(
    ({ wake }) => wake.id === id,
  )?.phase;
  const isSolved = phase !== "math" && phase !== "barcode";
  if (isSolved) observed.recordSolution(timeline.now, true);
  recorder.assertInvariant(
    "solvingStopsRing",
    isSolved || ++observed.challengeStepCount < MAX_CHALLENGE_STEP_COUNT,
    `${id} still shows a challenge after ${MAX_CHALLENGE_STEP_COUNT} correct steps`,
  );
}

/** Resolves once the microtask queue is empty, and before the oracle's next check. */
async function flushPromises(): Promise<void> {
  await new Promise((resolve) => nextTick(resolve));
}
