import { getAppStore } from "../../../src/app/getAppStore";
import { databaseAtom } from "../../../src/atoms/database";
import { listDoneItems } from "../../../src/core/database/repositories/planRepository";
import { markItemDone } from "../../../src/core/reminders/markItemDone";
import { startHeadlessApp } from "../../../test/startHeadlessApp";
import { parseTime } from "../../../test/time";

const MONDAY = "2027-01-11";

describe("Done", () => {
  const range = { startDate: MONDAY, endDate: MONDAY };

  test("marks the meal with the app closed, even days later", async () => {
    const services = (await startHeadlessApp()).createProcess();
    await services.clock.advanceTo(parseTime(`${MONDAY}T13:00`));
    services.clock.setTime(parseTime("2027-01-16T12:00"));

    await services.notifications.pressNotification(
      `reminder:lunch-${MONDAY}`,
      "done",
    );

    const database = (await getAppStore(services)).get(databaseAtom);
    expect(listDoneItems(database, range)).toMatchObject([
      {
        item: {
          id: "lunch",
          serving: { portions: expect.arrayContaining([expect.anything()]) },
        },
      },
    ]);
  });

  test("ignores an item that has left the plan", async () => {
    const database = (await startHeadlessApp()).store.get(databaseAtom);

    markItemDone(database, MONDAY, "shake-1");

    expect(listDoneItems(database, range)).toEqual([]);
  });
});
