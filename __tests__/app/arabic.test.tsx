import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import {
  enterText,
  launchApp,
  openRoute,
  openTab,
  pickDate,
  pressTestId,
  pressTestIds,
} from "../../test/launchApp";
import { launchOnRoute } from "../../test/scheduleScreens";

/** Returns the `direction` style of `element` or of its nearest ancestor that has one. */
function findDirection(element) {
  if (!element) return null;
  return (
    StyleSheet.flatten(element.props.style)?.direction ??
    findDirection(element.parent)
  );
}

test("a time picker is not mirrored in Arabic", async () => {
  await launchOnRoute("Schedule", { language: "ar" });

  await pressTestIds("shift-1", "start-time");

  expect(findDirection(screen.getByTestId("hour-picker"))).toBe("ltr");
});

test("dates entered in Arabic are stored in ASCII", async () => {
  const { database } = await launchApp({
    language: "ar",
    time: "2027-02-08T12:00",
  });

  await openTab("meals");
  await pressTestIds("add-water", "weight-summary", "add-weight");
  await enterText("weigh-in-input", "٧٨٫٥");
  await pressTestId("save-button");
  await openRoute("Schedule");
  await pressTestIds("add-leave", "leave-end");
  await pickDate(2, 11);
  await pressTestId("save-leave");

  expect(
    database.selectRows(
      `SELECT water_totals.date AS waterDate, weight_entries.date AS weightDate,
        leaves.endDate AS leaveEndDate FROM water_totals, weight_entries, leaves`,
    ),
  ).toEqual([
    {
      waterDate: "2027-02-08",
      weightDate: "2027-02-08",
      leaveEndDate: "2027-02-11",
    },
  ]);
});
