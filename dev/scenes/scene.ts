import { configure, fireEvent, screen } from "@testing-library/dom";

import type { App } from "../../src/app/App";
import type { StackParams } from "../../src/models/routes";
import { navigationRef } from "../../src/navigation/navigationRef";
import type { FakeServices } from "../createFakeServices";
import type { DeviceSetup } from "../prepareDevice";

const RENDER_DELAY_MS = 60;

configure({
  asyncUtilTimeout: 10_000,
  getElementError: (message) => new Error(message ?? ""),
});

/** A screen in one state. Each `*.scenes.ts` file exports a list of them. */
export interface Scene extends Pick<DeviceSetup, "time" | "user" | "seed"> {
  /** Kebab case, starting with the feature's name. */
  name: string;
  /** A taller frame, to show a long screen whole. */
  height?: number;
  /** Defaults to the main root. */
  root?: typeof App;
  /** Brings the launched app into the state. */
  play?: (services: FakeServices) => Promise<unknown>;
}

export function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
}

/** Returns the last match, which belongs to the topmost screen or sheet. */
export async function findElement(
  testId: string | RegExp,
): Promise<HTMLElement> {
  return (await screen.findAllByTestId(testId)).at(-1)!;
}

export async function pressTestIds(...testIds: string[]): Promise<void> {
  for (const testId of testIds) {
    fireEvent.click(await findElement(testId));
    await waitForRender();
  }
}

/** Sets the value of a text field or a picker. */
export async function enterValue(testId: string, value: string): Promise<void> {
  fireEvent.change(await findElement(testId), { target: { value } });
  await waitForRender();
}

export async function openRoute<Name extends keyof StackParams>(
  name: Name,
  params?: StackParams[Name],
): Promise<void> {
  while (!navigationRef.isReady()) await waitForRender();
  navigationRef.dispatch({ type: "NAVIGATE", payload: { name, params } });
  await waitForRender();
}
