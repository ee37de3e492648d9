import { screen } from "@testing-library/react-native";

import { createPrayerSeed } from "../../../dev/sampleData/seedPrayer";
import { getOpenSleep } from "../../../src/core/database/repositories/sleepRepository";
import { MINUTE_MS } from "../../../src/domain/time/units";
import { launchApp, pressTestId, pressText } from "../../../test/launchApp";
import { parseTime } from "../../../test/time";
import { solveProblem } from "../../../test/wakeSteps";

const BED_TIME = "2027-01-11T23:00";

async function sleepUntilAfterFajr(prayerSettings) {
  const app = await launchApp({
    time: BED_TIME,
    seed: createPrayerSeed(prayerSettings),
  });
  await pressText("Sleep Now");
  await app.advanceTo("2027-01-12T05:20");
  return app;
}

test("a prayer alarm needs no math and leaves the sleep log open", async () => {
  const { database, services } = await sleepUntilAfterFajr({
    isFajrWakeOn: false,
  });

  expect(services.notifications.state.get().shown).toMatchObject([
    { title: "Fajr" },
  ]);
  expect(screen.queryByTestId("keypad")).toBeNull();
  expect(getOpenSleep(database)).toEqual({ bedAt: parseTime(BED_TIME) });
});

test("a confirmed loud Fajr alarm leaves the sleep log open", async () => {
  const { advanceBy, database } = await sleepUntilAfterFajr({
    isFajrWakeOn: true,
  });

  await solveProblem();
  await pressTestId("awake-button");
  await advanceBy(3 * MINUTE_MS);
  await pressTestId("check-button");

  expect(getOpenSleep(database)).toEqual({ bedAt: parseTime(BED_TIME) });
});
