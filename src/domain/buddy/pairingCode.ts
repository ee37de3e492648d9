import { normalizeDigits } from "../text/numberInput";
import { MINUTE_MS } from "../time/units";

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;

const CODE_LENGTH = 6;
const CODE_COUNT = 10 ** CODE_LENGTH;
const SAMPLE_BYTE_COUNT = 3;
const SAMPLE_COUNT = 256 ** SAMPLE_BYTE_COUNT;
/** Samples from this value on would make the lowest codes more likely. */
const UNBIASED_SAMPLE_LIMIT = SAMPLE_COUNT - (SAMPLE_COUNT % CODE_COUNT);

/** Returns a uniformly distributed code, by rejection sampling. */
export function generatePairingCode(
  getRandomHex: (byteCount: number) => string,
): string {
  let sample: number;
  do {
    sample = parseInt(getRandomHex(SAMPLE_BYTE_COUNT), 16);
  } while (sample >= UNBIASED_SAMPLE_LIMIT);
  return String(sample % CODE_COUNT).padStart(CODE_LENGTH, "0");
}

/**
 * Reads a typed code, or the code in a pasted invitation. Returns null unless
 * `text` contains exactly one number of six digits.
 */
export function parsePairingCode(text: string): string | null {
  const numbers = normalizeDigits(text).replaceAll("-", "").match(/\d+/g) ?? [];
  const codes = numbers.filter((digits) => digits.length === CODE_LENGTH);
  return codes.length === 1 ? codes[0] : null;
}
