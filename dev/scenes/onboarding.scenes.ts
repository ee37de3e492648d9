import { enterValue, pressTestIds, type Scene } from "./scene";

async function fillBodyStep(): Promise<void> {
  await pressTestIds("start-button", "sex-m");
  await enterValue("birth-day", "1");
  await enterValue("birth-month", "6");
  await enterValue("birth-year", "1996");
  await enterValue("height-input", "180");
  await enterValue("weight-input", "80");
}

async function openWorkStep(...testIds: string[]): Promise<void> {
  await fillBodyStep();
  await pressTestIds("body-continue", "lifestyle-continue", ...testIds);
}

const playByName: Record<string, Scene["play"]> = {
  welcome: undefined,
  body: fillBodyStep,
  "body-errors": () => pressTestIds("start-button", "body-continue"),
  lifestyle: async () => {
    await fillBodyStep();
    await pressTestIds("body-continue");
  },
  work: () => openWorkStep(),
  "work-time-picker": () => openWorkStep("start-time"),
  "work-daily-hours": () => openWorkStep("daily-hours-toggle"),
  "work-daily-hours-sheet": () =>
    openWorkStep("daily-hours-toggle", "daily-hours-4"),
  "work-no-job": () =>
    openWorkStep(
      "weekday-0",
      "weekday-1",
      "weekday-2",
      "weekday-3",
      "weekday-4",
    ),
  "work-afternoon": async ({ system }) => {
    const { uses24HourClock } = system.state.get();
    await openWorkStep("start-time");
    await enterValue("hour-picker", uses24HourClock ? "14" : "2");
    if (!uses24HourClock) await enterValue("period-picker", "1");
    await pressTestIds("picker-done", "early-wake");
  },
  permissions: () => openWorkStep("work-continue", "permission-alarms"),
};

export default Object.entries(playByName).map(([name, play]): Scene => ({
  name: `onboarding-${name}`,
  user: "new",
  play,
}));
