import { findStartedPlanDate } from "../../domain/sleep/plannedSleep";
import { toLocalDate } from "../../domain/time/localDate";
import { listActiveWakes } from "../../domain/wake/reduceAlarmState";
import { getWokeAt } from "../../domain/wake/wakeResult";
import { RULES_BY_KIND } from "../../domain/wake/wakeRules";
import type { LocalDate, Timestamp } from "../../models/time";
import type {
  AlarmState,
  Wake,
  WakeRecord,
  WakeState,
} from "../../models/wake";
import type { Database } from "../database/Database";
import { recordWakeTime } from "../database/repositories/planRepository";
import {
  closeOpenSleepLog,
  getOpenSleep,
} from "../database/repositories/sleepRepository";
import {
  findWakeRecord,
  saveWakeRecord,
} from "../database/repositories/wakeRepository";
import { logError } from "../logError";
import { loadPlanInputs } from "../plan/loadPlanInputs";

/** Drops the ended wakes once they are stored. After a failure the next call tries again. */
export function recordWakes(database: Database, state: AlarmState): AlarmState {
  try {
    for (const wakeState of state.wakeStates) recordWake(database, wakeState);
    return { ...state, wakeStates: listActiveWakes(state) };
  } catch (error) {
    logError("Recording a wake", error);
    return state;
  }
}

/** Writes the history row and, once the user is up, its effects. Safe to repeat. */
function recordWake(database: Database, state: WakeState): void {
  // An unconfirmed "I'm already up" is not a wake yet.
  if (state.isEarly && state.outcome === null) return;
  const { id, kind } = state.wake;
  const record = toWakeRecord(state);
  const storedRecord = findWakeRecord(database, id);
  const isUnchanged = Object.entries(record).every(
    ([column, value]) => storedRecord?.[column as keyof WakeRecord] === value,
  );
  if (isUnchanged) return;

  database.runInTransaction(() => {
    saveWakeRecord(database, record);
    const wokeAt = getWokeAt(record);
    if (wokeAt === null) return;
    const planDate = findPlanDateOfWake(database, state.wake, wokeAt);
    if (planDate) recordWakeTime(database, planDate, wokeAt);
    if (RULES_BY_KIND[kind].closesSleepLog) closeOpenSleepLog(database, wokeAt);
  });
}

/** A Sleep Now alarm starts a plan only if it ends the main sleep, not a nap. */
function findPlanDateOfWake(
  database: Database,
  { kind, planDate }: Wake,
  wakeAt: Timestamp,
): LocalDate | null {
  if (RULES_BY_KIND[kind].startsPlan) return planDate;
  const openSleep = kind === "sleepNow" ? getOpenSleep(database) : null;
  if (!openSleep) return null;
  const { bedAt } = openSleep;
  const inputs = loadPlanInputs(database, toLocalDate(bedAt));
  return inputs && findStartedPlanDate(inputs, { bedAt, wakeAt });
}

function toWakeRecord(state: WakeState): WakeRecord {
  const { wake, rangAt, solvedAt, missedAt, endedAt, outcome } = state;
  return {
    wakeId: wake.id,
    kind: wake.kind,
    date: toLocalDate(wake.dueAt),
    dueAt: wake.dueAt,
    rangAt,
    solvedAt,
    missedAt,
    endedAt,
    outcome,
  };
}
