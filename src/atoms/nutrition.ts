import { MEAL_SETTINGS } from "../core/database/repositories/mealSettings";
import { createSettingsAtom } from "./database";

export const mealSettingsAtom = createSettingsAtom(MEAL_SETTINGS);
