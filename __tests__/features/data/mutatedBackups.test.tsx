import "../../../test/setUpReanimated";

import { act, screen } from "@testing-library/react-native";

import { seedPremium } from "../../../dev/sampleData/seedPremium";
import { alarmStatusAtom } from "../../../src/atoms/wake";
import { navigationRef } from "../../../src/navigation/navigationRef";
import {
  findDefect,
  generateMutations,
  replaceValue,
} from "../../../test/backupMutations";
import {
  BACKUP_DATE,
  createFullDatabase,
  exportText,
  importText,
} from "../../../test/backups";
import { launchApp, openRoute, openTab } from "../../../test/launchApp";

const ROUTES: [string, object?][] = [
  ["Settings"],
  ["Schedule"],
  ["UpcomingDays"],
  ["AlarmCheck"],
  ["AlarmSettings"],
  ["Gym"],
  ["MealSettings"],
  ["MealDetail", { date: BACKUP_DATE, itemId: "breakfast" }],
  ["Prayer"],
  ["PrayerSettings"],
  ["Ramadan"],
  ["WeeklyReport"],
];

/** Applies every accepted mutation in turn, except those that would remove an object or array. */
function accumulateMutations(originalText: string, seed: number) {
  const countObjects = (text: string) => text.split(/[{[]/).length;
  return generateMutations(originalText, 1200, seed).reduce(
    (text, { path, value }) => {
      const mutatedText = replaceValue(text, path, value);
      return countObjects(mutatedText) < countObjects(text) ||
        findDefect(mutatedText)
        ? text
        : mutatedText;
    },
    originalText,
  );
}

test.each([1, 2])(
  "the screens open and the alarms register after an extreme file (seed %i)",
  async (seed) => {
    const text = accumulateMutations(
      exportText(await createFullDatabase()),
      seed,
    );
    const { store } = await launchApp({
      seed(database, services) {
        importText(database, text);
        seedPremium(database, services);
      },
    });
    expect(store.get(alarmStatusAtom)?.readiness).toBe("ready");

    for (const tab of ["today", "sleep", "meals", "focus", "more"] as const) {
      await openTab(tab);
      expect(screen.getByTestId(`${tab}-screen`)).toBeOnTheScreen();
    }
    for (const [name, params] of ROUTES) {
      await openRoute(name, params);
      expect(screen.queryByTestId("failure-screen")).toBeNull();
      expect(navigationRef.getCurrentRoute()?.name).toBe(name);
      act(() => navigationRef.goBack());
    }
    await openRoute("Tabs", { screen: "Meals", params: { section: "weight" } });
    await openTab("meals");
    expect(screen.getByTestId("meals-screen")).toBeOnTheScreen();
  },
);
