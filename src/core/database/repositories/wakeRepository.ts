import type { DateRange } from "../../../models/time";
import type { ExtraAlarm, WakeRecord } from "../../../models/wake";
import type { Database } from "../Database";

/** Replaces the alarm of the same kind. */
export function addExtraAlarm(database: Database, alarm: ExtraAlarm): void {
  database.upsertRow("extra_alarms", alarm);
}

/** Does not stop an alarm that is already ringing. */
export function removeExtraAlarm(
  database: Database,
  kind: ExtraAlarm["kind"],
): void {
  database.deleteRows("extra_alarms", "kind = ?", [kind]);
}

export function listExtraAlarms(database: Database): ExtraAlarm[] {
  return database.selectRows("SELECT kind, ringAt FROM extra_alarms");
}

export function findExtraAlarm(
  database: Database,
  kind: ExtraAlarm["kind"],
): ExtraAlarm | undefined {
  return listExtraAlarms(database).find((alarm) => alarm.kind === kind);
}

export function saveWakeRecord(database: Database, record: WakeRecord): void {
  database.upsertRow("wake_records", record);
}

export function findWakeRecord(
  database: Database,
  wakeId: string,
): WakeRecord | null {
  return database.selectRow("SELECT * FROM wake_records WHERE wakeId = ?", [
    wakeId,
  ]);
}

/** Oldest first, without test alarms. */
export function listWakeRecords(
  database: Database,
  { startDate, endDate }: DateRange,
): WakeRecord[] {
  return database.selectRows(
    "SELECT * FROM wake_records WHERE date BETWEEN ? AND ? AND kind != 'test' ORDER BY date, dueAt",
    [startDate, endDate],
  );
}

/** Newest first, with test alarms. */
export function listRecentWakeRecords(
  database: Database,
  maxCount: number,
): WakeRecord[] {
  return database.selectRows(
    "SELECT * FROM wake_records ORDER BY date DESC, dueAt DESC LIMIT ?",
    [maxCount],
  );
}
