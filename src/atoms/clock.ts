import { atom } from "jotai";

import { toLocalDate } from "../domain/time/localDate";
import { floorToMinute } from "../domain/time/localTime";
import type { Timestamp } from "../models/time";
import { type AppStore, servicesAtom } from "./services";

/** The start of the current minute. An idle screen updates no more often. */
export const currentMinuteAtom = atom<Timestamp>(0);

export const currentDateAtom = atom((get) =>
  toLocalDate(get(currentMinuteAtom)),
);

/** An atom that resolves wall-clock times reads this, to follow a change of time zone. */
export const utcOffsetAtom = atom((get) =>
  new Date(get(currentMinuteAtom)).getTimezoneOffset(),
);

/** Updates `currentMinuteAtom` at each minute boundary and on resume. */
export function watchClock(store: AppStore): void {
  const { clock, system } = store.get(servicesAtom);
  const updateMinute = (): void =>
    store.set(currentMinuteAtom, floorToMinute(clock.getTime()));
  clock.onMinuteChange(updateMinute);
  system.onResume(updateMinute);
  updateMinute();
}
