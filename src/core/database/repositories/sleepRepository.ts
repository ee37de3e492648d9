import {
  getSleepMinutes,
  MAX_PLAUSIBLE_SLEEP_MIN,
  MIN_SLEEP_MIN,
} from "../../../domain/sleep/sleepLog";
import { toLocalDate } from "../../../domain/time/localDate";
import type { OpenSleep, SleepInterval, SleepLog } from "../../../models/sleep";
import type { DateRange, Timestamp } from "../../../models/time";
import type { SqlValue } from "../../platform/SqliteService";
import type { Database } from "../Database";

type NewSleepLog = Omit<SleepLog, "id" | "wakeDate"> & { id?: number };

function selectLogs(
  database: Database,
  clause: string,
  parameters: SqlValue[],
): SleepLog[] {
  return database
    .selectRows<SleepLog>(`SELECT * FROM sleep_logs ${clause}`, parameters)
    .map((row) => ({ ...row, needsReview: Boolean(row.needsReview) }));
}

/** The logs whose wake date is in `range`, latest first. */
export function listSleepLogs(
  database: Database,
  { startDate, endDate }: DateRange,
): SleepLog[] {
  return selectLogs(
    database,
    "WHERE wakeDate BETWEEN ? AND ? ORDER BY wakeDate DESC, wakeAt DESC",
    [startDate, endDate],
  );
}

export function listLatestSleepLogs(
  database: Database,
  logCount: number,
): SleepLog[] {
  return selectLogs(database, "ORDER BY wakeAt DESC LIMIT ?", [logCount]);
}

/** Stored logs never overlap, so only the first one that ends after `bedAt` can. */
export function findOverlappingLog(
  database: Database,
  { bedAt, wakeAt }: SleepInterval,
  excludedId: number | null = null,
): SleepLog | null {
  const [log] = selectLogs(
    database,
    "WHERE wakeAt > ? AND id IS NOT ? ORDER BY wakeAt LIMIT 1",
    [bedAt, excludedId],
  );
  return log && log.bedAt < wakeAt ? log : null;
}

export function saveSleepLog(database: Database, log: NewSleepLog): void {
  database.upsertRow("sleep_logs", {
    ...log,
    id: log.id ?? null,
    wakeDate: toLocalDate(log.wakeAt),
  });
}

export function deleteSleepLog(database: Database, id: number): void {
  database.deleteRows("sleep_logs", "id = ?", [id]);
}

export function getOpenSleep(database: Database): OpenSleep | null {
  return database.selectRow<OpenSleep>("SELECT bedAt FROM open_sleep");
}

export function openSleepLog(database: Database, bedAt: Timestamp): void {
  database.upsertRow("open_sleep", { id: 1, bedAt });
}

export function discardOpenSleep(database: Database): void {
  database.deleteRows("open_sleep", "id = 1");
}

/** Does nothing unless a log was opened at or before `wakeAt`. */
export function closeOpenSleepLog(database: Database, wakeAt: Timestamp): void {
  const openSleep = getOpenSleep(database);
  if (!openSleep || openSleep.bedAt > wakeAt) return;
  const interval = { bedAt: openSleep.bedAt, wakeAt };
  const sleepMin = getSleepMinutes(interval);
  database.runInTransaction(() => {
    discardOpenSleep(database);
    if (sleepMin < MIN_SLEEP_MIN || findOverlappingLog(database, interval))
      return;
    saveSleepLog(database, {
      ...interval,
      source: "sleepNow",
      needsReview: sleepMin > MAX_PLAUSIBLE_SLEEP_MIN,
    });
  });
}
