import { OFFICE_SCHEDULE } from "../../../dev/sampleData/sampleUser";
import {
  applyScheduleChanges,
  mergeLeave,
  setShiftWeekdays,
} from "../../../src/domain/schedule/scheduleEdits";
import { createOverride, createPlanInputs } from "../../../test/planInputs";

const FRIDAY = "2027-01-15";

describe("applyScheduleChanges", () => {
  const inputs = createPlanInputs({
    overrides: [createOverride(FRIDAY, { isAlarmOn: false })],
  });

  it("restores an alarm skipped for a day off when a shift lands on that date", () => {
    const schedule = setShiftWeekdays(OFFICE_SCHEDULE, 1, [5]);
    expect(applyScheduleChanges(inputs, { schedule }).overrides).toEqual([
      createOverride(FRIDAY, {}),
    ]);
  });

  it("keeps the override of a date whose shift stays", () => {
    const schedule = setShiftWeekdays(OFFICE_SCHEDULE, 1, [1]);
    expect(applyScheduleChanges(inputs, { schedule }).overrides).toEqual(
      inputs.overrides,
    );
  });
});

describe("mergeLeave", () => {
  it("merges the leaves that overlap and keeps the others", () => {
    const separateLeave = { startDate: "2027-05-01", endDate: "2027-05-02" };
    const leaves = [
      separateLeave,
      { startDate: "2027-03-01", endDate: "2027-03-05" },
    ];
    expect(
      mergeLeave(leaves, { startDate: "2027-03-05", endDate: "2027-03-09" }),
    ).toEqual([
      separateLeave,
      { startDate: "2027-03-01", endDate: "2027-03-09" },
    ]);
  });
});
