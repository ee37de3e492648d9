import { Emitter } from "../src/core/Emitter";

/** Synchronous string storage: a `Map`, or `localStorage` in the preview. */
export interface StorageBackend {
  get(key: string): string | null | undefined;
  set(key: string, value: string): void;
}

/** State of a stand-in that survives the app's process, as the OS's would. */
export interface StoredState<State> {
  get(): State;
  update(changes: Partial<State>): void;
}

/** The simulated phone's disk. */
export class FakeStorage {
  private readonly backend: StorageBackend;
  private readonly changes = new Emitter();

  readonly onChange = this.changes.subscribe;

  constructor(backend: StorageBackend = new Map()) {
    this.backend = backend;
  }

  openState<State extends object>(
    key: string,
    initialState: State,
  ): StoredState<State> {
    let state: State = {
      ...initialState,
      ...JSON.parse(this.backend.get(key) ?? "{}"),
    };
    return {
      get: () => state,
      update: (changes) => {
        state = { ...state, ...changes };
        this.backend.set(key, JSON.stringify(state));
        this.changes.emit();
      },
    };
  }
}
