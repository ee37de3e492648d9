import { useTranslation } from "react-i18next";

import { useFormatter } from "../../atoms/i18n";
import { useWriteDatabase } from "../../atoms/writeDatabase";
import { saveBedtime } from "../../core/database/repositories/planRepository";
import type { DayPlan } from "../../models/plan";
import type { Timestamp } from "../../models/time";

/** Returns a function that sets the bedtime of a plan, with undo. It returns false on failure. */
export function useSaveBedtime({
  date,
  sleep,
}: DayPlan): (bedAt: Timestamp) => boolean {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const writeDatabase = useWriteDatabase();
  return (bedAt) =>
    writeDatabase((database) => saveBedtime(database, date, bedAt), {
      message: t("sleep.bedtime.saved", { time: formatTime(bedAt) }),
      undo: (database) =>
        saveBedtime(database, date, sleep.isChosenByUser ? sleep.bedAt : null),
    });
}
