import { atom, useSetAtom } from "jotai";

import type { Database } from "../core/database/Database";
import { logError } from "../core/logError";
import { databaseAtom } from "./database";
import { i18nAtom } from "./i18n";
import { noticeAtom } from "./notice";

type Write = (database: Database) => void;

interface Confirmation {
  message: string;
  undo?: Write;
}

export const reportSaveFailureAtom = atom(null, (get, set, error: unknown) => {
  logError("Saving", error);
  set(noticeAtom, { message: get(i18nAtom).t("common.saveFailed") });
});

export const writeDatabaseAtom = atom(
  null,
  (get, set, write: Write, confirmation?: Confirmation): boolean => {
    const database = get(databaseAtom);
    try {
      database.runInTransaction(() => write(database));
    } catch (error) {
      set(reportSaveFailureAtom, error);
      return false;
    }
    if (confirmation) {
      const { message, undo } = confirmation;
      const action = undo && {
        label: get(i18nAtom).t("common.undo"),
        onPress: () => set(writeDatabaseAtom, undo),
      };
      set(noticeAtom, { message, action });
    }
    return true;
  },
);

/**
 * Returns a function that runs `write` in one transaction. On failure it tells
 * the user and returns false; the caller then keeps its form open.
 */
export function useWriteDatabase(): (
  write: Write,
  confirmation?: Confirmation,
) => boolean {
  return useSetAtom(writeDatabaseAtom);
}
