import type { Clock } from "./platform/Clock";

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`No result within ${timeoutMs} ms`);
  }
}

/** Settles as `promise` does, or rejects with a `TimeoutError`. It cancels nothing. */
export function raceTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  promise: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () =>
      reject(new TimeoutError(timeoutMs)),
    );
    promise.then(resolve, reject).finally(cancelTimer);
  });
}
