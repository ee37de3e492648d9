import { getUsualWakeTime } from "../../../src/domain/schedule/daysOff";
import {
  calculateWakeTime,
  isNightShift,
  shouldOfferEarlyWake,
} from "../../../src/domain/schedule/workHours";
import { createHours, createWeeklySchedule } from "../../../test/planInputs";

describe("work hours", () => {
  it.each([
    ["09:00-17:00", null, "07:30"],
    ["00:30-08:30", null, "23:00"],
    ["14:00-22:00", "09:00", "09:00"],
    ["09:00-17:00", "08:00", "07:30"],
    ["02:00-10:00", "23:45", "23:45"],
  ])(
    "wakes for %s with earlyWakeTime %s at %s",
    (timeRange, earlyWakeTime, expected) => {
      expect(
        calculateWakeTime(createHours(timeRange, { earlyWakeTime }), 60),
      ).toBe(expected);
    },
  );

  it.each([
    ["11:30-19:00", false],
    ["11:31-19:00", true],
    ["18:00-02:00", true],
    ["19:00-07:00", false],
    ["00:00-08:00", false],
  ])("offers an earlier wake for %s: %s", (timeRange, expected) => {
    expect(shouldOfferEarlyWake(createHours(timeRange), 60)).toBe(expected);
  });

  it.each([
    ["19:00-03:00", false],
    ["19:00-03:01", true],
    ["01:59-09:00", true],
    ["02:00-10:00", false],
  ])("classifies %s as a night shift: %s", (timeRange, expected) => {
    expect(isNightShift(createHours(timeRange))).toBe(expected);
  });

  it("shares one shift among weekdays with equal hours", () => {
    const { shifts, pattern } = createWeeklySchedule({
      0: "09:00-17:00",
      1: "10:00-17:00",
      2: "09:00-17:00",
    });
    expect(shifts).toHaveLength(2);
    expect(pattern.shiftIds).toEqual([1, 2, 1, null, null, null, null]);
  });

  it.each([
    [{ 0: "14:00-22:00", 1: "08:00-16:00", 3: "22:00-06:00" }, "06:30"],
    [{ 0: "22:00-06:00" }, "07:30"],
    [{ 0: "03:00-11:00" }, "07:30"],
    [{}, "07:30"],
  ])(
    "takes the usual wake time of %j from its earliest daytime shift",
    (hours, expected) => {
      expect(getUsualWakeTime(createWeeklySchedule(hours))).toBe(expected);
    },
  );
});
