import { atom } from "jotai";

import { createQueryAtom } from "../../atoms/database";
import { listLatestSleepLogs } from "../../core/database/repositories/sleepRepository";
import { findExtraAlarm } from "../../core/database/repositories/wakeRepository";

export const NIGHTS_PER_PAGE = 7;

export const shownNightCountAtom = atom(NIGHTS_PER_PAGE);

export const shownNightsAtom = createQueryAtom(
  ["sleep_logs"],
  (database, get) => {
    const shownCount = get(shownNightCountAtom);
    const logs = listLatestSleepLogs(database, shownCount + 1);
    return {
      logs: logs.slice(0, shownCount),
      hasMore: logs.length > shownCount,
    };
  },
);

export const sleepNowAlarmAtom = createQueryAtom(["extra_alarms"], (database) =>
  findExtraAlarm(database, "sleepNow"),
);
