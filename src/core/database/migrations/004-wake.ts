import type { Migration } from "../applyMigrations";

export const wakeMigration: Migration = [];
