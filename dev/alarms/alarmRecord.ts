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
  /** The module has registered it with the OS. */
  isScheduled: boolean;
  /** When its sound starts or restarts. Null if the OS will not sound it. */
  soundsAt: Timestamp | null;
  /** AlarmKit: the instant of a fixed schedule. Null for a relative one. */
  fixedAt: Timestamp | null;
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
    soundsAt: null,
    fixedAt: null,
  };
}

export function resolveDueAt(
  request: Pick<AlarmRequest, "fireAt" | "localDateTime">,
): Timestamp {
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

export function hasStarted({ soundsAt }: AlarmEntry, now: Timestamp): boolean {
  return soundsAt !== null && soundsAt <= now;
}

export function unscheduleEntry(entry: AlarmEntry): void {
  entry.isScheduled = false;
  entry.soundsAt = null;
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
  scheduleEntry(entry: AlarmEntry, now: Timestamp): void;
  listSoundingEntries(record: AlarmRecord, now: Timestamp): AlarmEntry[];
  /** The instants at which the OS runs the module for `entry`. */
  listCallbackTimes(entry: AlarmEntry): Timestamp[];
}
