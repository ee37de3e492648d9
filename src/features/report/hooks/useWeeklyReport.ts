import { useAtomValue } from "jotai";
import { useMemo } from "react";

import { createQueryAtom } from "../../../atoms/database";
import { servicesAtom } from "../../../atoms/services";
import type { Database } from "../../../core/database/Database";
import { sumFocusSecondsByDate } from "../../../core/database/repositories/focusTimeRepository";
import { listDoneItems } from "../../../core/database/repositories/planRepository";
import { listSleepLogs } from "../../../core/database/repositories/sleepRepository";
import { listWakeRecords } from "../../../core/database/repositories/wakeRepository";
import {
  buildWeeklyReport,
  getPreviousWeek,
  type WeeklyReport,
} from "../../../domain/report/buildWeeklyReport";
import { addDaysToDate } from "../../../domain/time/localDate";
import type { LocalDate, Timestamp } from "../../../models/time";

const REPORT_TABLES = [
  "sleep_logs",
  "wake_records",
  "done_items",
  "focus_days",
  "focus_tasks",
];

export function useWeeklyReport(endDate: LocalDate): WeeklyReport {
  const reportAtom = useMemo(
    () =>
      createQueryAtom(REPORT_TABLES, (database, get) =>
        loadWeeklyReport(database, endDate, get(servicesAtom).clock.getTime()),
      ),
    [endDate],
  );
  return useAtomValue(reportAtom);
}

function loadWeeklyReport(
  database: Database,
  endDate: LocalDate,
  now: Timestamp,
): WeeklyReport {
  const { startDate } = getPreviousWeek(endDate);
  const range = { startDate, endDate };
  // An item after midnight, such as Suhoor, is stored under the previous plan's date.
  const planRange = { startDate: addDaysToDate(startDate, -1), endDate };
  return buildWeeklyReport(
    {
      sleepLogs: listSleepLogs(database, range),
      wakeRecords: listWakeRecords(database, range),
      doneItems: listDoneItems(database, planRange).map(({ item }) => item),
      focusSecondsByDate: sumFocusSecondsByDate(database, range, now),
    },
    endDate,
  );
}
