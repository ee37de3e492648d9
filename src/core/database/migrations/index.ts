import type { Migration } from "../applyMigrations";
import { profileMigration } from "./001-profile";
import { scheduleMigration } from "./002-schedule";
import { planMigration } from "./003-plan";
import { wakeMigration } from "./004-wake";
import { sleepMigration } from "./005-sleep";
import { nutritionMigration } from "./006-nutrition";
import { gymMigration } from "./007-gym";
import { focusMigration } from "./008-focus";
import { premiumMigration } from "./009-premium";

/**
 * Append only: a released migration is never edited, removed or reordered.
 * The entries are functions so that only pending migrations are evaluated.
 */
export const MIGRATIONS: readonly (() => Migration)[] = [
  () => profileMigration,
  () => scheduleMigration,
  () => planMigration,
  () => wakeMigration,
  () => sleepMigration,
  () => nutritionMigration,
  () => gymMigration,
  () => focusMigration,
  () => premiumMigration,
];
