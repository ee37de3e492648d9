import type { Database } from "../../src/core/database/Database";
import { saveWakeRecord } from "../../src/core/database/repositories/wakeRepository";
import { getWeekday, listRangeDates } from "../../src/domain/time/localDate";
import { toTimestamp } from "../../src/domain/time/localTime";
import { MINUTE_MS } from "../../src/domain/time/units";
import type { DateRange } from "../../src/models/time";

const LAST_WORK_WEEKDAY = 4;

/** The sample user's 07:30 wakes. Every ninth day of a month needs the backup. */
export function seedAlarm(database: Database, range: DateRange): void {
  const dates = listRangeDates(range);
  database.runInTransaction(() => {
    for (const date of dates) {
      if (getWeekday(date) > LAST_WORK_WEEKDAY) continue;
      const dueAt = toTimestamp(date, "07:30");
      const dayOfMonth = Number(date.slice(-2));
      const isLate = dayOfMonth % 9 === 7;
      const solvedAt = dueAt + (isLate ? 8 : dayOfMonth % 3) * MINUTE_MS;
      saveWakeRecord(database, {
        wakeId: `wake-${date}@${date}T07:30`,
        kind: "work",
        date,
        dueAt,
        rangAt: dueAt,
        solvedAt,
        missedAt: isLate ? dueAt + 5 * MINUTE_MS : null,
        endedAt: solvedAt + 3 * MINUTE_MS,
        outcome: "confirmed",
      });
    }
  });
}
