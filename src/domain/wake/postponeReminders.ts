import type { AlarmRequest } from "../../models/alarm";
import type { Reminder } from "../../models/reminder";
import type { Timestamp } from "../../models/time";
import { MISS_TIMEOUT_MS } from "./wakeRules";

/**
 * Moves each reminder that would sound during a ring to the ring's end. A ring
 * that has not started is assumed to last until its miss deadline; the next
 * synchronization corrects that in either direction.
 */
export function postponeReminders(
  reminders: Reminder[],
  requests: AlarmRequest[],
  now: Timestamp,
): Reminder[] {
  const intervals = requests
    .filter(({ type }) => type === "ring")
    .sort((first, second) => first.fireAt - second.fireAt)
    .map(({ fireAt, ringTimeoutMs }) => ({
      startsAt: fireAt,
      endsAt: fireAt + (fireAt <= now ? ringTimeoutMs : MISS_TIMEOUT_MS),
    }));

  return reminders.map((reminder) => {
    let { fireAt } = reminder;
    for (const { startsAt, endsAt } of intervals) {
      const soundsAt = Math.max(fireAt, now);
      if (soundsAt >= startsAt && soundsAt < endsAt) fireAt = endsAt;
    }
    return { ...reminder, fireAt };
  });
}
