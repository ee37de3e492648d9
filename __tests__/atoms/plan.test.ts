import { databaseAtom } from "../../src/atoms/database";
import { currentPlanAtom } from "../../src/atoms/plan";
import { setItemDone } from "../../src/core/database/repositories/planRepository";
import { updateSettings } from "../../src/core/database/repositories/settingsRepository";
import { startHeadlessApp } from "../../test/startHeadlessApp";

async function startStore() {
  const { store } = await startHeadlessApp();
  return {
    database: store.get(databaseAtom),
    getPlan: () => store.get(currentPlanAtom)!,
  };
}

test("the current plan keeps its identity across an unrelated settings write", async () => {
  const { database, getPlan } = await startStore();
  const previousPlan = getPlan();

  updateSettings(database, { name: "other", defaults: {} }, {});

  expect(getPlan()).toBe(previousPlan);
});

test("marking an item done replaces only that item", async () => {
  const { database, getPlan } = await startStore();
  const { date, items } = getPlan();
  const workItem = items.find(({ id }) => id === "work")!;

  setItemDone(database, date, workItem, true);

  expect(getPlan().items.filter((item) => !items.includes(item))).toEqual([
    { ...workItem, isDone: true },
  ]);
});
