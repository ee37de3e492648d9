import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { Callout } from "../../../components/Callout";
import { saveWorkout } from "../../../core/database/repositories/workoutRepository";
import type { WorkoutOccurrence } from "../../../domain/gym/occurrence";
import { toLocalTime } from "../../../domain/time/localTime";
import type { Workout } from "../../../models/gym";
import type { LocalTime } from "../../../models/time";

interface FastingCalloutProps {
  workout: Workout;
  occurrence: WorkoutOccurrence;
}

/** Offers to move a workout out of the fast, or to move it back. */
export function FastingCallout({
  workout,
  occurrence: { item, suggestedStartTime },
}: FastingCalloutProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const writeDatabase = useWriteDatabase();
  const saveFastingStartTime = (fastingStartTime: LocalTime | null): boolean =>
    writeDatabase((database) =>
      saveWorkout(database, { ...workout, fastingStartTime }),
    );

  if (suggestedStartTime) {
    return (
      <Callout
        severity="warning"
        icon="moon-waning-crescent"
        title={t("gym.fasting.title")}
        message={t("gym.fasting.offer", {
          time: formatTime(suggestedStartTime),
        })}
        action={{
          label: t("gym.fasting.move"),
          onPress: () => saveFastingStartTime(suggestedStartTime),
        }}
        testID="fasting-offer"
      />
    );
  }
  if (toLocalTime(item.plannedAt) !== workout.fastingStartTime) return null;
  return (
    <Callout
      severity="info"
      icon="moon-waning-crescent"
      message={t("gym.fasting.moved", { time: formatTime(workout.startTime) })}
      action={{
        label: t("gym.fasting.restore"),
        onPress: () => saveFastingStartTime(null),
      }}
      testID="fasting-moved"
    />
  );
}
