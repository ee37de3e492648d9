import type { Migration } from "../applyMigrations";

export const premiumMigration: Migration = [];
