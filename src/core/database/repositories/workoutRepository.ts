import type { Workout } from "../../../models/gym";
import type { Database } from "../Database";

export function listWorkouts(database: Database): Workout[] {
  return database.selectRows<Workout>(
    "SELECT * FROM workouts ORDER BY weekday",
  );
}

/** Inserts a workout that has no `id`, and otherwise replaces it. Returns its `id`. */
export function saveWorkout(
  database: Database,
  { id, ...fields }: Omit<Workout, "id"> & { id?: number },
): number {
  if (id === undefined) return database.insertRow("workouts", fields);
  database.upsertRow("workouts", { id, ...fields });
  return id;
}

export function deleteWorkout(database: Database, workoutId: number): void {
  database.deleteRows("workouts", "id = ?", [workoutId]);
}
