import type { PlanItem } from "../../models/plan";
import { PRAYER_NAMES } from "../../models/prayer";
import type { Interval } from "../../models/schedule";
import { containsInstant, listDatesAround } from "../time/interval";
import { MINUTE_MS } from "../time/units";
import { listFastsAround, type PlanContext } from "./planContext";

const WATER_AFTER_IFTAR_MS = 30 * MINUTE_MS;

/** Ids carry the date, because a plan longer than 24 h holds some prayers twice. */
export function listPrayerItems(
  context: PlanContext,
  bounds: Interval,
): PlanItem[] {
  const prayers = listDatesAround(bounds).flatMap((date): PlanItem[] => {
    const times = context.getPrayerDay(date)?.times;
    if (!times) return [];
    return PRAYER_NAMES.map((prayerName) => ({
      id: `${prayerName}-${date}`,
      type: "prayer",
      prayerName,
      plannedAt: times[prayerName],
      isDone: false,
    }));
  });
  const waterReminders = listFastsAround(context, bounds).map(
    (fast): PlanItem => ({
      id: `water-${fast.date}`,
      type: "water",
      plannedAt: fast.endsAt + WATER_AFTER_IFTAR_MS,
      isDone: false,
    }),
  );
  return [...prayers, ...waterReminders].filter((item) =>
    containsInstant(bounds, item.plannedAt),
  );
}
