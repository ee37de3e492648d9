import { screen } from "@testing-library/react-native";

import { OFFICE_SCHEDULE } from "../../../dev/sampleData/sampleUser";
import { saveSchedule } from "../../../src/core/database/repositories/scheduleRepository";
import { pressTestIds } from "../../../test/launchApp";
import { expectText, launchOnRoute } from "../../../test/scheduleScreens";

test("the commute cannot exceed 240 minutes", async () => {
  await launchOnRoute("Schedule", {
    seed: (database) =>
      saveSchedule(database, {
        ...OFFICE_SCHEDULE,
        shifts: [{ ...OFFICE_SCHEDULE.shifts[0], commuteMin: 235 }],
      }),
  });

  await pressTestIds("shift-1", "commute-increase");

  expectText("commute", "240 min");
  expect(screen.getByTestId("commute-increase")).toBeDisabled();
});
