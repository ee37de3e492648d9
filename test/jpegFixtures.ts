export const LOCATION_TEXT = "GPS 24.7136N 46.6753E";

export function createSegment(marker: number, payload: Buffer | string) {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([header, Buffer.from(payload)]);
}

/** An APP1 segment whose first directory holds ImageWidth, then Orientation. */
export function createExifSegment(
  orientation: number,
  byteOrder: "II" | "MM" = "MM",
) {
  const tiffHex = {
    MM: `4d4d002a 00000008 0002 0100 0003 00000001 06400000 0112 0003 00000001 000${orientation}0000 00000000`,
    II: `49492a00 08000000 0200 0001 0300 01000000 40060000 1201 0300 01000000 0${orientation}000000 00000000`,
  }[byteOrder];
  return createSegment(
    0xe1,
    Buffer.concat([
      Buffer.from("Exif\0\0"),
      Buffer.from(tiffHex.replaceAll(" ", ""), "hex"),
      Buffer.from(LOCATION_TEXT),
    ]),
  );
}

/** Has a JPEG's segment structure, but no decodable pixels. */
export function createJpeg(
  metadataSegments: Buffer[] = [],
  scanByteCount = 16,
) {
  return Buffer.concat([
    Buffer.from([0xff, 0xd8]),
    createSegment(0xe0, "JFIF\0"),
    ...metadataSegments,
    createSegment(0xdb, "quantization table"),
    createSegment(0xda, "scan header"),
    Buffer.alloc(scanByteCount, 7),
    Buffer.from([0xff, 0xd9]),
  ]);
}
