import { screen } from "@testing-library/react-native";

import type { FakeServices } from "../../../dev/createFakeServices";
import type { DeviceSetup } from "../../../dev/prepareDevice";
import {
  createPrayerSeed,
  seedPrayer,
} from "../../../dev/sampleData/seedPrayer";
import { MEAL_SETTINGS } from "../../../src/core/database/repositories/mealSettings";
import { updateSettings } from "../../../src/core/database/repositories/settingsRepository";
import { navigationRef } from "../../../src/navigation/navigationRef";
import { launchApp, openRoute, pressTestId } from "../../../test/launchApp";
import { startFocusTimer } from "../../../test/startFocusTimer";

async function openReminderSettings(setup: DeviceSetup = {}) {
  const app = await launchApp(setup);
  await openRoute("ReminderSettings");
  return app;
}

function listPendingTitles({ notifications }: FakeServices) {
  return notifications.state.get().pending.map(({ title }) => title);
}

test("a switch cancels and restores its kind only", async () => {
  const { services } = await openReminderSettings();

  await pressTestId("reminder-meal");
  expect(listPendingTitles(services)).not.toContain("Lunch");
  expect(listPendingTitles(services)).toContain("Time to wind down");

  await pressTestId("reminder-meal");
  expect(listPendingTitles(services)).toContain("Lunch");
});

test("the focus timer notifies with no profile, until it is switched off", async () => {
  const { services } = await openReminderSettings({
    user: "noProfile",
    seed: startFocusTimer,
  });
  expect(listPendingTitles(services)).toEqual(["Focus time is up"]);

  await pressTestId("reminder-focus");

  expect(listPendingTitles(services)).toEqual([]);
});

test.each([
  ["reminder-prayer", "Prayer"],
  ["reminder-weigh-in", "MealSettings"],
])("%s opens %s", async (testId, expectedRoute) => {
  await openReminderSettings({ seed: seedPrayer });
  expect(screen.getByText("Fajr, Dhuhr, Asr, Maghrib, Isha")).toBeOnTheScreen();

  await pressTestId(testId);

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
});

test.each([
  [{}, "Friday, when you wake up"],
  [{ weighInTime: "10:00" }, "Friday at 10:00"],
  [{ isWeighInOn: false }, "Off"],
])("the weigh-in row summarizes %j", async (changes, expected) => {
  await openReminderSettings({
    seed: (database) => updateSettings(database, MEAL_SETTINGS, changes),
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("hides prayer and Ramadan while prayers are off", async () => {
  await openReminderSettings({ seed: createPrayerSeed({ isEnabled: false }) });

  expect(screen.queryByTestId("reminder-fasting")).toBeNull();
});

test("links to the system setting when notifications are denied", async () => {
  const { services } = await openReminderSettings({
    seed: (_database, { notifications }) =>
      notifications.state.update({ status: "denied" }),
  });

  await pressTestId("reminders-blocked-action");

  expect(services.system.state.get().openedUrls).toEqual([
    "app-settings:notifications",
  ]);
});
