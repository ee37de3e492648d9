import { type AlarmOsModel, getExpiry, recordEvent } from "./alarmRecord";

/** AlarmKit runs no app code when it fires, and alerts until stopped or cancelled. */
export const alarmKitModel: AlarmOsModel = {
  markDueEntries(record, now) {
    for (const entry of record.entries) {
      if (!entry.isFired && entry.isScheduled && entry.dueAt <= now) {
        entry.isFired = true;
        recordEvent(record, "fired", entry.request, entry.dueAt);
      }
      entry.isExpired ||= entry.isFired && now >= getExpiry(entry);
    }
  },

  findSoundingEntry: ({ entries }, now) =>
    entries.find(
      (entry) => entry.isScheduled && (entry.restartAt ?? entry.dueAt) <= now,
    ) ?? null,

  listCallbackTimes: () => [],
};
