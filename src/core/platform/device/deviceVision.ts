import type { VisionService } from "../VisionService";

export const deviceVision = {} as VisionService;
