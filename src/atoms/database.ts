import { type Atom, atom, type Getter, useAtomValue } from "jotai";
import { useMemo } from "react";

import { Database } from "../core/database/Database";
import {
  getSettings,
  type SettingsGroup,
} from "../core/database/repositories/settingsRepository";
import { sumBy } from "../domain/numbers";
import { type AppStore, servicesAtom } from "./services";

export const databaseAtom = atom(
  (get) => new Database(get(servicesAtom).sqlite),
);

const commitCountByTableAtom = atom<Record<string, number>>({});

/** Makes every query atom of `store` follow the database's commits. */
export function watchDatabase(store: AppStore): void {
  store.get(databaseAtom).onChange((tables) => {
    const commitCounts = { ...store.get(commitCountByTableAtom) };
    for (const table of tables)
      commitCounts[table] = (commitCounts[table] ?? 0) + 1;
    store.set(commitCountByTableAtom, commitCounts);
  });
}

/** Creates an atom that runs `query` again after each commit to one of `tables`. */
export function createQueryAtom<Result>(
  tables: readonly string[],
  query: (database: Database, get: Getter) => Result,
): Atom<Result> {
  const commitCountAtom = atom((get) => {
    const commitCounts = get(commitCountByTableAtom);
    return sumBy(tables, (table) => commitCounts[table] ?? 0);
  });
  return atom((get) => {
    get(commitCountAtom);
    return query(get(databaseAtom), get);
  });
}

/** The value keeps its identity across commits that leave `group` unchanged. */
export function createSettingsAtom<Settings>(
  group: SettingsGroup<Settings>,
): Atom<Settings> {
  const jsonAtom = createQueryAtom(["settings"], (database) =>
    JSON.stringify(getSettings(database, group)),
  );
  return atom((get) => JSON.parse(get(jsonAtom)));
}

/** Runs `query`, which must be memoized, again after each commit to `table`. */
export function useTableQuery<Result>(
  table: string,
  query: (database: Database) => Result,
): Awaited<Result> {
  return useAtomValue(
    useMemo(() => createQueryAtom([table], query), [table, query]),
  );
}
