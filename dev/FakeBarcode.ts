import type { BarcodeService } from "../src/core/platform/BarcodeService";
import type { FakeEnvironment } from "./FakeEnvironment";

export class FakeBarcode implements BarcodeService {
  constructor(_environment: FakeEnvironment) {}
}
