import type { Unsubscribe } from "./Emitter";

type Listener<Event> = (event: Event) => Promise<void> | void;

/** An emitter whose caller can wait for the listeners, as a background task must. */
export class AsyncEmitter<Event = void> {
  private readonly listeners = new Set<Listener<Event>>();

  subscribe = (listener: Listener<Event>): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  async emit(event: Event): Promise<void> {
    await Promise.all([...this.listeners].map((listener) => listener(event)));
  }
}
