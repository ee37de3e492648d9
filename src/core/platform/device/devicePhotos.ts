import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from "react-native-image-picker";

import { MAX_PHOTO_SIDE_PX } from "../../../domain/scan/limits";
import type { PhotoSource } from "../../../models/scan";
import { logError } from "../../logError";
import NativeAppSystem from "../native/NativeAppSystem";
import type { PhotoSelection, PhotoService } from "../PhotoService";
import { deviceBarcode } from "./deviceBarcode";
import { encodePhoto } from "./encodePhoto";

export const devicePhotos: PhotoService = {
  async pickPhotos(source, maxCount) {
    try {
      return await launchPicker(source, maxCount);
    } catch (error) {
      logError("Picking photos", error);
      return { photos: [], failure: "invalidPhoto" };
    } finally {
      await NativeAppSystem.deleteTemporaryPhotos().catch((error) =>
        logError("Deleting temporary photos", error),
      );
    }
  },
};

async function launchPicker(
  source: PhotoSource,
  maxCount: number,
): Promise<PhotoSelection> {
  // The picker requests no permission: without it Android fails and iOS shows no preview.
  if (source === "camera" && !(await deviceBarcode.requestPermission()))
    return { photos: [], failure: "cameraDenied" };

  const options: OptionsCommon = {
    mediaType: "photo",
    maxWidth: MAX_PHOTO_SIDE_PX,
    maxHeight: MAX_PHOTO_SIDE_PX,
    // Below 1, so that a small HEIC or WebP file is converted too.
    quality: 0.9,
    includeBase64: true,
  };
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await (source === "camera"
    ? launchCamera(options)
    : launchImageLibrary({ ...options, selectionLimit: maxCount }));
  if (errorCode === "camera_unavailable")
    return { photos: [], failure: "cameraMissing" };
  if (errorCode) throw new Error(`errorCode ${errorCode}: ${errorMessage}`);

  const selection: PhotoSelection = { photos: [], failure: null };
  // Older Android pickers do not enforce selectionLimit.
  for (const asset of assets.slice(0, maxCount)) {
    try {
      selection.photos.push(await encodePhoto(asset));
    } catch (error) {
      logError("Encoding a photo", error);
      selection.failure = "invalidPhoto";
    }
  }
  return selection;
}
