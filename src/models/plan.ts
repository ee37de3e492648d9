import type { FoodSlot, NutritionTargets, Serving } from "./nutrition";
import type { PrayerName } from "./prayer";
import type { LocalDate, Timestamp } from "./time";

interface BaseItem {
  /** Unique within its plan and unchanged when the item moves, e.g. `lunch`. */
  id: string;
  plannedAt: Timestamp;
  isDone: boolean;
}

export interface FoodItem extends BaseItem {
  type: "meal" | "preWorkout" | "shake" | "suhoor" | "iftar";
  slot: FoodSlot;
  shiftedMin: number;
  serving: Serving;
}

export interface PrayerItem extends BaseItem {
  type: "prayer";
  prayerName: PrayerName;
}

export interface GymItem extends BaseItem {
  type: "gym";
  workoutId: number;
  endsAt: Timestamp;
}

export interface IntervalItem extends BaseItem {
  type: "work" | "rest" | "nap" | "bed";
  endsAt: Timestamp;
}

export interface InstantItem extends BaseItem {
  type: "wake" | "water" | "weighIn";
}

export type PlanItem =
  FoodItem | PrayerItem | GymItem | IntervalItem | InstantItem;

/** A loud alarm that a plan asks for. */
export interface PlannedAlarm {
  /** Unique across plans and unchanged when the time is edited. */
  id: string;
  kind: "work" | "dayOff" | "nap" | "suhoor" | "fajr";
  planDate: LocalDate;
  ringAt: Timestamp;
  /** `YYYY-MM-DDTHH:mm` if the alarm follows the wall clock; null for an instant. */
  localDateTime: string | null;
  workStartsAt: Timestamp | null;
}

/** One waking period, from a wake to the next plan's wake. */
export interface DayPlan {
  date: LocalDate;
  startsAt: Timestamp;
  endsAt: Timestamp;
  /** In time order. */
  items: PlanItem[];
  alarms: PlannedAlarm[];
  targets: NutritionTargets;
}
