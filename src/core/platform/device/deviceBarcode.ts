import { VisionCamera } from "react-native-vision-camera";

import type { BarcodeService } from "../BarcodeService";
import { CameraScanner } from "./CameraScanner";

export const deviceBarcode: BarcodeService = {
  requestPermission: () => VisionCamera.requestCameraPermission(),
  getScanner: () => CameraScanner,
};
