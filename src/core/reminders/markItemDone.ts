import { buildDayPlan } from "../../domain/plan/buildDayPlan";
import type { LocalDate } from "../../models/time";
import type { Database } from "../database/Database";
import { setItemDone } from "../database/repositories/planRepository";
import { loadPlanInputs } from "../plan/loadPlanInputs";

/** Does nothing if the item has left the plan since its notification was shown. */
export function markItemDone(
  database: Database,
  date: LocalDate,
  itemId: string,
): void {
  const inputs = loadPlanInputs(database, date);
  const item =
    inputs && buildDayPlan(inputs, date).items.find(({ id }) => id === itemId);
  if (item) setItemDone(database, date, item, true);
}
