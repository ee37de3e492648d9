import type { Migration } from "../applyMigrations";

export const gymMigration: Migration = [];
