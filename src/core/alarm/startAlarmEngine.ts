import { SECOND_MS } from "../../domain/time/units";
import { isChallengePhase } from "../../domain/wake/wakeDeadlines";
import { logError } from "../logError";
import type { AlarmDependencies } from "./AlarmDependencies";
import type { AlarmEngine } from "./AlarmEngine";
import { affectsAlarmPlan } from "./loadAlarmPlan";
import { reloadIfOffsetIsStale } from "./staleUtcOffset";

/** A process that starts during a ring shows the keypad before it loads the planner. */
const RINGING_START_DELAY_MS = 2 * SECOND_MS;

/**
 * Restores the state, then synchronizes at launch and on everything that can
 * change what the OS should hold. Never rejects.
 */
export async function startAlarmEngine(
  engine: AlarmEngine,
  { services, database }: AlarmDependencies,
): Promise<void> {
  const { alarms, clock, notifications, system } = services;
  const state = await engine
    .restoreState()
    .catch((error) => logError("restoreState", error));
  const startDelay =
    state?.wakeStates.some(({ phase }) => isChallengePhase(phase)) &&
    new Promise<void>((resolve) =>
      clock.startTimer(RINGING_START_DELAY_MS, resolve),
    );

  async function handleSystemEvent(): Promise<void> {
    await startDelay;
    await engine.syncAlarms();
    await reloadIfOffsetIsStale(services);
  }

  alarms.onEvent(handleSystemEvent);
  // Refills the reminders during a leave, when no alarm starts JavaScript.
  notifications.onDelivery(handleSystemEvent);
  system.onResume(() => {
    engine.invalidatePlan();
    engine.resetForegroundSound();
    handleSystemEvent();
  });
  database.onChange((tables) => {
    if (!affectsAlarmPlan(tables)) return;
    engine.invalidatePlan();
    engine.syncAlarms();
  });
  notifications.onPress(async ({ data: { checkedWakeId } }) => {
    if (!checkedWakeId) return;
    await engine.dispatchAction(checkedWakeId, { type: "checkPressed" });
    await reloadIfOffsetIsStale(services);
  });
  handleSystemEvent();
}
