import { screen } from "@testing-library/react-native";

import { seedNurseSchedule } from "../../../dev/sampleData/seedSchedule";
import { saveSchedule } from "../../../src/core/database/repositories/scheduleRepository";
import { EMPTY_SCHEDULE } from "../../../src/domain/schedule/defaults";
import { MINUTE_MS } from "../../../src/domain/time/units";
import {
  launchApp,
  openRoute,
  pickTime,
  pressTestIds,
} from "../../../test/launchApp";
import { expectText, launchOnRoute } from "../../../test/scheduleScreens";
import { setTimeZone } from "../../../test/time";
import { solveProblem } from "../../../test/wakeSteps";

describe("the coming days", () => {
  it("skips the next alarm only, and restores it after the notice has gone", async () => {
    const { listRings, advanceBy } = await launchOnRoute("UpcomingDays");
    await pressTestIds("skip-next-alarm");
    expect(listRings(2)).toEqual(["01-13T07:30", "01-14T07:30"]);
    await advanceBy(MINUTE_MS);
    expectText("alarm-change-2027-01-12", "won’t ring on Tue 12 January");
    await pressTestIds("alarm-change-2027-01-12-action");
    expect(listRings(1)).toEqual(["01-12T07:30"]);
  });

  it("changes the next alarm only, and restores it", async () => {
    const { listRings } = await launchOnRoute("UpcomingDays");
    await pressTestIds("change-next-alarm");
    await pickTime("06:10");
    expect(listRings(2)).toEqual(["01-12T06:10", "01-13T07:30"]);
    await pressTestIds("alarm-change-2027-01-12-action");
    expect(listRings(1)).toEqual(["01-12T07:30"]);
  });

  it("refuses an alarm after the departure for work", async () => {
    const { listRings } = await launchOnRoute("UpcomingDays");
    await pressTestIds("change-next-alarm");
    await pickTime("08:45");
    expect(screen.getByText(/You leave for work at 08:30/)).toBeOnTheScreen();
    expect(screen.getByTestId("picker-done")).toBeDisabled();
    expect(listRings(1)).toEqual(["01-12T07:30"]);
  });

  it("shows a day's plan across midnight, and follows a change to that day", async () => {
    await launchOnRoute("UpcomingDays", { seed: seedNurseSchedule });
    await pressTestIds("upcoming-2027-01-12");
    const plan = screen.getByTestId("upcoming-plan-2027-01-12");
    expect(plan).toHaveTextContent(
      /Nap16:00.*Work19:00.*Wed 13 January.*Bedtime08:15/,
    );
    await pressTestIds("edit-2027-01-12", "date-shift-off");
    expect(plan).not.toHaveTextContent(/Work/);
  });

  it("keeps the wall-clock time after a change of time zone", async () => {
    const { advanceBy } = await launchOnRoute("UpcomingDays");
    setTimeZone("Europe/London");
    await advanceBy(MINUTE_MS);
    await pressTestIds("upcoming-2027-01-12");
    expectText("upcoming-2027-01-12", "Alarm at 07:30");
  });

  it("does not name an alarm that getting up early has cancelled", async () => {
    const { advanceBy } = await launchApp({ time: "2027-01-11T06:30" });
    await pressTestIds("already-up");
    await solveProblem();
    await advanceBy(3 * MINUTE_MS);
    await pressTestIds("check-button");
    await openRoute("UpcomingDays");
    expectText("next-alarm", "Wake-up alarm · Tomorrow");
  });

  it("leads to the schedule when no alarm is set", async () => {
    await launchOnRoute("UpcomingDays", {
      seed: (database) =>
        saveSchedule(database, { ...EMPTY_SCHEDULE, isDayOffAlarmOn: false }),
    });
    await pressTestIds("no-alarm-action");
    expectText("schedule-screen", "No wake-up alarm is set");
  });
});
