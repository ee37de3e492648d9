import type { Migration } from "../applyMigrations";

export const planMigration: Migration = [];
