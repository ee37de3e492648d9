import type { Database } from "../../src/core/database/Database";
import {
  addWater,
  getWaterMl,
} from "../../src/core/database/repositories/waterRepository";
import { recordWeight } from "../../src/core/database/repositories/weightRepository";
import { getWeekday, listRangeDates } from "../../src/domain/time/localDate";
import type { DateRange } from "../../src/models/time";
import { SAMPLE_PROFILE } from "./sampleUser";

const FRIDAY = 5;

/** Stores daily water, and weekly weigh-ins that end at the sample profile's weight. */
export function seedMeals(database: Database, range: DateRange): void {
  const dates = listRangeDates(range);
  const fridays = dates.filter((date) => getWeekday(date) === FRIDAY);
  database.runInTransaction(() => {
    dates.forEach((date, index) => {
      const volumeMl =
        date === range.endDate ? 1000 : 2000 + ((index * 3) % 5) * 250;
      addWater(database, date, volumeMl - getWaterMl(database, date));
    });
    fridays.reverse().forEach((date, weeksAgo) => {
      const excessKg =
        6 * (1 - Math.exp(-weeksAgo / 24)) + 0.25 * Math.sin(weeksAgo * 1.7);
      recordWeight(
        database,
        date,
        Math.round((SAMPLE_PROFILE.weightKg + excessKg) * 10) / 10,
      );
    });
  });
}
