import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { currentMinuteAtom } from "../../../atoms/clock";
import { databaseAtom } from "../../../atoms/database";
import { useFormatter } from "../../../atoms/i18n";
import { openSleepAtom } from "../../../atoms/sleep";
import { findOverlappingLog } from "../../../core/database/repositories/sleepRepository";
import { getSleepMinutes, MIN_SLEEP_MIN } from "../../../domain/sleep/sleepLog";
import type { SleepDraft } from "../../../models/sleep";

/** Returns why a log cannot be saved, or null if it can. */
export function useNightError({
  id,
  bedAt,
  wakeAt,
}: SleepDraft): string | null {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatter();
  const database = useAtomValue(databaseAtom);
  const now = useAtomValue(currentMinuteAtom);
  const openSleep = useAtomValue(openSleepAtom);
  // Memoized, or a new log would overlap itself between saving and closing.
  const overlappingLog = useMemo(
    () => findOverlappingLog(database, { bedAt, wakeAt }, id),
    [database, bedAt, wakeAt, id],
  );

  if (wakeAt > now) return t("sleep.log.errors.future");
  if (getSleepMinutes({ bedAt, wakeAt }) < MIN_SLEEP_MIN)
    return t("sleep.log.errors.tooShort");
  if (overlappingLog)
    return t("sleep.log.errors.overlap", {
      range: formatTimeRange(overlappingLog.bedAt, overlappingLog.wakeAt),
    });
  if (openSleep && wakeAt > openSleep.bedAt)
    return t("sleep.log.errors.overlapsOpen", {
      time: formatTime(openSleep.bedAt),
    });
  return null;
}
