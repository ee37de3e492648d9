import { SAMPLE_PROFILE } from "../dev/sampleData/sampleUser";
import { MEAL_SETTINGS } from "../src/core/database/repositories/mealSettings";
import {
  assignServings,
  getShakeKcal,
} from "../src/domain/nutrition/assignServings";
import { sumServings } from "../src/domain/nutrition/servingTotals";
import { calculateTargets } from "../src/domain/nutrition/targets";
import { calculateAge } from "../src/domain/time/localDate";
import type { FoodSlot, FoodTag, MealChoice } from "../src/models/nutrition";
import type { Profile } from "../src/models/profile";

/** Each slot's share of the calories that remain after the shake, in time order. */
export const SHARES_BY_DAY_KIND = {
  regular: { breakfast: 0.25, lunch: 0.35, snack: 0.1, dinner: 0.3 },
  workout: {
    breakfast: 0.25,
    lunch: 0.35,
    preWorkout: 0.1,
    shake: 0,
    dinner: 0.3,
  },
  fasting: { suhoor: 0.35, iftar: 0.45, snack: 0.2 },
  fastingWithoutSnack: { suhoor: 0.4375, iftar: 0.5625 },
};

interface DaySetup {
  date?: string;
  profile?: Profile;
  excludedTags?: FoodTag[];
  dayKind?: keyof typeof SHARES_BY_DAY_KIND;
  choices?: Partial<Record<FoodSlot, MealChoice>>;
}

/** Calls `assignServings` as the planner does, without a schedule. */
export function assignDayServings({
  date = "2027-01-11",
  profile = SAMPLE_PROFILE,
  excludedTags = [],
  dayKind = "regular",
  choices = {},
}: DaySetup = {}) {
  const ageYears = calculateAge(profile.birthDate, date);
  const settings = { ...MEAL_SETTINGS.defaults, excludedTags };
  const targets = calculateTargets(profile, date);
  const shakeKcal =
    dayKind === "workout" ? getShakeKcal(ageYears, settings, targets.kcal) : 0;
  const shares = Object.entries(SHARES_BY_DAY_KIND[dayKind]) as [
    FoodSlot,
    number,
  ][];
  const requests = shares.map(([slot, share]) => ({
    slot,
    kcal:
      slot === "shake"
        ? shakeKcal
        : Math.round((targets.kcal - shakeKcal) * share),
    choice: choices[slot] ?? null,
  }));
  const servings = assignServings({
    date,
    ageYears,
    settings,
    targets,
    requests,
  });
  return {
    ageYears,
    targets,
    servings,
    servingBySlot: Object.fromEntries(
      requests.map(({ slot }, index) => [slot, servings[index]]),
    ),
    portions: servings.flatMap((serving) => serving.portions),
    mainDishIds: servings.map((serving) => serving.portions[0]?.dishId),
    totals: sumServings(servings.map((serving) => ({ serving }))),
  };
}
