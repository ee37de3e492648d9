import { screen } from "@testing-library/react-native";

import { NIGHT_SCHEDULE } from "../../../dev/sampleData/sampleUser";
import { seedWorkouts } from "../../../dev/sampleData/seedGym";
import { seedPrayer } from "../../../dev/sampleData/seedPrayer";
import { seedNurseSchedule } from "../../../dev/sampleData/seedSchedule";
import { recordWakeTime } from "../../../src/core/database/repositories/planRepository";
import { saveSchedule } from "../../../src/core/database/repositories/scheduleRepository";
import { saveWorkout } from "../../../src/core/database/repositories/workoutRepository";
import {
  launchApp,
  pressTestId,
  pressText,
  waitForTabTransition,
} from "../../../test/launchApp";

async function reportLateness(presetMin) {
  await pressTestId("late-button");
  await pressTestId(`late-preset-${presetMin}`);
  await pressTestId("late-confirm");
}

describe("next item", () => {
  test("counts down each minute", async () => {
    const app = await launchApp({ time: "2027-01-11T12:35" });

    await app.advanceTo("2027-01-11T12:36");

    expect(screen.getByTestId("next-item")).toHaveTextContent(
      /Next, in 24 minLunch13:00/,
    );
  });

  test("is the wake once bedtime has passed", async () => {
    await launchApp({ time: "2027-01-12T02:00" });

    expect(screen.getByTestId("next-item")).toHaveTextContent(/Wake up07:30/);
  });
});

describe("timeline", () => {
  test("a done item stays done after a relaunch", async () => {
    const app = await launchApp();
    await pressTestId("done-lunch");

    await app.relaunch();

    expect(screen.getByTestId("done-lunch")).toBeChecked();
  });

  test("past items appear on request", async () => {
    await launchApp();
    expect(screen.queryByText("Breakfast")).toBeNull();

    await pressText("2 earlier");

    expect(screen.getByText("Breakfast")).toBeOnTheScreen();
  });

  test("a night shift stays on the timeline after midnight", async () => {
    await launchApp({
      time: "2027-01-12T01:20",
      seed: (database) => saveSchedule(database, NIGHT_SCHEDULE),
    });

    expect(screen.getByTestId("item-work")).toHaveTextContent(/NowUntil 07:00/);
  });

  test.each([
    ["lunch", "meal-detail-screen"],
    ["work", "schedule-screen"],
    ["asr-2027-01-11", "prayer-screen"],
    ["gym-1", "gym-screen"],
    ["bed", "sleep-screen"],
  ])("the row %s opens %s", async (itemId, expectedTestId) => {
    await launchApp({
      seed: (database) => {
        seedPrayer(database);
        seedWorkouts(database);
      },
    });

    await pressTestId(`item-${itemId}`);
    await waitForTabTransition();

    expect(screen.getByTestId(expectedTestId)).toBeOnTheScreen();
  });
});

describe("lateness", () => {
  test("acceptance 8: 40 min late moves lunch from 13:00 to 13:40", async () => {
    await launchApp();
    expect(screen.getByTestId("item-lunch")).toHaveTextContent(/13:00/);

    await pressText("I’m late");
    await pressTestId("late-minutes-increase");
    await pressTestId("late-minutes-increase");
    await pressText("Move my meals");

    expect(screen.getByTestId("item-lunch")).toHaveTextContent(/13:40/);
  });

  test("adds up", async () => {
    await launchApp();

    await reportLateness(15);
    await reportLateness(30);

    expect(screen.getByTestId("item-lunch")).toHaveTextContent(/13:45/);
  });

  test("can be undone", async () => {
    await launchApp();
    await reportLateness(30);

    await pressText("Undo");

    expect(screen.getByTestId("item-lunch")).toHaveTextContent(/13:00/);
  });

  test("a dropped meal's note gives the lost calories and the reason", async () => {
    await launchApp();

    await reportLateness(120);

    expect(
      screen.getByText(
        /Dinner is dropped \(\d+ kcal\): it would be too close to bedtime/,
      ),
    ).toBeOnTheScreen();
  });

  test("leaving work counts from the end of the shift", async () => {
    await launchApp({ time: "2027-01-11T17:25" });

    await pressText("I’m late");
    await pressText("Left work now");

    expect(screen.getByTestId("item-dinner")).toHaveTextContent(/19:25/);
  });

  test("leaving work before the shift ends is not late", async () => {
    await launchApp({ time: "2027-01-11T16:00" });

    await pressText("I’m late");

    expect(screen.getByTestId("left-work")).toBeDisabled();
  });

  test("a late wake's shift can be undone", async () => {
    await launchApp({
      seed: (database) =>
        recordWakeTime(
          database,
          "2027-01-11",
          new Date("2027-01-11T07:50").getTime(),
        ),
    });
    expect(screen.getByTestId("item-lunch")).toHaveTextContent(/13:20/);

    await pressText("Undo");

    expect(screen.getByTestId("item-lunch")).toHaveTextContent(/13:00/);
  });
});

