import type { Database } from "../../src/core/database/Database";
import {
  findOverlappingLog,
  saveSleepLog,
} from "../../src/core/database/repositories/sleepRepository";
import { listRangeDates } from "../../src/domain/time/localDate";
import { toTimestamp } from "../../src/domain/time/localTime";
import { HOUR_MS } from "../../src/domain/time/units";
import type { DateRange } from "../../src/models/time";

const SAMPLE_HOURS = [6, 7, 8, 8, 5, 8, 8];

/** Logs one night on each date of `range`, cycling through `sleepHours`. */
export function seedSleep(
  database: Database,
  range: DateRange,
  sleepHours = SAMPLE_HOURS,
): void {
  listRangeDates(range).forEach((date, index) => {
    const wakeAt = toTimestamp(date, "07:30");
    const interval = {
      bedAt: wakeAt - sleepHours[index % sleepHours.length] * HOUR_MS,
      wakeAt,
    };
    if (!findOverlappingLog(database, interval))
      saveSleepLog(database, {
        ...interval,
        source: "alarm",
        needsReview: false,
      });
  });
}
