import type { FoodSlot } from "../../models/nutrition";
import type { FoodItem, PlanItem } from "../../models/plan";
import type { IconName } from "../Icon";
import type { Category } from "../theme/tokens";

interface PlanItemStyle {
  icon: IconName;
  category: Category;
}

export const ICON_BY_SLOT: Record<FoodSlot, IconName> = {
  breakfast: "egg-outline",
  lunch: "silverware-fork-knife",
  snack: "food-apple-outline",
  dinner: "pot-steam-outline",
  preWorkout: "food-apple-outline",
  shake: "cup-outline",
  suhoor: "weather-night",
  iftar: "moon-waning-crescent",
};

const STYLE_BY_TYPE: Record<
  Exclude<PlanItem, FoodItem>["type"],
  PlanItemStyle
> = {
  wake: { icon: "weather-sunset-up", category: "wake" },
  work: { icon: "briefcase-outline", category: "work" },
  rest: { icon: "sofa-outline", category: "sleep" },
  nap: { icon: "sleep", category: "sleep" },
  bed: { icon: "bed-outline", category: "sleep" },
  gym: { icon: "dumbbell", category: "gym" },
  prayer: { icon: "mosque", category: "prayer" },
  water: { icon: "water-outline", category: "water" },
  weighIn: { icon: "scale-bathroom", category: "work" },
};

export function getPlanItemStyle(item: PlanItem): PlanItemStyle {
  return "serving" in item
    ? { icon: ICON_BY_SLOT[item.slot], category: "meal" }
    : STYLE_BY_TYPE[item.type];
}
