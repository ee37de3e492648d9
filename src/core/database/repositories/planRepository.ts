import { createEmptyAdjustments } from "../../../domain/plan/adjustments";
import type { MealChoice } from "../../../models/nutrition";
import type {
  DayAdjustments,
  DoneItem,
  Lateness,
  PlanInputs,
  PlanItem,
} from "../../../models/plan";
import type { DateRange, LocalDate, Timestamp } from "../../../models/time";
import type { Database } from "../Database";

interface ItemRow {
  itemId: string;
  json: string;
}

interface DayRow {
  bedAt: Timestamp | null;
  wokeAt: Timestamp | null;
  isLateWakeIgnored: number;
}

/** Stores a snapshot of `item`, so that later changes of settings do not alter it. */
export function setItemDone(
  database: Database,
  date: LocalDate,
  item: PlanItem,
  isDone: boolean,
): void {
  const snapshot = isDone ? { ...item, isDone } : null;
  saveItemJson(database, "done_items", date, item.id, snapshot);
}

export function listDoneItems(
  database: Database,
  range: DateRange,
): DoneItem[] {
  return selectRange<ItemRow>(database, "done_items", range).map(
    ({ date, json }) => ({ date, item: JSON.parse(json) }),
  );
}

/**
 * Returns the id of the new entry. A `leftWork` entry replaces the previous one,
 * because both are measured from the end of the shift.
 */
export function addLateness(
  database: Database,
  date: LocalDate,
  durationMin: number,
  reason: "reported" | "leftWork" = "reported",
): number {
  if (reason === "leftWork") {
    database.deleteRows("lateness_entries", "date = ? AND reason = ?", [
      date,
      reason,
    ]);
  }
  return database.insertRow("lateness_entries", { date, reason, durationMin });
}

export function removeLateness(
  database: Database,
  date: LocalDate,
  id: Lateness["id"],
): void {
  if (id === "lateWake") {
    database.upsertRow("plan_days", { date, isLateWakeIgnored: true });
  } else {
    database.deleteRows("lateness_entries", "id = ?", [id]);
  }
}

export function getMealChoice(
  database: Database,
  date: LocalDate,
  itemId: string,
): MealChoice | null {
  const row = database.selectRow<ItemRow>(
    "SELECT * FROM meal_choices WHERE date = ? AND itemId = ?",
    [date, itemId],
  );
  return row && JSON.parse(row.json);
}

/** A null `choice` restores the suggested dish. */
export function saveMealChoice(
  database: Database,
  date: LocalDate,
  itemId: string,
  choice: MealChoice | null,
): void {
  saveItemJson(database, "meal_choices", date, itemId, choice);
}

/** A null `bedAt` restores the default bedtime. */
export function saveBedtime(
  database: Database,
  date: LocalDate,
  bedAt: Timestamp | null,
): void {
  database.upsertRow("plan_days", { date, bedAt });
}

/** Records the real time of a planned wake. Not for Suhoor, Fajr or an unplanned nap. */
export function recordWakeTime(
  database: Database,
  planDate: LocalDate,
  wokeAt: Timestamp,
): void {
  database.upsertRow("plan_days", { date: planDate, wokeAt });
}

export function getAdjustmentsByDate(
  database: Database,
  range: DateRange,
): PlanInputs["adjustmentsByDate"] {
  const adjustmentsByDate: PlanInputs["adjustmentsByDate"] = {};
  const getDay = (date: LocalDate): DayAdjustments =>
    (adjustmentsByDate[date] ??= createEmptyAdjustments());

  for (const row of selectRange<DayRow>(database, "plan_days", range)) {
    const day = getDay(row.date);
    day.bedAt = row.bedAt;
    day.wokeAt = row.wokeAt;
    day.isLateWakeIgnored = row.isLateWakeIgnored === 1;
  }
  for (const { date, ...entry } of selectRange<Lateness>(
    database,
    "lateness_entries",
    range,
  )) {
    getDay(date).latenessEntries.push(entry);
  }
  for (const row of selectRange<ItemRow>(database, "meal_choices", range)) {
    getDay(row.date).mealChoiceByItemId[row.itemId] = JSON.parse(row.json);
  }
  for (const { date, item } of listDoneItems(database, range)) {
    getDay(date).doneItems.push(item);
  }
  return adjustmentsByDate;
}

function selectRange<Row>(
  database: Database,
  table: string,
  { startDate, endDate }: DateRange,
): (Row & { date: LocalDate })[] {
  return database.selectRows(
    `SELECT * FROM ${table} WHERE date BETWEEN ? AND ? ORDER BY date`,
    [startDate, endDate],
  );
}

function saveItemJson(
  database: Database,
  table: string,
  date: LocalDate,
  itemId: string,
  value: object | null,
): void {
  if (value) {
    database.upsertRow(table, { date, itemId, json: JSON.stringify(value) });
  } else {
    database.deleteRows(table, "date = ? AND itemId = ?", [date, itemId]);
  }
}
