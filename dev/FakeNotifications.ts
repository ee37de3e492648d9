import type { NotificationService } from "../src/core/platform/NotificationService";
import type { FakeEnvironment } from "./FakeEnvironment";

export class FakeNotifications implements NotificationService {
  constructor(_environment: FakeEnvironment) {}
}
