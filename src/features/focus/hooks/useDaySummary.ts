import { useAtomValue } from "jotai";
import { useCallback } from "react";

import { databaseAtom, useTableQuery } from "../../../atoms/database";
import type { Database } from "../../../core/database/Database";
import { listDoneTasks } from "../../../core/database/repositories/focusTaskRepository";
import { sumFocusSecondsByDate } from "../../../core/database/repositories/focusTimeRepository";
import { toLocalDate } from "../../../domain/time/localDate";
import type { FocusTask } from "../../../models/focus";
import type { Timestamp } from "../../../models/time";

export function useDaySummary(now: Timestamp): {
  doneTasks: FocusTask[];
  focusedMin: number;
} {
  const date = toLocalDate(now);
  const doneTasks = useTableQuery(
    "focus_tasks",
    useCallback((database: Database) => listDoneTasks(database, date), [date]),
  );
  // Not an atom: the sum depends on `now`, which differs in every render.
  const secondsByDate = sumFocusSecondsByDate(
    useAtomValue(databaseAtom),
    { startDate: date, endDate: date },
    now,
  );
  return {
    doneTasks,
    focusedMin: Math.floor((secondsByDate.get(date) ?? 0) / 60),
  };
}
