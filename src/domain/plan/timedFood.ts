import type { FoodItem } from "../../models/plan";
import type { Timestamp } from "../../models/time";

/** A food item that has its time, but no dishes yet. */
export interface TimedFood extends Pick<
  FoodItem,
  "id" | "type" | "slot" | "plannedAt"
> {
  /** Its weight in the day's calories. Null for a shake, whose size is fixed. */
  share: number | null;
  /** Set on meals, which lateness shifts from this time. */
  preferredAt?: Timestamp;
  /** If true, it belongs to the plan that contains `plannedAt`, not to that of its date. */
  isTiedToFast?: boolean;
}
