import { atom } from "jotai";

import { getSettings } from "../core/database/repositories/settingsRepository";
import {
  findOverlappingLog,
  getOpenSleep,
  listSleepLogs,
} from "../core/database/repositories/sleepRepository";
import { SLEEP_SETTINGS } from "../core/database/repositories/sleepSettings";
import { listWakeRecords } from "../core/database/repositories/wakeRepository";
import { listPlannedSleeps } from "../domain/sleep/plannedSleep";
import { getSleepMinutes, MIN_SLEEP_MIN } from "../domain/sleep/sleepLog";
import { getWeekEndingOn } from "../domain/sleep/sleepWeek";
import { floorToMinute } from "../domain/time/localTime";
import { getWokeAt } from "../domain/wake/wakeResult";
import type { SleepSuggestion } from "../models/sleep";
import { currentDateAtom } from "./clock";
import { createQueryAtom } from "./database";
import { planInputsAtom } from "./plan";

export const openSleepAtom = createQueryAtom(["open_sleep"], getOpenSleep);

export const weekSleepLogsAtom = createQueryAtom(
  ["sleep_logs"],
  (database, get) =>
    listSleepLogs(database, getWeekEndingOn(get(currentDateAtom))),
);

export const unreviewedLogAtom = atom(
  (get) => get(weekSleepLogsAtom).find((log) => log.needsReview) ?? null,
);

const plannedWakeRecordAtom = createQueryAtom(
  ["wake_records"],
  (database, get) => {
    const date = get(currentDateAtom);
    return listWakeRecords(database, { startDate: date, endDate: date })
      .filter(({ kind }) => kind === "work" || kind === "dayOff")
      .at(-1);
  },
);

/** A log from the planned bedtime to today's wake, while that sleep is unlogged. */
export const sleepSuggestionAtom = createQueryAtom(
  ["sleep_logs", "settings"],
  (database, get): SleepSuggestion | null => {
    const record = get(plannedWakeRecordAtom);
    if (
      !record ||
      record.wakeId === getSettings(database, SLEEP_SETTINGS).dismissedWakeId
    )
      return null;

    const inputs = get(planInputsAtom);
    const wokeAt = getWokeAt(record);
    if (!inputs || wokeAt === null) return null;

    const sleep = listPlannedSleeps(
      inputs,
      record.dueAt,
      floorToMinute(wokeAt),
    ).find(
      (interval) =>
        getSleepMinutes(interval) >= MIN_SLEEP_MIN &&
        !findOverlappingLog(database, interval),
    );
    return sleep ? { ...sleep, wakeId: record.wakeId } : null;
  },
);
