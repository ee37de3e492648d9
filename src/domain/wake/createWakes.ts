import type { PlannedAlarm } from "../../models/plan";
import type { Timestamp } from "../../models/time";
import type { ExtraAlarm, Wake } from "../../models/wake";

export function createPlannedWake({
  id,
  ringAt,
  ...alarm
}: PlannedAlarm): Wake {
  // The time is part of the id: a user who gets up, moves the shift and goes
  // back to bed needs the alarm again.
  const wakeId = alarm.localDateTime
    ? `${id}@${alarm.localDateTime}`
    : `${alarm.kind}@${formatUtcHour(ringAt)}`;
  return { ...alarm, id: wakeId, dueAt: ringAt };
}

/** Unlike the local date, it is the same in every time zone, and it ignores most small corrections. */
function formatUtcHour(time: Timestamp): string {
  return new Date(time).toISOString().slice(0, "YYYY-MM-DDTHH".length);
}

export function createExtraWake({ kind, ringAt }: ExtraAlarm): Wake {
  return {
    id: `${kind}@${ringAt}`,
    kind,
    planDate: null,
    dueAt: ringAt,
    localDateTime: null,
    workStartsAt: null,
  };
}
