import type { SoundService } from "../src/core/platform/SoundService";
import type { FakeEnvironment } from "./FakeEnvironment";

export class FakeSound implements SoundService {
  constructor(_environment: FakeEnvironment) {}
}