describe("alarm card", () => {
  test("on a day off it names the day of the next alarm", async () => {
    await launchApp({ time: "2027-01-15T10:00" });

    expect(screen.getByTestId("next-alarm")).toHaveTextContent(
      /Alarm at 07:30Sunday/,
    );
  });

  test("in Ramadan it names the Suhoor alarm, then the work alarm", async () => {
    await launchApp({ time: "2027-02-07T18:00", seed: seedPrayer });

    expect(screen.getByTestId("next-alarm")).toHaveTextContent(
      /Suhoor alarm at 04:27.*Then: Alarm at 07:30/,
    );
  });

  test("the Suhoor alarm opens Ramadan, not the work alarm", async () => {
    await launchApp({ time: "2027-02-15T20:00", seed: seedPrayer });

    await pressTestId("next-alarm");

    expect(screen.getByTestId("ramadan-screen")).toBeOnTheScreen();
  });

  test("a past bedtime is disabled", async () => {
    await launchApp({ time: "2027-01-11T23:00" });

    expect(screen.getByTestId("bedtime-6")).toBeDisabled();
  });

  test("it is not ready while exact alarms are denied", async () => {
    await launchApp({
      seed: (_database, { alarms }) =>
        alarms.setCondition("exactAlarms", "denied"),
    });

    expect(screen.getByTestId("alarm-readiness")).toHaveTextContent(
      /may not ring/,
    );
  });

  test("it opens Alarm check", async () => {
    await launchApp();

    await pressText("Ready to ring");

    expect(screen.getByTestId("alarm-check-screen")).toBeOnTheScreen();
  });
});

test("a workout during the fast gets a warning", async () => {
  await launchApp({
    time: "2027-02-15T07:40",
    seed: (database) => {
      seedPrayer(database);
      saveWorkout(database, {
        weekday: 1,
        startTime: "07:45",
        durationMin: 30,
      });
    },
  });

  expect(
    screen.getByText("Your workout is during your fast."),
  ).toBeOnTheScreen();
});

test("a workout during the shift gets a warning until it is over", async () => {
  const app = await launchApp({
    seed: (database) =>
      saveWorkout(database, {
        weekday: 1,
        startTime: "16:30",
        durationMin: 60,
      }),
  });
  expect(screen.getByText(/16:30 workout overlaps work/)).toBeOnTheScreen();

  await app.advanceTo("2027-01-11T17:30");

  expect(screen.queryByText(/workout overlaps/)).toBeNull();
});

test.each([
  ["before a first night", "2027-01-12T09:30", /Nap 16:00 – 17:30/],
  ["on a last night", "2027-01-13T20:00", /Sleep 08:15/],
])(
  "%s, the planned sleep replaces the suggested bedtimes",
  async (_name, time, expectedText) => {
    await launchApp({ time, seed: seedNurseSchedule });

    expect(screen.getByTestId("planned-sleep")).toHaveTextContent(expectedText);
    expect(screen.queryByTestId("bedtime-6")).toBeNull();
  },
);

test("a delay during a fast does not claim that meals moved", async () => {
  await launchApp({ time: "2027-02-15T10:00", seed: seedPrayer });

  await reportLateness(30);

  expect(screen.getByText(/No meal had to move/)).toBeOnTheScreen();
});
