import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { Callout } from "../../../components/Callout";
import { getWeekday } from "../../../domain/time/localDate";
import type { DayPlan } from "../../../models/plan";

export function PlanWarnings({ plan }: { plan: DayPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const navigation = useNavigation();
  return plan.warnings.map((warning) =>
    warning.kind === "shortSleep" ? (
      <Callout
        key={warning.kind}
        severity="warning"
        icon="sleep-off"
        message={t("today.warnings.shortSleep", {
          duration: formatDuration(warning.sleepMin),
        })}
      />
    ) : (
      <Callout
        key={warning.workoutId}
        severity="warning"
        icon="dumbbell"
        message={t("today.warnings.workoutWhileFasting")}
        action={{
          label: t("today.warnings.moveWorkout"),
          onPress: () =>
            navigation.navigate("Gym", { weekday: getWeekday(plan.date) }),
        }}
      />
    ),
  );
}
