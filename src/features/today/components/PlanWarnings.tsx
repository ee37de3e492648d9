import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentMinuteAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { Callout } from "../../../components/Callout";
import { listBusyIntervals } from "../../../domain/plan/busyIntervals";
import { hasOverlap } from "../../../domain/time/interval";
import type { DayPlan, GymItem } from "../../../models/plan";
import { useOpenItem } from "../hooks/useOpenItem";

export function PlanWarnings({ plan }: { plan: DayPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const shortSleep = plan.warnings.find(
    (warning) => warning.kind === "shortSleep",
  );
  return (
    <>
      {shortSleep && (
        <Callout
          severity="warning"
          icon="sleep-off"
          message={t("today.warnings.shortSleep", {
            duration: formatDuration(shortSleep.sleepMin),
          })}
        />
      )}
      {plan.items
        .filter((item) => item.type === "gym")
        .map((item) => (
          <WorkoutWarning key={item.id} plan={plan} item={item} />
        ))}
    </>
  );
}

interface WorkoutWarningProps {
  plan: DayPlan;
  item: GymItem;
}

function WorkoutWarning({ plan, item }: WorkoutWarningProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const now = useAtomValue(currentMinuteAtom);
  const openWorkout = useOpenItem(item, plan.date);
  const { workoutId, plannedAt, endsAt, isDone } = item;
  const overlap = listBusyIntervals(plan).find((interval) =>
    hasOverlap(interval, { startsAt: plannedAt, endsAt }),
  );
  const isDuringFast = plan.warnings.some(
    (warning) =>
      warning.kind === "workoutWhileFasting" && warning.workoutId === workoutId,
  );

  if (isDone || now >= endsAt || !(overlap || isDuringFast)) return null;
  return (
    <Callout
      severity="warning"
      icon="dumbbell"
      message={
        overlap
          ? t(`today.warnings.workoutDuring.${overlap.kind}`, {
              time: formatTime(plannedAt),
            })
          : t("today.warnings.workoutWhileFasting")
      }
      action={{ label: t("today.warnings.moveWorkout"), onPress: openWorkout }}
    />
  );
}
