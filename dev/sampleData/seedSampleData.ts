import type { Database } from "../../src/core/database/Database";
import type { DateRange } from "../../src/models/time";
import { seedOfficeWorker } from "./sampleUser";
import { seedAlarm } from "./seedAlarm";
import { seedFocus } from "./seedFocus";
import { seedGym } from "./seedGym";
import { seedMeals } from "./seedMeals";
import { seedPrayer } from "./seedPrayer";
import { seedReport } from "./seedReport";
import { seedSchedule } from "./seedSchedule";
import { seedSleep } from "./seedSleep";

/** Stores a user of every feature, with history on each date of `range`. */
export function seedSampleData(database: Database, range: DateRange): void {
  database.runInTransaction(() => {
    seedOfficeWorker(database);
    seedSchedule(database, range);
    seedPrayer(database);
    seedGym(database, range);
    seedMeals(database, range);
    seedSleep(database, range);
    seedAlarm(database, range);
    seedFocus(database, range);
    seedReport(database, range);
  });
}
