import type { Workout } from "./gym";
import type {
  FoodSlot,
  MealChoice,
  MealSettings,
  NutritionTargets,
  Serving,
} from "./nutrition";
import type { PrayerName } from "./prayer";
import type { Profile } from "./profile";
import type { ScheduleInputs, WorkPeriod } from "./schedule";
import type { OpenSleep } from "./sleep";
import type { LocalDate, LocalTime, Timestamp } from "./time";

interface BaseItem {
  /** Unique within its plan and unchanged when the item moves, e.g. `lunch`. */
  id: string;
  plannedAt: Timestamp;
  isDone: boolean;
}

export interface FoodItem extends BaseItem {
  type: "meal" | "preWorkout" | "shake" | "suhoor" | "iftar";
  /** A main meal that serves as the pre-workout meal keeps its own slot. */
  slot: FoodSlot;
  /** The date whose targets it counts toward: for Suhoor, that of its fast. */
  targetDate: LocalDate;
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
  kind: "work" | "dayOff" | "suhoor" | "fajr";
  planDate: LocalDate;
  ringAt: Timestamp;
  /** `YYYY-MM-DDTHH:mm` if the alarm follows the wall clock; null for an instant. */
  localDateTime: string | null;
  workStartsAt: Timestamp | null;
}

export type BedtimeVerdict = "healthy" | "tooShort" | "long";

export interface BedtimeSuggestion {
  bedAt: Timestamp;
  cycleCount: number;
}

/** The sleep that ends a plan. */
export interface PlannedSleep {
  /** `nap` before a first night shift that starts after midnight. */
  type: "bed" | "nap";
  /** Equals `wakeAt` when two shifts leave no time for sleep. */
  bedAt: Timestamp;
  wakeAt: Timestamp;
  /** A chosen bedtime before this would overlap work or commute, and is ignored. */
  earliestBedAt: Timestamp;
  isChosenByUser: boolean;
  /** `isPossible` is false before `earliestBedAt`; it ignores the current time. */
  suggestions: (BedtimeSuggestion & { isPossible: boolean })[];
}

export interface Lateness {
  /** A late wake is derived from the recorded wake time, so it has no row. */
  id: number | "lateWake";
  reason: "reported" | "leftWork" | "lateWake";
  durationMin: number;
}

export interface DroppedMeal {
  id: string;
  slot: FoodSlot;
  reason: "nearMeal" | "nearBedtime" | "fasting";
  kcal: number;
}

export type PlanWarning =
  | { kind: "shortSleep"; sleepMin: number }
  | {
      kind: "workoutWhileFasting";
      workoutId: number;
      suggestedStartTime: LocalTime;
    };

/** One waking period, from a wake to the next plan's wake. */
export interface DayPlan {
  date: LocalDate;
  startsAt: Timestamp;
  endsAt: Timestamp;
  /** In time order. */
  items: PlanItem[];
  alarms: PlannedAlarm[];
  targets: NutritionTargets;
  /** The part of `targets` that the meals deliver: 1 except into and out of nights. */
  targetFraction: number;
  /** Grams below the protein target when the dishes reach under 90% of it; else 0. */
  proteinShortfallG: number;
  /** Null on a day off. */
  work: WorkPeriod | null;
  sleep: PlannedSleep;
  latenessEntries: Lateness[];
  droppedMeals: DroppedMeal[];
  isFasting: boolean;
  warnings: PlanWarning[];
}

/** What the user did to one plan. */
export interface DayAdjustments {
  bedAt: Timestamp | null;
  wokeAt: Timestamp | null;
  isLateWakeIgnored: boolean;
  latenessEntries: Lateness[];
  doneItems: PlanItem[];
  mealChoiceByItemId: Partial<Record<string, MealChoice>>;
}

export interface DoneItem {
  /** The date of the plan that holds `item`. */
  date: LocalDate;
  item: PlanItem;
}

export interface PlanInputs extends ScheduleInputs {
  profile: Profile;
  mealSettings: MealSettings;
  workouts: Workout[];
  /** Non-null while Sleep Now is on. */
  openSleep: OpenSleep | null;
  adjustmentsByDate: Partial<Record<LocalDate, DayAdjustments>>;
}
