import { atom } from "jotai";

/**
 * True while the waking sequence covers the app. A native modal is drawn above
 * every view, so sheets and dialogs hide while it is true.
 */
export const isAppCoveredAtom = atom(false);
