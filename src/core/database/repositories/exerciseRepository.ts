import type { ExerciseSwap } from "../../../models/gym";
import type { LocalDate } from "../../../models/time";
import type { Database } from "../Database";

export function listExerciseSwaps(database: Database): ExerciseSwap[] {
  return database.selectRows<ExerciseSwap>("SELECT * FROM exercise_swaps");
}

export function saveExerciseSwap(database: Database, swap: ExerciseSwap): void {
  database.upsertRow("exercise_swaps", swap);
}

export function listDoneExerciseIds(
  database: Database,
  date: LocalDate,
): string[] {
  return database
    .selectRows<{ exerciseId: string }>(
      "SELECT exerciseId FROM done_exercises WHERE date = ?",
      [date],
    )
    .map((row) => row.exerciseId);
}

export function setExerciseDone(
  database: Database,
  date: LocalDate,
  exerciseId: string,
  isDone: boolean,
): void {
  if (isDone) {
    database.upsertRow("done_exercises", { date, exerciseId });
  } else {
    database.deleteRows("done_exercises", "date = ? AND exerciseId = ?", [
      date,
      exerciseId,
    ]);
  }
}
