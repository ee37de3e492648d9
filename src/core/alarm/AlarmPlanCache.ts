import { HOUR_MS } from "../../domain/time/units";
import { WAKE_COUNT_BY_MODE } from "../../domain/wake/buildAlarmRequests";
import { listActiveWakes } from "../../domain/wake/reduceAlarmState";
import type { AlarmMode } from "../../models/alarm";
import type { Reminder } from "../../models/reminder";
import type { Timestamp } from "../../models/time";
import type { AlarmState } from "../../models/wake";
import type { AlarmDependencies } from "./AlarmDependencies";
import { type AlarmPlan, loadAlarmPlan } from "./loadAlarmPlan";

const MAX_AGE_MS = HOUR_MS;

interface CacheEntry {
  plan: AlarmPlan;
  loadedAt: Timestamp;
  /** The mode and the UTC offset at `loadedAt`. */
  key: string;
}

/** Keeps the steps of one waking sequence from running the planner again. */
export class AlarmPlanCache {
  private readonly dependencies: AlarmDependencies;
  private entry: CacheEntry | null = null;
  private isInvalidated = false;

  constructor(dependencies: AlarmDependencies) {
    this.dependencies = dependencies;
  }

  invalidatePlan(): void {
    this.isInvalidated = true;
  }

  listReminders(): Reminder[] {
    return this.entry?.plan.reminders ?? [];
  }

  /** Replaces the upcoming wakes and the settings. Throws if the database is unreadable. */
  applyPlan(state: AlarmState, mode: AlarmMode, now: Timestamp): AlarmState {
    const { wakes, settings } = this.getPlan(mode, now);
    const excludedIds = new Set([
      ...state.finishedWakeIds,
      ...listActiveWakes(state)
        .filter(({ isEarly }) => !isEarly)
        .map(({ wake }) => wake.id),
    ]);
    const upcomingWakes = wakes
      .filter(({ id, dueAt }) => dueAt > now && !excludedIds.has(id))
      .slice(0, WAKE_COUNT_BY_MODE[mode]);
    return { ...state, upcomingWakes, settings };
  }

  private getPlan(mode: AlarmMode, now: Timestamp): AlarmPlan {
    const { dependencies, entry } = this;
    const key = `${mode} ${dependencies.services.system.getUtcOffsetMinutes()}`;
    const isValid =
      !this.isInvalidated &&
      entry?.key === key &&
      now >= entry.loadedAt &&
      now < entry.loadedAt + MAX_AGE_MS;
    if (isValid) return entry.plan;
    const plan = loadAlarmPlan(dependencies, now, WAKE_COUNT_BY_MODE[mode]);
    this.entry = { plan, loadedAt: now, key };
    this.isInvalidated = false;
    return plan;
  }
}
