import type { Database } from "../../../src/core/database/Database";
import {
  findWakeRecord,
  listRecentWakeRecords,
} from "../../../src/core/database/repositories/wakeRepository";
import type { Timestamp } from "../../../src/models/time";
import { APP_READY_DELAY_MS } from "../phone/SimulatedPhone";
import type { SimulationContext } from "../SimulationContext";
import type { ObservedWake } from "./ObservedWake";

const NO_ROW_LIMIT = -1;

/** The invariants on the wake history in SQLite. */
export class HistoryChecker {
  /** Ended wakes, until the app has run with a writable database. */
  readonly uncheckedWakes = new Set<ObservedWake>();
  private readonly context: SimulationContext;
  private readonly database: Database;
  private readonly loggedMissTimes = new Map<ObservedWake, Timestamp | null>();
  private writableSinceMs = 0;
  private hasRunWhileWritable = false;

  constructor(context: SimulationContext, database: Database) {
    this.context = context;
    this.database = database;
  }

  trackWritability(isWritable: boolean, hasRunCompleted: boolean): void {
    const { elapsedMs } = this.context.timeline;
    this.writableSinceMs = isWritable
      ? Math.min(this.writableSinceMs, elapsedMs)
      : Infinity;
    if (!isWritable || hasRunCompleted)
      this.hasRunWhileWritable =
        elapsedMs - this.writableSinceMs >= APP_READY_DELAY_MS;
  }

  checkEndedWakes(): void {
    if (!this.hasRunWhileWritable) return;
    for (const observed of this.uncheckedWakes) {
      const { wake, confirmation, isTimingExact, missedAt } = observed;
      if (!isTimingExact && confirmation !== "none") continue;
      const loggedAt = findWakeRecord(this.database, wake.id)?.missedAt;
      this.context.recorder.assertInvariant(
        missedAt === null ? "noFalseMiss" : "missIsLoggedOnce",
        isTimingExact ? loggedAt === missedAt : typeof loggedAt === "number",
        `missedAt of ${wake.id} is ${loggedAt}, expected ${missedAt}`,
      );
      this.loggedMissTimes.set(observed, loggedAt ?? null);
    }
    this.uncheckedWakes.clear();
  }

  /** Finds a miss that was logged under a second id, or changed after it was checked. */
  checkWholeHistory(observedById: ReadonlyMap<string, ObservedWake>): void {
    for (const { wakeId, missedAt } of listRecentWakeRecords(
      this.database,
      NO_ROW_LIMIT,
    )) {
      const observed = observedById.get(wakeId);
      const expectedAt = observed ? this.loggedMissTimes.get(observed) : null;
      if (expectedAt !== undefined && missedAt !== expectedAt)
        this.context.recorder.reportViolation(
          "missIsLoggedOnce",
          `missedAt of ${wakeId} is finally ${missedAt}, expected ${expectedAt}`,
        );
    }
  }
}
