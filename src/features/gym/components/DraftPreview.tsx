import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { planInputsAtom } from "../../../atoms/plan";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";
import {
  findDateOfWeekday,
  findWorkoutOccurrence,
} from "../../../domain/gym/occurrence";
import type { Workout } from "../../../models/gym";
import { OverlapCallout } from "./OverlapCallout";

/** SQLite assigns IDs from 1. */
const DRAFT_ID = 0;

/** Shows the first overlap that `drafts` would have, and the meals around one of them. */
export function DraftPreview({
  drafts,
}: {
  drafts: readonly Omit<Workout, "id">[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange, formatWeekday } = useFormatter();
  const inputs = useAtomValue(planInputsAtom);
  const currentDate = useAtomValue(currentDateAtom);
  if (!inputs) return null;

  const occurrences = drafts.flatMap((draft) => {
    const occurrence = findWorkoutOccurrence(
      { ...inputs, workouts: [{ ...draft, id: DRAFT_ID }] },
      DRAFT_ID,
      findDateOfWeekday(draft.weekday, currentDate),
    );
    return occurrence ? { ...occurrence, weekday: draft.weekday } : [];
  });
  if (occurrences.length === 0) return null;
  const { item, mealAt, shakeAt, overlap, weekday } =
    occurrences.find((occurrence) => occurrence.overlap) ?? occurrences[0];

  return (
    <>
      {overlap && <OverlapCallout overlap={overlap} weekday={weekday} />}
      <ListSection
        title={t("gym.editor.preview", { weekday: formatWeekday(weekday) })}
      >
        {mealAt !== undefined && (
          <ListRow
            icon="food-apple-outline"
            category="meal"
            title={t("plan.slots.preWorkout")}
            description={formatTime(mealAt)}
          />
        )}
        <ListRow
          icon="dumbbell"
          category="gym"
          title={t("plan.items.gym")}
          description={formatTimeRange(item.plannedAt, item.endsAt)}
        />
        {shakeAt !== undefined && (
          <ListRow
            icon="cup-outline"
            category="meal"
            title={t("gym.editor.proteinAfter")}
            description={formatTime(shakeAt)}
          />
        )}
      </ListSection>
    </>
  );
}
