import { screen } from "@testing-library/react-native";

import { SAMPLE_PROFILE } from "../../../dev/sampleData/sampleUser";
import {
  createPrayerSeed,
  seedPrayer,
} from "../../../dev/sampleData/seedPrayer";
import { currentPlanAtom } from "../../../src/atoms/plan";
import { saveProfile } from "../../../src/core/database/repositories/profileRepository";
import { toLocalTime } from "../../../src/domain/time/localTime";
import {
  launchApp,
  openRoute,
  pressTestId,
  pressText,
} from "../../../test/launchApp";
import { listRingTimes } from "../../../test/listRingTimes";

const EVE_TIME = "2027-02-07T18:00";
const FASTING_TIME = "2027-02-15T10:00";

async function openRamadan(time, seed = seedPrayer) {
  const app = await launchApp({ time, seed });
  await pressTestId("ramadan-notice");
  return app;
}

describe("the evening before Ramadan", () => {
  test("Today announces it and Suhoor is registered for 04:27", async () => {
    const { services } = await launchApp({ time: EVE_TIME, seed: seedPrayer });

    expect(screen.getByTestId("ramadan-notice")).toHaveTextContent(
      /Ramadan starts tomorrow.*04:27/,
    );
    expect(listRingTimes(services, "2027-02-08")).toEqual(["04:27", "07:30"]);
  });

  test("“Not fasting” cancels only that Suhoor", async () => {
    const { services } = await launchApp({ time: EVE_TIME, seed: seedPrayer });

    await pressText("Not fasting");
    await pressText("Not fasting tomorrow");

    expect(listRingTimes(services, "2027-02-08")).toEqual(["07:30"]);
    expect(listRingTimes(services, "2027-02-09")).toHaveLength(2);
  });

  test("a Hijri offset of −1 moves the first fast to 9 February", async () => {
    const { services } = await launchApp({ time: EVE_TIME, seed: seedPrayer });

    await pressText("Change the date");
    await pressTestId("hijri-offset-decrease");

    expect(screen.getByText("9 February – 9 March 2027")).toBeOnTheScreen();
    expect(listRingTimes(services, "2027-02-08")).toEqual(["07:30"]);
  });
});

test("with a Hijri offset of −1, 8 February 2027 is still Monday", async () => {
  await launchApp({
    time: "2027-02-08T10:00",
    seed: createPrayerSeed({ hijriOffsetDays: -1 }),
  });

  expect(screen.getByText(/Mon 8 February.*30 Sha’ban/)).toBeOnTheScreen();
});

describe("during Ramadan", () => {
  test("the Prayer screen leads to the times of Suhoor and Iftar", async () => {
    await launchApp({ time: FASTING_TIME, seed: seedPrayer });
    await openRoute("Prayer");

    await pressTestId("ramadan-status");

    expect(screen.getByTestId("ramadan-summary")).toHaveTextContent(
      /day 8.*05:09.*Suhoor04:24Iftar17:50/,
    );
  });

  test("a Maghrib offset of +3 moves Iftar and the water reminder", async () => {
    const { store } = await launchApp({ time: FASTING_TIME, seed: seedPrayer });
    await openRoute("PrayerSettings");

    for (let count = 0; count < 3; count++)
      await pressTestId("offset-maghrib-increase");

    const items = store
      .get(currentPlanAtom)
      .items.filter(({ type }) => ["iftar", "water"].includes(type));
    expect(items.map(({ plannedAt }) => toLocalTime(plannedAt))).toEqual([
      "17:53",
      "18:23",
    ]);
  });

  test("“Not fasting today” restores lunch", async () => {
    await openRamadan(FASTING_TIME);

    await pressTestId("not-fasting-day");
    await pressTestId("back-button");

    expect(screen.getByTestId("ramadan-notice")).toHaveTextContent(
      /Not fasting today/,
    );
    expect(screen.getByTestId("item-lunch")).toBeOnTheScreen();
  });

  test("one day can be fasted in a month of not fasting", async () => {
    await openRamadan(FASTING_TIME);

    await pressText("Not fasting for the rest of Ramadan");
    await pressTestId("ramadan-day-2027-02-19");

    expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent(
      /Fri 19 February/,
    );
    expect(screen.getByTestId("not-fasting-month")).not.toBeChecked();
  });

  test("a child fasts only after opting in", async () => {
    const { store } = await openRamadan(FASTING_TIME, (database) => {
      seedPrayer(database);
      saveProfile(database, { ...SAMPLE_PROFILE, birthDate: "2016-06-01" });
    });
    expect(store.get(currentPlanAtom).isFasting).toBe(false);

    await pressText("I fast in Ramadan");

    expect(store.get(currentPlanAtom).isFasting).toBe(true);
  });

  test("the work hours row opens the schedule", async () => {
    await openRamadan(FASTING_TIME);

    await pressTestId("ramadan-work-hours");

    expect(screen.getByTestId("schedule-screen")).toBeOnTheScreen();
  });

  test("a user with no location is asked for a city", async () => {
    await openRamadan(FASTING_TIME, null);

    expect(screen.getByTestId("prayer-no-location")).toBeOnTheScreen();
  });
});

describe("Eid", () => {
  test("has no Suhoor alarm unless the user moves the date", async () => {
    const { services } = await launchApp({
      time: "2027-03-08T20:00",
      seed: seedPrayer,
    });
    expect(listRingTimes(services, "2027-03-09")).toEqual(["07:30"]);

    await pressText("Change the date");
    await pressTestId("hijri-offset-decrease");

    expect(listRingTimes(services, "2027-03-09")).toHaveLength(2);
  });

  test("has a greeting and the usual meals", async () => {
    await launchApp({ time: "2027-03-09T10:00", seed: seedPrayer });

    expect(screen.getByText("Eid Mubarak")).toBeOnTheScreen();
    expect(screen.getByTestId("item-lunch")).toBeOnTheScreen();
  });
});

test("after Iftar, the times are labelled as tomorrow's", async () => {
  await launchApp({ time: "2027-02-15T20:00", seed: seedPrayer });

  expect(screen.getByTestId("ramadan-notice")).toHaveTextContent(
    /Tomorrow: Suhoor 04:23/,
  );
});
