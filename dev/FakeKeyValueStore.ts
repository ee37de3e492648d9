import type { KeyValueStore } from "../src/core/platform/KeyValueStore";
import type { FakeStorage, StoredState } from "./FakeStorage";

export class FakeKeyValueStore implements KeyValueStore {
  readonly state: StoredState<{
    items: Record<string, string>;
    failsWrites: boolean;
  }>;

  constructor(storage: FakeStorage, name: string) {
    this.state = storage.openState(name, { items: {}, failsWrites: false });
  }

  async getItem(key: string): Promise<string | null> {
    return this.state.get().items[key] ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.writeItems({ ...this.state.get().items, [key]: value });
  }

  async removeItem(key: string): Promise<void> {
    const items = { ...this.state.get().items };
    delete items[key];
    this.writeItems(items);
  }

  async clear(): Promise<void> {
    this.writeItems({});
  }

  private writeItems(items: Record<string, string>): void {
    if (this.state.get().failsWrites)
      throw new Error("Write rejected: failsWrites is true");
    this.state.update({ items });
  }
}
