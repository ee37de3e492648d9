export type ScanFeature = "menuScan" | "equipmentScan";

export type PhotoSource = "camera" | "library";

/** An upright JPEG with no metadata. It exists only in memory. */
export interface Photo {
  dataUrl: string;
}

/** The vision model's estimate for one restaurant portion. */
export interface ScannedDish {
  name: string;
  kcal: number;
  /** In grams. */
  protein: number;
  /** Describes the dish only: the model does not know the user's goal. */
  reason: string;
}

/** `unreadable` covers a refusal and an empty or invalid reply. */
export type VisionFailure = "unreadable" | "timeout" | "unavailable";

export type PhotoFailure = "cameraDenied" | "cameraMissing" | "invalidPhoto";

export type ScanFailure = VisionFailure | PhotoFailure | "offline";
