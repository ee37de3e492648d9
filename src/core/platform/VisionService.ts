import type { EquipmentKind } from "../../models/gym";
import type { Language } from "../../models/preferences";
import type { Photo, ScannedDish, VisionFailure } from "../../models/scan";

export class VisionError extends Error {
  readonly reason: VisionFailure;

  constructor(reason: VisionFailure, detail: unknown) {
    super(`Vision request failed (${reason}): ${detail}`);
    this.reason = reason;
  }
}

/**
 * An analysis resolves to at least one finding. It rejects with a `VisionError`
 * on failure, after `VISION_TIMEOUT_MS`, and when `signal` is aborted.
 */
export interface VisionService {
  /** False in a build that has no vision endpoint. */
  isConfigured(): boolean;
  analyzeEquipment(jpeg: Photo, signal: AbortSignal): Promise<EquipmentKind[]>;
  /** Returns the dishes unranked, with their texts in `language`. */
  analyzeMenu(
    jpeg: Photo,
    language: Language,
    signal: AbortSignal,
  ): Promise<ScannedDish[]>;
}
