import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import {
  Camera,
  type CameraDevice,
  VisionCamera,
} from "react-native-vision-camera";
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from "react-native-vision-camera-barcode-scanner";

import type { BarcodeScannerProps } from "../BarcodeService";

/** A constant, because a new array would recreate the camera's output. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ["all-formats"];

/** Unlike the library's CodeScanner, it has a torch and reports a missing camera. */
export function CameraScanner({
  isTorchOn,
  onScan,
  onError,
}: BarcodeScannerProps): ReactNode {
  const [device, setDevice] = useState<CameraDevice | null>(null);
  const [isStarted, setIsStarted] = useState(false);
  const reportError = useEffectEvent(onError);
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) if (rawValue) onScan(rawValue);
    },
    onError,
  });

  useEffect(() => {
    findBackCamera().then(setDevice, (error) => reportError(error));
  }, []);

  if (!device) return null;
  const torchMode = isTorchOn ? "on" : "off";
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      isActive
      device={device}
      outputs={[output]}
      // CameraX rejects a torch change until the session has started.
      torchMode={isStarted && device.hasTorch ? torchMode : undefined}
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      onError={onError}
    />
  );
}

/** useCameraDevice returns undefined both while loading and with no camera. */
async function findBackCamera(): Promise<CameraDevice> {
  const status = VisionCamera.cameraPermissionStatus;
  if (status !== "authorized")
    throw new Error(`cameraPermissionStatus is "${status}"`);
  const factory = await VisionCamera.createDeviceFactory();
  const device = factory.getDefaultCamera("back");
  if (!device) throw new Error('No camera has the position "back"');
  return device;
}
