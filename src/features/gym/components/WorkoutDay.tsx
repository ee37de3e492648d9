import { useAtomValue } from "jotai";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { planInputsAtom } from "../../../atoms/plan";
import { Callout } from "../../../components/Callout";
import { Footnote } from "../../../components/Footnote";
import {
  findDateOfWeekday,
  findWorkoutOccurrence,
} from "../../../domain/gym/occurrence";
import type { Trainee } from "../../../domain/gym/trainee";
import type { GymPlanDay } from "../../../models/gym";
import { firstVisibleDateAtom } from "../atoms";
import { FastingCallout } from "./FastingCallout";
import { OverlapCallout } from "./OverlapCallout";
import { WorkoutCard } from "./WorkoutCard";

interface WorkoutDayProps {
  day: GymPlanDay;
  trainee: Trainee;
}

/** The next occurrence of a workout, with its warnings and advice. */
export function WorkoutDay({ day, trainee }: WorkoutDayProps): ReactNode {
  const { t } = useTranslation();
  const { workout } = day;
  const inputs = useAtomValue(planInputsAtom);
  const date = findDateOfWeekday(
    workout.weekday,
    useAtomValue(firstVisibleDateAtom),
  );
  const occurrence = useMemo(
    () => inputs && findWorkoutOccurrence(inputs, workout.id, date),
    [inputs, workout.id, date],
  );
  if (!occurrence) return null;

  return (
    <>
      {!occurrence.item.isDone && (
        <>
          {occurrence.overlap && (
            <OverlapCallout
              overlap={occurrence.overlap}
              weekday={workout.weekday}
            />
          )}
          <FastingCallout workout={workout} occurrence={occurrence} />
        </>
      )}
      <WorkoutCard
        day={day}
        date={date}
        occurrence={occurrence}
        trainee={trainee}
      />
      <Footnote>{t("gym.exerciseHint")}</Footnote>
      <Callout
        severity="info"
        icon="lightbulb-on-outline"
        message={t(`gym.advice.${trainee.ageGroup}`)}
      />
    </>
  );
}
