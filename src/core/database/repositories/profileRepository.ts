import type { Profile } from "../../../models/profile";
import type { Database } from "../Database";

export function getProfile(database: Database): Profile | null {
  return database.selectRow<Profile>(
    "SELECT sex, birthDate, heightCm, weightKg, activity, goal FROM profile",
  );
}

export function saveProfile(database: Database, profile: Profile): void {
  database.upsertRow("profile", { id: 1, ...profile });
}
