import type { Photo, VisionFailure } from "../../models/scan";
import { logError } from "../logError";
import { VisionError } from "../platform/VisionService";

export interface ScanResult<Finding> {
  findings: Finding[];
  /** Photos that failed, or were not sent after the endpoint had failed. */
  failedPhotoCount: number;
}

/**
 * Sends one photo at a time, because requests that queue at a self-hosted server
 * would share one timeout. Returns a failure only if no photo had a finding.
 */
export async function analyzePhotos<Finding>(
  photos: Photo[],
  analyzePhoto: (photo: Photo, index: number) => Promise<Finding[]>,
): Promise<ScanResult<Finding> | VisionFailure> {
  const findings = new Set<Finding>();
  let failedPhotoCount = photos.length;
  let failure: VisionFailure = "unreadable";
  for (const [index, photo] of photos.entries()) {
    try {
      for (const finding of await analyzePhoto(photo, index))
        findings.add(finding);
      failedPhotoCount--;
    } catch (error) {
      failure = classifyError(error);
      if (failure !== "unreadable") break;
    }
  }
  return findings.size > 0
    ? { findings: [...findings], failedPhotoCount }
    : failure;
}

function classifyError(error: unknown): VisionFailure {
  if (error instanceof VisionError) return error.reason;
  logError("Analyzing a photo", error);
  return "unavailable";
}
