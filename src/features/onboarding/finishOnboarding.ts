import { atom } from "jotai";

import { currentDateAtom } from "../../atoms/clock";
import { locateUserAtom } from "../../atoms/prayer";
import { updatePreferencesAtom } from "../../atoms/preferences";
import { servicesAtom } from "../../atoms/services";
import {
  reportSaveFailureAtom,
  writeDatabaseAtom,
} from "../../atoms/writeDatabase";
import { saveProfile } from "../../core/database/repositories/profileRepository";
import { saveSchedule } from "../../core/database/repositories/scheduleRepository";
import { recordWeight } from "../../core/database/repositories/weightRepository";
import { logError } from "../../core/logError";
import { createBodyFormSchema } from "../../domain/profile/bodyForm";
import { deleteDraftAtom, draftAtom } from "./draft";
import { toSchedule } from "./workWeek";

export type PermissionName = "notifications" | "alarms" | "location";

/** `alarms` is last because on Android it leaves the app for a system screen. */
const REQUEST_ORDER: PermissionName[] = ["notifications", "location", "alarms"];

const requestPermissionAtom = atom(
  null,
  async (get, set, name: PermissionName) => {
    const { notifications, location, alarms } = get(servicesAtom);
    if (name === "notifications") await notifications.requestPermission();
    // The position can take many seconds, so Today opens without waiting for it.
    if (name === "location" && (await location.requestPermission()))
      set(locateUserAtom);
    if (name === "alarms") {
      const { conditions } = await alarms.getSnapshot();
      const condition = conditions.find((candidate) =>
        ["exactAlarms", "alarmKit"].includes(candidate.name),
      );
      if (condition && condition.status !== "granted")
        await alarms.requestCondition(condition.name);
    }
  },
);

const saveDraftAtom = atom(null, (get, set): boolean => {
  const { body, lifestyle, workWeek } = get(draftAtom);
  const currentDate = get(currentDateAtom);
  return set(writeDatabaseAtom, (database) => {
    const profile = {
      ...createBodyFormSchema(currentDate).parse(body),
      ...lifestyle,
    };
    saveProfile(database, profile);
    recordWeight(database, currentDate, profile.weightKg);
    saveSchedule(database, toSchedule(workWeek));
  });
});

export const finishOnboardingAtom = atom(
  null,
  async (_get, set, isRequested: Record<PermissionName, boolean>) => {
    for (const name of REQUEST_ORDER.filter(
      (candidate) => isRequested[candidate],
    )) {
      // Today's banner reports a permission that is still missing.
      await set(requestPermissionAtom, name).catch((error) =>
        logError(`Requesting the ${name} permission`, error),
      );
    }
    // Saving registers the alarms, so it follows the permissions.
    if (!set(saveDraftAtom)) return;
    try {
      await set(updatePreferencesAtom, { isOnboardingClosed: true });
      await set(deleteDraftAtom);
    } catch (error) {
      set(reportSaveFailureAtom, error);
    }
  },
);
