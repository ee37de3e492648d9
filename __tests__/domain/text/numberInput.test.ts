import {
  normalizeDigits,
  parseDecimal,
} from "../../../src/domain/text/numberInput";

test.each(["72.5", "72,5", "٧٢٫٥", "٧٢،٥", "۷۲٫۵", " 72.50\r\n", "\u200f72.5"])(
  "parseDecimal reads %j as 72.5",
  (text) => {
    expect(parseDecimal(text)).toBe(72.5);
  },
);

test.each(["", ".", "-5", "1e3", "0x10", "72.5.1", "72kg", "1,250"])(
  "parseDecimal rejects %j",
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test("normalizeDigits joins grouped Arabic digits", () => {
  expect(normalizeDigits("١٢٣ ٤٥٦")).toBe("123456");
});
