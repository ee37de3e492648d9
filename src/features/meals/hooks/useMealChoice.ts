import { useCallback } from "react";

import type { Database } from "../../../core/database/Database";
import { getAdjustmentsByDate } from "../../../core/database/repositories/planRepository";
import type { MealChoice } from "../../../models/nutrition";
import type { MealReference } from "../../../models/routes/meals";
import { useTableQuery } from "./useTableQuery";

export function useMealChoice({
  date,
  itemId,
}: MealReference): MealChoice | null {
  const query = useCallback(
    (database: Database) =>
      getAdjustmentsByDate(database, { startDate: date, endDate: date })[date],
    [date],
  );
  return (
    useTableQuery("meal_choices", query)?.mealChoiceByItemId[itemId] ?? null
  );
}
