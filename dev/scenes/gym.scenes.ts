import { saveProfile } from "../../src/core/database/repositories/profileRepository";
import { saveWorkout } from "../../src/core/database/repositories/workoutRepository";
import { SAMPLE_PROFILE } from "../sampleData/sampleUser";
import { SAMPLE_WORKOUT, seedWorkouts } from "../sampleData/seedGym";
import { seedPrayer } from "../sampleData/seedPrayer";
import { openRoute, pressTestIds, type Scene } from "./scene";

const SATURDAY_IN_RAMADAN = "2027-02-13T09:00";

async function openGym(...testIds: string[]): Promise<void> {
  await openRoute("Gym");
  await pressTestIds(...testIds);
}

const seedMorningWorkout: Scene["seed"] = (database) => {
  seedPrayer(database);
  saveWorkout(database, { ...SAMPLE_WORKOUT, weekday: 6, startTime: "11:00" });
};

export default [
  {
    name: "gym-today",
    seed: seedWorkouts,
    height: 1130,
    play: () => openGym("done-exercise-dumbbell-bench-press"),
  },
  {
    name: "gym-future-day",
    seed: seedWorkouts,
    play: () => openGym("gym-day-2"),
  },
  {
    name: "gym-rest-day",
    seed: seedWorkouts,
    play: () => openGym("gym-day-3"),
  },
  { name: "gym-empty", play: () => openGym() },
  { name: "gym-no-profile", user: "noProfile", play: () => openGym() },
  {
    name: "gym-exercise",
    seed: seedWorkouts,
    play: () => openGym("exercise-one-arm-row"),
  },
  {
    name: "gym-equipment",
    seed: seedWorkouts,
    play: () => openGym("open-equipment"),
  },
  {
    name: "gym-editor-error",
    play: () => openGym("no-workouts-action", "save-button"),
  },
  {
    name: "gym-editor-overlap",
    seed: (database) =>
      saveWorkout(database, {
        ...SAMPLE_WORKOUT,
        startTime: "17:00",
        fastingStartTime: "20:30",
      }),
    play: () => openGym("edit-workout"),
  },
  {
    name: "gym-fasting-offer",
    time: SATURDAY_IN_RAMADAN,
    seed: seedMorningWorkout,
    play: () => openGym(),
  },
  {
    name: "gym-fasting-moved",
    time: SATURDAY_IN_RAMADAN,
    seed: seedMorningWorkout,
    play: () => openGym("fasting-offer-action"),
  },
  {
    name: "gym-elder",
    height: 1130,
    seed: (database) => {
      saveProfile(database, { ...SAMPLE_PROFILE, birthDate: "1946-06-01" });
      saveWorkout(database, SAMPLE_WORKOUT);
    },
    play: () => openGym(),
  },
] satisfies Scene[];
