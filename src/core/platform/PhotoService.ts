import type { Photo, PhotoFailure, PhotoSource } from "../../models/scan";

export interface PhotoSelection {
  /** Empty if the user cancelled. */
  photos: Photo[];
  /** With `invalidPhoto`, `photos` holds the valid part of the selection. */
  failure: PhotoFailure | null;
}

export interface PhotoService {
  /** Opens the system's camera or photo picker. Leaves no file and never rejects. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoSelection>;
}
