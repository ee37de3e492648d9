import { screen, within } from "@testing-library/react-native";

import { seedPairing } from "../../../dev/sampleData/seedPremium";
import { getProfile } from "../../../src/core/database/repositories/profileRepository";
import {
  enterText,
  launchApp,
  pickTime,
  pressTestId,
  pressText,
  waitForTabTransition,
} from "../../../test/launchApp";
import { silenceWarnings } from "../../../test/silenceConsole";

const VALID_BODY = {
  "birth-day": "1",
  "birth-month": "6",
  "birth-year": "1996",
  "height-input": "180",
  "weight-input": "80",
};

async function openBodyStep(setup = {}) {
  const app = await launchApp({ user: "new", ...setup });
  await pressTestId("start-button");
  return app;
}

async function submitBody(changes = {}) {
  await pressTestId("sex-m");
  for (const [testId, text] of Object.entries({ ...VALID_BODY, ...changes }))
    await enterText(testId, text);
  await pressTestId("body-continue");
}

async function openWorkStep({ body, ...setup } = {}) {
  const app = await openBodyStep(setup);
  await submitBody(body);
  await pressTestId("lifestyle-continue");
  return app;
}

async function setWorkHours(startTime, endTime) {
  await pressTestId("start-time");
  await pickTime(startTime);
  await pressTestId("end-time");
  await pickTime(endTime);
}

async function finishOnboarding(...skippedPermissions) {
  await pressTestId("work-continue");
  for (const name of skippedPermissions)
    await pressTestId(`permission-${name}`);
  await pressTestId("finish-button");
  await waitForTabTransition();
}

test("acceptance 1: 09:00–17:00 with a 30 min commute gives wake 07:30 and three bedtimes", async () => {
  await openWorkStep();
  await setWorkHours("09:00", "17:00");

  await finishOnboarding();

  const card = within(screen.getByTestId("next-wake"));
  for (const text of ["Alarm at 07:30", "22:15", "23:45", "01:15"])
    expect(card.getByText(text)).toBeOnTheScreen();
});

test("five taps besides the user's details arm the alarm", async () => {
  await openWorkStep();

  await finishOnboarding();

  expect(screen.getByText("Ready to ring")).toBeOnTheScreen();
});

describe("language", () => {
  test("the welcome screen switches to Arabic", async () => {
    await launchApp({ user: "new" });

    await pressText("العربية");

    expect(screen.getByText("خطّط ليومي")).toBeOnTheScreen();
  });

  test("an Arabic phone starts in Arabic", async () => {
    await launchApp({
      user: "new",
      seed: async (_database, { system, keyValueStore }) => {
        system.state.update({ languageCodes: ["fr", "ar", "en"] });
        await keyValueStore.clear();
      },
    });

    expect(screen.getByText("خطّط ليومي")).toBeOnTheScreen();
  });
});

