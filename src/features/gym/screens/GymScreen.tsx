import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { workoutsAtom } from "../../../atoms/gym";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { IconAction } from "../../../components/IconAction";
import { NoProfilePrompt } from "../../../components/NoProfilePrompt";
import { Screen } from "../../../components/Screen";
import { findNextWorkout } from "../../../domain/gym/occurrence";
import type { RouteProps } from "../../../models/routes";
import { WEEKDAYS } from "../../../models/time";
import { gymPlanAtom, traineeAtom } from "../atoms";
import { EquipmentSummary } from "../components/EquipmentSummary";
import { WeekTabs } from "../components/WeekTabs";
import { WorkoutDay } from "../components/WorkoutDay";

export function GymScreen({ navigation, route }: RouteProps<"Gym">): ReactNode {
  const { t } = useTranslation();
  const trainee = useAtomValue(traineeAtom);
  const workouts = useAtomValue(workoutsAtom);
  const days = useAtomValue(gymPlanAtom);
  // Fixed at mount, so that the selection does not change at midnight during a workout.
  const [openedDate] = useState(useAtomValue(currentDateAtom));

  if (!trainee) {
    return (
      <Screen title={t("gym.title")} testID="gym-screen">
        <NoProfilePrompt />
      </Screen>
    );
  }

  const nextWorkout = findNextWorkout(workouts, openedDate);
  const addAction = {
    label: t("gym.addWorkout"),
    onPress: () => navigation.navigate("WorkoutEditor"),
  };
  if (!nextWorkout) {
    return (
      <Screen title={t("gym.title")} testID="gym-screen">
        <EmptyState
          icon="dumbbell"
          category="gym"
          title={t("gym.empty.title")}
          message={t("gym.empty.message")}
          action={addAction}
          testID="no-workouts"
        />
        <EquipmentSummary />
      </Screen>
    );
  }

  const { weekday } = route.params ?? nextWorkout;
  const day = days.find(({ workout }) => workout.weekday === weekday);
  return (
    <Screen
      title={t("gym.title")}
      subtitle={t("gym.workoutCount", { count: days.length })}
      actions={
        days.length < WEEKDAYS.length && (
          <IconAction icon="plus" {...addAction} testID="add-workout" />
        )
      }
      testID="gym-screen"
    >
      <WeekTabs
        days={days}
        selectedWeekday={weekday}
        onSelect={(selected) => navigation.setParams({ weekday: selected })}
      />
      {day ? (
        <WorkoutDay day={day} trainee={trainee} />
      ) : (
        <Card>
          <EmptyState
            icon="sofa-outline"
            category="sleep"
            title={t("gym.restDay.title")}
            message={t("gym.restDay.message")}
            action={{
              ...addAction,
              onPress: () => navigation.navigate("WorkoutEditor", { weekday }),
            }}
            testID="rest-day"
          />
        </Card>
      )}
      <EquipmentSummary />
    </Screen>
  );
}
