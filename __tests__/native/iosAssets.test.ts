import { readFileSync } from "node:fs";
import path from "node:path";

import { SOUNDS } from "../../scripts/assets/sounds";
import { PROJECT_DIRECTORY } from "../../scripts/native/paths";

const WAV_HEADER_BYTE_COUNT = 44;
const PNG_COLOR_TYPE_RGB = 2;

function readBytes(filePath: string): Buffer {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath));
}

function readWav(name: string) {
  const bytes = readBytes(`assets/sounds/raw/${name}.wav`);
  return {
    formatTag: bytes.readUInt16LE(20),
    channelCount: bytes.readUInt16LE(22),
    sampleRateHz: bytes.readUInt32LE(24),
    bitsPerSample: bytes.readUInt16LE(34),
    samples: Array.from(
      { length: bytes.readUInt32LE(40) / 2 },
      (_, index) =>
        bytes.readInt16LE(WAV_HEADER_BYTE_COUNT + 2 * index) / 32_767,
    ),
  };
}

/** The magnitude of the sound's Fourier transform at `frequencyHz`. */
function measureMagnitude(name: string, frequencyHz: number): number {
  const { samples, sampleRateHz } = readWav(name);
  const { cos, sin, PI } = Math;
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const angle = (2 * PI * frequencyHz * index) / sampleRateHz;
    real += sample * cos(angle);
    imaginary += sample * sin(angle);
  });
  return Math.hypot(real, imaginary);
}

it.each(Object.keys(SOUNDS))("%s is 16-bit mono PCM under 30 s", (name) => {
  const { samples, sampleRateHz, ...format } = readWav(name);

  expect(format).toEqual({ formatTag: 1, channelCount: 1, bitsPerSample: 16 });
  expect(samples.length / sampleRateHz).toBeLessThan(30);
});

it.each(["beep", "square520", "siren", "bells"])(
  "%s has an RMS level above -7 dBFS",
  (name) => {
    const { samples } = readWav(name);
    const energy = samples.reduce((total, sample) => total + sample ** 2, 0);

    expect(10 * Math.log10(energy / samples.length)).toBeGreaterThan(-7);
  },
);

it("square520 has the harmonics of a 520 Hz square wave", () => {
  const fundamental = measureMagnitude("square520", 520);

  expect(measureMagnitude("square520", 1040) / fundamental).toBeCloseTo(0);
  expect(measureMagnitude("square520", 1560) / fundamental).toBeCloseTo(1 / 3);
});

it("has a 1024 px app icon without an alpha channel", () => {
  const png = readBytes(
    "ios/Bukoor/Resources/Images.xcassets/AppIcon.appiconset/AppIcon.png",
  );

  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png.readUInt8(25),
  }).toEqual({ width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB });
});
