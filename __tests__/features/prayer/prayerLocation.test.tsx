import { screen } from "@testing-library/react-native";

import { RIYADH } from "../../../dev/FakeLocation";
import {
  createPrayerSeed,
  seedPrayer,
} from "../../../dev/sampleData/seedPrayer";
import { prayerSettingsAtom } from "../../../src/atoms/prayer";
import { MINUTE_MS } from "../../../src/domain/time/units";
import {
  enterText,
  flushUpdates,
  launchApp,
  openRoute,
  pressTestId,
  pressText,
} from "../../../test/launchApp";
import { silenceWarnings } from "../../../test/silenceConsole";

async function openPicker() {
  const app = await launchApp();
  await openRoute("Prayer");
  await pressTestId("prayer-no-location-action");
  return app;
}

describe("the city picker", () => {
  test("stores the phone's position and closes", async () => {
    await openPicker();

    await pressText("Use my location");

    expect(screen.getByText("Riyadh · Umm al-Qura")).toBeOnTheScreen();
    expect(screen.queryByTestId("city-picker")).toBeNull();
  });

  test.each([
    ["denied", /isn’t allowed/],
    ["timeout", /took too long/],
    ["unavailable", /isn’t available/],
  ])("explains the status %s and accepts a city", async (status, message) => {
    const { services } = await openPicker();
    services.location.state.update({ status });
    await pressText("Use my location");
    expect(screen.getByText(message)).toBeOnTheScreen();

    await enterText("city-search", "Mecca");
    await pressText("Makkah");

    expect(screen.getByText("Makkah · Umm al-Qura")).toBeOnTheScreen();
  });

  test("opens the phone's settings after a denial", async () => {
    const { services } = await openPicker();
    services.location.state.update({ status: "denied" });
    await pressText("Use my location");

    await pressTestId("location-failure-action");

    expect(services.system.state.get().openedUrls).toEqual(["app-settings:"]);
  });

  test("reports a rejected request as unavailable", async () => {
    const { services } = await openPicker();
    services.location.requestPermission = () =>
      Promise.reject(new Error("No activity"));
    const warn = silenceWarnings();

    await pressText("Use my location");
    warn.mockRestore();

    expect(screen.getByText(/isn’t available/)).toBeOnTheScreen();
  });

  test("keeps a city that was chosen while the position was pending", async () => {
    const { services } = await openPicker();
    let resolveLocation;
    services.location.getCurrentLocation = () =>
      new Promise((resolve) => (resolveLocation = resolve));
    await pressText("Use my location");
    await pressText("Jeddah");

    resolveLocation({ status: "found", point: RIYADH });
    await flushUpdates();

    expect(screen.getByText("Jeddah · Umm al-Qura")).toBeOnTheScreen();
  });

  test("offers the phone's position when no city matches", async () => {
    await openPicker();

    await enterText("city-search", "Atlantis");

    expect(screen.getByText("No city found")).toBeOnTheScreen();
    expect(screen.getByText("Use my location")).toBeOnTheScreen();
  });

  test.each([
    ["Dubai", true],
    ["Doha", false],
  ])(
    "after choosing %s the time zone warning is %s",
    async (name, expected) => {
      await openPicker();

      await enterText("city-search", name);
      await pressText(name);

      expect(screen.queryByTestId("other-time-zone") !== null).toBe(expected);
    },
  );

  test("changes the automatic method with the country", async () => {
    await launchApp({ seed: seedPrayer });
    await openRoute("PrayerSettings");
    await pressTestId("prayer-location");

    await enterText("city-search", "مسقط");
    await pressText("Muscat");

    expect(screen.getByText("Oman (automatic)")).toBeOnTheScreen();
  });
});

describe("Today with no location", () => {
  test("shows prayers once a city is chosen", async () => {
    await launchApp();

    await pressTestId("choose-city");
    await pressText("Riyadh");

    expect(screen.getByTestId("item-asr-2027-01-11")).toBeOnTheScreen();
    expect(screen.queryByTestId("choose-city-notice")).toBeNull();
  });

  test("turns prayer off when the user declines", async () => {
    await launchApp();

    await pressText("No, thanks");

    expect(screen.queryByTestId("choose-city-notice")).toBeNull();
    expect(screen.queryByText(/Sha’ban/)).toBeNull();
  });
});

describe("Today after a time zone change", () => {
  test.each([
    ["Keep it", ["keep-location"], "Riyadh"],
    ["Update location", ["update-location", "use-my-location"], "Doha"],
  ])("stops asking after “%s”", async (_answer, testIds, expectedCity) => {
    const { services, store, advanceBy } = await launchApp({
      seed: createPrayerSeed({ confirmedTimeZone: "Asia/Riyadh" }),
    });
    expect(screen.queryByText("Have you travelled?")).toBeNull();
    services.system.state.update({ timeZone: "Asia/Qatar" });
    services.location.state.update({
      point: { latitude: 25.29, longitude: 51.53 },
    });
    await advanceBy(MINUTE_MS);

    for (const testId of testIds) await pressTestId(testId);

    expect(screen.queryByTestId(/time-zone-notice|city-picker/)).toBeNull();
    expect(store.get(prayerSettingsAtom).location.city.name.en).toBe(
      expectedCity,
    );
  });
});
