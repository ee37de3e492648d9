import { atom } from "jotai";

import { currentMinuteAtom } from "../../atoms/clock";
import { planInputsAtom } from "../../atoms/plan";
import { alarmStatusAtom, isWakeFinishedAtom } from "../../atoms/wake";
import { listPlannedAlarms } from "../../domain/plan/plannedAlarms";
import type { Wake } from "../../models/wake";

/** The alarms that the OS holds or, if it holds none, the planned ones. */
export const upcomingAlarmsAtom = atom(
  (get): Pick<Wake, "kind" | "dueAt">[] => {
    const registeredWakes = get(alarmStatusAtom)?.registeredWakes ?? [];
    const inputs = get(planInputsAtom);
    if (registeredWakes.length > 0 || !inputs) return registeredWakes;
    return listPlannedAlarms(inputs, get(currentMinuteAtom), 2)
      .filter((alarm) => !get(isWakeFinishedAtom)(alarm))
      .map(({ kind, ringAt }) => ({ kind, dueAt: ringAt }));
  },
);
