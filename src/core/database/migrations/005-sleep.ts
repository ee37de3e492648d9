import type { Migration } from "../applyMigrations";

export const sleepMigration: Migration = [];
