import { atom } from "jotai";

import {
  currentDateAtom,
  currentMinuteAtom,
  utcOffsetAtom,
} from "../../atoms/clock";
import { createQueryAtom } from "../../atoms/database";
import { formatterAtom, i18nAtom } from "../../atoms/i18n";
import { noticeAtom } from "../../atoms/notice";
import { isWakeFinishedAtom } from "../../atoms/wake";
import { writeDatabaseAtom } from "../../atoms/writeDatabase";
import { replaceScheduleState } from "../../core/database/repositories/scheduleRepository";
import {
  loadScheduleInputs,
  SCHEDULE_TABLES,
} from "../../core/plan/loadScheduleInputs";
import { createWakeAlarm } from "../../domain/plan/plannedAlarms";
import { listRingingPeriods } from "../../domain/schedule/ringingPeriods";
import { Roster } from "../../domain/schedule/Roster";
import { applyScheduleChanges } from "../../domain/schedule/scheduleEdits";
import { listShortSleeps } from "../../domain/schedule/shortSleeps";
import { MINUTE_MS } from "../../domain/time/units";
import type { ScheduleState, WakingPeriod } from "../../models/schedule";
import { ScheduleText } from "./ScheduleText";

export const rosterAtom = createQueryAtom(SCHEDULE_TABLES, (database, get) => {
  get(utcOffsetAtom);
  return new Roster(loadScheduleInputs(database, get(currentDateAtom)));
});

export const nextWakeAtom = atom((get): WakingPeriod | null => {
  const from = get(currentMinuteAtom) + MINUTE_MS;
  const isWakeFinished = get(isWakeFinishedAtom);
  // The first may have been cancelled by getting up early.
  const periods = listRingingPeriods(get(rosterAtom), from, 2);
  return (
    periods.find((period) => !isWakeFinished(createWakeAlarm(period))) ?? null
  );
});

export const scheduleTextAtom = atom(
  (get) =>
    new ScheduleText(get(i18nAtom).t, get(formatterAtom), get(currentDateAtom)),
);

const saveStateAtom = atom(null, (get, set, state: ScheduleState): boolean => {
  const { inputs } = get(rosterAtom);
  return set(writeDatabaseAtom, (database) =>
    replaceScheduleState(database, inputs, state),
  );
});

/**
 * Stores `changes`, says when the next alarm rings, and offers undo. When shifts
 * would overlap or the write fails, it says why and returns false.
 */
export const editScheduleAtom = atom(
  null,
  (get, set, changes: Partial<ScheduleState>): boolean => {
    const text = get(scheduleTextAtom);
    const previousRoster = get(rosterAtom);
    const roster = new Roster(
      applyScheduleChanges(previousRoster.inputs, changes),
    );
    const conflictMessage = text.describeConflict(roster);
    if (conflictMessage) set(noticeAtom, { message: conflictMessage });
    if (conflictMessage || !set(saveStateAtom, roster.inputs)) return false;

    const currentDate = get(currentDateAtom);
    const knownDates = listShortSleeps(previousRoster, currentDate).map(
      ({ date }) => date,
    );
    const newShortSleep = listShortSleeps(roster, currentDate).find(
      ({ date }) => !knownDates.includes(date),
    );
    const describeNextAlarm = (): string =>
      text.describeNextAlarm(get(nextWakeAtom));
    set(noticeAtom, {
      message: newShortSleep
        ? `${describeNextAlarm()}\n${text.describeShortSleep(newShortSleep)}`
        : describeNextAlarm(),
      action: {
        label: get(i18nAtom).t("common.undo"),
        onPress() {
          if (set(saveStateAtom, previousRoster.inputs))
            set(noticeAtom, { message: describeNextAlarm() });
        },
      },
    });
    return true;
  },
);
