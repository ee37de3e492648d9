import {
  findDateConflict,
  findScheduleConflict,
} from "../../../src/domain/schedule/conflicts";
import { Roster } from "../../../src/domain/schedule/Roster";
import {
  createOverride,
  createPlanInputs,
  createWeeklySchedule,
} from "../../../test/planInputs";

describe("schedule conflicts", () => {
  it("rejects equal times", () => {
    expect(
      findScheduleConflict(createWeeklySchedule({ 1: "09:00-09:00" }))?.kind,
    ).toBe("equalTimes");
  });

  it("rejects an overlap across the end of the pattern", () => {
    expect(
      findScheduleConflict(
        createWeeklySchedule({ 6: "22:00-08:00", 0: "07:00-15:00" }),
      ),
    ).toMatchObject({
      kind: "overlap",
      dayIndex: 6,
      nextDayIndex: 0,
    });
  });

  it("accepts a double shift", () => {
    expect(
      findScheduleConflict(
        createWeeklySchedule({ 1: "23:00-07:00", 2: "07:00-15:00" }),
      ),
    ).toBeNull();
  });

  it("rejects an overlap that only Ramadan hours cause", () => {
    const schedule = createWeeklySchedule({
      1: "14:00-22:00",
      2: "04:00-12:00",
    });
    Object.assign(schedule.shifts[0], {
      ramadanStartTime: "21:00",
      ramadanEndTime: "05:00",
    });
    expect(findScheduleConflict(schedule)).toMatchObject({
      kind: "overlap",
      shift: { endTime: "05:00" },
    });
  });

  it.each([
    ["2027-01-12", 2, "2027-01-11"],
    ["2027-01-13", 1, "2027-01-13"],
  ])(
    "rejects an override on %s that overlaps a neighbouring date",
    (date, shiftId, expectedDate) => {
      const inputs = createPlanInputs({
        schedule: createWeeklySchedule({ 1: "22:00-08:00", 4: "07:00-15:00" }),
        overrides: [createOverride(date, { shiftId })],
      });
      expect(findDateConflict(new Roster(inputs), "2027-01-11")?.date).toBe(
        expectedDate,
      );
    },
  );
});
