import { useAtomValue } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { workoutsAtom } from "../../../atoms/gym";
import { useFormatter } from "../../../atoms/i18n";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { Card } from "../../../components/Card";
import { EditorScreen } from "../../../components/EditorScreen";
import { FieldError } from "../../../components/FieldError";
import { TimeField } from "../../../components/pickers/TimeField";
import { Row } from "../../../components/Row";
import { SectionHeader } from "../../../components/SectionHeader";
import { StepperRow } from "../../../components/StepperRow";
import { WeekdayToggles } from "../../../components/WeekdayToggles";
import { saveExerciseSwap } from "../../../core/database/repositories/exerciseRepository";
import {
  deleteWorkout,
  saveWorkout,
} from "../../../core/database/repositories/workoutRepository";
import { WORKOUT_DURATION_MIN } from "../../../domain/gym/limits";
import type { Workout } from "../../../models/gym";
import type { RouteProps } from "../../../models/routes";
import type { Weekday } from "../../../models/time";
import { exerciseSwapsAtom } from "../atoms";
import { DraftPreview } from "../components/DraftPreview";

type WorkoutForm = Omit<Workout, "id" | "weekday"> & { weekdays: Weekday[] };

const DEFAULT_TIMES = {
  startTime: "18:00",
  durationMin: 60,
  fastingStartTime: null,
};

/** Adds one workout on each selected day, or edits a single workout. */
export function WorkoutEditorScreen({
  navigation,
  route,
}: RouteProps<"WorkoutEditor">): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const writeDatabase = useWriteDatabase();
  const swaps = useAtomValue(exerciseSwapsAtom);
  // Fixed at mount, so that the form does not conflict with its own saved rows while it closes.
  const [workouts] = useState(useAtomValue(workoutsAtom));
  const original = workouts.find(
    ({ weekday }) => weekday === route.params?.weekday,
  );
  const initialForm: WorkoutForm = {
    ...(original ?? DEFAULT_TIMES),
    weekdays: route.params ? [route.params.weekday] : [],
  };
  const [form, setForm] = useState(initialForm);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [changedWeekday, setChangedWeekday] = useState<Weekday | null>(null);
  const isClosing = changedWeekday !== null;
  const updateForm = (changes: Partial<WorkoutForm>): void =>
    setForm({ ...form, ...changes });

  const { weekdays, ...fields } = form;
  const drafts = weekdays.map((weekday) => ({
    ...fields,
    id: original?.id,
    weekday,
  }));
  const conflict = workouts.find(
    (workout) => workout !== original && weekdays.includes(workout.weekday),
  );

  // Runs after the render that lifts the prompt about unsaved changes.
  useEffect(() => {
    if (changedWeekday !== null)
      navigation.popTo("Gym", { weekday: changedWeekday });
  }, [navigation, changedWeekday]);

  function toggleWeekday(weekday: Weekday): void {
    if (original) updateForm({ weekdays: [weekday] });
    else if (weekdays.includes(weekday))
      updateForm({ weekdays: weekdays.filter((other) => other !== weekday) });
    else updateForm({ weekdays: [...weekdays, weekday] });
  }

  function saveForm(): void {
    setWasSubmitted(true);
    if (isClosing || conflict || drafts.length === 0) return;
    const isSaved = writeDatabase(
      (database) => drafts.forEach((draft) => saveWorkout(database, draft)),
      { message: t("gym.editor.saved") },
    );
    if (isSaved) setChangedWeekday(weekdays[0]);
  }

  function deleteWithUndo(workout: Workout): void {
    const isDeleted = writeDatabase(
      (database) => deleteWorkout(database, workout.id),
      {
        message: t("gym.editor.deleted"),
        undo: (database) => {
          saveWorkout(database, workout);
          for (const swap of swaps)
            if (swap.workoutId === workout.id) saveExerciseSwap(database, swap);
        },
      },
    );
    if (isDeleted) setChangedWeekday(workout.weekday);
  }

  return (
    <EditorScreen
      title={t(original ? "gym.editWorkout" : "gym.addWorkout")}
      onDelete={original && (() => deleteWithUndo(original))}
      hasChanges={
        !isClosing && JSON.stringify(form) !== JSON.stringify(initialForm)
      }
      onSave={saveForm}
      testID="workout-editor-screen"
    >
      <SectionHeader
        title={t(original ? "common.date.day" : "gym.editor.days")}
      />
      <WeekdayToggles selectedWeekdays={weekdays} onToggle={toggleWeekday} />
      {conflict && (
        <FieldError
          message={t("gym.editor.dayTaken", {
            weekday: formatWeekday(conflict.weekday),
          })}
        />
      )}
      {wasSubmitted && drafts.length === 0 && (
        <FieldError message={t("gym.editor.noDay")} />
      )}
      <Row>
        <TimeField
          label={t("gym.editor.start")}
          time={form.startTime}
          onChange={(startTime) => updateForm({ startTime })}
          testID="workout-start"
        />
        {form.fastingStartTime && (
          <TimeField
            label={t("gym.editor.fastingStart")}
            time={form.fastingStartTime}
            onChange={(fastingStartTime) => updateForm({ fastingStartTime })}
            testID="workout-fasting-start"
          />
        )}
      </Row>
      <Card>
        <StepperRow
          {...WORKOUT_DURATION_MIN}
          icon="timer-outline"
          category="gym"
          label={t("gym.editor.duration")}
          value={form.durationMin}
          formatValue={(minutes) => t("common.duration.minutes", { minutes })}
          onChange={(durationMin) => updateForm({ durationMin })}
          testID="workout-duration"
        />
      </Card>
      <DraftPreview drafts={drafts} />
    </EditorScreen>
  );
}
