import { MINUTE_MS } from "../../../domain/time/units";
import type { Clock } from "../Clock";

export const deviceClock: Clock = {
  getTime: () => Date.now(),
  onMinuteChange(listener) {
    let timer: ReturnType<typeof setTimeout>;
    function waitForNextMinute(): void {
      timer = setTimeout(
        () => {
          waitForNextMinute();
          listener();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    waitForNextMinute();
    return () => clearTimeout(timer);
  },
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
