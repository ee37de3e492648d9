import { screen } from "@testing-library/react-native";

import { seedNurseSchedule } from "../../../dev/sampleData/seedSchedule";
import {
  getSchedule,
  saveDateOverride,
  saveSchedule,
} from "../../../src/core/database/repositories/scheduleRepository";
import { EMPTY_SCHEDULE } from "../../../src/domain/schedule/defaults";
import {
  enterText,
  pickDate,
  pickTime,
  pressTestIds,
} from "../../../test/launchApp";
import { createOverride } from "../../../test/planInputs";
import { expectText, launchOnRoute } from "../../../test/scheduleScreens";

async function setTime(testId: string, time: string) {
  await pressTestIds(testId);
  await pickTime(time);
}

describe("the shift editor", () => {
  it("changes weekly hours and days, and says when the next alarm rings", async () => {
    const { listRings } = await launchOnRoute("Schedule");
    await pressTestIds("shift-1", "weekday-2");
    await setTime("start-time", "08:00");
    await pressTestIds("save-button");
    expectText("notice", "Next alarm: Wednesday at 06:30");
    expectText("shift-1", "Sun, Mon, Wed, Thu");
    expect(listRings(1)).toEqual(["01-13T06:30"]);
  });

  it("adds a first, named shift with an earlier wake", async () => {
    const { listRings } = await launchOnRoute("Schedule", {
      seed: (database) => saveSchedule(database, EMPTY_SCHEDULE),
    });
    await pressTestIds("no-shifts", "weekday-3", "shift-wake-action");
    await enterText("shift-name", " Clinic ");
    await pressTestIds("save-button");
    expectText("shift-1", "ClinicWed");
    expect(listRings(2)).toEqual(["01-13T07:00", "01-20T07:00"]);
  });

  it("keeps a rotation's days when a shift changes", async () => {
    const { listRings } = await launchOnRoute("Schedule", {
      seed: seedNurseSchedule,
    });
    await pressTestIds("shift-2", "commute-increase", "save-button");
    expect(listRings(3)).toEqual(["01-12T17:25", "01-13T17:25", "01-18T05:30"]);
  });

  it("applies Ramadan hours from the first day of Ramadan", async () => {
    const { listRings } = await launchOnRoute("Schedule", {
      time: "2027-02-06T12:00",
    });
    await pressTestIds("shift-1", "ramadan-hours");
    await setTime("ramadan-start-time", "10:00");
    await setTime("ramadan-end-time", "15:00");
    await pressTestIds("save-button");
    expect(listRings(2)).toEqual(["02-07T07:30", "02-08T08:30"]);
    expect(screen.getByTestId("date-2027-02-08")).toHaveAccessibleName(
      /10:00 – 15:00/,
    );
  });

  it.each([
    ["10:00", "Saturday (22:00 – 10:00) runs into Sunday (09:00 – 17:00)"],
    ["22:00", "can’t start and end at the same time"],
  ])(
    "refuses Saturday 22:00–%s and stays open",
    async (endTime, expectedMessage) => {
      const { database } = await launchOnRoute("Schedule");
      await pressTestIds("add-shift", "weekday-6");
      await setTime("start-time", "22:00");
      await setTime("end-time", endTime);
      await pressTestIds("save-button");
      expectText("shift-editor-screen", expectedMessage);
      expect(getSchedule(database).shifts).toHaveLength(1);
    },
  );

  it("deletes a shift, and undo restores its single dates too", async () => {
    const { listRings } = await launchOnRoute("Schedule", {
      seed: (database) =>
        saveDateOverride(
          database,
          createOverride("2027-01-15", { shiftId: 1, wakeTime: "06:00" }),
        ),
    });
    const expectedRings = listRings(6);
    await pressTestIds("shift-1", "delete-button");
    expect(screen.getByTestId("no-shifts")).toBeOnTheScreen();
    expect(listRings(6)).not.toContain("01-15T06:00");
    await pressTestIds("notice-action");
    expect(listRings(6)).toEqual(expectedRings);
  });
});

describe("the pattern editor", () => {
  it("rings on 11–13 and 17–19 January for 3 on and 3 off from 11 January", async () => {
    const { listRings } = await launchOnRoute("Schedule", {
      time: "2027-01-09T12:00",
    });
    await pressTestIds(
      "edit-pattern",
      "pattern-kind-rotation",
      "preset-threeOnThreeOff",
      "rotation-start",
    );
    await pickDate(1, 11);
    await pressTestIds("save-button");
    expectText("edit-pattern", "Repeats every 6 days");
    expect(listRings(6)).toEqual(
      [11, 12, 13, 17, 18, 19].map((day) => `01-${day}T07:30`),
    );
  });

  it("combines a preset's new night shift with a shift added meanwhile", async () => {
    const { listRings } = await launchOnRoute("Schedule");
    await pressTestIds(
      "edit-pattern",
      "pattern-kind-rotation",
      "preset-twoDaysTwoNights",
      "pattern-add-shift",
    );
    await setTime("start-time", "06:00");
    await pressTestIds(
      "save-button",
      "rotation-length-increase",
      "pattern-shift-2",
      "pattern-day-8",
      "save-button",
    );
    expect(listRings(5)).toEqual([
      "01-12T07:30",
      "01-13T17:30",
      "01-14T17:30",
      "01-19T04:30",
      "01-20T07:30",
    ]);
  });

  it("keeps the weekly draft while the user looks at rotations", async () => {
    const { database } = await launchOnRoute("Schedule");
    await pressTestIds(
      "edit-pattern",
      "pattern-day-0",
      "pattern-day-5",
      "pattern-kind-rotation",
      "pattern-kind-weekly",
      "save-button",
    );
    expect(getSchedule(database).pattern).toEqual({
      kind: "weekly",
      shiftIds: [null, 1, 1, 1, 1, 1, null],
    });
  });
});
