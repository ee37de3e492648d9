import { screen } from "@testing-library/react-native";

import { SAMPLE_PROFILE } from "../../../dev/sampleData/sampleUser";
import { SAMPLE_WORKOUT, seedWorkouts } from "../../../dev/sampleData/seedGym";
import { seedPrayer } from "../../../dev/sampleData/seedPrayer";
import { currentPlanAtom } from "../../../src/atoms/plan";
import { listEquipment } from "../../../src/core/database/repositories/equipmentRepository";
import { saveProfile } from "../../../src/core/database/repositories/profileRepository";
import {
  listWorkouts,
  saveWorkout,
} from "../../../src/core/database/repositories/workoutRepository";
import {
  launchApp,
  openRoute,
  openTab,
  pickTime,
  pressTestId,
  pressTestIds,
  pressText,
} from "../../../test/launchApp";

async function launchGym(setup = {}) {
  const app = await launchApp(setup);
  await openRoute("Gym");
  return app;
}

function launchWithWorkout(changes = {}, setup = {}) {
  return launchGym({
    ...setup,
    seed: (database) => {
      saveWorkout(database, { ...SAMPLE_WORKOUT, ...changes });
      setup.seed?.(database);
    },
  });
}

const listToggleIds = () =>
  screen.queryAllByTestId(/^done-exercise-/).map(({ props }) => props.testID);

function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

test("acceptance 9: a workout on Monday at 18:00 adds a meal at 16:30 and a shake by 19:30", async () => {
  await launchApp();
  await openTab("more");
  await pressTestIds(
    "gym-card",
    "no-workouts-action",
    "weekday-1",
    "workout-start",
  );
  await pickTime("18:00");
  await pressTestId("save-button");
  expectText("Meal 16:30");
  expectText("Shake 19:15");
  await pressTestId("back-button");
  expect(screen.getByTestId("gym-card")).toHaveTextContent(/Today · Full body/);
  await openTab("today");
  expect(screen.getByTestId("item-preWorkout-1")).toHaveTextContent(
    /16:30.*Pre-workout meal/,
  );
  expect(screen.getByTestId("item-gym-1")).toHaveTextContent(/18:00/);
  expect(screen.getByTestId("item-shake-1")).toHaveTextContent(/19:15.*shake/);
});

test("without a profile the screen asks to finish setting up", async () => {
  await launchGym({ user: "noProfile" });
  expectText("Finish setting up");
});

test("a rest day opens on the next workout, which cannot be ticked yet", async () => {
  await launchGym({ seed: seedWorkouts, time: "2027-01-13T12:00" });
  expectText("Thursday · Upper body");
  expect(listToggleIds()).toEqual([]);
});

test("a minor is told about beginner exercises and gets no shake", async () => {
  await launchWithWorkout(
    {},
    {
      seed: (database) =>
        saveProfile(database, { ...SAMPLE_PROFILE, birthDate: "2011-06-01" }),
    },
  );
  expectText(/Under 18, the plan uses beginner exercises/);
  expectText("Snack 19:15");
});

describe("the editor", () => {
  test("adds a workout on each selected day", async () => {
    const { database } = await launchGym();
    await pressTestIds(
      "no-workouts-action",
      "weekday-0",
      "weekday-2",
      "weekday-3",
      "weekday-3",
      "workout-duration-decrease",
      "save-button",
    );
    expectText("2 workouts a week");
    expect(listWorkouts(database)).toMatchObject([
      { weekday: 0, durationMin: 55 },
      { weekday: 2, durationMin: 55 },
    ]);
  });

  test("starts from the rest day that opened it", async () => {
    await launchWithWorkout();
    await pressTestIds("gym-day-2", "rest-day-action", "save-button");
    expectText("Tuesday · Lower body");
  });

  test("previews the meals around the workout", async () => {
    await launchGym();
    await pressTestIds("no-workouts-action", "weekday-2");
    expect(screen.getByTestId("workout-editor-screen")).toHaveTextContent(
      /Your Tuesday.*16:30.*18:00 – 19:00.*19:15/,
    );
  });

  test("requires a day", async () => {
    await launchGym();
    await pressTestIds("no-workouts-action", "save-button");
    expectText("Choose at least one day.");
  });

  test("refuses a second workout on one day", async () => {
    const { database } = await launchWithWorkout();
    await pressTestIds("add-workout", "weekday-1", "save-button");
    expectText(/Monday already has a workout/);
    expect(listWorkouts(database)).toEqual([SAMPLE_WORKOUT]);
  });

  test("moves a finished workout to another day, where it is open", async () => {
    await launchWithWorkout({ durationMin: 20 });
    await pressTestIds(
      ...listToggleIds(),
      "edit-workout",
      "weekday-2",
      "save-button",
    );
    expectText("Tuesday · Full body");
    expectText("1 workout a week");
    expect(screen.queryByText("Workout done")).toBeNull();
  });

  test("deletes a workout, and undo restores it with its swaps", async () => {
    await launchWithWorkout();
    await pressTestIds(
      "exercise-push-up",
      "swap-knee-push-up",
      "edit-workout",
      "weekday-3",
      "delete-button",
    );
    expectText("When do you train?");
    await pressText("Undo");
    expectText("Monday · Full body");
    expectText("Knee push-up");
  });

  test.each([
    ["17:15", /work or your commute, from 08:30 to 17:30/],
    ["06:00", /your sleep, from .* to 07:30/],
  ])(
    "warns of the overlap at %s, before and after saving",
    async (time, expected) => {
      await launchWithWorkout();
      await pressTestIds("edit-workout", "workout-start");
      await pickTime(time);
      expectText(expected);
      await pressTestId("save-button");
      expectText(`${time} · 1 h`);
      expectText(expected);
    },
  );

  test.each(["07:30", "17:30"])(
    "does not warn at %s, next to the commute",
    async (startTime) => {
      await launchWithWorkout({ startTime });
      await pressTestId("edit-workout");
      expect(screen.queryByTestId("workout-overlap")).toBeNull();
    },
  );
});

