import { fromByteArray, toByteArray } from "base64-js";
import { Platform } from "react-native";
import type { Asset } from "react-native-image-picker";
import { type Image, Images } from "react-native-nitro-image";

import { readOrientation, stripMetadata } from "../../../domain/scan/jpeg";
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_SIDE_PX,
} from "../../../domain/scan/limits";
import type { Photo } from "../../../models/scan";

const JPEG_QUALITY_PERCENT = 80;

/**
 * Encodes the pixels of `asset` as a new JPEG. The picker's file is never
 * uploaded: it can be a PNG or, after a failed resize, the original photo.
 */
export async function encodePhoto(asset: Asset): Promise<Photo> {
  const image = await loadUprightImage(asset);
  const { buffer } = await image.toEncodedImageDataAsync(
    "jpg",
    JPEG_QUALITY_PERCENT,
  );
  const jpeg = stripMetadata(new Uint8Array(buffer));
  if (jpeg.length > MAX_PHOTO_BYTES)
    throw new Error(`jpeg.length ${jpeg.length} exceeds ${MAX_PHOTO_BYTES}`);
  return { dataUrl: `data:image/jpeg;base64,${fromByteArray(jpeg)}` };
}

/** Rotates the pixels, because llama.cpp ignores the Exif orientation. */
async function loadUprightImage({ uri, base64 }: Asset): Promise<Image> {
  if (!uri || !base64) throw new Error("asset.uri or asset.base64 is missing");
  const source = await Images.loadFromFileAsync(uri);
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE_PX / Math.max(source.width, source.height),
  );
  let image = await source.resizeAsync(
    Math.round(source.width * scale),
    Math.round(source.height * scale),
  );
  // UIImage applies the orientation when it is resized; BitmapFactory ignores it.
  if (Platform.OS === "ios") return image;
  const { isMirrored, rotationDegrees } = readOrientation(toByteArray(base64));
  if (isMirrored) image = await image.mirrorHorizontallyAsync();
  return rotationDegrees === 0 ? image : image.rotateAsync(rotationDegrees);
}
