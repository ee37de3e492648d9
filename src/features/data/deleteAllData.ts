import { atom } from "jotai";

import { unpairAtom } from "../../atoms/buddy";
import { databaseAtom } from "../../atoms/database";
import { noticeAtom } from "../../atoms/notice";
import { languageAtom, preferencesAtom } from "../../atoms/preferences";
import { refreshSubscriptionAtom } from "../../atoms/premium";
import { servicesAtom } from "../../atoms/services";
import { resetAlarmsAtom } from "../../atoms/wake";
import { getDefaultPreferences } from "../../core/preferencesStorage";
import {
  deleteAllRows,
  eraseDatabase,
} from "../../core/transfer/eraseDatabase";
import { INITIAL_ALARM_STATE } from "../../domain/wake/reduceAlarmState";
import { assertNoActiveWakeAtom } from "./wakeGuard";

export class PartialDeletionError extends Error {
  constructor(errors: unknown[]) {
    super(`Deletion steps failed: ${errors.join("; ")}`);
  }
}

const cancelAlarmsAtom = atom(null, async (get, set) => {
  await set(resetAlarmsAtom);
  // The engine only logs a failed write. Repeating that write makes it reject.
  await get(servicesAtom).alarms.replaceRequests(
    [],
    JSON.stringify(INITIAL_ALARM_STATE),
  );
});

/** Needs no network, and is safe to repeat after it rejects. */
export const deleteAllDataAtom = atom(null, async (get, set) => {
  const services = get(servicesAtom);
  const database = get(databaseAtom);
  await set(assertNoActiveWakeAtom);
  // First, so that a failure here changes nothing and the alarms stay set.
  deleteAllRows(database);
  // The snackbar's undo action holds deleted rows.
  set(noticeAtom, null);

  await runAllSteps([
    () => set(cancelAlarmsAtom),
    async () => {
      // Unpairing needs the device token, so the keychain stays until it succeeds.
      await set(unpairAtom);
      await services.secureStore.clear();
    },
    // Also deletes any row that a pending task wrote during the steps above.
    () => eraseDatabase(database),
  ]);
  // Last: without the preferences a restart opens onboarding, which offers no retry.
  await runAllSteps([() => services.keyValueStore.clear()]);

  // The language stays, in memory only. A change of direction would reload the
  // app and lose an unpairing that is waiting for the network.
  set(preferencesAtom, {
    ...getDefaultPreferences(services),
    language: get(languageAtom),
  });
  // The subscription belongs to the store account. Not awaited: it needs the network.
  set(refreshSubscriptionAtom);
});

/** A failed step does not prevent the later ones. */
async function runAllSteps(steps: (() => unknown)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw new PartialDeletionError(errors);
}
