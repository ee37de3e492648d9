import type { PhotoService } from "../src/core/platform/PhotoService";
import type { FakeEnvironment } from "./FakeEnvironment";

export class FakePhotos implements PhotoService {
  constructor(_environment: FakeEnvironment) {}
}
