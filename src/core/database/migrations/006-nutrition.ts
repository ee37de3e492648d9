import type { Migration } from "../applyMigrations";

export const nutritionMigration: Migration = [];
