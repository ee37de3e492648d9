import type { WeightEntry } from "../../../models/nutrition";
import type { DateRange, LocalDate } from "../../../models/time";
import type { Database } from "../Database";

/** Replaces any entry of `date`. The latest entry becomes the profile's weight. */
export function recordWeight(
  database: Database,
  date: LocalDate,
  weightKg: number,
): void {
  database.runInTransaction(() => {
    database.upsertRow("weight_entries", { date, weightKg });
    updateProfileWeight(database);
  });
}

/** The profile keeps its weight when the only entry is deleted. */
export function deleteWeight(database: Database, date: LocalDate): void {
  database.runInTransaction(() => {
    database.deleteRows("weight_entries", "date = ?", [date]);
    updateProfileWeight(database);
  });
}

/** Newest first. */
export function listLatestWeights(
  database: Database,
  maxCount: number,
): WeightEntry[] {
  return database.selectRows(
    "SELECT * FROM weight_entries ORDER BY date DESC LIMIT ?",
    [maxCount],
  );
}

/** Oldest first. */
export function listWeights(
  database: Database,
  { startDate, endDate }: DateRange,
): WeightEntry[] {
  return database.selectRows(
    "SELECT * FROM weight_entries WHERE date BETWEEN ? AND ? ORDER BY date",
    [startDate, endDate],
  );
}

export function findWeight(
  database: Database,
  date: LocalDate,
): WeightEntry | null {
  return database.selectRow("SELECT * FROM weight_entries WHERE date = ?", [
    date,
  ]);
}

/**
 * The last entry up to `date`, else the first one after it. The entry of
 * `ignoredDate`, which is being edited, does not count.
 */
export function findAdjacentWeight(
  database: Database,
  date: LocalDate,
  ignoredDate: LocalDate | null,
): WeightEntry | null {
  const baseQuery = "SELECT * FROM weight_entries WHERE date IS NOT ?";
  return (
    database.selectRow(
      `${baseQuery} AND date <= ? ORDER BY date DESC LIMIT 1`,
      [ignoredDate, date],
    ) ?? database.selectRow(`${baseQuery} ORDER BY date LIMIT 1`, [ignoredDate])
  );
}

function updateProfileWeight(database: Database): void {
  const [latestEntry] = listLatestWeights(database, 1);
  if (!latestEntry) return;
  database.updateRows("profile", { weightKg: latestEntry.weightKg }, "id = 1");
}
