import { listPlannedAlarms } from "../../domain/plan/plannedAlarms";
import { toLocalDate } from "../../domain/time/localDate";
import { HOUR_MS } from "../../domain/time/units";
import {
  createExtraWake,
  createPlannedWake,
} from "../../domain/wake/createWakes";
import type { Reminder } from "../../models/reminder";
import type { Timestamp } from "../../models/time";
import type { AlarmSettings, Wake } from "../../models/wake";
import { ALARM_SETTINGS } from "../database/repositories/alarmSettings";
import { getSettings } from "../database/repositories/settingsRepository";
import { hasPremium } from "../database/repositories/subscriptionRepository";
import { listExtraAlarms } from "../database/repositories/wakeRepository";
import { logError } from "../logError";
import { loadPlanInputs, PLAN_TABLES } from "../plan/loadPlanInputs";
import { REMINDER_TABLES } from "../reminders/listReminders";
import type { AlarmDependencies } from "./AlarmDependencies";

/** Longer than two consecutive rings, which can postpone a reminder twice. */
const REMINDER_LOOKBACK_MS = 3 * HOUR_MS;

/** Replaces the wakes that turn out to be finished, such as one confirmed early. */
const SPARE_WAKE_COUNT = 3;

/** What the database asks the OS to hold. */
export interface AlarmPlan {
  /** In time order, all after the time of loading. */
  wakes: Wake[];
  settings: AlarmSettings;
  reminders: Reminder[];
}

export function affectsAlarmPlan(changedTables: ReadonlySet<string>): boolean {
  return [
    ...PLAN_TABLES,
    ...REMINDER_TABLES,
    "extra_alarms",
    "subscription",
  ].some((table) => changedTables.has(table));
}

export function loadAlarmPlan(
  dependencies: AlarmDependencies,
  now: Timestamp,
  wakeCount: number,
): AlarmPlan {
  const { database } = dependencies;
  const planInputs = loadPlanInputs(database, toLocalDate(now));
  const plannedAlarms = planInputs
    ? listPlannedAlarms(planInputs, now, wakeCount + SPARE_WAKE_COUNT)
    : [];
  const settings = getSettings(database, ALARM_SETTINGS);

  let reminders: Reminder[] = [];
  try {
    reminders = dependencies.listReminders({
      database,
      planInputs,
      from: now - REMINDER_LOOKBACK_MS,
      i18n: dependencies.getI18n(),
      formatter: dependencies.getFormatter(),
    });
  } catch (error) {
    // The alarms are registered regardless.
    logError("listReminders", error);
  }

  return {
    wakes: [
      ...plannedAlarms.map(createPlannedWake),
      ...listExtraAlarms(database).map(createExtraWake),
    ]
      .filter(({ dueAt }) => dueAt > now)
      .sort((first, second) => first.dueAt - second.dueAt),
    settings: {
      ...settings,
      isBarcodeOn: settings.isBarcodeOn && hasPremium(database, now),
    },
    reminders,
  };
}
