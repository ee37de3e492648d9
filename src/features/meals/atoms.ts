import { atom } from "jotai";

import { currentDateAtom } from "../../atoms/clock";
import { mealSettingsAtom } from "../../atoms/nutrition";
import { currentPlanDateAtom, planInputsAtom } from "../../atoms/plan";
import { profileAtom } from "../../atoms/profile";
import { writeDatabaseAtom } from "../../atoms/writeDatabase";
import { MEAL_SETTINGS } from "../../core/database/repositories/mealSettings";
import { updateSettings } from "../../core/database/repositories/settingsRepository";
import type { Diet } from "../../domain/nutrition/menu";
import { ADULT_AGE_YEARS } from "../../domain/nutrition/targets";
import { buildPlanAndNeighbors } from "../../domain/plan/buildDayPlan";
import { Roster } from "../../domain/schedule/Roster";
import { calculateAge } from "../../domain/time/localDate";
import { toLocalTime } from "../../domain/time/localTime";
import type { MealSettings } from "../../models/nutrition";
import type { FoodItem } from "../../models/plan";
import type { LocalDate, LocalTime } from "../../models/time";

export interface PlannedMeal {
  planDate: LocalDate;
  item: FoodItem;
}

/** With no profile, the menu is that of an adult. */
export const dietAtom = atom((get): Diet => {
  const profile = get(profileAtom);
  return {
    ageYears: profile
      ? calculateAge(profile.birthDate, get(currentDateAtom))
      : ADULT_AGE_YEARS,
    excludedTags: get(mealSettingsAtom).excludedTags,
  };
});

/**
 * The meals of the current plan, and those of adjacent plans that count toward
 * its date: Suhoor usually falls in the night of the previous plan.
 */
export const currentMealsAtom = atom((get): PlannedMeal[] => {
  const inputs = get(planInputsAtom);
  const date = get(currentPlanDateAtom);
  if (!inputs || !date) return [];
  return buildPlanAndNeighbors(inputs, date).flatMap((plan) =>
    plan.items
      .filter((item) => "serving" in item)
      .filter((item) => plan.date === date || item.targetDate === date)
      .map((item) => ({ planDate: plan.date, item })),
  );
});

/** The origin of the meal offsets. Unlike the plan's start, it ignores an early wake. */
export const plannedWakeTimeAtom = atom((get): LocalTime | null => {
  const inputs = get(planInputsAtom);
  const date = get(currentPlanDateAtom);
  if (!inputs || !date) return null;
  return toLocalTime(new Roster(inputs).getWakingPeriod(date).wakeAt);
});

export const updateMealSettingsAtom = atom(
  null,
  (_get, set, changes: Partial<MealSettings>): boolean =>
    set(writeDatabaseAtom, (database) =>
      updateSettings(database, MEAL_SETTINGS, changes),
    ),
);
