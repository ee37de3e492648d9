import type { i18n } from "i18next";

import { listPlanEvents } from "../../domain/reminders/planEvents";
import type { PlanInputs } from "../../models/plan";
import type { Reminder, ReminderEvent } from "../../models/reminder";
import type { Timestamp } from "../../models/time";
import type { Database } from "../database/Database";
import { getFocusTimerEnd } from "../database/repositories/focusTimeRepository";
import { REMINDER_SETTINGS } from "../database/repositories/reminderSettings";
import { getSettings } from "../database/repositories/settingsRepository";
import { findExtraAlarm } from "../database/repositories/wakeRepository";
import type { Formatter } from "../i18n/Formatter";
import { buildReminders } from "./buildReminders";
import { memoizeTranslations } from "./memoizeTranslations";

/** The tables that `listReminders` reads beyond `PLAN_TABLES`. */
export const REMINDER_TABLES: readonly string[] = [
  "focus_tasks",
  "extra_alarms",
];

export interface ReminderQuery {
  database: Database;
  planInputs: PlanInputs | null;
  /** In the past, so that a reminder that an alarm postponed is still listed. */
  from: Timestamp;
  i18n: i18n;
  formatter: Formatter;
}

/** The ordinary notifications from `from` on. `allocateReminders` selects those that fit. */
export function listReminders({
  database,
  planInputs,
  from,
  i18n,
  formatter,
}: ReminderQuery): Reminder[] {
  const { disabledKinds } = getSettings(database, REMINDER_SETTINGS);
  const planEvents = planInputs
    ? listPlanEvents(planInputs, {
        from,
        disabledKinds,
        sleepNowAlarmAt: findExtraAlarm(database, "sleepNow")?.ringAt ?? null,
      })
    : [];
  const focusEvents = disabledKinds.includes("focus")
    ? []
    : listFocusEvents(database, from);
  return buildReminders(
    [...planEvents, ...focusEvents],
    memoizeTranslations(i18n.t),
    formatter,
  );
}

/** Not suppressed during planned sleep, because a user who started the timer is awake. */
function listFocusEvents(database: Database, from: Timestamp): ReminderEvent[] {
  const fireAt = getFocusTimerEnd(database);
  if (fireAt === null || fireAt < from) return [];
  return [{ kind: "focus", key: `focus-${fireAt}`, fireAt }];
}
