import { atom } from "jotai";

import { currentDateAtom } from "../../atoms/clock";
import { createQueryAtom, databaseAtom } from "../../atoms/database";
import { i18nAtom } from "../../atoms/i18n";
import { noticeAtom } from "../../atoms/notice";
import {
  preferencesAtom,
  updatePreferencesAtom,
} from "../../atoms/preferences";
import { servicesAtom } from "../../atoms/services";
import {
  alarmStatusAtom,
  resolveConditionAtom,
  syncAlarmsAtom,
} from "../../atoms/wake";
import { logError } from "../../core/logError";
import {
  type Backup,
  MAX_BACKUP_BYTE_COUNT,
} from "../../core/transfer/backupFormat";
import { applyBackup, buildBackup } from "../../core/transfer/backupStorage";
import { decodeBackup } from "../../core/transfer/decodeBackup";
import { EXPORTED_TABLES } from "../../core/transfer/tableSchemas";
import { assertNoActiveWakeAtom } from "./wakeGuard";

/** True if an import would overwrite something. */
export const hasStoredRowsAtom = createQueryAtom(EXPORTED_TABLES, (database) =>
  EXPORTED_TABLES.some((table) =>
    database.selectRow(`SELECT 1 FROM ${table} LIMIT 1`),
  ),
);

export const prepareExportAtom = atom(null, (get) =>
  buildBackup(
    get(databaseAtom),
    get(preferencesAtom),
    get(servicesAtom).clock.getTime(),
  ),
);

/**
 * Rejects with `InvalidBackupError` if the saved file would not import, so that the
 * user learns of it while this phone still has the data.
 */
export const saveExportAtom = atom(null, async (get, set, backup: Backup) => {
  const currentDate = get(currentDateAtom);
  const text = JSON.stringify(backup);
  const isSaved = await get(servicesAtom).documents.saveTextFile(
    `bukoor-${currentDate}.json`,
    text,
  );
  if (!isSaved) return;
  decodeBackup(text, currentDate);
  set(noticeAtom, { message: get(i18nAtom).t("data.export.done") });
});

/** Resolves to null if the user cancels. Changes nothing. */
export const pickBackupAtom = atom(null, async (get) => {
  const text = await get(servicesAtom).documents.pickTextFile(
    MAX_BACKUP_BYTE_COUNT,
  );
  return text === null ? null : decodeBackup(text, get(currentDateAtom));
});

/** Shows the prompts that this phone has never shown. Today's banner reports the rest. */
const requestPermissionsAtom = atom(null, async (get, set) => {
  for (const { name, status } of get(alarmStatusAtom)?.conditions ?? []) {
    if (status !== "notDetermined") continue;
    await set(resolveConditionAtom, name).catch((error) =>
      logError(`Requesting condition ${name}`, error),
    );
  }
});

/** Rejects only if nothing was changed. */
export const importBackupAtom = atom(null, async (get, set, backup: Backup) => {
  await set(assertNoActiveWakeAtom);
  applyBackup(get(databaseAtom), backup);
  // The snackbar's undo action refers to replaced rows.
  set(noticeAtom, null);
  await set(syncAlarmsAtom);
  if (backup.tables.profile.length > 0) await set(requestPermissionsAtom);

  // Last, because a change of direction reloads the app.
  try {
    await set(updatePreferencesAtom, {
      ...backup.preferences,
      isOnboardingClosed: true,
    });
    set(noticeAtom, { message: get(i18nAtom).t("data.import.done") });
  } catch (error) {
    logError("Saving the imported preferences", error);
    // Onboarding would overwrite the imported profile and schedule.
    set(preferencesAtom, { ...get(preferencesAtom), isOnboardingClosed: true });
    set(noticeAtom, {
      message: get(i18nAtom).t("data.import.doneWithoutPreferences"),
    });
  }
});
