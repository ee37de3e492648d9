import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { currentDateAtom } from "../../../atoms/clock";
import { planInputsAtom } from "../../../atoms/plan";
import {
  findDateOfWeekday,
  findWorkoutOccurrence,
} from "../../../domain/gym/occurrence";
import type { Workout } from "../../../models/gym";
import { OverlapCallout } from "./OverlapCallout";

/** SQLite assigns IDs from 1. */
const DRAFT_ID = 0;

/** Shows the first overlap that the plans would have with one of `drafts`. */
export function DraftOverlapCallout({
  drafts,
}: {
  drafts: readonly Omit<Workout, "id">[];
}): ReactNode {
  const inputs = useAtomValue(planInputsAtom);
  const currentDate = useAtomValue(currentDateAtom);
  if (!inputs) return null;

  for (const draft of drafts) {
    const overlap = findWorkoutOccurrence(
      { ...inputs, workouts: [{ ...draft, id: DRAFT_ID }] },
      DRAFT_ID,
      findDateOfWeekday(draft.weekday, currentDate),
    )?.overlap;
    if (overlap)
      return <OverlapCallout overlap={overlap} weekday={draft.weekday} />;
  }
  return null;
}
