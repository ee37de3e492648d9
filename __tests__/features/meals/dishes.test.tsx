import { screen } from "@testing-library/react-native";

import { saveMealChoice } from "../../../src/core/database/repositories/planRepository";
import {
  enterText,
  launchApp,
  openRoute,
  openTab,
  pressTestId,
} from "../../../test/launchApp";

const DATE = "2027-01-11";

async function launchMenu(setup) {
  await launchApp(setup);
  await openTab("meals");
  await pressTestId("meals-section-menu");
}

async function swapSnack() {
  await pressTestId("swap-dish");
  await enterText("dish-search", "dates and laban");
  await pressTestId("dish-row-dates-laban");
}

describe("the menu", () => {
  test("an Arabic search opens the dish with its ingredients and allergens", async () => {
    await launchMenu({ language: "ar" });

    await enterText("dish-search", "فته");
    await pressTestId("dish-row-chickpea-fatteh");

    expect(screen.getByTestId("ingredients-chickpea-fatteh")).toHaveTextContent(
      /حمص مسلوق170 غ.*نباتي.*السمسم/,
    );
  });

  test.each([
    ["suhoor", "yemeni-lentils"],
    ["sides", "lentil-soup"],
  ])("the %s filter narrows a search", async (filter, dishId) => {
    await launchMenu();
    await enterText("dish-search", "lentil");
    expect(screen.getByTestId("dish-row-lentil-bolognese")).toBeOnTheScreen();

    await pressTestId(`menu-filter-${filter}`);

    expect(screen.getByTestId(`dish-row-${dishId}`)).toBeOnTheScreen();
    expect(screen.queryByTestId("dish-row-lentil-bolognese")).toBeNull();
  });

  test("a search without results offers to clear itself", async () => {
    await launchMenu();
    await enterText("dish-search", "sushi");

    await pressTestId("no-dishes-action");

    expect(
      screen.getByTestId("dish-row-apple-peanut-butter"),
    ).toBeOnTheScreen();
  });
});

describe("a planned meal", () => {
  async function launchSnack(setup) {
    await launchApp(setup);
    await openRoute("MealDetail", { date: DATE, itemId: "snack" });
  }

  test("a swap recalculates the portion and its ingredients", async () => {
    await launchSnack();

    await swapSnack();

    expect(screen.getByTestId("ingredients-dates-laban")).toHaveTextContent(
      /375 gLow-fat laban323 gDates, pitted52 g/,
    );
  });

  test("a swap can be undone", async () => {
    await launchSnack();
    await swapSnack();

    await pressTestId("notice-action");

    expect(screen.getByTestId("dish-header")).not.toHaveTextContent(
      /Dates and laban/,
    );
  });

  test("a restaurant dish shows its figures until the suggestion is restored", async () => {
    await launchSnack({
      seed: (database) =>
        saveMealChoice(database, DATE, "snack", {
          kind: "restaurant",
          name: "Kunafa",
          kcal: 410,
          proteinG: 9,
        }),
    });
    expect(screen.getByTestId("dish-header")).toHaveTextContent(
      /Kunafa.*410 kcal.*9 g/,
    );

    await pressTestId("swap-dish");
    await pressTestId("restore-dish");

    expect(screen.getByTestId("dish-header")).not.toHaveTextContent(/Kunafa/);
  });

  test("an eaten meal cannot be swapped", async () => {
    await launchApp();
    await openTab("meals");
    await pressTestId("meal-lunch");

    await pressTestId("toggle-eaten");

    expect(screen.getByText("Today · 13:00 · Eaten")).toBeOnTheScreen();
    expect(screen.queryByTestId("swap-dish")).toBeNull();
  });

  test("a link to a meal that is not in the plan leads to today's meals", async () => {
    await launchApp();
    await openTab("meals");
    await pressTestId("meals-section-menu");
    await openRoute("MealDetail", { date: DATE, itemId: "shake-9" });

    await pressTestId("missing-meal-action");

    expect(screen.getByTestId("meal-lunch")).toBeOnTheScreen();
  });
});
