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

const commitAtom = atom(null, (get, set, write: Write): boolean => {
  const database = get(databaseAtom);
  try {
    database.runInTransaction(() => write(database));
    return true;
  } catch (error) {
    set(reportSaveFailureAtom, error);
    return false;
  }
});

export const writeDatabaseAtom = atom(
  null,
  (get, set, write: Write, confirmation?: Confirmation): boolean => {
    const isCommitted = set(commitAtom, write);
    if (isCommitted && confirmation) {
      const { message, undo } = confirmation;
      const action = undo && {
        label: get(i18nAtom).t("common.undo"),
        onPress: () => set(commitAtom, undo),
      };
      set(noticeAtom, { message, action });
    }
    return isCommitted;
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
