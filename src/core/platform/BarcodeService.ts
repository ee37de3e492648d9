import type { ComponentType } from "react";

export interface BarcodeScannerProps {
  isTorchOn: boolean;
  /** Called for each frame in which a code is decoded. */
  onScan: (code: string) => void;
  /** The camera is denied, missing or has failed. */
  onError: (error: unknown) => void;
}

export interface BarcodeService {
  /** Shows the system prompt if needed. Resolves to true when granted. */
  requestPermission(): Promise<boolean>;
  /** Loads the camera library. The view fills its parent and never prompts. */
  getScanner(): ComponentType<BarcodeScannerProps>;
}
