import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { currentDateAtom } from "../../../atoms/clock";
import { Callout } from "../../../components/Callout";
import { Roster } from "../../../domain/schedule/Roster";
import { applyScheduleChanges } from "../../../domain/schedule/scheduleEdits";
import { listShortSleeps } from "../../../domain/schedule/shortSleeps";
import type { Schedule } from "../../../models/schedule";
import { rosterAtom, scheduleTextAtom } from "../atoms";

/** Shows why `schedule`, stored or a draft, would be refused, or else its first short sleep. */
export function ScheduleWarning({
  schedule,
}: {
  schedule: Schedule;
}): ReactNode {
  const { inputs } = useAtomValue(rosterAtom);
  const text = useAtomValue(scheduleTextAtom);
  const currentDate = useAtomValue(currentDateAtom);
  const roster = new Roster(applyScheduleChanges(inputs, { schedule }));

  const conflictMessage = text.describeConflict(roster);
  if (conflictMessage) {
    return (
      <Callout
        severity="error"
        icon="alert-circle-outline"
        message={conflictMessage}
        testID="schedule-conflict"
      />
    );
  }
  const [shortSleep] = listShortSleeps(roster, currentDate);
  return (
    shortSleep && (
      <Callout
        severity="warning"
        icon="bed-clock"
        message={text.describeShortSleep(shortSleep)}
        testID="short-sleep-warning"
      />
    )
  );
}
