import { clampNumber, sumBy } from "../../src/domain/numbers";

export const SAMPLE_RATE_HZ = 16_000;

/** iOS replaces a notification or AlarmKit sound of 30 s or more. */
const LOOP_DURATION_SEC = 28;
const LOUD_PEAK = 0.97;
const MAX_PARTIAL_HZ = 0.47 * SAMPLE_RATE_HZ;
const RAMP_DURATION_SEC = 0.004;

export interface Sound {
  durationSec: number;
  /** `getSample` repeats after this time, which divides `durationSec`. */
  periodSec: number;
  /** The largest absolute sample after normalization, from 0 to 1. */
  peak: number;
  getSample: (timeSec: number) => number;
}

/** A partial of a struck object: frequency ratio, amplitude, decay time constant. */
type Overtone = [ratio: number, amplitude: number, decaySec: number];

const BELL_OVERTONES: Overtone[] = [
  [1, 1, 0.14],
  [1.52, 0.6, 0.1],
  [2.76, 0.5, 0.06],
];
const CHIME_OVERTONES: Overtone[] = [
  [1, 1, 0.5],
  [2, 0.35, 0.25],
  [3, 0.2, 0.12],
];
const SOFT_OVERTONES: Overtone[] = [
  [1, 1, 0.9],
  [2, 0.15, 0.5],
];

export const SOUNDS: Record<string, Sound> = {
  // Four beeps a second at 2 kHz, where a phone's speaker is efficient.
  beep: createLoop(
    1,
    (timeSec) =>
      getSquareSample(2000 * timeSec, 2000) *
      sumBy([0, 0.2, 0.4, 0.6], (startSec) =>
        getGate(timeSec - startSec, 0.15),
      ),
  ),

  // The three-pulse pattern of low-frequency smoke alarms.
  square520: createLoop(
    4,
    (timeSec) =>
      getSquareSample(520 * timeSec, 520) *
      sumBy([0, 1, 2], (startSec) => getGate(timeSec - startSec, 0.5)),
  ),

  // 1,300 ± 600 Hz. One sweep has a whole number of cycles, so the phase is continuous.
  siren: createLoop(1, (timeSec) =>
    getSquareSample(
      1300 * timeSec - (600 * getSineSample(timeSec)) / (2 * Math.PI),
      1900,
    ),
  ),

  // A hammer alternates between two bells 16 times a second; tanh raises the RMS.
  bells: createLoop(2, (timeSec) => {
    const frequenciesHz = Array.from({ length: 26 }, (_, index) =>
      index % 2 === 0 ? 1760 : 2217,
    );
    const sample = getStrikesSample(
      timeSec,
      frequenciesHz,
      1 / 16,
      BELL_OVERTONES,
    );
    return Math.tanh(sample) * getGate(timeSec, 2);
  }),

  // A rising C major arpeggio.
  chime: {
    durationSec: 3.5,
    periodSec: 3.5,
    peak: 0.9,
    getSample: (timeSec) =>
      getStrikesSample(timeSec, [784, 1047, 1319, 1568], 0.2, CHIME_OVERTONES) *
      getGate(timeSec, 3.5),
  },

  // A fifth with a slow attack.
  prayer: {
    durationSec: 5,
    periodSec: 5,
    peak: 0.45,
    getSample: (timeSec) =>
      getStrikesSample(timeSec, [440, 660], 0.8, SOFT_OVERTONES, 0.12) *
      getGate(timeSec, 5, 0.12),
  },
};

function createLoop(periodSec: number, getSample: Sound["getSample"]): Sound {
  return {
    durationSec: LOOP_DURATION_SEC,
    periodSec,
    peak: LOUD_PEAK,
    getSample,
  };
}

function getSineSample(phaseCycles: number): number {
  return Math.sin(2 * Math.PI * phaseCycles);
}

/** A square wave without the harmonics of `maxFrequencyHz` that would alias. */
function getSquareSample(phaseCycles: number, maxFrequencyHz: number): number {
  let sample = 0;
  for (let order = 1; order * maxFrequencyHz < MAX_PARTIAL_HZ; order += 2) {
    sample += getSineSample(order * phaseCycles) / order;
  }
  return sample;
}

/** One decaying note for each of `frequenciesHz`, struck `intervalSec` apart. */
function getStrikesSample(
  timeSec: number,
  frequenciesHz: number[],
  intervalSec: number,
  overtones: Overtone[],
  attackSec = RAMP_DURATION_SEC,
): number {
  return sumBy(frequenciesHz, (frequencyHz, index) => {
    const elapsedSec = Math.max(0, timeSec - index * intervalSec);
    return (
      getGate(elapsedSec, Infinity, attackSec) *
      sumBy(
        overtones,
        ([ratio, amplitude, decaySec]) =>
          amplitude *
          Math.exp(-elapsedSec / decaySec) *
          getSineSample(ratio * frequencyHz * elapsedSec),
      )
    );
  });
}

/** A gain of 1 from 0 to `durationSec`, with linear ramps that prevent clicks. */
function getGate(
  timeSec: number,
  durationSec: number,
  rampSec = RAMP_DURATION_SEC,
): number {
  const edgeDistanceSec = Math.min(timeSec, durationSec - timeSec);
  return clampNumber(edgeDistanceSec / rampSec, 0, 1);
}
