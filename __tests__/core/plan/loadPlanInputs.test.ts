import {
  OFFICE_SCHEDULE,
  seedOfficeWorker,
} from "../../../dev/sampleData/sampleUser";
import type { Database } from "../../../src/core/database/Database";
import {
  addLateness,
  listDoneItems,
  recordWakeTime,
  removeLateness,
  saveBedtime,
  saveMealChoice,
  setItemDone,
} from "../../../src/core/database/repositories/planRepository";
import { saveSchedule } from "../../../src/core/database/repositories/scheduleRepository";
import { loadPlanInputs } from "../../../src/core/plan/loadPlanInputs";
import { buildDayPlan } from "../../../src/domain/plan/buildDayPlan";
import { toLocalTime } from "../../../src/domain/time/localTime";
import { createTestDatabase } from "../../../test/createTestDevice";
import { listFoodItems } from "../../../test/planInputs";
import { parseTime } from "../../../test/time";

const DATE = "2027-01-11";

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  seedOfficeWorker(database);
});

function loadPlan() {
  return buildDayPlan(loadPlanInputs(database, DATE)!, DATE);
}

function loadLunch() {
  return listFoodItems(loadPlan()).find((item) => item.id === "lunch")!;
}

describe("a stored plan", () => {
  it("does not exist without a profile", async () => {
    expect(loadPlanInputs(await createTestDatabase(), DATE)).toBeNull();
  });

  it("keeps a done item unchanged when settings change, until it is undone", () => {
    const lunch = loadLunch();
    setItemDone(database, DATE, lunch, true);
    saveSchedule(database, { ...OFFICE_SCHEDULE, preparationMin: 30 });
    expect(loadLunch()).toEqual({ ...lunch, isDone: true });

    setItemDone(database, DATE, lunch, false);
    expect(toLocalTime(loadLunch().plannedAt)).toBe("13:30");
  });

  it("lists the done items of a range only", () => {
    for (const date of ["2027-01-10", DATE, "2027-01-12"])
      setItemDone(database, date, loadLunch(), true);
    expect(
      listDoneItems(database, { startDate: DATE, endDate: DATE }),
    ).toMatchObject([{ date: DATE, item: { id: "lunch" } }]);
  });

  it("adds up lateness and removes one entry", () => {
    const id = addLateness(database, DATE, 30);
    addLateness(database, DATE, 10);
    expect(loadLunch().shiftedMin).toBe(40);
    removeLateness(database, DATE, id);
    expect(loadLunch().shiftedMin).toBe(10);
  });

  it("counts only the last time of leaving work", () => {
    addLateness(database, DATE, 20, "leftWork");
    addLateness(database, DATE, 35, "leftWork");
    expect(loadLunch().shiftedMin).toBe(35);
  });

  it("undoes the shift of a late wake and keeps the wake done", () => {
    recordWakeTime(database, DATE, parseTime(`${DATE}T08:00`));
    expect(loadLunch().shiftedMin).toBe(30);
    removeLateness(database, DATE, loadPlan().latenessEntries[0].id);
    expect(loadLunch().shiftedMin).toBe(0);
    expect(loadPlan().items[0]).toMatchObject({ id: "wake", isDone: true });
  });

  it("stores and clears a bedtime", () => {
    saveBedtime(database, DATE, parseTime(`${DATE}T23:45`));
    recordWakeTime(database, DATE, parseTime(`${DATE}T07:31`));
    expect(toLocalTime(loadPlan().sleep.bedAt)).toBe("23:45");
    saveBedtime(database, DATE, null);
    expect(toLocalTime(loadPlan().sleep.bedAt)).toBe("22:15");
  });

  it("stores and clears a meal choice", () => {
    saveMealChoice(database, DATE, "lunch", {
      kind: "restaurant",
      name: "Mandi",
      kcal: 900,
      proteinG: 50,
    });
    expect(loadLunch().serving.restaurantDishName).toBe("Mandi");
    saveMealChoice(database, DATE, "lunch", null);
    expect(loadLunch().serving.restaurantDishName).toBeNull();
  });
});
