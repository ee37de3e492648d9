import type { AppNotification } from "../../models/notification";
import type { Reminder } from "../../models/reminder";
import type { Timestamp } from "../../models/time";

/** How many times further ahead a reminder with priority is scheduled. */
const PRIORITY_HORIZON_RATIO = 3;

/** Selects at most `maxCount` of `reminders`, all of which are after `now`, in time order. */
export function allocateReminders(
  reminders: Reminder[],
  maxCount: number,
  now: Timestamp,
): AppNotification[] {
  const getWeightedDelay = ({ fireAt, hasPriority }: Reminder): number =>
    (fireAt - now) * (hasPriority ? 1 : PRIORITY_HORIZON_RATIO);
  const selected = [...reminders]
    .sort((first, second) => getWeightedDelay(first) - getWeightedDelay(second))
    .slice(0, Math.max(0, maxCount))
    .sort((first, second) => first.fireAt - second.fireAt);
  const last = selected.pop();
  return last
    ? [...selected, { ...last, body: last.finalBody ?? last.body }]
    : [];
}
