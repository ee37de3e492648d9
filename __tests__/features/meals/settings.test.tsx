import { screen } from "@testing-library/react-native";

import { currentPlanAtom } from "../../../src/atoms/plan";
import { findDish } from "../../../src/domain/nutrition/menu";
import { toLocalTime } from "../../../src/domain/time/localTime";
import {
  enterText,
  launchApp,
  openTab,
  pickTime,
  pressTestId,
} from "../../../test/launchApp";

let store;

beforeEach(async () => {
  ({ store } = await launchApp());
  await openTab("meals");
  await pressTestId("meal-settings-button");
});

function getItemTime(itemId) {
  const item = store.get(currentPlanAtom).items.find(({ id }) => id === itemId);
  return item ? toLocalTime(item.plannedAt) : null;
}

function countMeatDishes() {
  return store
    .get(currentPlanAtom)
    .items.flatMap((item) => item.serving?.portions ?? [])
    .filter(({ dishId }) => !findDish(dishId).isVegetarian).length;
}

test("the vegetarian switch removes meat from the plan", async () => {
  expect(countMeatDishes()).toBeGreaterThan(0);

  await pressTestId("vegetarian-switch");

  expect(countMeatDishes()).toBe(0);
  expect(screen.getByTestId("exclude-fish")).toBeChecked();
});

test("an excluded allergen is hidden from the menu", async () => {
  await pressTestId("exclude-shellfish");
  await pressTestId("back-button");
  await pressTestId("meals-section-menu");

  await enterText("dish-search", "shrimp");

  expect(screen.getByTestId("no-dishes")).toBeOnTheScreen();
  expect(
    screen.getByText("Dishes with foods you exclude are hidden."),
  ).toBeOnTheScreen();
});

test("a meal time moves the planned meal until it is reset", async () => {
  await pressTestId("meal-time-lunch");
  await pickTime("12:15");
  expect(getItemTime("lunch")).toBe("12:15");

  await pressTestId("reset-meal-times");

  expect(getItemTime("lunch")).toBe("13:00");
});

test("a meal time before waking is refused with the allowed range", async () => {
  await pressTestId("meal-time-breakfast");

  await pickTime("06:00");

  expect(screen.getByText(/from 07:30 to 23:30/)).toBeOnTheScreen();
  expect(getItemTime("breakfast")).toBe("08:00");
});

test("the weigh-in follows the chosen day and time", async () => {
  await pressTestId("weekday-1");
  await pressTestId("weigh-in-on-waking");
  await pressTestId("weigh-in-time");
  await pickTime("20:00");

  expect(getItemTime("weighIn")).toBe("20:00");
});

test("the switch removes the weigh-in from the plan", async () => {
  await pressTestId("weekday-1");
  expect(getItemTime("weighIn")).toBe("07:30");

  await pressTestId("weigh-in-switch");

  expect(getItemTime("weighIn")).toBeNull();
});
