import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { workoutsAtom } from "../../../atoms/gym";
import { useFormatter } from "../../../atoms/i18n";
import { FeatureCard } from "../../../components/FeatureCard";
import {
  findDateOfWeekday,
  findNextWorkout,
} from "../../../domain/gym/occurrence";
import { getWorkoutFocus } from "../../../domain/gym/split";

export function GymCard(): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const navigation = useNavigation();
  const currentDate = useAtomValue(currentDateAtom);
  const workouts = useAtomValue(workoutsAtom);
  const workout = findNextWorkout(workouts, currentDate);
  const focus = workout && getWorkoutFocus(workouts, workout.id);
  const date = workout && findDateOfWeekday(workout.weekday, currentDate);

  return (
    <FeatureCard
      icon="dumbbell"
      category="gym"
      title={t("gym.title")}
      summary={
        date && focus
          ? `${formatRelativeDate(date, currentDate)} · ${t(`gym.focus.${focus}`)}`
          : t("gym.cardEmpty")
      }
      onPress={() => navigation.navigate("Gym")}
      testID="gym-card"
    />
  );
}