describe("exercises", () => {
  const isGymItemDone = ({ store }) =>
    store.get(currentPlanAtom).items.find(({ type }) => type === "gym").isDone;

  test("the last one marks the plan's workout done, until it is unticked", async () => {
    const app = await launchWithWorkout();
    const [lastId, ...otherIds] = listToggleIds();
    await pressTestIds(...otherIds);
    expect(isGymItemDone(app)).toBe(false);
    await pressTestId(lastId);
    expect(isGymItemDone(app)).toBe(true);
    await pressTestId(lastId);
    expect(isGymItemDone(app)).toBe(false);
  });

  test("a late workout can be finished after midnight", async () => {
    const app = await launchWithWorkout(
      { startTime: "23:30" },
      { time: "2027-01-11T23:45" },
    );
    const [firstId, ...otherIds] = listToggleIds();
    await pressTestId(firstId);
    await app.advanceTo("2027-01-12T00:20");
    await pressTestIds(...otherIds);
    expectText("Workout done");
  });

  test("a swap lasts into the next week, and a tick does not", async () => {
    const app = await launchWithWorkout();
    await pressTestIds(
      "exercise-push-up",
      "swap-knee-push-up",
      "done-exercise-knee-push-up",
    );
    expect(screen.getByTestId("done-exercise-knee-push-up")).toBeChecked();
    await app.relaunch("2027-01-18T12:00");
    await openRoute("Gym");
    expect(screen.getByTestId("done-exercise-knee-push-up")).not.toBeChecked();
  });

  test("a swap can be undone", async () => {
    await launchWithWorkout();
    await pressTestIds("exercise-plank", "swap-side-plank");
    await pressText("Undo");
    expectText("Plank");
  });

  test("the name and cue are in Arabic", async () => {
    await launchWithWorkout({}, { language: "ar" });
    await pressText("تمرين الضغط");
    expectText(/أبقِ جسمك مستقيمًا/);
  });
});

describe("equipment", () => {
  test("ticking it changes the plan", async () => {
    await launchWithWorkout();
    expectText("Bodyweight squat");
    await pressTestIds("open-equipment", "equipment-dumbbells", "back-button");
    expectText("Goblet squat");
  });

  test("unticking the bench replaces the bench press", async () => {
    await launchGym({ seed: seedWorkouts });
    await pressTestIds("open-equipment", "equipment-bench", "back-button");
    expectText("Dumbbell floor press");
  });

  test("ticking everything can be undone", async () => {
    const { database } = await launchGym({ seed: seedWorkouts });
    await pressTestIds("open-equipment", "toggle-all-equipment");
    expectText("26 items");
    await pressText("Undo");
    expect(listEquipment(database)).toEqual([
      "dumbbells",
      "bench",
      "pullUpBar",
    ]);
  });

  test("scanning opens the paywall for a free user", async () => {
    await launchGym();
    await pressText("Scan equipment photos");
    expect(screen.getByTestId("paywall-screen")).toBeOnTheScreen();
  });
});

describe("a daytime workout in Ramadan", () => {
  const launchInRamadan = (changes = {}) =>
    launchWithWorkout(
      { weekday: 6, startTime: "11:00", ...changes },
      { time: "2027-03-06T09:00", seed: seedPrayer },
    );

  test("moves to after Iftar for the fast only", async () => {
    const app = await launchInRamadan();
    await pressText("Move it");
    expectText("20:30 · 1 h");
    await app.relaunch("2027-03-13T09:00");
    await openRoute("Gym");
    expectText("11:00 · 1 h");
    expect(screen.queryByTestId(/^fasting-/)).toBeNull();
  });

  test("can be moved back", async () => {
    await launchInRamadan({ fastingStartTime: "21:00" });
    await pressText("Move back");
    expectText("11:00 · 1 h");
  });

  test("has an editable time for fasting days", async () => {
    await launchInRamadan({ fastingStartTime: "21:00" });
    await pressTestIds("edit-workout", "workout-fasting-start");
    await pickTime("22:00");
    await pressTestId("save-button");
    expectText("22:00 · 1 h");
  });
});
