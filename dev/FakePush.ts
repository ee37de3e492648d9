import type { PushService } from "../src/core/platform/PushService";
import type { FakeEnvironment } from "./FakeEnvironment";

export class FakePush implements PushService {
  constructor(_environment: FakeEnvironment) {}
}
