import type { FakeEnvironment } from "../dev/FakeEnvironment";
import type { StoredState } from "../dev/FakeStorage";
import type { VisionService } from "../src/core/platform/VisionService";

export class FakeVision implements VisionService {
  readonly state: StoredState<{ isConfigured: boolean }>;

  constructor({ storage }: FakeEnvironment) {
    this.state = storage.openState("vision", { isConfigured: true });
  }

  isConfigured(): boolean {
    return this.state.get().isConfigured;
  }
}
