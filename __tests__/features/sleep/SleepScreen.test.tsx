import { fireEvent, screen } from "@testing-library/react-native";

import { SAMPLE_PROFILE } from "../../../dev/sampleData/sampleUser";
import { seedNurseSchedule } from "../../../dev/sampleData/seedSchedule";
import { seedSleep } from "../../../dev/sampleData/seedSleep";
import { saveProfile } from "../../../src/core/database/repositories/profileRepository";
import {
  launchApp,
  openTab,
  pickTime,
  pressTestId,
  pressText,
  selectPickerValue,
} from "../../../test/launchApp";

const LAST_WEEK = { startDate: "2027-01-05", endDate: "2027-01-11" };
const seedLastWeek = (database) => seedSleep(database, LAST_WEEK);

async function openSleepTab(seed?) {
  await launchApp({ seed });
  await openTab("sleep");
}

async function setCustomBedtime(time) {
  await pressTestId("custom-bedtime");
  await pickTime(time);
}

async function setNightTimes(bedTime, wakeTime) {
  await pressTestId("bed-time");
  await pickTime(bedTime);
  await pressTestId("wake-time");
  await pickTime(wakeTime);
}

describe("bedtime", () => {
  test("acceptance 5: a bedtime of 02:00 with a wake at 07:30 is too short", async () => {
    await openSleepTab();

    await setCustomBedtime("02:00");

    expect(screen.getByTestId("custom-bedtime")).toHaveTextContent(
      /02:00.*Too short/,
    );
  });

  test("the verdict follows the user's age", async () => {
    await openSleepTab((database) =>
      saveProfile(database, { ...SAMPLE_PROFILE, birthDate: "2011-06-01" }),
    );

    await setCustomBedtime("23:45");

    expect(screen.getByText("Too short")).toBeOnTheScreen();
  });

  test("choosing a suggestion updates the plan", async () => {
    await openSleepTab();

    await pressText("23:45");
    await openTab("today");

    expect(screen.getByTestId("item-bed")).toHaveTextContent(/23:45/);
  });

  test("a bedtime during work is refused with the possible range", async () => {
    await openSleepTab();

    await setCustomBedtime("15:00");

    expect(
      screen.getByText(/Choose a time from 17:30 until 07:30/),
    ).toBeOnTheScreen();
  });

  test("the suggested bedtime can be restored", async () => {
    await openSleepTab();
    await setCustomBedtime("02:00");

    await pressTestId("custom-bedtime");
    await pressText("Use the suggested bedtime");

    expect(screen.getByTestId("bedtime-6")).toBeChecked();
  });
});

describe("last 7 days", () => {
  test("acceptance 6: logs of 6, 7, 8, 8, 5, 8 and 8 h give a deficit of 6 h", async () => {
    await openSleepTab((database) =>
      seedSleep(database, LAST_WEEK, [6, 7, 8, 8, 5, 8, 8]),
    );

    expect(screen.getByTestId("weekly-deficit")).toHaveTextContent("6 h");
  });

  test("long nights do not repay short ones", async () => {
    await openSleepTab((database) =>
      seedSleep(database, LAST_WEEK, [6, 6, 6, 6, 6, 10, 10]),
    );

    expect(screen.getByTestId("weekly-deficit")).toHaveTextContent("10 h");
  });

  test("unlogged days add no deficit", async () => {
    await openSleepTab((database) =>
      seedSleep(database, { ...LAST_WEEK, startDate: "2027-01-10" }, [7]),
    );

    expect(screen.getByTestId("weekly-deficit")).toHaveTextContent("2 h");
    expect(screen.getByText("2 of 7 days logged")).toBeOnTheScreen();
  });

  test("an empty week says so", async () => {
    await openSleepTab();

    expect(screen.getByText("No sleep logged yet.")).toBeOnTheScreen();
  });

  test("the chart has a text summary", async () => {
    await openSleepTab(seedLastWeek);

    fireEvent(screen.getByTestId("week-chart"), "layout", {
      nativeEvent: { layout: { width: 320 } },
    });

    expect(
      screen.getByLabelText(/^Tuesday 6 h, Wednesday 7 h/),
    ).toBeOnTheScreen();
  });
});

describe("nights", () => {
  test("a night can be added on an earlier date", async () => {
    await openSleepTab();
    await pressText("Add a night");
    await setNightTimes("23:00", "06:30");
    await pressTestId("wake-date");
    await selectPickerValue("day-picker", 9);
    await pressTestId("picker-done");

    await pressText("Save");

    expect(screen.getByTestId("night-2027-01-09")).toHaveTextContent(
      /7 h 30 min/,
    );
  });

  test("a night can be edited", async () => {
    await openSleepTab(seedLastWeek);
    await pressTestId("night-2027-01-11");
    await setNightTimes("01:00", "07:00");

    await pressText("Save");

    expect(screen.getByTestId("night-2027-01-11")).toHaveTextContent(
      /01:00 – 07:00/,
    );
  });

  test("deleting a night can be undone", async () => {
    await openSleepTab(seedLastWeek);
    await pressTestId("night-2027-01-11");
    await pressTestId("delete-button");
    expect(screen.queryByTestId("night-2027-01-11")).toBeNull();

    await pressText("Undo");

    expect(screen.getByTestId("night-2027-01-11")).toBeOnTheScreen();
  });

  test("a nap counts toward its day", async () => {
    await openSleepTab((database) =>
      seedSleep(database, { ...LAST_WEEK, startDate: "2027-01-11" }, [6]),
    );
    await pressText("Add a night");
    await setNightTimes("10:00", "11:30");

    await pressText("Save");

    expect(screen.getByTestId("weekly-deficit")).toHaveTextContent("30 min");
  });

  test.each([
    ["06:00", "09:00", "This overlaps your sleep from 23:30 – 07:30."],
    ["10:00", "10:10", "Sleep under 15 minutes isn’t logged."],
    ["12:00", "14:00", "That wake time hasn’t come yet."],
  ])("%s–%s is refused: %s", async (bedTime, wakeTime, expectedMessage) => {
    await openSleepTab(seedLastWeek);
    await pressText("Add a night");

    await setNightTimes(bedTime, wakeTime);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByTestId("save-button")).toBeDisabled();
  });

  test("a night over 14 h is saved after a question", async () => {
    await openSleepTab();
    await pressText("Add a night");
    await setNightTimes("20:00", "11:00");

    await pressText("Save");
    await pressText("Yes, that’s right");

    expect(screen.getByTestId("night-2027-01-11")).toHaveTextContent(/15 h/);
  });

  test("earlier nights are shown on request", async () => {
    await openSleepTab((database) =>
      seedSleep(database, { ...LAST_WEEK, startDate: "2027-01-01" }),
    );

    await pressText("Show earlier nights");

    expect(screen.getByTestId("night-2027-01-01")).toBeOnTheScreen();
  });
});

test("Sleep Now starts from the Sleep tab", async () => {
  await launchApp({ time: "2027-01-11T23:00" });
  await openTab("sleep");

  await pressTestId("sleep-tab-sleep-now");

  expect(screen.getByText("In bed since 23:00")).toBeOnTheScreen();
});

test("the next wake is the end of a coming nap", async () => {
  await launchApp({ time: "2027-01-12T09:30", seed: seedNurseSchedule });
  await openTab("sleep");

  expect(screen.getByTestId("sleep-screen")).toHaveTextContent(
    /Next wake · Today17:30/,
  );
});
