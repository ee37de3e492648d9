import type { Migration } from "../applyMigrations";

export const gymMigration: Migration = [
  `CREATE TABLE workouts (
    id INTEGER PRIMARY KEY,
    weekday INTEGER NOT NULL,
    startTime TEXT NOT NULL,
    durationMin INTEGER NOT NULL,
    fastingStartTime TEXT
  ) STRICT`,
  `CREATE TABLE equipment (
    kind TEXT PRIMARY KEY,
    source TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE exercise_swaps (
    workoutId INTEGER NOT NULL REFERENCES workouts ON DELETE CASCADE,
    originalId TEXT NOT NULL,
    replacementId TEXT NOT NULL,
    PRIMARY KEY (workoutId, originalId)
  ) STRICT`,
  `CREATE TABLE done_exercises (
    date TEXT NOT NULL,
    exerciseId TEXT NOT NULL,
    PRIMARY KEY (date, exerciseId)
  ) STRICT`,
];
