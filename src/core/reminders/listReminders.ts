import type { i18n } from "i18next";

import type { AppNotification } from "../../models/notification";
import type { PlanInputs } from "../../models/plan";
import type { Timestamp } from "../../models/time";
import type { Database } from "../database/Database";
import type { Formatter } from "../i18n/Formatter";

/** The tables that `listReminders` reads beyond `PLAN_TABLES`. */
export const REMINDER_TABLES: readonly string[] = [];

export interface ReminderQuery {
  database: Database;
  planInputs: PlanInputs | null;
  /** In the past, so that a reminder that an alarm postponed is still listed. */
  from: Timestamp;
  i18n: i18n;
  formatter: Formatter;
}

/** The ordinary notifications from `from` on. The earliest get what the alarms leave of the OS's limit. */
export function listReminders(_query: ReminderQuery): AppNotification[] {
  return [];
}
