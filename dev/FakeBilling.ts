import type { BillingService } from "../src/core/platform/BillingService";
import type { FakeEnvironment } from "./FakeEnvironment";

export class FakeBilling implements BillingService {
  constructor(_environment: FakeEnvironment) {}
}
