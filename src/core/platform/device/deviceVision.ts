import { HttpVisionService } from "../../vision/HttpVisionService";
import type { VisionService } from "../VisionService";
import { getBuildVariable } from "./buildConfig";
import { deviceClock } from "./deviceClock";

export const deviceVision: VisionService = new HttpVisionService({
  endpointUrl: getBuildVariable("VISION_ENDPOINT_URL"),
  model: getBuildVariable("VISION_MODEL"),
  clock: deviceClock,
});
