import type { PushService } from "../PushService";

export const devicePush = {} as PushService;
