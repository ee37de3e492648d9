import type { Migration } from "../applyMigrations";

export const premiumMigration: Migration = [
  `CREATE TABLE subscription (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    productId TEXT NOT NULL,
    plan TEXT NOT NULL,
    isActive INTEGER NOT NULL,
    expiresAt INTEGER NOT NULL,
    lastCheckedAt INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE buddy_alerts (
    alertId TEXT PRIMARY KEY,
    wakeId TEXT UNIQUE,
    kind TEXT NOT NULL,
    status TEXT NOT NULL,
    occurredAt INTEGER NOT NULL
  ) STRICT`,
  "CREATE INDEX buddy_alerts_by_time ON buddy_alerts (occurredAt)",
];
