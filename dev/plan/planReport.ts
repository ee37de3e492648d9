import { format } from "date-fns/format";

import { buildDayPlans } from "../../src/domain/plan/buildDayPlan";
import type { FoodSlot, NutritionTargets } from "../../src/models/nutrition";
import type { PlanItem } from "../../src/models/plan";
import type { PrayerName } from "../../src/models/prayer";
import type { Scenario } from "./scenario";

interface ReportItem {
  type: PlanItem["type"];
  plannedAt: string;
  prayerName?: PrayerName;
  slot?: FoodSlot;
  kcal?: number;
  proteinG?: number;
}

interface PlanReport {
  targets: Pick<
    NutritionTargets,
    "kcal" | "proteinG" | "waterMl" | "idealWeightKg"
  >;
  items: ReportItem[];
}

export function buildPlanReport({
  inputs,
  startDate,
  dayCount,
}: Scenario): PlanReport {
  const plans = buildDayPlans(inputs, startDate, dayCount);
  const { kcal, proteinG, waterMl, idealWeightKg } = plans[0].targets;
  return {
    targets: { kcal, proteinG, waterMl, idealWeightKg },
    items: plans
      .flatMap((plan) => plan.items)
      .sort((first, second) => first.plannedAt - second.plannedAt)
      .map(toReportItem),
  };
}

function toReportItem(item: PlanItem): ReportItem {
  const { type } = item;
  const plannedAt = format(item.plannedAt, "yyyy-MM-dd'T'HH:mm:ssxxx");
  if ("serving" in item) {
    const { kcal, proteinG } = item.serving;
    return { type, slot: item.slot, plannedAt, kcal, proteinG };
  }
  return type === "prayer"
    ? { type, prayerName: item.prayerName, plannedAt }
    : { type, plannedAt };
}
