import { useAtomValue } from "jotai";
import { useMemo } from "react";

import { createQueryAtom } from "../../../atoms/database";
import type { Database } from "../../../core/database/Database";

/** Runs `query`, which must be memoized, again after each commit to `table`. */
export function useTableQuery<Result>(
  table: string,
  query: (database: Database) => Result,
): Awaited<Result> {
  return useAtomValue(
    useMemo(() => createQueryAtom([table], query), [table, query]),
  );
}
