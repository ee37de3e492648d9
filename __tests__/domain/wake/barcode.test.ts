import { isBarcodeAccepted } from "../../../src/domain/wake/barcode";

test.each([
  ["6281007031614", null, true],
  ["6281007031614", "5449000000996", true],
  ["https://example.com", "5449000000996", true],
  ["6281007031614", "6281007031614", false],
  ["036000291452", "0036000291452", false],
  ["0036000291452", "036000291452", false],
  [" ", null, false],
  [" ", "6281007031614", false],
])("%j after %j is accepted: %s", (code, lastBarcode, expected) => {
  expect(isBarcodeAccepted(code, lastBarcode)).toBe(expected);
});
