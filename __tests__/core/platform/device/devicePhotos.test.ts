import { Platform, TurboModuleRegistry } from "react-native";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { Images } from "react-native-nitro-image";
import { VisionCamera } from "react-native-vision-camera";

import type { PhotoService } from "../../../../src/core/platform/PhotoService";
import { createExifSegment, createJpeg } from "../../../../test/jpegFixtures";
import { silenceWarnings } from "../../../../test/silenceConsole";

jest.mock("react-native-image-picker", () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock("react-native-nitro-image", () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));
jest.mock("react-native-vision-camera", () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock("react-native-vision-camera-barcode-scanner", () => ({}));

const deleteTemporaryPhotos = jest.fn();
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, "getEnforcing")
  .mockImplementation((name) =>
    name === "NativeAppSystem" ? { deleteTemporaryPhotos } : getEnforcing(name),
  );
const devicePhotos: PhotoService =
  require("../../../../src/core/platform/device/devicePhotos").devicePhotos;

const EXPECTED_PHOTO = {
  dataUrl: `data:image/jpeg;base64,${createJpeg().toString("base64")}`,
};

/** Stubs the picker and the decoder, and returns the log of pixel operations. */
function stubSelection({
  orientation = 1,
  width = 1200,
  height = 900,
  assetCount = 1,
  output = createJpeg([createExifSegment(1)]),
} = {}) {
  const operations: string[] = [];
  const recordOperation =
    (name: string) =>
    async (...values: number[]) => {
      operations.push([name, ...values].join(" "));
      return image;
    };
  const image = {
    width,
    height,
    resizeAsync: recordOperation("resize"),
    rotateAsync: recordOperation("rotate"),
    mirrorHorizontallyAsync: recordOperation("mirror"),
    toEncodedImageDataAsync: async () => ({
      buffer: new Uint8Array(output).buffer,
    }),
  };
  const assets = Array(assetCount).fill({
    uri: "file:///cache/photo.jpg",
    base64: createJpeg([createExifSegment(orientation)]).toString("base64"),
  });
  jest.mocked(Images.loadFromFileAsync).mockResolvedValue(image);
  jest.mocked(launchCamera).mockResolvedValue({ assets });
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });
  return operations;
}

beforeEach(() => {
  jest.clearAllMocks();
  silenceWarnings();
  Platform.OS = "android";
  deleteTemporaryPhotos.mockResolvedValue(undefined);
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(true);
});

test("returns a JPEG without metadata, then deletes the temporary files", async () => {
  const operations = stubSelection();
  deleteTemporaryPhotos.mockImplementation(async () =>
    operations.push("delete"),
  );
  expect(await devicePhotos.pickPhotos("camera", 1)).toEqual({
    photos: [EXPECTED_PHOTO],
    failure: null,
  });
  expect(operations).toEqual(["resize 1200 900", "delete"]);
});

test.each([
  [4000, 3000, "resize 1600 1200"],
  [3000, 4000, "resize 1200 1600"],
])(
  "resizes a %i×%i original that the picker failed to resize",
  async (width, height, expectedOperation) => {
    const operations = stubSelection({ width, height });
    await devicePhotos.pickPhotos("library", 1);
    expect(operations).toEqual([expectedOperation]);
  },
);

test.each([
  ["android", 6, ["rotate 90"]],
  ["android", 5, ["mirror", "rotate 270"]],
  ["ios", 6, []],
] as const)(
  "on %s, orientation %i adds %j",
  async (platform, orientation, expectedOperations) => {
    Platform.OS = platform;
    const operations = stubSelection({ orientation });
    await devicePhotos.pickPhotos("camera", 1);
    expect(operations).toEqual(["resize 1200 900", ...expectedOperations]);
  },
);

test("limits the selection to maxCount", async () => {
  stubSelection({ assetCount: 9 });
  expect((await devicePhotos.pickPhotos("library", 4)).photos).toHaveLength(4);
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 4 }),
  );
});

test("keeps the valid photos of a selection with an undecodable one", async () => {
  stubSelection({ assetCount: 2 });
  jest
    .mocked(Images.loadFromFileAsync)
    .mockRejectedValueOnce(new Error("Decoding failed"));
  expect(await devicePhotos.pickPhotos("library", 6)).toEqual({
    photos: [EXPECTED_PHOTO],
    failure: "invalidPhoto",
  });
});

test.each([
  ["has another signature", Buffer.from("GIF89a")],
  ["exceeds 3 MB", createJpeg([], 3_000_000)],
])("rejects output that %s", async (_name, output) => {
  stubSelection({ output });
  expect(await devicePhotos.pickPhotos("library", 1)).toEqual({
    photos: [],
    failure: "invalidPhoto",
  });
});

test.each([
  [{ didCancel: true }, null],
  [{ errorCode: "camera_unavailable" }, "cameraMissing"],
  [{ errorCode: "others" }, "invalidPhoto"],
  [{ assets: [{}] }, "invalidPhoto"],
])(
  "response %j has failure %s and leaves no file",
  async (response, failure) => {
    jest.mocked(launchCamera).mockResolvedValue(response);
    expect(await devicePhotos.pickPhotos("camera", 1)).toEqual({
      photos: [],
      failure,
    });
    expect(deleteTemporaryPhotos).toHaveBeenCalledTimes(1);
  },
);

test("a denied permission blocks the camera but not the library", async () => {
  stubSelection();
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(false);
  expect((await devicePhotos.pickPhotos("camera", 1)).failure).toBe(
    "cameraDenied",
  );
  expect(launchCamera).not.toHaveBeenCalled();
  expect((await devicePhotos.pickPhotos("library", 1)).photos).toHaveLength(1);
});

test("a failed deletion is logged and keeps the photo", async () => {
  stubSelection();
  deleteTemporaryPhotos.mockRejectedValue(new Error("DELETE_FAILED"));
  expect((await devicePhotos.pickPhotos("camera", 1)).photos).toHaveLength(1);
  expect(console.warn).toHaveBeenCalledTimes(1);
});
