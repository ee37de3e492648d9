import type {
  FoodSlot,
  MealChoice,
  MealSettings,
  NutritionTargets,
  Serving,
} from "../../models/nutrition";
import type { LocalDate } from "../../models/time";
import { countDaysBetween } from "../time/localDate";
import { composeMeal } from "./composeMeal";
import { listMainDishes, suggestMainDish } from "./mainDishes";
import { findDish, isDishAllowed } from "./menu";
import type { MenuDay } from "./menuDay";
import { sumKcal, sumProteinG } from "./portions";

export interface ServingRequest {
  slot: FoodSlot;
  kcal: number;
  choice: MealChoice | null;
}

export interface ServingInputs {
  date: LocalDate;
  ageYears: number;
  settings: MealSettings;
  /** The full daily targets, also when `requests` add up to more or less. */
  targets: Pick<NutritionTargets, "kcal" | "proteinG">;
  requests: ServingRequest[];
}

const PROTEIN_SHAKE_KCAL = 240;
const SHAKE_SUBSTITUTE_SHARE = 0.1;

/** The calories that the shake, or what replaces it, takes from the day. */
export function getShakeKcal(
  ageYears: number,
  { excludedTags }: MealSettings,
  dailyKcal: number,
): number {
  const [dish] = listMainDishes("shake", { ageYears, excludedTags });
  return dish.hasSupplement
    ? PROTEIN_SHAKE_KCAL
    : Math.min(
        PROTEIN_SHAKE_KCAL,
        Math.round(dailyKcal * SHAKE_SUBSTITUTE_SHARE),
      );
}

/** Returns one serving for each of `requests`, in the same order. */
export function assignServings({
  date,
  ageYears,
  settings,
  targets,
  requests,
}: ServingInputs): Serving[] {
  const day: MenuDay = {
    ageYears,
    excludedTags: settings.excludedTags,
    dayIndex: countDaysBetween("1970-01-01", date),
    kcalTarget: targets.kcal,
    proteinDensity: targets.proteinG / targets.kcal,
  };
  return requests.map(({ slot, kcal, choice }, index) => {
    if (choice?.kind === "restaurant") {
      return {
        portions: [],
        restaurantDishName: choice.name,
        kcal: choice.kcal,
        proteinG: choice.proteinG,
      };
    }
    const chosenDish = choice && findDish(choice.dishId);
    const occurrenceIndex = requests
      .slice(0, index)
      .filter((request) => request.slot === slot).length;
    const mainDish =
      chosenDish && isDishAllowed(chosenDish, day)
        ? chosenDish
        : suggestMainDish(day, slot, occurrenceIndex);
    const amounts = composeMeal(day, slot, mainDish, kcal);
    return {
      portions: amounts.map(({ dish, grams }) => ({ dishId: dish.id, grams })),
      restaurantDishName: null,
      kcal: Math.round(sumKcal(amounts)),
      proteinG: Math.round(sumProteinG(amounts)),
    };
  });
}
