import type { AlarmService } from "../src/core/platform/AlarmService";
import type { FakeEnvironment } from "./FakeEnvironment";
import type { FakeNotifications } from "./FakeNotifications";

export class FakeAlarms implements AlarmService {
  constructor(
    _environment: FakeEnvironment,
    _notifications: FakeNotifications,
  ) {}
}
