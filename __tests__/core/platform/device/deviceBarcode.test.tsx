import { act, render } from "@testing-library/react-native";
import { Camera, VisionCamera } from "react-native-vision-camera";
import { useBarcodeScannerOutput } from "react-native-vision-camera-barcode-scanner";

import { deviceBarcode } from "../../../../src/core/platform/device/deviceBarcode";

jest.mock("react-native-vision-camera", () => ({
  Camera: jest.fn(() => null),
  VisionCamera: {},
}));
jest.mock("react-native-vision-camera-barcode-scanner", () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

async function renderScanner(cameraPermissionStatus: string, device?: object) {
  Camera.mockClear();
  Object.assign(VisionCamera, {
    cameraPermissionStatus,
    createDeviceFactory: async () => ({ getDefaultCamera: () => device }),
  });
  const Scanner = deviceBarcode.getScanner();
  const callbacks = { onScan: jest.fn(), onError: jest.fn() };
  render(<Scanner isTorchOn {...callbacks} />);
  await act(async () => {});
  return callbacks;
}

const getCameraProps = () => Camera.mock.lastCall[0];

test("reports each decoded value, and skips a code without one", async () => {
  const { onScan } = await renderScanner("authorized", {});

  useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([
    { rawValue: undefined },
    { rawValue: "6281007031614" },
  ]);

  expect(onScan.mock.calls).toEqual([["6281007031614"]]);
});

test.each([
  [true, "on"],
  [false, undefined],
])(
  "with hasTorch %s, the torch mode is %s once the session has started",
  async (hasTorch, expected) => {
    await renderScanner("authorized", { hasTorch });
    expect(getCameraProps().torchMode).toBeUndefined();

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBe(expected);
  },
);

test.each([
  ["a denied permission", "denied", {}],
  ["no back camera", "authorized", undefined],
])(
  "%s is reported without mounting the camera",
  async (_name, status, device) => {
    const { onError } = await renderScanner(status, device);

    expect(onError).toHaveBeenCalledTimes(1);
    expect(Camera).not.toHaveBeenCalled();
  },
);
