import type { Stub } from "./stub";

const FRAME_DURATION_MS = 16;

/** Timer globals for a VM context. After `stopTimers`, none of them fires or keeps Node alive. */
export function createTimers(onError: (error: unknown) => void): {
  timerGlobals: Stub;
  stopTimers(): void;
} {
  const timerIds: number[] = [];
  let isStopped = false;

  function startTimer(
    schedule: typeof setInterval,
    callback: () => void,
    delayMs?: number,
  ): number {
    if (isStopped) return 0;
    const timer = schedule(() => {
      try {
        callback();
      } catch (error) {
        onError(error);
      }
    }, delayMs);
    timerIds.push(Number(timer));
    return Number(timer);
  }

  return {
    timerGlobals: {
      setTimeout: (callback: () => void, delayMs?: number) =>
        startTimer(setTimeout, callback, delayMs),
      setInterval: (callback: () => void, delayMs?: number) =>
        startTimer(setInterval, callback, delayMs),
      requestAnimationFrame: (callback: (time: number) => void) =>
        startTimer(
          setTimeout,
          () => callback(performance.now()),
          FRAME_DURATION_MS,
        ),
      clearTimeout,
      clearInterval,
      cancelAnimationFrame: clearTimeout,
    },
    stopTimers() {
      isStopped = true;
      for (const timerId of timerIds) clearTimeout(timerId);
    },
  };
}
