import { DAY_MS } from "../../../domain/time/units";
import type { BuddyAlert } from "../../../models/buddy";
import type { Timestamp } from "../../../models/time";
import type { Database } from "../Database";

const RECENT_ALERT_COUNT = 10;
const RETENTION_MS = 30 * DAY_MS;

export interface RecentAlert extends BuddyAlert {
  status: Exclude<BuddyAlert["status"], "reserved">;
}

/** Newest first. */
export function listRecentAlerts(database: Database): RecentAlert[] {
  return database.selectRows(
    "SELECT * FROM buddy_alerts WHERE status != 'reserved' ORDER BY occurredAt DESC, rowid DESC LIMIT ?",
    [RECENT_ALERT_COUNT],
  );
}

export function findWakeAlert(
  database: Database,
  wakeId: string,
): BuddyAlert | null {
  return database.selectRow("SELECT * FROM buddy_alerts WHERE wakeId = ?", [
    wakeId,
  ]);
}

export function saveAlert(database: Database, alert: BuddyAlert): void {
  database.upsertRow("buddy_alerts", alert);
}

export function deleteExpiredAlerts(database: Database, now: Timestamp): void {
  database.deleteRows("buddy_alerts", "occurredAt < ?", [now - RETENTION_MS]);
}

export function deleteAllAlerts(database: Database): void {
  database.deleteRows("buddy_alerts", "TRUE");
}
