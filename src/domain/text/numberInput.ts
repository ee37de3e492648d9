const ARABIC_INDIC_DIGITS = "٠١٢٣٤٥٦٧٨٩";
const PERSIAN_DIGITS = "۰۱۲۳۴۵۶۷۸۹";
const SPACES_AND_DIRECTION_MARKS =
  /[\s\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Converts digits to ASCII and removes white space and direction marks. */
export function normalizeDigits(text: string): string {
  return text
    .replace(SPACES_AND_DIRECTION_MARKS, "")
    .replace(/[٠-٩]/g, (digit) => String(ARABIC_INDIC_DIGITS.indexOf(digit)))
    .replace(/[۰-۹]/g, (digit) => String(PERSIAN_DIGITS.indexOf(digit)));
}

/**
 * Parses a non-negative number as people type it. Returns null for any other
 * text, including three decimals: "1,250" could mean 1250 or 1.25.
 */
export function parseDecimal(text: string): number | null {
  const normalized = normalizeDigits(text).replace(/[,٫،]/g, ".");
  return /^(\d+\.?|\d*\.\d{1,2})$/.test(normalized) ? Number(normalized) : null;
}
