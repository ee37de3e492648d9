import { readOrientation, stripMetadata } from "../../../src/domain/scan/jpeg";
import {
  createExifSegment,
  createJpeg,
  createSegment,
  LOCATION_TEXT,
} from "../../../test/jpegFixtures";

const PNG = Buffer.from("89504e470d0a1a0a", "hex");
const XMP_SEGMENT = createSegment(
  0xe1,
  `http://ns.adobe.com/xap/1.0/\0${LOCATION_TEXT}`,
);

describe.each(["II", "MM"] as const)(
  "readOrientation with byte order %s",
  (byteOrder) => {
    test.each([
      [1, false, 0],
      [2, true, 0],
      [3, false, 180],
      [4, true, 180],
      [5, true, 270],
      [6, false, 90],
      [7, true, 90],
      [8, false, 270],
      [9, false, 0],
    ])(
      "maps value %i to mirrored %s and %i degrees",
      (value, isMirrored, rotationDegrees) => {
        const jpeg = createJpeg([
          XMP_SEGMENT,
          createExifSegment(value, byteOrder),
        ]);
        expect(readOrientation(jpeg)).toEqual({ isMirrored, rotationDegrees });
      },
    );
  },
);

test.each([
  ["a PNG", PNG],
  ["a JPEG without Exif", createJpeg()],
  [
    "Exif without the tag",
    createJpeg([createSegment(0xe1, "Exif\0\0MM\0*\0\0\0\x08\0\0")]),
  ],
])("readOrientation treats %s as upright", (_name, file) => {
  expect(readOrientation(file)).toEqual({
    isMirrored: false,
    rotationDegrees: 0,
  });
});

test("stripMetadata removes Exif, XMP, IPTC and comments, and nothing else", () => {
  const jpeg = createJpeg([
    createExifSegment(6),
    XMP_SEGMENT,
    createSegment(0xed, LOCATION_TEXT),
    createSegment(0xfe, LOCATION_TEXT),
  ]);
  expect(Buffer.from(stripMetadata(jpeg))).toEqual(createJpeg());
});

test.each([
  ["a PNG", PNG, "signature"],
  ["an empty file", Buffer.alloc(0), "signature"],
  ["a truncated header", createJpeg().subarray(0, 20), "segment"],
  ["a corrupt marker", Buffer.from("ffd8000000000000", "hex"), "segment"],
])("stripMetadata rejects %s", (_name, file, expectedMessage) => {
  expect(() => stripMetadata(file)).toThrow(expectedMessage);
});
