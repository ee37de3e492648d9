import type { Database } from "../../../src/core/database/Database";
import { listExtraAlarms } from "../../../src/core/database/repositories/wakeRepository";
import { loadPlanInputs } from "../../../src/core/plan/loadPlanInputs";
import { listPlannedAlarms } from "../../../src/domain/plan/plannedAlarms";
import { toLocalDate } from "../../../src/domain/time/localDate";
import { HOUR_MS } from "../../../src/domain/time/units";
import {
  createExtraWake,
  createPlannedWake,
} from "../../../src/domain/wake/createWakes";
import type { Timestamp } from "../../../src/models/time";
import type { Wake } from "../../../src/models/wake";
import { resolveDueAt } from "../../alarms/alarmRecord";
import type { SimulationContext } from "../SimulationContext";

/** No single clock or time zone change moves the local time further. */
export const MAX_TIME_CHANGE_MS = 26 * HOUR_MS;
const HORIZON_MS = 3 * MAX_TIME_CHANGE_MS;
/** One wake per date, from `MAX_TIME_CHANGE_MS` ago to that long after the horizon. */
const PLANNED_WAKE_COUNT = 7;

export interface ExpectedWake extends Wake {
  /** A time change has added it, or an edit has removed it, and the app has not run since. */
  isOptional: boolean;
}

/** The wakes that the stored schedule asks for, read without the engine. */
export class ExpectedWakes {
  /** In time order. */
  upcoming: ExpectedWake[] = [];
  private readonly context: SimulationContext;
  private readonly database: Database;
  private loadedAt = -Infinity;
  /** The zone and time before each time change since the app last ran. */
  private previousReadings: { zone: string; time: Timestamp }[] = [];
  private hasTimeChanged = false;
  private hasUnregisteredEdit = false;

  constructor(context: SimulationContext, database: Database) {
    this.context = context;
    this.database = database;
  }

  /** When `takeDueWakes` must next be called. */
  get nextChangeAt(): Timestamp {
    return Math.min(this.upcoming[0]?.dueAt ?? Infinity, this.reloadAt);
  }

  private get reloadAt(): Timestamp {
    return this.loadedAt + HORIZON_MS - MAX_TIME_CHANGE_MS;
  }

  handleEdit(): void {
    this.hasUnregisteredEdit = true;
  }

  prepareForTimeChange(): void {
    const { timeline, zones } = this.context;
    this.previousReadings.push({ zone: zones.systemZone, time: timeline.now });
    this.hasTimeChanged = true;
  }

  handleCompletedRun(): void {
    if (!this.hasUnregisteredEdit && this.previousReadings.length === 0) return;
    this.hasUnregisteredEdit = false;
    this.previousReadings = [];
    this.upcoming = [];
    this.reloadWakes();
  }

  takeDueWakes(): ExpectedWake[] {
    const { now } = this.context.timeline;
    if (this.hasTimeChanged || now >= this.reloadAt) this.reloadWakes();
    const dueCount = this.upcoming.filter(({ dueAt }) => dueAt <= now).length;
    const dueWakes = this.upcoming.splice(0, dueCount);
    if (!this.hasUnregisteredEdit) return dueWakes;
    return dueWakes.map((wake) => ({
      ...wake,
      isOptional: wake.isOptional || !this.isStillPlanned(wake),
    }));
  }

  private isStillPlanned({ id, dueAt }: Wake): boolean {
    return this.context.zones
      .runInSystemZone(() => this.listWakes(dueAt))
      .some((wake) => wake.id === id);
  }

  private reloadWakes(): void {
    const { timeline, zones } = this.context;
    const { now } = timeline;
    const previousIds = this.upcoming.map(({ id }) => id);
    const from =
      this.previousReadings.length > 0 ? now - MAX_TIME_CHANGE_MS : now;
    const plans = [
      ...this.previousReadings,
      { zone: zones.systemZone, time: from },
    ].map(({ zone, time }) =>
      zones.runInZone(zone, () => this.listWakes(Math.max(time, from))),
    );
    const wakeById = new Map(plans.flat().map((wake) => [wake.id, wake]));
    this.upcoming = zones
      .runInSystemZone(() =>
        [...wakeById.values()].map((wake) => ({
          ...wake,
          dueAt: resolveDueAt({ ...wake, fireAt: wake.dueAt }),
          isOptional: !plans.every((plan) =>
            plan.some((other) => isSameWake(wake, other)),
          ),
        })),
      )
      .filter(
        ({ id, dueAt }) =>
          (dueAt > now || previousIds.includes(id)) && dueAt < now + HORIZON_MS,
      )
      .sort((first, second) => first.dueAt - second.dueAt);
    this.loadedAt = now;
    this.hasTimeChanged = false;
  }

  private listWakes(from: Timestamp): Wake[] {
    const inputs = loadPlanInputs(this.database, toLocalDate(from));
    const alarms = inputs
      ? listPlannedAlarms(inputs, from, PLANNED_WAKE_COUNT)
      : [];
    return [
      ...alarms.map(createPlannedWake),
      ...listExtraAlarms(this.database).map(createExtraWake),
    ].filter(({ dueAt }) => dueAt >= from);
  }
}

function isSameWake(first: Wake, second: Wake): boolean {
  return (
    first.id === second.id &&
    (first.localDateTime !== null || first.dueAt === second.dueAt)
  );
}
