import { act, fireEvent, render, screen } from "@testing-library/react-native";

import {
  createFakeServices,
  type FakeDevice,
  type FakeServices,
} from "../dev/createFakeServices";
import { type DeviceSetup, prepareDevice } from "../dev/prepareDevice";
import { App } from "../src/app/App";
import { getAppStore } from "../src/app/getAppStore";
import { databaseAtom } from "../src/atoms/database";
import { navigationRef } from "../src/navigation/navigationRef";
import { createTestDevice } from "./createTestDevice";
import { parseTime } from "./time";

const TAB_TRANSITION_DELAYS_MS = [20, 40];

/** Renders the real app on a simulated phone, with real SQLite. */
export async function launchApp(setup: DeviceSetup = {}) {
  const device = await createTestDevice(setup.time);
  const services = createFakeServices(device);
  await prepareDevice(services, setup);
  return startProcess(device, services);
}

async function startProcess(device: FakeDevice, services: FakeServices) {
  render(<App services={services} />);
  await flushUpdates();
  await waitForTabTransition();
  const store = await getAppStore(services);
  return {
    services,
    store,
    database: store.get(databaseAtom),
    advanceBy: (durationMs: number) =>
      act(() => services.clock.advanceBy(durationMs)),
    advanceTo: (time: string) =>
      act(() => services.clock.advanceTo(parseTime(time))),
    /** Kills the process, lets the OS run until `time`, and launches the app again. */
    async relaunch(time?: string) {
      screen.unmount();
      const nextServices = createFakeServices(device);
      if (time) await nextServices.clock.advanceTo(parseTime(time));
      return startProcess(device, nextServices);
    },
  };
}

/** Lets pending promises settle and renders their results. */
export function flushUpdates(delayMs = 0) {
  return act(() => new Promise((resolve) => setTimeout(resolve, delayMs)));
}

/**
 * The tab view chains a 16 ms and a 32 ms timer. Each is awaited separately,
 * because under load the second can start after a single longer delay has ended.
 */
export async function waitForTabTransition() {
  for (const delayMs of TAB_TRANSITION_DELAYS_MS) await flushUpdates(delayMs);
}

export async function pressTestId(testId: string) {
  fireEvent.press(screen.getByTestId(testId));
  await flushUpdates();
}

export async function pressTestIds(...testIds: string[]) {
  for (const testId of testIds) await pressTestId(testId);
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(screen.getByText(text));
  await flushUpdates();
}

export async function enterText(testId: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await flushUpdates();
}

export async function selectPickerValue(testId: string, value: number) {
  fireEvent(screen.getByTestId(testId), "valueChange", String(value));
  await flushUpdates();
}

/** Selects and confirms `time` in the open `TimePickerSheet`. */
export async function pickTime(time: string) {
  const [hour, minute] = time.split(":").map(Number);
  await selectPickerValue("hour-picker", hour);
  await selectPickerValue("minute-picker", minute);
  await pressTestId("picker-done");
}

/** Selects and confirms a date in the open `DatePickerSheet`. January is `month` 1. */
export async function pickDate(month: number, day: number) {
  await selectPickerValue("month-picker", month - 1);
  await selectPickerValue("day-picker", day);
  await pressTestId("picker-done");
}

export async function openTab(
  name: "today" | "sleep" | "meals" | "focus" | "more",
) {
  // Paper's bar ignores presses until it has been measured.
  fireEvent(screen.getByTestId("bottom-navigation-bar"), "layout", {
    nativeEvent: { layout: { width: 400, height: 80 } },
  });
  fireEvent.press(screen.getByTestId(`tab-${name}`));
  await waitForTabTransition();
}

export async function openRoute(name: string, params?: object) {
  act(() => navigationRef.navigate(name, params));
  await flushUpdates();
}
