import { screen } from "@testing-library/react-native";

import { seedNurseSchedule } from "../../../dev/sampleData/seedSchedule";
import {
  addLeave,
  listDateOverrides,
  saveSchedule,
} from "../../../src/core/database/repositories/scheduleRepository";
import {
  launchApp,
  openTab,
  pickDate,
  pickTime,
  pressTestIds,
} from "../../../test/launchApp";
import { createWeeklySchedule } from "../../../test/planInputs";
import { expectText, launchOnRoute } from "../../../test/scheduleScreens";

describe("the Schedule screen", () => {
  it("opens from a card that shows today and tomorrow", async () => {
    await launchApp({ time: "2027-01-14T12:00" });
    await openTab("more");
    expectText("schedule-card", "Today: 09:00 – 17:00 Tomorrow: Day off");
    await pressTestIds("schedule-card");
    expectText("schedule-screen", "Next alarm: Sunday at 07:30");
  });

  it.each(["Schedule", "UpcomingDays"])(
    "promises no alarm on %s without a profile",
    async (route) => {
      await launchOnRoute(route, { user: "noProfile" });
      expect(screen.getByTestId("no-profile")).toBeOnTheScreen();
      expect(screen.queryByText(/Next alarm/)).toBeNull();
    },
  );

  it("moves the alarm with the preparation time", async () => {
    const { listRings } = await launchOnRoute("Schedule");
    await pressTestIds("preparation-decrease");
    expectText("notice", "Next alarm: Tomorrow at 07:35");
    expect(listRings(1)).toEqual(["01-12T07:35"]);
  });

  it("sets and resets the alarm of days off", async () => {
    const { listRings } = await launchOnRoute("Schedule", {
      time: "2027-01-14T12:00",
    });
    await pressTestIds("day-off-alarm", "day-off-wake-time");
    await pickTime("09:15");
    expect(listRings(3)).toEqual(["01-15T09:15", "01-16T09:15", "01-17T07:30"]);
    await pressTestIds("reset-day-off-wake-time");
    expect(listRings(1)).toEqual(["01-15T07:30"]);
  });
});

describe("the calendar", () => {
  it("names each date's shift and alarm for screen readers", async () => {
    await launchOnRoute("Schedule", { seed: seedNurseSchedule });
    await pressTestIds("next-month", "next-month", "previous-month");
    expect(screen.getByTestId("date-2027-02-05")).toHaveAccessibleName(
      "Friday 5, 19:00 – 07:00, ICU, Alarm at 17:30",
    );
  });

  it("makes a date a day off in two taps, with undo", async () => {
    const { listRings } = await launchOnRoute("Schedule");
    await pressTestIds("date-2027-01-12", "date-shift-off");
    expectText("notice", "Next alarm: Wednesday at 07:30");
    expect(listRings(1)).toEqual(["01-13T07:30"]);

    await pressTestIds("notice-action");
    expectText("notice", "Next alarm: Tomorrow at 07:30");
    expect(listRings(1)).toEqual(["01-12T07:30"]);
  });

  it("turns on a day off's alarm with its wake time, and resets the date", async () => {
    const { listRings } = await launchOnRoute("Schedule");
    await pressTestIds("date-2027-01-15", "date-wake-time");
    await pickTime("05:45");
    expect(listRings(4)).toContain("01-15T05:45");
    await pressTestIds("reset-date");
    expect(listRings(4).at(-1)).toBe("01-17T07:30");
  });

  it("stores nothing for a date that is changed back", async () => {
    const { database } = await launchOnRoute("Schedule");
    await pressTestIds(
      "date-2027-01-12",
      "date-shift-off",
      "date-2027-01-12",
      "date-shift-1",
    );
    await pressTestIds("date-2027-01-12", "date-alarm", "date-alarm");
    expect(listDateOverrides(database, "2027-01-01")).toEqual([]);
  });

  it("refuses a shift that overlaps the previous date's, with the reason", async () => {
    const { listRings } = await launchOnRoute("Schedule", {
      seed: (database) =>
        saveSchedule(
          database,
          createWeeklySchedule({ 1: "22:00-08:00", 4: "07:00-15:00" }),
        ),
    });
    await pressTestIds("date-2027-01-12", "date-shift-2");
    expect(
      screen.getAllByText(
        /Mon 11 January \(22:00 – 08:00\) runs into Tue 12 January \(07:00 – 15:00\)/,
      ),
    ).not.toHaveLength(0);
    expect(listRings(2)).toEqual(["01-11T20:30", "01-14T05:30"]);
  });

  it("warns when a shift leaves under 7 h for sleep", async () => {
    await launchOnRoute("Schedule", {
      seed: (database) =>
        saveSchedule(
          database,
          createWeeklySchedule({ 1: "14:00-22:00", 4: "06:00-14:00" }),
        ),
    });
    await pressTestIds("date-2027-01-12", "date-shift-2");
    expectText("notice", "Only 5 h 45 min for sleep");
    expectText("short-sleep-warning", "after your shift on Mon 11 January");
  });

  it.each([
    ["2027-01-11", "05:00", /already passed/],
    ["2027-01-14", "06:00", /clashes with a shift/],
  ])("refuses a wake on %s at %s", async (date, time, expectedMessage) => {
    const { database } = await launchOnRoute("Schedule", {
      seed: seedNurseSchedule,
    });
    await pressTestIds(`date-${date}`, "date-wake-time");
    await pickTime(time);
    expect(screen.getAllByText(expectedMessage)).not.toHaveLength(0);
    expect(listDateOverrides(database, "2027-01-01")).toEqual([]);
  });

  it("rings tonight when today becomes a night shift", async () => {
    const { listRings } = await launchOnRoute("Schedule", {
      seed: seedNurseSchedule,
    });
    await pressTestIds("date-2027-01-11", "date-shift-2");
    expect(listRings(1)).toEqual(["01-11T17:30"]);
  });
});

describe("leave", () => {
  it("from 9 to 11 March puts the next alarm on 14 March", async () => {
    const { listRings } = await launchOnRoute("Schedule", {
      time: "2027-03-08T12:00",
    });
    await pressTestIds("add-leave", "leave-end");
    await pickDate(3, 11);
    await pressTestIds("save-leave");
    expectText("leave-2027-03-09", "3 days");
    expectText("notice", "Next alarm: Sunday at 07:30");
    expect(listRings(1)).toEqual(["03-14T07:30"]);
  });

  it("can be moved and deleted", async () => {
    const { listRings } = await launchOnRoute("Schedule", {
      seed: (database) =>
        addLeave(database, { startDate: "2027-01-10", endDate: "2027-01-12" }),
    });
    await pressTestIds("leave-2027-01-10", "leave-start");
    await pickDate(1, 13);
    await pressTestIds("save-leave");
    expect(listRings(2)).toEqual(["01-12T07:30", "01-14T07:30"]);
    await pressTestIds("leave-2027-01-13", "delete-leave");
    expect(listRings(2)).toEqual(["01-12T07:30", "01-13T07:30"]);
  });
});
