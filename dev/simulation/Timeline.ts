import type { Unsubscribe } from "../../src/core/Emitter";
import type { Clock } from "../../src/core/platform/Clock";
import type { Timestamp } from "../../src/models/time";

interface Timer {
  dueElapsedMs: number;
  callback: () => void;
}

/** Discrete-event time. Timers count elapsed time, which a change of the wall clock does not affect. */
export class Timeline {
  elapsedMs = 0;
  private startTime: Timestamp;
  private readonly timers = new Set<Timer>();

  constructor(startTime: Timestamp) {
    this.startTime = startTime;
  }

  /** The phone's wall clock. */
  get now(): Timestamp {
    return this.startTime + this.elapsedMs;
  }

  shiftWallClock(offsetMs: number): void {
    this.startTime += offsetMs;
  }

  startTimer(delayMs: number, callback: () => void): Unsubscribe {
    const timer = {
      dueElapsedMs: this.elapsedMs + Math.max(0, delayMs),
      callback,
    };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  waitFor(durationMs: number): Promise<void> {
    return new Promise((resolve) => this.startTimer(durationMs, resolve));
  }

  hasDueTimer(): boolean {
    return [...this.timers].some(
      ({ dueElapsedMs }) => dueElapsedMs <= this.elapsedMs,
    );
  }

  /** Runs the earliest timer, or advances by `maxDurationMs` if none is due by then. */
  runNextTimer(maxDurationMs: number): void {
    let next: Timer = { dueElapsedMs: Infinity, callback() {} };
    for (const timer of this.timers)
      if (timer.dueElapsedMs < next.dueElapsedMs) next = timer;
    this.elapsedMs = Math.min(
      next.dueElapsedMs,
      this.elapsedMs + maxDurationMs,
    );
    if (next.dueElapsedMs > this.elapsedMs) return;
    this.timers.delete(next);
    next.callback();
  }

  createClock(startTimer: Clock["startTimer"]): Clock {
    return {
      getTime: () => this.now,
      onMinuteChange: () => () => {},
      startTimer,
    };
  }
}
