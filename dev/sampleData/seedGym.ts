import type { Database } from "../../src/core/database/Database";
import { addEquipment } from "../../src/core/database/repositories/equipmentRepository";
import { setExerciseDone } from "../../src/core/database/repositories/exerciseRepository";
import { saveWorkout } from "../../src/core/database/repositories/workoutRepository";
import { buildGymPlan } from "../../src/domain/gym/buildGymPlan";
import { findDateOfWeekday } from "../../src/domain/gym/occurrence";
import { createTrainee } from "../../src/domain/gym/trainee";
import { addDaysToDate } from "../../src/domain/time/localDate";
import type { EquipmentKind, Workout } from "../../src/models/gym";
import type { DateRange } from "../../src/models/time";
import { SAMPLE_PROFILE } from "./sampleUser";

const EQUIPMENT: EquipmentKind[] = ["dumbbells", "bench", "pullUpBar"];

export const SAMPLE_WORKOUT: Workout = {
  id: 1,
  weekday: 1,
  startTime: "18:00",
  durationMin: 60,
  fastingStartTime: null,
};

const WORKOUTS = ([1, 2, 4, 6] as const).map((weekday, index) => ({
  ...SAMPLE_WORKOUT,
  id: index + 1,
  weekday,
}));

/** Monday, Tuesday, Thursday and Saturday at 18:00, with a small home gym. */
export function seedWorkouts(database: Database): void {
  for (const workout of WORKOUTS) saveWorkout(database, workout);
  addEquipment(database, EQUIPMENT, "list");
}

/** Every exercise before `endDate` is done. */
export function seedGym(
  database: Database,
  { startDate, endDate }: DateRange,
): void {
  const days = buildGymPlan(
    WORKOUTS,
    createTrainee(SAMPLE_PROFILE, EQUIPMENT, endDate),
    [],
  );
  database.runInTransaction(() => {
    seedWorkouts(database);
    for (const { workout, exercises } of days) {
      for (
        let date = findDateOfWeekday(workout.weekday, startDate);
        date < endDate;
        date = addDaysToDate(date, 7)
      ) {
        for (const { exercise } of exercises)
          setExerciseDone(database, date, exercise.id, true);
      }
    }
  });
}