describe("body step", () => {
  test("accepts Arabic digits and decimal commas", async () => {
    const { database } = await openWorkStep({
      body: {
        "birth-year": "١٩٩٦",
        "height-input": " ١٨٠ ",
        "weight-input": "72,5",
      },
    });

    await finishOnboarding();

    expect(getProfile(database)).toMatchObject({
      birthDate: "1996-06-01",
      heightCm: 180,
      weightKg: 72.5,
    });
  });

  test.each([
    [{ "height-input": "1.8" }, "Enter 90 to 250."],
    [{ "weight-input": "" }, "Enter a number."],
    [{ "weight-input": "80kg" }, "Use digits only, with up to two decimals."],
    [{ "birth-year": "96" }, "Enter the day, month and a four-digit year."],
    [
      { "birth-day": "31" },
      "That date doesn’t exist. Check the day and month.",
    ],
    [
      { "birth-year": "1417" },
      "Bukoor is for ages 4 to 120. Use the Gregorian year.",
    ],
  ])("%j gets the message %j", async (changes, expectedMessage) => {
    await openBodyStep();

    await submitBody(changes);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("correcting a part of the date clears its message", async () => {
    await openBodyStep();
    await submitBody({ "birth-day": "31" });

    await enterText("birth-day", "30");

    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("work step", () => {
  test("the wake time follows the commute", async () => {
    await openWorkStep();

    await pressTestId("commute-increase");

    expect(screen.getByTestId("wake-preview")).toHaveTextContent(/07:25/);
  });

  test("the default work days follow the country", async () => {
    await openWorkStep({
      seed: (_database, { system }) =>
        system.state.update({ countryCode: "GB" }),
    });

    expect(screen.getByRole("checkbox", { name: "Friday" })).toBeChecked();
  });

  test("equal start and end times are refused", async () => {
    await openWorkStep();

    await setWorkHours("09:00", "09:00");

    expect(
      screen.getByText("The start and end can’t be the same time."),
    ).toBeOnTheScreen();
    expect(screen.getByTestId("work-continue")).toBeDisabled();
  });

  test("an afternoon shift offers an earlier wake", async () => {
    await openWorkStep();
    await setWorkHours("14:00", "22:00");

    await pressText("Wake earlier");
    await pressTestId("early-wake-time");
    await pickTime("08:15");

    expect(screen.getByTestId("wake-preview")).toHaveTextContent(/08:15/);
  });

  test("a day with its own hours gets its own alarm", async () => {
    await openWorkStep();
    await pressText("Different hours on some days");
    await pressText("Tuesday");
    await setWorkHours("07:00", "15:00");
    await pressTestId("daily-hours-done");

    await finishOnboarding();

    expect(screen.getByText("Alarm at 05:30")).toBeOnTheScreen();
  });

  test("overlapping shifts are refused with their days", async () => {
    await openWorkStep();
    await pressText("Different hours on some days");
    await pressText("Tuesday");

    await setWorkHours("22:00", "10:00");
    await pressTestId("daily-hours-done");

    expect(
      screen.getByText(/Tuesday’s shift runs into Wednesday’s/),
    ).toBeOnTheScreen();
  });

  test("with no work days the alarm rings at the chosen time", async () => {
    await openWorkStep();
    for (const weekday of [0, 1, 2, 3, 4])
      await pressTestId(`weekday-${weekday}`);
    await pressTestId("daily-wake-time");
    await pickTime("08:00");

    await finishOnboarding();

    expect(screen.getByText("Alarm at 08:00")).toBeOnTheScreen();
  });
});

describe("permissions step", () => {
  test("allowing the location adds prayers to the day", async () => {
    await openWorkStep();

    await finishOnboarding();

    expect(screen.getByText("Asr")).toBeOnTheScreen();
  });

  test("a skipped permission is not requested", async () => {
    const { services } = await openWorkStep();
    const requestPermission = jest.spyOn(
      services.location,
      "requestPermission",
    );

    await finishOnboarding("location");

    expect(requestPermission).not.toHaveBeenCalled();
  });

  test("a missing exact-alarm permission is requested", async () => {
    const { services } = await openWorkStep({
      seed: (_database, { alarms }) =>
        alarms.setCondition("exactAlarms", "denied"),
    });
    const requestCondition = jest.spyOn(services.alarms, "requestCondition");

    await finishOnboarding();

    expect(requestCondition).toHaveBeenCalledWith("exactAlarms");
  });

  test("skipping exact alarms leads to the red banner", async () => {
    await openWorkStep({
      seed: (_database, { alarms }) =>
        alarms.setCondition("exactAlarms", "denied"),
    });

    await finishOnboarding("alarms");

    expect(screen.getByTestId("alarm-warning")).toBeOnTheScreen();
  });

  test("a failed save keeps the step open and says so", async () => {
    const { services } = await openWorkStep();
    silenceWarnings();
    services.sqlite.failsWrites = true;

    await finishOnboarding("location");

    expect(
      within(screen.getByTestId("permissions-screen")).getByText(
        /Couldn’t save/,
      ),
    ).toBeOnTheScreen();
  });
});

describe("after an interruption", () => {
  test("typed text is restored", async () => {
    const app = await openBodyStep();
    await enterText("height-input", "17");

    await app.relaunch();

    expect(screen.getByTestId("height-input")).toHaveDisplayValue("17");
  });

  test("the same step opens with its values", async () => {
    const app = await openWorkStep();
    await setWorkHours("08:00", "16:00");

    await app.relaunch();

    expect(screen.getByTestId("wake-preview")).toHaveTextContent(/06:30/);
  });

  test("Back leads to the previous step", async () => {
    await (await openWorkStep()).relaunch();

    await pressTestId("back-button");

    expect(screen.getByText("How active are you?")).toBeOnTheScreen();
  });

  test("Today's prompt resumes an onboarding that was left", async () => {
    await openBodyStep();
    await enterText("height-input", "170");
    await pressText("Finish later");

    await pressText("Finish setting up");

    expect(screen.getByTestId("height-input")).toHaveDisplayValue("170");
  });
});

test("finishing deletes the draft", async () => {
  const { services } = await openWorkStep();

  await finishOnboarding();

  expect(await services.keyValueStore.getItem("onboardingDraft")).toBeNull();
});

test("someone who is only a buddy starts on the Buddy screen", async () => {
  await launchApp({
    user: "new",
    seed: (_database, services) => seedPairing(services, "buddy"),
  });

  expect(screen.getByTestId("buddy-screen")).toBeOnTheScreen();
});
