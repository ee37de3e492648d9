import { HttpPushService } from "../../buddy/HttpPushService";
import NativeBuddyPush from "../native/NativeBuddyPush";
import type { PushService } from "../PushService";
import { getBuildVariable } from "./buildConfig";
import { deviceClock } from "./deviceClock";
import { deviceSecureStore } from "./deviceSecureStore";
import { deviceSystem } from "./deviceSystem";

export const devicePush: PushService = new HttpPushService({
  endpointUrl: getBuildVariable("PUSH_ENDPOINT_URL"),
  nativePush: NativeBuddyPush,
  clock: deviceClock,
  secureStore: deviceSecureStore,
  system: deviceSystem,
});
