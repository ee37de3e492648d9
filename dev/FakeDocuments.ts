import type { DocumentService } from "../src/core/platform/DocumentService";
import type { FakeEnvironment } from "./FakeEnvironment";

export class FakeDocuments implements DocumentService {
  constructor(_environment: FakeEnvironment) {}
}
