import type { PlannedAlarm } from "../../models/plan";
import type { ExtraAlarm, Wake } from "../../models/wake";

export function createPlannedWake({
  id,
  ringAt,
  ...alarm
}: PlannedAlarm): Wake {
  // The time is part of the id: a user who gets up, moves the shift and goes
  // back to bed needs the alarm again.
  const suffix = alarm.localDateTime ? `@${alarm.localDateTime}` : "";
  return { ...alarm, id: id + suffix, dueAt: ringAt };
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
