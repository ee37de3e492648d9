const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const MIN_SEGMENT_MARKER = 0xffc0;
const APP0 = 0xffe0;
const APP1 = 0xffe1;
const SEGMENT_HEADER_BYTES = 4;

const EXIF_IDENTIFIER = "Exif\0\0";
const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;
const TIFF_ENTRY_BYTES = 12;

interface Segment {
  marker: number;
  /** Includes the marker and the length field. */
  bytes: Uint8Array;
}

/** Mirror horizontally first, then rotate clockwise. */
interface Orientation {
  isMirrored: boolean;
  rotationDegrees: number;
}

const UPRIGHT: Orientation = { isMirrored: false, rotationDegrees: 0 };

const ORIENTATION_BY_TAG_VALUE: Partial<Record<number, Orientation>> = {
  2: { isMirrored: true, rotationDegrees: 0 },
  3: { isMirrored: false, rotationDegrees: 180 },
  4: { isMirrored: true, rotationDegrees: 180 },
  5: { isMirrored: true, rotationDegrees: 270 },
  6: { isMirrored: false, rotationDegrees: 90 },
  7: { isMirrored: true, rotationDegrees: 90 },
  8: { isMirrored: false, rotationDegrees: 270 },
};

/** Returns the transform that makes the pixels of `file` upright; none unless it is a JPEG. */
export function readOrientation(file: Uint8Array): Orientation {
  if (!hasJpegSignature(file)) return UPRIGHT;
  const tiffOffset = SEGMENT_HEADER_BYTES + EXIF_IDENTIFIER.length;
  const exif = splitSegments(file).find(
    ({ marker, bytes }) =>
      marker === APP1 &&
      String.fromCharCode(
        ...bytes.subarray(SEGMENT_HEADER_BYTES, tiffOffset),
      ) === EXIF_IDENTIFIER,
  );
  return exif ? readTiffOrientation(exif.bytes.subarray(tiffOffset)) : UPRIGHT;
}

/** Removes the APP1–APP15 and comment segments. Throws unless `jpeg` is a JPEG. */
export function stripMetadata(jpeg: Uint8Array): Uint8Array {
  if (!hasJpegSignature(jpeg)) throw new Error("jpeg has no JPEG signature");
  const output = new Uint8Array(jpeg.length);
  let byteCount = 0;
  for (const { marker, bytes } of splitSegments(jpeg)) {
    if (marker > APP0) continue;
    output.set(bytes, byteCount);
    byteCount += bytes.length;
  }
  return output.subarray(0, byteCount);
}

function hasJpegSignature(file: Uint8Array): boolean {
  return file.length > 2 && createView(file).getUint16(0) === START_OF_IMAGE;
}

/** The last segment extends from the first scan to the end of the file. */
function splitSegments(jpeg: Uint8Array): Segment[] {
  const view = createView(jpeg);
  const segments = [{ marker: START_OF_IMAGE, bytes: jpeg.subarray(0, 2) }];
  let offset = 2;
  while (offset + SEGMENT_HEADER_BYTES <= jpeg.length) {
    const marker = view.getUint16(offset);
    if (marker < MIN_SEGMENT_MARKER) break;
    if (marker === START_OF_SCAN)
      return [...segments, { marker, bytes: jpeg.subarray(offset) }];
    const endOffset = offset + 2 + view.getUint16(offset + 2);
    segments.push({ marker, bytes: jpeg.subarray(offset, endOffset) });
    offset = endOffset;
  }
  throw new Error(`jpeg has no valid segment at offset ${offset}`);
}

function readTiffOrientation(tiff: Uint8Array): Orientation {
  const view = createView(tiff);
  const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
  const readShort = (offset: number): number =>
    view.getUint16(offset, isLittleEndian);
  const directoryOffset = view.getUint32(4, isLittleEndian);
  for (let index = 0; index < readShort(directoryOffset); index++) {
    const entryOffset = directoryOffset + 2 + index * TIFF_ENTRY_BYTES;
    if (readShort(entryOffset) === ORIENTATION_TAG)
      return ORIENTATION_BY_TAG_VALUE[readShort(entryOffset + 8)] ?? UPRIGHT;
  }
  return UPRIGHT;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
