import { screen } from "@testing-library/react-native";

import { seedWorkouts } from "../../../dev/sampleData/seedGym";
import { listEquipment } from "../../../src/core/database/repositories/equipmentRepository";
import { openRoute, pressTestId } from "../../../test/launchApp";
import { launchSubscriberApp, runFirstScan } from "../../../test/scanSteps";

const STORED_EQUIPMENT = ["dumbbells", "bench", "pullUpBar"];

const listExerciseIds = () =>
  screen.getAllByTestId(/^exercise-/).map((row) => row.props.testID);

async function openEquipmentScan({ isOnline = true } = {}) {
  const app = await launchSubscriberApp({
    seed(database, { network }) {
      seedWorkouts(database);
      network.setOnline(isOnline);
    },
  });
  await openRoute("Gym");
  const originalExerciseIds = listExerciseIds();
  await pressTestId("scan-equipment");
  return { ...app, vision: app.services.vision, originalExerciseIds };
}

test("acceptance 11: offline, it needs internet and nothing changes", async () => {
  const { database, vision, originalExerciseIds } = await openEquipmentScan({
    isOnline: false,
  });
  expect(screen.getByText("Needs internet; try later.")).toBeOnTheScreen();
  await pressTestId("take-photo");
  expect(screen.getByTestId("start-scan")).toBeDisabled();

  await pressTestId("back-button");
  expect(vision.requestCount).toBe(0);
  expect(listEquipment(database)).toEqual(STORED_EQUIPMENT);
  expect(listExerciseIds()).toEqual(originalExerciseIds);
});

test("stores only the confirmed findings and regenerates the plan", async () => {
  const { database, originalExerciseIds } = await openEquipmentScan();
  await runFirstScan();
  expect(screen.getByTestId("known-equipment")).toHaveTextContent(
    /DumbbellsFlat bench$/,
  );
  expect(listEquipment(database)).toEqual(STORED_EQUIPMENT);

  await pressTestId("finding-legPress");
  await pressTestId("confirm-equipment");
  expect(
    database.selectRows(
      "SELECT kind FROM equipment WHERE source = 'ai' ORDER BY kind",
    ),
  ).toEqual([{ kind: "barbell" }, { kind: "cableMachine" }, { kind: "rack" }]);
  expect(listEquipment(database)).toEqual(
    expect.arrayContaining(STORED_EQUIPMENT),
  );
  expect(listExerciseIds()).not.toEqual(originalExerciseIds);
});

test("undo removes only the added equipment", async () => {
  const { database, originalExerciseIds } = await openEquipmentScan();
  await runFirstScan();
  await pressTestId("confirm-equipment");
  await pressTestId("notice-action");
  expect(listEquipment(database)).toEqual(STORED_EQUIPMENT);
  expect(listExerciseIds()).toEqual(originalExerciseIds);
});

test("accepts at most 6 photos", async () => {
  await openEquipmentScan();
  for (const testId of ["take-photo", "choose-photo", "choose-photo"])
    await pressTestId(testId);
  expect(screen.getByText("6 of 6")).toBeOnTheScreen();
  expect(screen.queryByTestId("take-photo")).toBeNull();

  await pressTestId("remove-photo-2");
  expect(screen.getByText("Scan 5 photos")).toBeOnTheScreen();
  expect(screen.getByTestId("take-photo")).toBeEnabled();
});

test("an unreadable photo does not discard the findings of the others", async () => {
  const { vision } = await openEquipmentScan();
  vision.queuedOutcomes.push("unreadable");
  await runFirstScan();
  expect(screen.getByText(/One photo couldn’t be read/)).toBeOnTheScreen();
  expect(screen.getByText("Add 4 items to my gym")).toBeOnTheScreen();
});

test("a timeout skips the remaining photos and keeps them for a retry", async () => {
  const { vision, advanceBy } = await openEquipmentScan();
  vision.queuedOutcomes.push("success", "hang");
  await runFirstScan();
  expect(screen.getByText("Checking photo 2 of 3…")).toBeOnTheScreen();
  await advanceBy(20_000);
  expect(vision.requestCount).toBe(2);
  expect(screen.getByText(/2 photos couldn’t be read/)).toBeOnTheScreen();

  await pressTestId("edit-photos");
  expect(screen.getAllByTestId("scan-photo")).toHaveLength(3);
});

test("cancelling uploads no further photo", async () => {
  const { vision } = await openEquipmentScan();
  vision.queuedOutcomes.push("hang");
  await runFirstScan();
  await pressTestId("cancel-scan");
  expect(vision.requestCount).toBe(1);
  expect(screen.getByText("Scan 3 photos")).toBeOnTheScreen();
});

test("says when every finding is already stored", async () => {
  const { vision } = await openEquipmentScan();
  jest.spyOn(vision, "analyzeEquipment").mockResolvedValue(["bench"]);
  await runFirstScan();
  expect(screen.getByText("Nothing new here")).toBeOnTheScreen();
  await pressTestId("confirm-equipment");
  expect(screen.getByTestId("scan-equipment")).toBeOnTheScreen();
  expect(screen.queryByTestId("notice")).toBeNull();
});
