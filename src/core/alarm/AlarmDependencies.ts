import type { i18n } from "i18next";

import type { WakeDeadline } from "../../models/buddy";
import type { Reminder } from "../../models/reminder";
import type { Database } from "../database/Database";
import type { Formatter } from "../i18n/Formatter";
import type { AppServices } from "../platform/AppServices";
import type { ReminderQuery } from "../reminders/listReminders";

export interface AlarmDependencies {
  services: Pick<
    AppServices,
    "alarms" | "clock" | "keyValueStore" | "notifications" | "sound" | "system"
  >;
  database: Database;
  getI18n(): i18n;
  getFormatter(): Formatter;
  listReminders(query: ReminderQuery): Reminder[];
  /** Sends at most one alert per `wakeId`, and never rejects. */
  alertBuddy(wakeId: string): Promise<void>;
  /** Never rejects. */
  holdBuddyAlerts(deadlines: WakeDeadline[]): Promise<void>;
}
