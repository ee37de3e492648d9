import type { Migration } from "../applyMigrations";

export const focusMigration: Migration = [];
