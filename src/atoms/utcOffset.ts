import { atom } from "jotai";

import { currentMinuteAtom } from "./clock";

/** An atom that resolves wall-clock times reads this, to follow a change of time zone. */
export const utcOffsetAtom = atom((get) =>
  new Date(get(currentMinuteAtom)).getTimezoneOffset(),
);
