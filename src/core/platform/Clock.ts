import type { Timestamp } from "../../models/time";
import type { Unsubscribe } from "../Emitter";

export interface Clock {
  getTime(): Timestamp;
  onMinuteChange(listener: () => void): Unsubscribe;
  /**
   * Calls `callback` after `delayMs` and returns a function that cancels it.
   * Timers stop while the app is in the background: never time an alarm here.
   */
  startTimer(delayMs: number, callback: () => void): Unsubscribe;
}
