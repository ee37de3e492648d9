/** A UPC-A code is an EAN-13 code without its leading zero, and scanners report either. */
function normalizeBarcode(code: string): string {
  const trimmedCode = code.trim();
  return /^\d{12}$/.test(trimmedCode) ? `0${trimmedCode}` : trimmedCode;
}

/** The last accepted code is refused, so that a product kept in bed is useless. */
export function isBarcodeAccepted(
  code: string,
  lastBarcode: string | null,
): boolean {
  const refusedCodes = ["", normalizeBarcode(lastBarcode ?? "")];
  return !refusedCodes.includes(normalizeBarcode(code));
}
