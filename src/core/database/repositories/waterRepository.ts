import { clampNumber } from "../../../domain/numbers";
import type { LocalDate } from "../../../models/time";
import type { Database } from "../Database";

export const MAX_DAILY_WATER_ML = 10_000;

export function getWaterMl(database: Database, date: LocalDate): number {
  const row = database.selectRow<{ volumeMl: number }>(
    "SELECT volumeMl FROM water_totals WHERE date = ?",
    [date],
  );
  return row?.volumeMl ?? 0;
}

/** `changeMl` may be negative. The total is clamped to 0–`MAX_DAILY_WATER_ML`. */
export function addWater(
  database: Database,
  date: LocalDate,
  changeMl: number,
): void {
  const volumeMl = clampNumber(
    getWaterMl(database, date) + changeMl,
    0,
    MAX_DAILY_WATER_ML,
  );
  database.upsertRow("water_totals", { date, volumeMl });
}
