import { screen } from "@testing-library/react-native";

import {
  createPrayerSeed,
  seedPrayer,
} from "../../../dev/sampleData/seedPrayer";
import { createDeviceLocation } from "../../../src/domain/prayer/cities";
import {
  launchApp,
  openRoute,
  openTab,
  pressTestId,
  pressText,
} from "../../../test/launchApp";

async function openPrayer(setup = {}) {
  const app = await launchApp({ seed: seedPrayer, ...setup });
  await openRoute("Prayer");
  return app;
}

test("the card on More shows the next prayer and opens the screen", async () => {
  await launchApp({ seed: seedPrayer });
  await openTab("more");

  await pressText("Asr at 15:03");

  expect(screen.getByText("Riyadh · Umm al-Qura")).toBeOnTheScreen();
});

describe("prayer times", () => {
  test("are listed with sunrise and the Hijri date", async () => {
    await openPrayer();

    const expectedTimes = {
      fajr: /05:17/,
      sunrise: /06:39/,
      dhuhr: /12:01/,
      asr: /15:03/,
      maghrib: /17:23/,
      isha: /18:53/,
    };
    for (const [name, time] of Object.entries(expectedTimes))
      expect(screen.getByTestId(`prayer-row-${name}`)).toHaveTextContent(time);
    expect(screen.getByText("3 Sha’ban 1448")).toBeOnTheScreen();
  });

  test("use the digits 0–9 in Arabic", async () => {
    await openPrayer({ language: "ar" });

    expect(screen.getByText("3 شعبان 1448")).toBeOnTheScreen();
    expect(screen.getByText("رمضان بعد 28 يومًا")).toBeOnTheScreen();
  });

  test("count down to the next prayer", async () => {
    const { advanceTo } = await openPrayer();
    expect(screen.getByTestId("next-prayer")).toHaveTextContent(
      /2 h 28 min.*Asr15:03/,
    );

    await advanceTo("2027-01-11T15:03");

    expect(screen.getByTestId("next-prayer")).toHaveTextContent(
      /It’s time.*Asr/,
    );
  });

  test("are Friday's, with Jumu’ah, after Isha on Thursday", async () => {
    await openPrayer({ time: "2027-01-14T21:00" });

    expect(screen.getByTestId("prayer-date")).toHaveTextContent(/Tomorrow/);
    expect(screen.getByTestId("prayer-row-dhuhr")).toHaveTextContent(/Jumu’ah/);
  });

  test.each([
    ["prayer-next-day", /Tomorrow.*4 Sha’ban/],
    ["prayer-previous-day", /Yesterday.*2 Sha’ban/],
  ])("change date with %s", async (testId, expectedDate) => {
    await openPrayer();

    await pressTestId(testId);

    expect(screen.getByTestId("prayer-date")).toHaveTextContent(expectedDate);
  });

  test("are labelled as estimates in the polar night", async () => {
    const location = createDeviceLocation({
      latitude: 69.65,
      longitude: 18.96,
    });
    await openPrayer({ seed: createPrayerSeed({ location }) });

    expect(screen.getByText(/These times are estimates/)).toBeOnTheScreen();
  });

  test("are shown with no profile, with a note that no alarm is set", async () => {
    await openPrayer({ user: "noProfile" });

    expect(screen.getByTestId("next-prayer")).toHaveTextContent(/Asr15:03/);
    expect(screen.getByText(/once you finish setting up/)).toBeOnTheScreen();
  });

  test("return when prayer is turned on again", async () => {
    await openPrayer({ seed: createPrayerSeed({ isEnabled: false }) });
    expect(
      screen.queryByTestId(/adhkar-reader|ramadan-status|next-prayer/),
    ).toBeNull();

    await pressText("Turn on");

    expect(screen.getByTestId("next-prayer")).toHaveTextContent(/Asr15:03/);
  });
});

test("an alarm that was turned off stays off after a relaunch", async () => {
  const { relaunch } = await openPrayer();
  await pressTestId("prayer-alarm-dhuhr");

  await relaunch();
  await openRoute("Prayer");

  expect(
    screen.getByRole("switch", { name: "Alarm for Dhuhr" }),
  ).not.toBeChecked();
  expect(screen.getByRole("switch", { name: "Alarm for Asr" })).toBeChecked();
});

describe("adhkar", () => {
  async function pressRepeatedly(testId, pressCount) {
    for (let index = 0; index < pressCount; index++) await pressTestId(testId);
  }

  async function openBeforeSleepDhikr(index) {
    await openPrayer({ time: "2027-01-11T21:00" });
    await pressRepeatedly("adhkar-next", index);
  }

  test("show the meaning and the reference", async () => {
    await openPrayer();

    expect(screen.getByTestId("adhkar-reader")).toHaveTextContent(
      /brought us back to life.*Bukhari 6324/,
    );
  });

  test("show no English in Arabic", async () => {
    await openPrayer({ language: "ar" });

    expect(screen.getByTestId("adhkar-reader")).not.toHaveTextContent(/[a-z]/);
  });

  test("start from the first when the occasion changes", async () => {
    await openBeforeSleepDhikr(5);

    await pressTestId("adhkar-occasion-waking");

    expect(screen.getByTestId("adhkar-position")).toHaveTextContent("1 of 4");
  });

  test("keep their count while the user pages", async () => {
    await openBeforeSleepDhikr(4);
    await pressRepeatedly("adhkar-counter", 2);

    await pressTestId("adhkar-next");
    await pressTestId("adhkar-previous");

    expect(screen.getByTestId("adhkar-counter")).toHaveTextContent(
      /^2\s*of 33/,
    );
  });

  test("advance after the last repeat", async () => {
    await openBeforeSleepDhikr(3);

    await pressRepeatedly("adhkar-counter", 3);

    expect(screen.getByTestId("adhkar-counter")).toHaveTextContent(
      /^0\s*of 33/,
    );
  });

  test("show a long passage whole on request", async () => {
    await openPrayer();
    await pressRepeatedly("adhkar-next", 3);
    expect(screen.queryByText(/\ufd3f200\ufd3e/)).toBeNull();

    await pressText("Read all the verses");

    expect(screen.getByText(/\ufd3f200\ufd3e/)).toBeOnTheScreen();
  });

  test("start again after the last", async () => {
    await openPrayer();

    await pressRepeatedly("adhkar-next", 4);

    expect(screen.getByTestId("adhkar-position")).toHaveTextContent("1 of 4");
  });
});
