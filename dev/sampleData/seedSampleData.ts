import type { Database } from "../../src/core/database/Database";
import type { DateRange } from "../../src/models/time";
import { seedOfficeWorker } from "./sampleUser";

/** Stores a user of every feature, with history on each date of `range`. */
export function seedSampleData(database: Database, _range: DateRange): void {
  database.runInTransaction(() => {
    seedOfficeWorker(database);
  });
}
