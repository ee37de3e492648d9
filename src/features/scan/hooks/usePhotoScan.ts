import { useEffect, useRef, useState } from "react";

import { useServices } from "../../../atoms/services";
import { useIsOnline } from "../../../components/useIsOnline";
import {
  analyzePhotos,
  type ScanResult,
} from "../../../core/vision/analyzePhotos";
import {
  hasUploadConsent,
  saveUploadConsent,
} from "../../../core/vision/uploadConsent";
import type { Photo, PhotoSource, ScanFailure } from "../../../models/scan";

type ScanState<Finding> =
  | { status: "idle"; failure: ScanFailure | null }
  | { status: "picking" | "awaitingConsent" }
  | { status: "analyzing"; photoIndex: number }
  | { status: "done"; result: ScanResult<Finding> };

export interface PhotoScan<Finding = unknown> {
  state: ScanState<Finding>;
  photos: Photo[];
  maxPhotoCount: number;
  isOnline: boolean;
  addPhotos: (source: PhotoSource) => Promise<void>;
  removePhoto: (photo: Photo) => void;
  startAnalysis: () => Promise<void>;
  grantConsent: () => Promise<void>;
  /** Aborts the request and returns to the photos. */
  cancelAnalysis: () => void;
  resetScan: () => void;
}

const IDLE_STATE = { status: "idle", failure: null } as const;

/**
 * Runs a scan from picking to findings. With `maxPhotoCount` 1, a new photo
 * replaces the previous one and, given consent, is analyzed at once.
 */
export function usePhotoScan<Finding>(
  maxPhotoCount: number,
  analyzePhoto: (photo: Photo, signal: AbortSignal) => Promise<Finding[]>,
): PhotoScan<Finding> {
  const services = useServices();
  const isOnline = useIsOnline();
  const [photos, setPhotos] = useState<Photo[]>([]);
  const [state, setState] = useState<ScanState<Finding>>(IDLE_STATE);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Aborts the previous operation, whose late result must not change `state`. */
  function beginOperation(): AbortSignal {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    const signal = beginOperation();
    const keptPhotos = maxPhotoCount === 1 ? [] : photos;
    setState({ status: "picking" });
    const selection = await services.photos.pickPhotos(
      source,
      maxPhotoCount - keptPhotos.length,
    );
    const hasConsent = await hasUploadConsent(services.keyValueStore);
    if (signal.aborted) return;
    setState({ status: "idle", failure: selection.failure });
    if (selection.photos.length === 0) return;
    setPhotos([...keptPhotos, ...selection.photos]);
    // No consent sheet here: iOS cannot present it while the picker is closing.
    if (maxPhotoCount === 1 && hasConsent && isOnline)
      await uploadPhotos(selection.photos);
  }

  async function startAnalysis(): Promise<void> {
    const signal = beginOperation();
    const hasConsent = await hasUploadConsent(services.keyValueStore);
    if (signal.aborted) return;
    if (hasConsent) await uploadPhotos(photos);
    else setState({ status: "awaitingConsent" });
  }

  async function uploadPhotos(selectedPhotos: Photo[]): Promise<void> {
    const signal = beginOperation();
    const outcome = await analyzePhotos(selectedPhotos, (photo, photoIndex) => {
      if (!signal.aborted) setState({ status: "analyzing", photoIndex });
      return analyzePhoto(photo, signal);
    });
    if (signal.aborted) return;
    setState(
      typeof outcome === "string"
        ? { status: "idle", failure: outcome }
        : { status: "done", result: outcome },
    );
  }

  function cancelAnalysis(): void {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  function replacePhotos(nextPhotos: Photo[]): void {
    cancelAnalysis();
    setPhotos(nextPhotos);
  }

  return {
    state,
    photos,
    maxPhotoCount,
    isOnline,
    addPhotos,
    removePhoto: (photo) =>
      replacePhotos(photos.filter((other) => other !== photo)),
    startAnalysis,
    grantConsent() {
      saveUploadConsent(services.keyValueStore);
      return uploadPhotos(photos);
    },
    cancelAnalysis,
    resetScan: () => replacePhotos([]),
  };
}
