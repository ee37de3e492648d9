import { atom, useSetAtom } from "jotai";
import { useCallback } from "react";

import type { AlarmDependencies } from "../core/alarm/AlarmDependencies";
import { AlarmEngine } from "../core/alarm/AlarmEngine";
import { startAlarmEngine } from "../core/alarm/startAlarmEngine";
import { listReminders } from "../core/reminders/listReminders";
import { findForemostWake } from "../domain/wake/alarmSelectors";
import { createPlannedWake } from "../domain/wake/createWakes";
import { INITIAL_ALARM_STATE } from "../domain/wake/reduceAlarmState";
import { listImminentWakes } from "../domain/wake/wakeRules";
import type { AlarmConditionName } from "../models/alarm";
import type { PlannedAlarm } from "../models/plan";
import type { AlarmAction, AlarmStatus } from "../models/wake";
import { alertBuddyAtom, holdBuddyAlertsAtom } from "./buddy";
import { currentMinuteAtom } from "./clock";
import { databaseAtom } from "./database";
import { formatterAtom, i18nAtom } from "./i18n";
import { type AppStore, servicesAtom } from "./services";

const engineAtom = atom<AlarmEngine | null>(null);
const alarmStateAtom = atom(INITIAL_ALARM_STATE);

/** Null until the first read-back from the OS, just after launch. */
export const alarmStatusAtom = atom<AlarmStatus | null>(null);

/** The wake in progress that the alarm screen shows. */
export const foremostWakeAtom = atom((get) =>
  findForemostWake(get(alarmStateAtom)),
);

/** Like the two atoms below, it needs no database. */
export const mathLevelAtom = atom(
  (get) => get(alarmStateAtom).settings.mathLevel,
);
export const isBarcodeRequiredAtom = atom(
  (get) => get(alarmStateAtom).settings.isBarcodeOn,
);
export const lastBarcodeAtom = atom((get) => get(alarmStateAtom).lastBarcode);

const finishedWakeIdsAtom = atom((get) => get(alarmStateAtom).finishedWakeIds);

/** True for a planned alarm that will not ring, such as one confirmed early. */
export const isWakeFinishedAtom = atom((get) => {
  const finishedWakeIds = get(finishedWakeIdsAtom);
  return (alarm: PlannedAlarm): boolean =>
    finishedWakeIds.includes(createPlannedWake(alarm).id);
});

export const timedOutWakeAtom = atom((get) => get(alarmStateAtom).timedOutWake);

/** The work alarm to offer cancelling after a Sleep Now alarm. */
export const redundantWakeAtom = atom((get) => {
  const { upcomingWakes, redundantWakeId } = get(alarmStateAtom);
  return upcomingWakes.find(({ id }) => id === redundantWakeId) ?? null;
});

/** The wake that "I'm already up" would cancel. */
export const imminentWakeAtom = atom((get) => {
  if (get(foremostWakeAtom)) return null;
  const { upcomingWakes } = get(alarmStateAtom);
  return listImminentWakes(upcomingWakes, get(currentMinuteAtom)).at(0) ?? null;
});

/** The id of the wake for which "I'm already up" shows its problem. */
export const alreadyUpWakeIdAtom = atom<string | null>(null);

/** Reads the plan and the permissions again. Commits and resumes already do this. */
export const syncAlarmsAtom = atom(null, async (get) => {
  get(engineAtom)?.invalidatePlan();
  await get(engineAtom)?.syncAlarms();
});

export const restoreWakeStateAtom = atom(null, async (get) => {
  await get(engineAtom)?.restoreState();
});

const dispatchActionAtom = atom(
  null,
  (get, _set, wakeId: string, action: AlarmAction) =>
    get(engineAtom)?.dispatchAction(wakeId, action),
);

/** For "Delete all data": call it after the database has been emptied. */
export const resetAlarmsAtom = atom(null, async (get, set) => {
  await get(servicesAtom).notifications.cancelAllNotifications();
  get(engineAtom)?.invalidatePlan();
  await set(dispatchActionAtom, "", { type: "reset" });
});

/** Shows the prompt, or opens the system setting, that resolves a failing condition. */
export const resolveConditionAtom = atom(
  null,
  async (get, set, name: AlarmConditionName) => {
    const { alarms, notifications } = get(servicesAtom);
    if (name === "notifications") {
      const previous = await notifications.getPermission();
      const current = await notifications.requestPermission();
      if (previous.status === "denied" && current.status === "denied")
        await notifications.openSettings();
    } else if (name !== "registration") {
      await alarms.requestCondition(name);
    }
    await set(syncAlarmsAtom);
  },
);

export function useWakeDispatch(wakeId: string): (action: AlarmAction) => void {
  const dispatchAction = useSetAtom(dispatchActionAtom);
  return useCallback(
    (action) => dispatchAction(wakeId, action),
    [dispatchAction, wakeId],
  );
}

/** Resolves once a wake in progress is known, before the first synchronization. */
export async function startAlarms(store: AppStore): Promise<void> {
  const dependencies: AlarmDependencies = {
    services: store.get(servicesAtom),
    database: store.get(databaseAtom),
    getI18n: () => store.get(i18nAtom),
    getFormatter: () => store.get(formatterAtom),
    // Wrapped, so that the module is loaded only at the first call.
    listReminders: (query) => listReminders(query),
    alertBuddy: (wakeId) => store.set(alertBuddyAtom, wakeId),
    holdBuddyAlerts: (deadlines) => store.set(holdBuddyAlertsAtom, deadlines),
  };
  const engine = new AlarmEngine(dependencies);
  store.set(engineAtom, engine);
  engine.onStateChange((state) => store.set(alarmStateAtom, state));
  engine.onStatusChange((status) => {
    if (JSON.stringify(status) !== JSON.stringify(store.get(alarmStatusAtom)))
      store.set(alarmStatusAtom, status);
  });
  // The formatter changes with the language and with the clock format.
  store.sub(formatterAtom, () => store.set(syncAlarmsAtom));
  await startAlarmEngine(engine, dependencies);
}
