import { useCallback } from "react";

import { useTableQuery } from "../../../atoms/database";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import type { Database } from "../../../core/database/Database";
import {
  listDoneExerciseIds,
  setExerciseDone,
} from "../../../core/database/repositories/exerciseRepository";
import { setItemDone } from "../../../core/database/repositories/planRepository";
import type { WorkoutOccurrence } from "../../../domain/gym/occurrence";
import type { GymPlanDay } from "../../../models/gym";
import type { LocalDate } from "../../../models/time";

interface ExerciseProgress {
  /** The done exercises among those of the day. */
  doneIds: string[];
  setDone: (exerciseId: string, isDone: boolean) => void;
}

/** The last open exercise also sets the state of the day plan's gym item. */
export function useExerciseProgress(
  day: GymPlanDay,
  date: LocalDate,
  { planDate, item }: WorkoutOccurrence,
): ExerciseProgress {
  const writeDatabase = useWriteDatabase();
  const storedIds = useTableQuery(
    "done_exercises",
    useCallback(
      (database: Database) => listDoneExerciseIds(database, date),
      [date],
    ),
  );
  const exerciseIds = day.exercises.map(({ exercise }) => exercise.id);

  return {
    doneIds: exerciseIds.filter((id) => storedIds.includes(id)),
    setDone: (exerciseId, isDone) =>
      writeDatabase((database) => {
        setExerciseDone(database, date, exerciseId, isDone);
        if (
          exerciseIds.every((id) => id === exerciseId || storedIds.includes(id))
        )
          setItemDone(database, planDate, item, isDone);
      }),
  };
}
