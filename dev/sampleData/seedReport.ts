import type { Database } from "../../src/core/database/Database";
import { setItemDone } from "../../src/core/database/repositories/planRepository";
import { loadPlanInputs } from "../../src/core/plan/loadPlanInputs";
import { buildDayPlans } from "../../src/domain/plan/buildDayPlan";
import {
  countDaysBetween,
  listDates,
  toNoonDate,
} from "../../src/domain/time/localDate";
import type { DayPlan, PlanItem } from "../../src/models/plan";
import {
  type DateRange,
  type LocalDate,
  WEEKDAYS,
} from "../../src/models/time";

/**
 * Marks most meals and workouts before `endDate` as done. Run it after the
 * profile and workouts are stored. For speed, it repeats the first week's plans.
 */
export function seedReport(
  database: Database,
  { startDate, endDate }: DateRange,
): void {
  const inputs = loadPlanInputs(database, startDate);
  if (!inputs) throw new Error("seedReport requires a stored profile");
  const templates = buildDayPlans(inputs, startDate, WEEKDAYS.length);
  database.runInTransaction(() => {
    listDates(startDate, countDaysBetween(startDate, endDate)).forEach(
      (date, dayIndex) =>
        copyItems(templates[dayIndex % templates.length], date).forEach(
          (item, itemIndex) =>
            setItemDone(
              database,
              date,
              item,
              (dayIndex * 3 + itemIndex) % 8 > 0,
            ),
        ),
    );
  });
}

function copyItems(plan: DayPlan, date: LocalDate): PlanItem[] {
  const offsetMs = toNoonDate(date).getTime() - toNoonDate(plan.date).getTime();
  return plan.items.flatMap((item): PlanItem[] => {
    const plannedAt = item.plannedAt + offsetMs;
    if (item.type === "meal") return [{ ...item, plannedAt, targetDate: date }];
    if (item.type === "gym")
      return [{ ...item, plannedAt, endsAt: item.endsAt + offsetMs }];
    return [];
  });
}
