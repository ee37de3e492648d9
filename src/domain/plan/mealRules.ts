import type { MealSlot } from "../../models/nutrition";
import { HOUR_MS } from "../time/units";

/** Both limits are inclusive: exactly 2.5 h and exactly 2 h are allowed. */
export const MEAL_SPACING_MS = 2.5 * HOUR_MS;
export const MEAL_TO_BED_MS = 2 * HOUR_MS;

/** Shares of the day's calories, after any shake. They are scaled to add up to 1. */
export const SHARE_BY_SLOT: Record<MealSlot, number> = {
  breakfast: 0.25,
  lunch: 0.35,
  snack: 0.1,
  dinner: 0.3,
};

export const FASTING_SHARE_BY_SLOT = { suhoor: 0.35, iftar: 0.45, snack: 0.2 };
