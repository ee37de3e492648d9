import type { IconName } from "../../components/Icon";
import type { Dish, FoodTag, SideDish, SideKind } from "../../models/nutrition";

const ICON_BY_TAG: Partial<Record<FoodTag, IconName>> = {
  redMeat: "food-steak",
  poultry: "food-drumstick-outline",
  fish: "fish",
  shellfish: "fish",
  egg: "egg-outline",
};

const ICON_BY_SIDE_KIND: Record<SideKind, IconName> = {
  salad: "leaf",
  soup: "pot-steam-outline",
  dairy: "cup-outline",
  fruit: "food-apple-outline",
  driedFruit: "fruit-grapes-outline",
  starch: "barley",
  nuts: "seed-outline",
  protein: "bowl-mix-outline",
};

/** Shows the dish's protein source, or else the kind of dish. */
export function getDishIcon(dish: Dish | SideDish): IconName {
  const tagIcon = dish.tags.map((tag) => ICON_BY_TAG[tag]).find(Boolean);
  if (tagIcon) return tagIcon;
  if ("kind" in dish) return ICON_BY_SIDE_KIND[dish.kind];
  if (dish.slots.includes("shake")) return "cup-outline";
  if (dish.slots.includes("snack")) return "food-apple-outline";
  return "bowl-mix-outline";
}
