import type { DayPlan } from "../../models/plan";
import type { Interval } from "../../models/schedule";

export interface BusyInterval extends Interval {
  /** `work` includes the commute. */
  kind: "work" | "sleep";
}

export function listBusyIntervals({ work, items }: DayPlan): BusyInterval[] {
  const sleeps = items.flatMap((item): BusyInterval[] =>
    item.type === "bed" || item.type === "nap"
      ? [{ kind: "sleep", startsAt: item.plannedAt, endsAt: item.endsAt }]
      : [],
  );
  return work
    ? [
        {
          kind: "work",
          startsAt: work.leavesHomeAt,
          endsAt: work.arrivesHomeAt,
        },
        ...sleeps,
      ]
    : sleeps;
}
