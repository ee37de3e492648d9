import type {
  MealChoice,
  NutritionTargets,
  Serving,
} from "../../models/nutrition";
import type { FoodItem, PlanInputs } from "../../models/plan";
import type { LocalDate } from "../../models/time";
import { sumBy } from "../numbers";
import {
  assignServings,
  getShakeKcal,
  MIN_PROTEIN_RATIO,
} from "../nutrition/assignServings";
import { sumServings } from "../nutrition/servingTotals";
import { calculateTargets } from "../nutrition/targets";
import {
  addDaysToDate,
  calculateAge,
  listDateAndNeighbors,
  listDates,
} from "../time/localDate";
import { HOUR_MS } from "../time/units";
import { getAdjustments } from "./adjustments";
import type { DayOutline } from "./dayOutline";
import type { PlanContext } from "./planContext";
import { listAwakeIntervals } from "./preferredMeals";
import { scheduleFood } from "./scheduleFood";
import type { TimedFood } from "./timedFood";

export interface ServedFood extends TimedFood {
  targetDate: LocalDate;
  serving: Serving;
  shiftedMin: number;
}

/** The food that counts toward one date's targets. */
interface DateMenu {
  foods: ServedFood[];
  targets: NutritionTargets;
  targetFraction: number;
  proteinShortfallG: number;
}

const FULL_DAY_AWAKE_MS = 16 * HOUR_MS;

export function buildDateMenu(context: PlanContext, day: DayOutline): DateMenu {
  const { date } = day;
  const { profile, mealSettings: settings } = context.inputs;
  const ageYears = calculateAge(profile.birthDate, date);
  const targets = calculateTargets(profile, date);
  const targetFraction = calculateTargetFraction(context, day);
  const foods = scheduleFood(context, day);

  const shakeKcal = getShakeKcal(ageYears, settings, targets.kcal);
  const shakeCount = foods.filter((food) => food.share === null).length;
  const unplannedTotals = sumServings(
    listUnplannedFoods(context.inputs, date, foods),
  );
  const mealKcal = Math.max(
    0,
    targets.kcal * targetFraction -
      shakeKcal * shakeCount -
      unplannedTotals.kcal,
  );
  const totalShare = sumBy(foods, (food) => food.share ?? 0);
  const requests = foods.map((food) => ({
    slot: food.slot,
    kcal:
      food.share === null
        ? shakeKcal
        : Math.round((mealKcal * food.share) / totalShare),
    choice: findMealChoice(context.inputs, date, food),
  }));
  const servings = assignServings({
    date,
    ageYears,
    settings,
    targets,
    requests,
  });

  const expectedProteinG = targets.proteinG * targetFraction;
  const proteinG =
    unplannedTotals.proteinG + sumBy(servings, (serving) => serving.proteinG);
  return {
    foods: foods.map((food, index) => ({
      ...food,
      targetDate: date,
      serving: servings[index],
      shiftedMin: 0,
    })),
    targets,
    targetFraction,
    proteinShortfallG:
      proteinG < expectedProteinG * MIN_PROTEIN_RATIO
        ? Math.round(expectedProteinG - proteinG)
        : 0,
  };
}

function calculateTargetFraction(
  context: PlanContext,
  day: DayOutline,
): number {
  if (!day.isTransition || context.getFast(day.date)) return 1;
  const awakeIntervals = listAwakeIntervals(
    day.wakeAt,
    day.nap,
    day.sleep.bedAt,
  );
  return (
    sumBy(awakeIntervals, ({ startsAt, endsAt }) => endsAt - startsAt) /
    FULL_DAY_AWAKE_MS
  );
}

/** Food that was eaten but has left the plan, such as the Suhoor of a cancelled fast. */
function listUnplannedFoods(
  inputs: PlanInputs,
  date: LocalDate,
  foods: TimedFood[],
): FoodItem[] {
  return listDates(addDaysToDate(date, -1), 2)
    .flatMap((planDate) => getAdjustments(inputs, planDate).doneItems)
    .filter((item) => "serving" in item)
    .filter(
      ({ id, targetDate }) =>
        targetDate === date && !foods.some((food) => food.id === id),
    );
}

/** A choice is stored under the plan that holds the item, which for Suhoor is often the previous one. */
function findMealChoice(
  inputs: PlanInputs,
  date: LocalDate,
  food: TimedFood,
): MealChoice | null {
  const planDates = food.isTiedToFast ? listDateAndNeighbors(date) : [date];
  return (
    planDates
      .map(
        (planDate) =>
          getAdjustments(inputs, planDate).mealChoiceByItemId[food.id],
      )
      .find(Boolean) ?? null
  );
}
