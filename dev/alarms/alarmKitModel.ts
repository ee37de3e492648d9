import { DAY_MS } from "../../src/domain/time/units";
import type { Timestamp } from "../../src/models/time";
import {
  type AlarmEntry,
  type AlarmOsModel,
  type AlarmRecord,
  getExpiry,
  hasStarted,
  recordEvent,
  resolveDueAt,
  unscheduleEntry,
} from "./alarmRecord";

export const RELATIVE_SCHEDULE_HORIZON_MS = 6 * DAY_MS;

/** AlarmKit runs no app code when it fires, and alerts until stopped or cancelled. */
export const alarmKitModel: AlarmOsModel = {
  markDueEntries(record, now) {
    for (const entry of record.entries) {
      if (!entry.isFired && entry.dueAt <= now) markFired(record, entry, now);
      entry.isExpired ||= entry.isFired && now >= getExpiry(entry);
    }
  },

  scheduleEntry(entry, now) {
    const { dueAt, isFired, isExpired, request } = entry;
    if (isFired ? isExpired : dueAt <= now) {
      unscheduleEntry(entry);
    } else if (!isFired) {
      const isRelative =
        request.localDateTime !== null &&
        dueAt - now < RELATIVE_SCHEDULE_HORIZON_MS;
      entry.isScheduled = true;
      entry.soundsAt = dueAt;
      entry.fixedAt = isRelative ? null : dueAt;
    }
  },

  listSoundingEntries: ({ entries }, now) =>
    entries.filter((entry) => hasStarted(entry, now)),

  listCallbackTimes: () => [],
};

/**
 * What AlarmKit does by itself when the clock or the time zone changes. Apple
 * does not say whether a skipped alarm fires late, so the model drops it.
 */
export function followTimeChange(
  { entries }: AlarmRecord,
  previousTime: Timestamp,
  now: Timestamp,
): void {
  for (const entry of entries) {
    if (entry.soundsAt === null) continue;
    if (hasStarted(entry, previousTime)) {
      entry.soundsAt = now;
      continue;
    }
    const isRelative = !entry.isFired && entry.fixedAt === null;
    const soundsAt = isRelative ? resolveDueAt(entry.request) : entry.soundsAt;
    entry.soundsAt = soundsAt > now ? soundsAt : null;
  }
}

function markFired(
  record: AlarmRecord,
  entry: AlarmEntry,
  now: Timestamp,
): void {
  const { dueAt, fixedAt, isScheduled, request } = entry;
  const hasAlerted = isScheduled && (fixedAt ?? dueAt) === dueAt;
  if (!hasAlerted && now >= getExpiry(entry)) return;
  entry.isFired = true;
  recordEvent(record, "fired", request, dueAt);
  if (!hasAlerted) entry.soundsAt = now + request.restartDelayMs;
}
