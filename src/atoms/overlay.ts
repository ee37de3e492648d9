import { atom } from "jotai";

import { foremostWakeAtom } from "./wake";

export const isWakeOverlayShownAtom = atom(false);
export const isLockScreenMountedAtom = atom(false);

/**
 * True while the waking sequence covers the app. A native modal is drawn above
 * every view, so sheets and dialogs hide while it is true. It stays true while
 * the lock-screen root closes: Android attaches a modal to the current activity.
 */
export const isAppCoveredAtom = atom(
  (get) =>
    get(isWakeOverlayShownAtom) ||
    (get(isLockScreenMountedAtom) && !get(foremostWakeAtom)),
);
