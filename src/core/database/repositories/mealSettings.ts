import type { MealSettings } from "../../../models/nutrition";
import type { SettingsGroup } from "./settingsRepository";

export const MEAL_SETTINGS: SettingsGroup<MealSettings> = {
  name: "meals",
  defaults: {
    offsetMinBySlot: { breakfast: 30, lunch: 330, snack: 510, dinner: 690 },
    excludedTags: [],
    weighInWeekday: 5,
    weighInTime: null,
    isWeighInOn: null,
  },
};
