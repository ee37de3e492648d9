// Usage: npm run generate:sounds
// Writes each sound as 16-bit mono WAV and prints its size and levels.
import { writeFileSync } from "node:fs";

import { SAMPLE_RATE_HZ, type Sound, SOUNDS } from "./sounds";

const OUTPUT_DIRECTORY = "assets/sounds/raw";
const FULL_SCALE = 32_767;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;

console.table(
  Object.entries(SOUNDS).map(([name, sound]) => {
    const samples = renderSamples(sound);
    const wav = encodeWav(samples);
    writeFileSync(`${OUTPUT_DIRECTORY}/${name}.wav`, wav);
    return {
      name,
      durationSec: sound.durationSec,
      sizeKiB: Math.round(wav.length / 1024),
      peakDbfs: convertToDbfs(measurePeak(samples)),
      rmsDbfs: convertToDbfs(measureRms(samples)),
    };
  }),
);

function renderSamples(sound: Sound): number[] {
  const period = Array.from(
    { length: sound.periodSec * SAMPLE_RATE_HZ },
    (_, index) => sound.getSample(index / SAMPLE_RATE_HZ),
  );
  const gain = (sound.peak * FULL_SCALE) / measurePeak(period);
  return Array.from(
    { length: sound.durationSec * SAMPLE_RATE_HZ },
    (_, index) => Math.round(gain * period[index % period.length]),
  );
}

function encodeWav(samples: number[]): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // Linear PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write("data", 36);
  wav.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(sample, HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE),
  );
  return wav;
}

function measurePeak(samples: number[]): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function measureRms(samples: number[]): number {
  const energy = samples.reduce((total, sample) => total + sample ** 2, 0);
  return Math.sqrt(energy / samples.length);
}

function convertToDbfs(amplitude: number): number {
  return Number((20 * Math.log10(amplitude / FULL_SCALE)).toFixed(1));
}
