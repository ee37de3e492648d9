import type { WeightEntry } from "../../models/nutrition";
import { countDaysBetween } from "../time/localDate";

interface WeightPlot {
  /** Whole kilograms at the top, middle and bottom of the axis. */
  ticksKg: number[];
  /** From 0 to 1: `x` from the first date, `y` from the top tick. */
  points: { x: number; y: number }[];
}

/** `entries` must be in date order and cover at least two dates. */
export function plotWeights(entries: WeightEntry[]): WeightPlot {
  const weightsKg = entries.map((entry) => entry.weightKg);
  const bottomKg = Math.ceil(Math.min(...weightsKg)) - 1;
  const stepKg = Math.ceil((Math.max(...weightsKg) - bottomKg) / 2);
  const topKg = bottomKg + 2 * stepKg;
  const startDate = entries[0].date;
  const dayCount = countDaysBetween(
    startDate,
    entries[entries.length - 1].date,
  );
  return {
    ticksKg: [topKg, bottomKg + stepKg, bottomKg],
    points: entries.map(({ date, weightKg }) => ({
      x: countDaysBetween(startDate, date) / dayCount,
      y: (topKg - weightKg) / (topKg - bottomKg),
    })),
  };
}
