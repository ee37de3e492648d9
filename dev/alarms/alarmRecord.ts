import { toTimestamp } from "../../src/domain/time/localTime";
import type { AlarmEvent, AlarmRequest } from "../../src/models/alarm";
import type { Timestamp } from "../../src/models/time";

/** A request with the marks that NativeWakeAlarm.ts defines. */
export interface AlarmEntry {
  request: AlarmRequest;
  dueAt: Timestamp;
  isFired: boolean;
  isMissRecorded: boolean;
  isExpired: boolean;
  /** The OS holds an alarm for it. */
  isScheduled: boolean;
  /** AlarmKit: its alert was stopped, and restarts at this time. */
  restartAt: Timestamp | null;
}

/** What the native module stores. */
export interface AlarmRecord {
  entries: AlarmEntry[];
  state: string;
  events: AlarmEvent[];
  nextEventId: number;
}

export function createEntry(request: AlarmRequest): AlarmEntry {
  return {
    request,
    dueAt: resolveDueAt(request),
    isFired: false,
    isMissRecorded: false,
    isExpired: false,
    isScheduled: false,
    restartAt: null,
  };
}

export function resolveDueAt(request: AlarmRequest): Timestamp {
  if (request.localDateTime === null) return request.fireAt;
  const [date, time] = request.localDateTime.split("T");
  return toTimestamp(date, time);
}

export function getExpiry({ dueAt, request }: AlarmEntry): Timestamp {
  return dueAt + request.ringTimeoutMs;
}

export function isActive(entry: AlarmEntry, now: Timestamp): boolean {
  return entry.isFired && !entry.isExpired && now < getExpiry(entry);
}

export function recordEvent(
  record: AlarmRecord,
  type: AlarmEvent["type"],
  { id: requestId, wakeId }: AlarmRequest,
  occurredAt: Timestamp,
): void {
  const id = record.nextEventId++;
  record.events.push({ id, type, requestId, wakeId, occurredAt });
}

/** How one OS executes the list. Its functions mutate the record. */
export interface AlarmOsModel {
  markDueEntries(record: AlarmRecord, now: Timestamp): void;
  findSoundingEntry(record: AlarmRecord, now: Timestamp): AlarmEntry | null;
  /** The instants at which the OS runs the module for `entry`. */
  listCallbackTimes(entry: AlarmEntry): Timestamp[];
}
