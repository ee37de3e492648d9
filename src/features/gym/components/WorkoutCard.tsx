import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { IconAction } from "../../../components/IconAction";
import { ListRow } from "../../../components/ListRow";
import { Row } from "../../../components/Row";
import { Tag } from "../../../components/Tag";
import { spacing } from "../../../components/theme/tokens";
import type { WorkoutOccurrence } from "../../../domain/gym/occurrence";
import { listAlternatives } from "../../../domain/gym/selection";
import type { Trainee } from "../../../domain/gym/trainee";
import type { GymPlanDay, PlannedExercise } from "../../../models/gym";
import type { LocalDate } from "../../../models/time";
import { useExerciseProgress } from "../hooks/useExerciseProgress";
import { ExerciseRow } from "./ExerciseRow";
import { ExerciseSheet } from "./ExerciseSheet";

interface WorkoutCardProps {
  day: GymPlanDay;
  date: LocalDate;
  occurrence: WorkoutOccurrence;
  trainee: Trainee;
}

export function WorkoutCard({
  day,
  date,
  occurrence,
  trainee,
}: WorkoutCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday, formatTime, formatDuration } = useFormatter();
  const navigation = useNavigation();
  const isFuture = date > useAtomValue(currentDateAtom);
  const { doneIds, setDone } = useExerciseProgress(day, date, occurrence);
  const [openExercise, setOpenExercise] = useState<PlannedExercise | null>(
    null,
  );
  const { id: workoutId, weekday, durationMin } = day.workout;
  const { item, mealAt, shakeAt } = occurrence;
  // A minor's plan has milk or yogurt in place of the shake.
  const isMinor = trainee.ageGroup === "child" || trainee.ageGroup === "teen";

  return (
    <Card isList testID="workout-card">
      <ListRow
        icon="dumbbell"
        category="gym"
        title={`${formatWeekday(weekday)} · ${t(`gym.focus.${day.focus}`)}`}
        description={`${formatTime(item.plannedAt)} · ${formatDuration(durationMin)}`}
        trailing={
          <View style={styles.editAction}>
            <IconAction
              icon="pencil-outline"
              label={t("gym.editWorkout")}
              onPress={() => navigation.navigate("WorkoutEditor", { weekday })}
              testID="edit-workout"
            />
          </View>
        }
      />
      <Row gap="sm" wraps style={styles.tags}>
        {mealAt !== undefined && (
          <Tag
            label={t("gym.mealAt", { time: formatTime(mealAt) })}
            category="meal"
          />
        )}
        {shakeAt !== undefined && (
          <Tag
            label={t(isMinor ? "gym.snackAt" : "gym.shakeAt", {
              time: formatTime(shakeAt),
            })}
            category="meal"
          />
        )}
        {item.isDone && <Tag label={t("gym.finished")} category="gym" />}
        {!item.isDone && doneIds.length > 0 && (
          <Tag
            label={t("gym.progress", {
              doneCount: doneIds.length,
              totalCount: day.exercises.length,
            })}
            category="gym"
          />
        )}
      </Row>
      <ListRow
        title={t("gym.warmUp.title")}
        description={t("gym.warmUp.cue")}
        trailing={
          <AppText
            variant="titleMedium"
            maxFontSizeMultiplier={1.4}
            style={!isFuture && styles.besideToggles}
          >
            {formatDuration(day.warmUpMin)}
          </AppText>
        }
      />
      {day.exercises.map((planned) => (
        <ExerciseRow
          key={planned.exercise.id}
          planned={planned}
          isDone={isFuture ? null : doneIds.includes(planned.exercise.id)}
          onDoneChange={(isDone) => setDone(planned.exercise.id, isDone)}
          onPress={() => setOpenExercise(planned)}
        />
      ))}
      {openExercise && (
        <ExerciseSheet
          workoutId={workoutId}
          planned={openExercise}
          alternatives={listAlternatives(openExercise.exercise, day, trainee)}
          onClose={() => setOpenExercise(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  editAction: { marginEnd: -spacing.md },
  tags: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  besideToggles: { marginEnd: 40 },
});
