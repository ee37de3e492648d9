import type { LocalDate } from "../time";

export type MealsRouteParams = {
  MealDetail: { date: LocalDate; itemId: string };
  MealSettings: undefined;
};
