import type { AppServices } from "../src/core/platform/AppServices";
import type { FakeStorage } from "./FakeStorage";

/** What a stand-in may build on. The services are real in the phone debug entry. */
export interface FakeEnvironment extends Pick<
  AppServices,
  "clock" | "system" | "network" | "secureStore"
> {
  storage: FakeStorage;
}
