import { Emitter } from "../src/core/Emitter";
import type { NetworkService } from "../src/core/platform/NetworkService";
import type { FakeStorage, StoredState } from "./FakeStorage";

export class FakeNetwork implements NetworkService {
  readonly state: StoredState<{ isOnline: boolean }>;
  private readonly changes = new Emitter<boolean>();

  readonly onConnectivityChange = this.changes.subscribe;

  constructor(storage: FakeStorage) {
    this.state = storage.openState("network", { isOnline: true });
  }

  async isOnline(): Promise<boolean> {
    return this.state.get().isOnline;
  }

  setOnline(isOnline: boolean): void {
    this.state.update({ isOnline });
    this.changes.emit(isOnline);
  }
}
