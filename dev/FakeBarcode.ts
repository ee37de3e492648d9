import { type ComponentType, useEffect } from "react";

import { Emitter } from "../src/core/Emitter";
import type {
  BarcodeScannerProps,
  BarcodeService,
} from "../src/core/platform/BarcodeService";
import type { FakeEnvironment } from "./FakeEnvironment";
import type { StoredState } from "./FakeStorage";

interface CameraState {
  camera: "available" | "denied" | "missing";
  isTorchOn: boolean;
}

export class FakeBarcode implements BarcodeService {
  readonly state: StoredState<CameraState>;
  private readonly scans = new Emitter<string>();
  private readonly scanner: ComponentType<BarcodeScannerProps>;

  constructor({ storage }: FakeEnvironment) {
    this.state = storage.openState<CameraState>("barcode", {
      camera: "available",
      isTorchOn: false,
    });
    this.scanner = createScanner(this.state, this.scans);
  }

  async requestPermission(): Promise<boolean> {
    return this.state.get().camera !== "denied";
  }

  getScanner(): ComponentType<BarcodeScannerProps> {
    return this.scanner;
  }

  /** Delivers `code` to the mounted scanner, if there is one. */
  scanCode(code: string): void {
    this.scans.emit(code);
  }
}

function createScanner(
  state: StoredState<CameraState>,
  scans: Emitter<string>,
): ComponentType<BarcodeScannerProps> {
  return function FakeScanner({ isTorchOn, onScan, onError }) {
    useEffect(() => state.update({ isTorchOn }), [isTorchOn]);
    useEffect(() => {
      const { camera } = state.get();
      if (camera === "available") return scans.subscribe(onScan);
      onError(new Error(`Camera is ${camera}`));
    }, [onScan, onError]);
    return null;
  };
}
