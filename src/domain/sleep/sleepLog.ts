import type { SleepInterval } from "../../models/sleep";
import { MINUTE_MS } from "../time/units";

/** A shorter log is discarded. */
export const MIN_SLEEP_MIN = 15;

/** A longer log is probably a forgotten "I'm up", so the user is asked about it. */
export const MAX_PLAUSIBLE_SLEEP_MIN = 14 * 60;

export function getSleepMinutes({ bedAt, wakeAt }: SleepInterval): number {
  return (wakeAt - bedAt) / MINUTE_MS;
}
