import type { WidgetService } from "../src/core/platform/WidgetService";
import type { FakeEnvironment } from "./FakeEnvironment";

export class FakeWidget implements WidgetService {
  constructor(_environment: FakeEnvironment) {}
}
