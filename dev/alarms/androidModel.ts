import type { Timestamp } from "../../src/models/time";
import {
  type AlarmEntry,
  type AlarmOsModel,
  getExpiry,
  hasStarted,
  isActive,
  recordEvent,
} from "./alarmRecord";

function getMissDeadline({ dueAt, request }: AlarmEntry): Timestamp {
  return dueAt + (request.missTimeoutMs ?? Infinity);
}

export const androidModel: AlarmOsModel = {
  markDueEntries(record, now) {
    for (const entry of record.entries) {
      if (!entry.isFired && entry.dueAt <= now && now < getExpiry(entry)) {
        entry.isFired = true;
        recordEvent(record, "fired", entry.request, now);
      }
      if (!entry.isFired || entry.isExpired) continue;
      const isNewMiss = !entry.isMissRecorded && now >= getMissDeadline(entry);
      entry.isMissRecorded ||= isNewMiss;
      entry.isExpired = now >= getExpiry(entry);
      if ((isNewMiss || entry.isExpired) && entry.request.type !== "deadline")
        recordEvent(record, "timeout", entry.request, now);
    }
  },

  scheduleEntry(entry, now) {
    entry.isScheduled = !entry.isExpired && now < getExpiry(entry);
    const startsAt = entry.isFired ? now : entry.dueAt;
    entry.soundsAt = entry.isScheduled ? startsAt : null;
  },

  listSoundingEntries: ({ entries }, now) =>
    entries
      .filter(
        (entry) => entry.request.type !== "deadline" && isActive(entry, now),
      )
      .sort(
        (first, second) =>
          second.request.priority - first.request.priority ||
          first.dueAt - second.dueAt,
      )
      .slice(0, 1)
      .filter((entry) => hasStarted(entry, now)),

  listCallbackTimes(entry) {
    if (entry.isExpired) return [];
    return entry.isFired
      ? [getMissDeadline(entry), getExpiry(entry), entry.soundsAt ?? Infinity]
      : [entry.dueAt];
  },
};
