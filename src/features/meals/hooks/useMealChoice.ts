import { useCallback } from "react";

import { useTableQuery } from "../../../atoms/database";
import type { Database } from "../../../core/database/Database";
import { getMealChoice } from "../../../core/database/repositories/planRepository";
import type { MealChoice } from "../../../models/nutrition";
import type { MealReference } from "../../../models/routes/meals";

export function useMealChoice({
  date,
  itemId,
}: MealReference): MealChoice | null {
  return useTableQuery(
    "meal_choices",
    useCallback(
      (database: Database) => getMealChoice(database, date, itemId),
      [date, itemId],
    ),
  );
}
