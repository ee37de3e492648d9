import { atom } from "jotai";

import { foremostWakeAtom, restoreWakeStateAtom } from "../../atoms/wake";

export class WakeInProgressError extends Error {
  constructor(wakeId: string) {
    super(`Wake ${wakeId} is in progress`);
  }
}

/** Rejects from a wake's first ring until its last confirmation. */
export const assertNoActiveWakeAtom = atom(null, async (get, set) => {
  // The OS may have started a ring that the alarm screen does not show yet.
  await set(restoreWakeStateAtom);
  const wakeState = get(foremostWakeAtom);
  if (wakeState) throw new WakeInProgressError(wakeState.wake.id);
});
