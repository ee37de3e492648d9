import type { StackRoute } from "../../models/routes";
import { DishDetailScreen } from "./screens/DishDetailScreen";
import { MealDetailScreen } from "./screens/MealDetailScreen";
import { MealSettingsScreen } from "./screens/MealSettingsScreen";
import { MealSwapScreen } from "./screens/MealSwapScreen";
import { WeightEditorScreen } from "./screens/WeightEditorScreen";

export const MEALS_ROUTES: StackRoute[] = [
  { name: "MealDetail", getComponent: () => MealDetailScreen },
  { name: "MealSwap", getComponent: () => MealSwapScreen, isModal: true },
  { name: "DishDetail", getComponent: () => DishDetailScreen },
  { name: "MealSettings", getComponent: () => MealSettingsScreen },
  {
    name: "WeightEditor",
    getComponent: () => WeightEditorScreen,
    isModal: true,
  },
];
