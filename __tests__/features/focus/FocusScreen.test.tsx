import "../../../test/setUpReanimated";

import { act, fireEvent, screen } from "@testing-library/react-native";

import { seedOpenTasks } from "../../../dev/sampleData/seedFocus";
import {
  getFocusTimerEnd,
  sumFocusSecondsByDate,
} from "../../../src/core/database/repositories/focusTimeRepository";
import { MINUTE_MS, SECOND_MS } from "../../../src/domain/time/units";
import {
  enterText,
  launchApp,
  openTab,
  pressTestId,
  pressText,
} from "../../../test/launchApp";
import { parseTime } from "../../../test/time";

/** "Budget" is active, "Bank" is urgent, and the IDs are 1 to 3. */
async function launchFocus({
  titles = ["Budget", "Bank", "Supplier"],
  ...setup
} = {}) {
  const app = await launchApp({
    ...setup,
    seed: (database) => seedOpenTasks(database, titles),
  });
  await openTab("focus");
  const { clock, system } = app.services;
  return {
    ...app,
    /** Lets time pass in the background, where timers do not fire. */
    suspendApp: (durationMin) =>
      act(async () => {
        clock.setTime(clock.getTime() + durationMin * MINUTE_MS);
        system.resumeApp();
      }),
    getFocusSeconds: () =>
      Object.fromEntries(
        sumFocusSecondsByDate(
          app.database,
          { startDate: "2027-01-11", endDate: "2027-01-12" },
          clock.getTime(),
        ),
      ),
  };
}

function expectCountdown(expected) {
  expect(screen.getByTestId("countdown")).toHaveTextContent(expected);
}

function expectOpenTasks(...expected) {
  expect(
    screen
      .queryAllByTestId(/^(active|inbox)-task-title$/)
      .map(({ props }) => props.children),
  ).toEqual(expected);
}

async function saveTitle(title) {
  await enterText("task-title-field", title);
  await pressTestId("save-task");
}

describe("the timer", () => {
  test("has 15:00 left when the app is killed and reopened after 10 minutes", async () => {
    const app = await launchFocus();
    await pressText("Start");
    await app.relaunch("2027-01-11T12:45");
    await openTab("focus");
    expectCountdown("15:00");
    expect(screen.getByText("10 min focused today")).toBeOnTheScreen();
  });

  test("does not count a pause", async () => {
    const app = await launchFocus();
    await pressText("Start");
    await app.suspendApp(5);
    await pressText("Pause");
    await app.suspendApp(60);
    await pressText("Resume");
    await app.advanceBy(SECOND_MS);
    expectCountdown("19:59");
    expect(app.getFocusSeconds()).toEqual({ "2027-01-11": 301 });
  });

  test("is adjustable before and after it starts", async () => {
    const app = await launchFocus();
    await pressTestId("shorten-timer");
    expectCountdown("20:00");
    await pressText("Start");
    await app.suspendApp(16);
    expect(screen.getByTestId("shorten-timer")).toBeDisabled();
    await pressTestId("lengthen-timer");
    expectCountdown("09:00");
  });

  test("reports its end only while it runs", async () => {
    const { database } = await launchFocus();
    await pressText("Start");
    expect(getFocusTimerEnd(database)).toBe(parseTime("2027-01-11T13:00"));
    await pressText("Pause");
    expect(getFocusTimerEnd(database)).toBeNull();
  });

  test("expires at its exact second", async () => {
    const app = await launchFocus({ time: "2027-01-11T12:35:30" });
    await pressText("Start");
    await app.advanceTo("2027-01-11T13:00:29");
    expect(screen.queryByText("Time’s up")).toBeNull();
    await app.advanceBy(SECOND_MS);
    expect(screen.getByText("Time’s up")).toBeOnTheScreen();
  });

  test("extends after expiry without counting the idle time", async () => {
    const app = await launchFocus();
    await pressText("Start");
    await app.suspendApp(90);
    await pressText("5 min more");
    await app.suspendApp(2);
    expectCountdown("03:00");
    expect(app.getFocusSeconds()).toEqual({ "2027-01-11": 27 * 60 });
  });

  test("stores its time on both sides of midnight", async () => {
    const app = await launchFocus({ time: "2027-01-11T23:50" });
    await pressText("Start");
    await app.suspendApp(60);
    await pressTestId("complete-active-task");
    expect(app.getFocusSeconds()).toEqual({
      "2027-01-11": 600,
      "2027-01-12": 900,
    });
  });

  test("renders only its digits each second", async () => {
    const app = await launchFocus();
    await pressText("Start");
    // A render gives an element a new props object.
    const captionProps = screen.getByText("of 25 min").props;
    await app.advanceBy(SECOND_MS);
    expectCountdown("24:59");
    expect(screen.getByText("of 25 min").props === captionProps).toBe(true);
  });

  test("does not render while its tab is hidden", async () => {
    const app = await launchFocus();
    await pressText("Start");
    await openTab("more");
    await app.advanceBy(30 * MINUTE_MS);
    expect(
      screen.getByTestId("countdown", { includeHiddenElements: true }),
    ).toHaveTextContent("25:00");
    await openTab("focus");
    expectCountdown("00:00");
  });
});

