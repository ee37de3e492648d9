import { fireEvent, screen } from "@testing-library/react-native";

import { seedMeals } from "../../../dev/sampleData/seedMeals";
import { currentPlanAtom } from "../../../src/atoms/plan";
import {
  listLatestWeights,
  recordWeight,
} from "../../../src/core/database/repositories/weightRepository";
import {
  enterText,
  flushUpdates,
  launchApp,
  openTab,
  pressTestId,
  selectPickerValue,
} from "../../../test/launchApp";

function seedEntries(database) {
  recordWeight(database, "2026-03-06", 78);
  recordWeight(database, "2026-11-06", 81.2);
  recordWeight(database, "2027-01-08", 80);
}

async function launchWeight(setup) {
  const app = await launchApp({ seed: seedEntries, ...setup });
  await openTab("meals");
  await pressTestId("weight-summary");
  return app;
}

async function submitWeight(text, openerTestId = "add-weight") {
  await pressTestId(openerTestId);
  await enterText("weigh-in-input", text);
  await pressTestId("save-button");
}

async function pickDay(day) {
  await pressTestId("weigh-in-date");
  await selectPickerValue("day-picker", day);
  await pressTestId("picker-done");
}

test.each(["78.5", "٧٨٫٥", " 78,5 "])(
  "a weigh-in typed as %p updates the weight and targets",
  async (text) => {
    const { store } = await launchWeight();

    await submitWeight(text);

    expect(screen.getByTestId("current-weight")).toHaveTextContent("78.5 kg");
    expect(screen.getByTestId("weight-row-2027-01-11")).toHaveTextContent(
      /−1\.5/,
    );
    expect(store.get(currentPlanAtom).targets.proteinG).toBe(126);
  },
);

test.each([
  ["", /Enter a number/],
  ["heavy", /digits only/],
  ["800", /12 to 300/],
])("%p is refused with its cause", async (text, message) => {
  await launchWeight();

  await submitWeight(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByTestId("weigh-in-input")).toHaveDisplayValue(text);
});

test.each([
  ["confirm-button", 88],
  ["cancel-button", 80],
])("after a jump over 5 kg, %s leaves %d kg", async (testId, expectedKg) => {
  const { database } = await launchWeight();
  await submitWeight("88");

  await pressTestId(testId);

  expect(listLatestWeights(database, 1)[0].weightKg).toBe(expectedKg);
});

test("editing the latest entry updates the current weight", async () => {
  await launchWeight();

  await submitWeight("81.2", "weight-row-2027-01-08");

  expect(screen.getByTestId("current-weight")).toHaveTextContent("81.2 kg");
  expect(screen.getByText("No change since 6 November")).toBeOnTheScreen();
});

test("editing the date moves the entry", async () => {
  await launchWeight();
  await pressTestId("weight-row-2027-01-08");

  await pickDay(5);
  await pressTestId("save-button");

  expect(screen.getByTestId("weight-row-2027-01-05")).toBeOnTheScreen();
  expect(screen.queryByTestId("weight-row-2027-01-08")).toBeNull();
});

test("the editor says when a date already has an entry", async () => {
  await launchWeight();
  await pressTestId("add-weight");

  await pickDay(8);

  expect(screen.getByText(/replaces the 80\.0 kg/)).toBeOnTheScreen();
});

test("deleting the latest entry restores the previous weight, until undone", async () => {
  await launchWeight();
  await pressTestId("weight-row-2027-01-08");
  await pressTestId("delete-button");
  expect(screen.getByTestId("current-weight")).toHaveTextContent("81.2 kg");

  await pressTestId("notice-action");

  expect(screen.getByTestId("current-weight")).toHaveTextContent("80.0 kg");
});

test("a weigh-in completes the day's reminder", async () => {
  const { store } = await launchWeight({ time: "2027-01-15T09:00" });

  await submitWeight("79.6");

  expect(store.get(currentPlanAtom).items).toContainEqual(
    expect.objectContaining({ type: "weighIn", isDone: true }),
  );
});

test.each([
  ["month", /after two weigh-ins in this period/],
  ["quarter", /Down 1\.2 kg since 6 November/],
  ["year", /Up 2\.0 kg since 6 March 2026/],
])("the trend over a %s has a text summary", async (period, summary) => {
  await launchWeight();

  await pressTestId(`weight-period-${period}`);

  expect(screen.getByTestId("weight-trend")).toHaveTextContent(summary);
});

test("the reminder link opens only the weigh-in settings", async () => {
  await launchWeight();

  await pressTestId("weigh-in-settings");

  expect(screen.getByTestId("weigh-in-switch")).toBeChecked();
  expect(screen.queryByTestId("vegetarian-switch")).toBeNull();
});

test("an empty history says what to do", async () => {
  await launchWeight({ seed: undefined });

  expect(screen.getByText("No weigh-ins yet")).toBeOnTheScreen();
});

test("ten years of history load one page at a time", async () => {
  await launchWeight({
    seed: (database) =>
      seedMeals(database, { startDate: "2017-01-11", endDate: "2027-01-11" }),
  });
  const getList = () =>
    screen.UNSAFE_getAllByProps({ testID: "weight-history" })[0];
  const initialRowCount = getList().props.data.length;

  fireEvent(getList(), "endReached");
  await flushUpdates();

  expect(initialRowCount).toBe(40);
  expect(getList().props.data).toHaveLength(80);
});
