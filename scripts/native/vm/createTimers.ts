import type { Unsubscribe } from "../../../src/core/Emitter";
import type { Clock } from "../../../src/core/platform/Clock";
import type { Stub } from "./stub";

export const FRAME_DURATION_MS = 16;

/** Source code for a VM context. It makes `Date` read the clock of `createTimers`. */
export const DATE_OVERRIDE = `
  Date.now = getClockTime;
  Date = new Proxy(Date, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [target.now()], newTarget),
  });
`;

/** Timer globals for a VM context. They fire only as `clock` advances. */
export function createTimers(clock: Clock): Stub {
  const startedAt = clock.getTime();
  const cancelById = new Map<number, Unsubscribe>();
  const getUptimeMs = (): number => clock.getTime() - startedAt;

  function startTimeout(
    callback: () => void,
    delayMs = 0,
    timerId = cancelById.size + 1,
  ): number {
    cancelById.set(timerId, clock.startTimer(delayMs, callback));
    return timerId;
  }

  function startInterval(callback: () => void, delayMs: number): number {
    const timerId = startTimeout(function handleTick() {
      startTimeout(handleTick, delayMs, timerId);
      callback();
    }, delayMs);
    return timerId;
  }

  function cancelTimer(timerId: number): void {
    cancelById.get(timerId)?.();
  }

  return {
    getClockTime: () => clock.getTime(),
    nativePerformanceNow: getUptimeMs,
    setTimeout: (callback: () => void, delayMs?: number) =>
      startTimeout(callback, delayMs),
    setInterval: startInterval,
    requestAnimationFrame: (callback: (time: number) => void) =>
      startTimeout(() => callback(getUptimeMs()), FRAME_DURATION_MS),
    clearTimeout: cancelTimer,
    clearInterval: cancelTimer,
    cancelAnimationFrame: cancelTimer,
  };
}