describe("the active task", () => {
  test("is followed by the next one when done, with a new timer", async () => {
    const app = await launchFocus();
    await pressText("Start");
    await app.suspendApp(10);
    await pressTestId("complete-active-task");
    await app.suspendApp(10);
    expectOpenTasks("Bank", "Supplier");
    expectCountdown("25:00");
    expect(screen.getByTestId("task-1")).toHaveTextContent("Budget10 min");
  });

  test.each([
    ["completing", ["complete-active-task"]],
    ["deleting", ["edit-active-task", "delete-task"]],
  ])(
    "returns with its remaining time when %s it is undone",
    async (_name, testIds) => {
      const app = await launchFocus();
      await pressText("Start");
      await app.suspendApp(10);
      for (const testId of testIds) await pressTestId(testId);
      expectOpenTasks("Bank", "Supplier");
      await pressText("Undo");
      expectOpenTasks("Budget", "Bank", "Supplier");
      expectCountdown("15:00");
      expect(app.getFocusSeconds()).toEqual({ "2027-01-11": 600 });
    },
  );

  test("moves to the end when skipped", async () => {
    await launchFocus();
    await pressTestId("skip-task");
    expectOpenTasks("Bank", "Supplier", "Budget");
  });

  test("gets a new timer when it returns after expiry", async () => {
    const app = await launchFocus({ titles: ["Budget", "Bank"] });
    await pressText("Start");
    await app.suspendApp(30);
    await pressTestId("skip-task");
    await pressTestId("skip-task");
    expectOpenTasks("Budget", "Bank");
    expectCountdown("25:00");
  });

  test("becomes the next task when another one is started", async () => {
    const app = await launchFocus();
    await pressText("Start");
    await app.suspendApp(10);
    await pressText("Supplier");
    await pressText("Focus now");
    await app.suspendApp(1);
    expectOpenTasks("Supplier", "Budget", "Bank");
    expectCountdown("24:00");
    expect(app.getFocusSeconds()).toEqual({ "2027-01-11": 660 });
  });
});

describe("the list", () => {
  test("makes its first task active, even without a profile", async () => {
    await launchFocus({ titles: [], user: "noProfile" });
    await pressText("Add a task");
    await saveTitle("  Read   the 'Q1'; report ");
    expectOpenTasks("Read the 'Q1'; report");
    expectCountdown("25:00");
  });

  test("adds an ordinary task last", async () => {
    await launchFocus();
    await pressText("Add a task");
    await saveTitle("Car");
    expectOpenTasks("Budget", "Bank", "Supplier", "Car");
  });

  test("adds a quick note as urgent while the timer runs on", async () => {
    const app = await launchFocus();
    await pressText("Start");
    await pressTestId("quick-note");
    await app.suspendApp(1);
    await saveTitle("Invoice");
    await app.suspendApp(1);
    expectOpenTasks("Budget", "Bank", "Invoice", "Supplier");
    expect(screen.getByTestId("task-4")).toHaveTextContent(/Urgent/);
    expectCountdown("23:00");
  });

  test("shows an edited title and urgency", async () => {
    await launchFocus();
    await pressText("Supplier");
    await pressTestId("task-urgent");
    await saveTitle("Landlord");
    expect(screen.getByTestId("task-3")).toHaveTextContent("LandlordUrgent");
  });

  test("reopens a task that was ticked", async () => {
    await launchFocus();
    await pressTestId("task-done-2");
    expectOpenTasks("Budget", "Supplier");
    await pressTestId("task-done-2");
    expectOpenTasks("Budget", "Bank", "Supplier");
  });

  test("keeps a new task that reused the ID of a restored one", async () => {
    await launchFocus();
    await pressText("Supplier");
    await pressTestId("delete-task");
    await pressText("Add a task");
    await saveTitle("Car");
    await pressText("Undo");
    expectOpenTasks("Budget", "Bank", "Car", "Supplier");
  });

  test("offers screen readers the moves that are possible", async () => {
    await launchFocus();
    const row = screen.getByTestId("task-3");
    expect(row.props.accessibilityActions).toEqual([
      { name: "moveUp", label: "Move up" },
    ]);
    await act(async () =>
      fireEvent(row, "accessibilityAction", {
        nativeEvent: { actionName: "moveUp" },
      }),
    );
    expectOpenTasks("Budget", "Supplier", "Bank");
  });

  test("shows done tasks until midnight", async () => {
    const app = await launchFocus({
      titles: ["Budget"],
      time: "2027-01-11T23:50",
    });
    await pressTestId("complete-active-task");
    expect(screen.getByText("All done")).toBeOnTheScreen();
    await app.suspendApp(10);
    expect(screen.queryByText("Budget")).toBeNull();
  });

  test("refuses a 101st task before it is typed", async () => {
    await launchFocus({ titles: Array(100).fill("Task") });
    await pressTestId("quick-note");
    expect(screen.getByText(/holds 100 tasks/)).toBeOnTheScreen();
  });
});

describe("the task form", () => {
  test.each([
    ["Write a few words first.", "  "],
    ["Keep it to 200 characters or fewer.", "a".repeat(201)],
  ])("stays open and says: %s", async (expected, title) => {
    await launchFocus({ titles: [] });
    await pressText("Add a task");
    await saveTitle(title);
    expect(screen.getByText(expected)).toBeOnTheScreen();
    expectOpenTasks();
  });

  test("discards typed text without a second modal, which would freeze iOS", async () => {
    await launchFocus();
    await pressTestId("quick-note");
    await enterText("task-title-field", "Invoice");
    await pressTestId("sheet-close");
    expect(screen.getAllByTestId("sheet-close")).toHaveLength(1);
    await pressTestId("confirm-button");
    expect(screen.queryByTestId("task-sheet")).toBeNull();
  });

  test("asks before it discards typed text", async () => {
    await launchFocus();
    await pressTestId("quick-note");
    await enterText("task-title-field", "Invoice");
    await pressTestId("sheet-close");
    await pressText("Keep editing");
    expect(screen.getByDisplayValue("Invoice")).toBeOnTheScreen();
  });
});
