import { screen } from "@testing-library/react-native";

import {
  createPrayerSeed,
  seedPrayer,
} from "../../../dev/sampleData/seedPrayer";
import {
  launchApp,
  openRoute,
  pressTestId,
  pressText,
} from "../../../test/launchApp";
import { listRingTimes } from "../../../test/listRingTimes";

async function openSettings(seed = seedPrayer) {
  const app = await launchApp({ seed });
  await openRoute("Prayer");
  await pressTestId("prayer-settings-button");
  return app;
}

test("a chosen method replaces the country's", async () => {
  await openSettings();

  await pressText("Umm al-Qura (automatic)");
  await pressText("Muslim World League");

  expect(screen.getByTestId("adjusted-isha")).toHaveTextContent("18:39");
});

test("the automatic method can be restored", async () => {
  await openSettings(createPrayerSeed({ method: "egypt" }));

  await pressTestId("prayer-method");
  await pressText("Automatic");

  expect(screen.getByText("Umm al-Qura (automatic)")).toBeOnTheScreen();
});

test("the Hanafi Asr is later", async () => {
  await openSettings();

  await pressText("Hanafi");

  expect(screen.getByTestId("adjusted-asr")).toHaveTextContent("15:47");
});

test("resetting the offsets can be undone", async () => {
  await openSettings();
  await pressTestId("offset-fajr-decrease");
  await pressText("Reset");
  expect(screen.getByTestId("adjusted-fajr")).toHaveTextContent("05:17");

  await pressText("Undo");

  expect(screen.getByTestId("adjusted-fajr")).toHaveTextContent("05:16");
});

test("“Wake me for Fajr” adds an alarm and keeps the work alarm", async () => {
  const { services } = await openSettings();

  await pressText("Wake me for Fajr");

  expect(listRingTimes(services, "2027-01-12")).toEqual(["05:17", "07:30"]);
});

test.each([
  ["the Fajr alarm", ["back-button", "prayer-alarm-fajr"]],
  ["prayer", ["prayer-enabled"]],
])("turning %s off cancels the loud Fajr alarm", async (_setting, testIds) => {
  const { services } = await openSettings(
    createPrayerSeed({ isFajrWakeOn: true }),
  );

  for (const testId of testIds) await pressTestId(testId);

  expect(listRingTimes(services, "2027-01-12")).toEqual(["07:30"]);
});

test("the credits link to their sources", async () => {
  const { services } = await openSettings();

  await pressText(/Tanzil Project/);
  await pressText(/GeoNames/);

  expect(services.system.state.get().openedUrls).toEqual([
    "https://tanzil.net",
    "https://www.geonames.org",
  ]);
});
