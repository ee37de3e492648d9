import type { TFunction } from "i18next";

import type { PlanItem } from "../../models/plan";
import type { PrayerName } from "../../models/prayer";
import type { Timestamp } from "../../models/time";

const FRIDAY = 5;

export function getPrayerTitle(
  prayerName: PrayerName | "sunrise",
  time: Timestamp,
  t: TFunction,
): string {
  const isJumuah = prayerName === "dhuhr" && new Date(time).getDay() === FRIDAY;
  return t(`plan.prayers.${isJumuah ? "jumuah" : prayerName}`);
}

export function getPlanItemTitle(item: PlanItem, t: TFunction): string {
  if ("serving" in item) return t(`plan.slots.${item.slot}`);
  if (item.type === "prayer")
    return getPrayerTitle(item.prayerName, item.plannedAt, t);
  return t(`plan.items.${item.type}`);
}
