import { Emitter, type Unsubscribe } from "../src/core/Emitter";
import type { Clock } from "../src/core/platform/Clock";
import { floorToMinute } from "../src/domain/time/localTime";
import type { Timestamp } from "../src/models/time";
import type { FakeStorage, StoredState } from "./FakeStorage";

interface Timer {
  dueAt: Timestamp;
  callback: () => void;
}

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  private readonly state: StoredState<{ time: Timestamp }>;
  private readonly timers = new Set<Timer>();
  private readonly minuteChanges = new Emitter();

  readonly onMinuteChange = this.minuteChanges.subscribe;

  constructor(storage: FakeStorage, initialTime: Timestamp) {
    this.state = storage.openState("clock", { time: initialTime });
  }

  getTime(): Timestamp {
    return this.state.get().time;
  }

  startTimer(delayMs: number, callback: () => void): Unsubscribe {
    const timer = { dueAt: this.getTime() + delayMs, callback };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  /** Jumps to `time`, forwards or backwards, without firing timers. */
  setTime(time: Timestamp): void {
    const isNewMinute = floorToMinute(time) !== floorToMinute(this.getTime());
    this.state.update({ time });
    if (isNewMinute) this.minuteChanges.emit();
  }

  /** Fires the timers due until `time` in order, and lets each one's promises settle. */
  async advanceTo(time: Timestamp): Promise<void> {
    await flushPromises();
    for (
      let timer = this.findDueTimer(time);
      timer;
      timer = this.findDueTimer(time)
    ) {
      this.timers.delete(timer);
      this.setTime(Math.max(this.getTime(), timer.dueAt));
      timer.callback();
      await flushPromises();
    }
    this.setTime(Math.max(this.getTime(), time));
  }

  advanceBy(durationMs: number): Promise<void> {
    return this.advanceTo(this.getTime() + durationMs);
  }

  private findDueTimer(time: Timestamp): Timer | undefined {
    return [...this.timers]
      .filter((timer) => timer.dueAt <= time)
      .sort((first, second) => first.dueAt - second.dueAt)[0];
  }
}

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
