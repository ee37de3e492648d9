import type { Database } from "../../src/core/database/Database";
import { MEAL_SETTINGS } from "../../src/core/database/repositories/mealSettings";
import {
  addLateness,
  saveMealChoice,
} from "../../src/core/database/repositories/planRepository";
import { saveProfile } from "../../src/core/database/repositories/profileRepository";
import { updateSettings } from "../../src/core/database/repositories/settingsRepository";
import { FOOD_TAGS } from "../../src/models/nutrition";
import { SAMPLE_PROFILE } from "../sampleData/sampleUser";
import { seedMeals } from "../sampleData/seedMeals";
import { seedPrayer } from "../sampleData/seedPrayer";
import { enterValue, openRoute, pressTestIds, type Scene } from "./scene";

const DATE = "2027-01-11";

function seedHistory(database: Database): void {
  seedMeals(database, { startDate: "2026-06-01", endDate: DATE });
}

function openMeals(...testIds: string[]): Promise<void> {
  return pressTestIds("tab-meals", ...testIds);
}

async function submitWeight(text: string): Promise<void> {
  await openMeals("meals-section-weight", "add-weight");
  await enterValue("weigh-in-input", text);
  await pressTestIds("save-button");
}

export default [
  {
    name: "meals-today",
    height: 1120,
    seed: seedHistory,
    play: () => openMeals("meal-done-breakfast"),
  },
  {
    name: "meals-today-ramadan",
    time: "2027-02-15T17:10",
    height: 1300,
    seed: seedPrayer,
    play: () => openMeals(),
  },
  {
    name: "meals-today-notices",
    height: 1200,
    seed: (database) => {
      saveProfile(database, {
        ...SAMPLE_PROFILE,
        sex: "f",
        heightCm: 152,
        weightKg: 74,
        activity: 1.2,
        goal: "lose",
      });
      updateSettings(database, MEAL_SETTINGS, { excludedTags: [...FOOD_TAGS] });
      saveMealChoice(database, DATE, "lunch", {
        kind: "restaurant",
        name: "Lentil soup",
        kcal: 380,
        proteinG: 18,
      });
      addLateness(database, DATE, 120);
    },
    play: () => openMeals(),
  },
  { name: "meals-targets", play: () => openMeals("explain-targets") },
  { name: "meals-no-profile", user: "noProfile", play: () => openMeals() },
  { name: "meals-detail", height: 1100, play: () => openMeals("meal-lunch") },
  {
    name: "meals-detail-missing",
    play: () => openRoute("MealDetail", { date: DATE, itemId: "unknown" }),
  },
  { name: "meals-swap", play: () => openMeals("meal-breakfast", "swap-dish") },
  { name: "meals-menu", play: () => openMeals("meals-section-menu") },
  {
    name: "meals-menu-empty",
    play: async () => {
      await openMeals("meals-section-menu");
      await enterValue("dish-search", "sushi");
    },
  },
  {
    name: "meals-dish",
    play: () => openRoute("DishDetail", { dishId: "chickpea-fatteh" }),
  },
  {
    name: "meals-settings",
    height: 1300,
    play: () =>
      openMeals(
        "meal-settings-button",
        "exclude-shellfish",
        "exclude-fava",
        "weigh-in-on-waking",
      ),
  },
  {
    name: "meals-settings-time",
    play: () => openMeals("meal-settings-button", "meal-time-lunch"),
  },
  {
    name: "meals-weight",
    seed: seedHistory,
    play: () => openMeals("meals-section-weight"),
  },
  { name: "meals-weight-empty", play: () => openMeals("meals-section-weight") },
  { name: "meals-weight-invalid", play: () => submitWeight("800") },
  { name: "meals-weight-jump", play: () => submitWeight("88") },
] satisfies Scene[];
