import { createI18n } from "../../../src/core/i18n/createI18n";
import {
  generatePairingCode,
  parsePairingCode,
} from "../../../src/domain/buddy/pairingCode";

describe("generatePairingCode", () => {
  test.each([
    ["000000", "000000"],
    ["00002a", "000042"],
    ["0f423f", "999999"],
    ["0f4240", "000000"],
    ["f423ff", "999999"],
  ])("maps the sample %s to %s", (sample, expectedCode) => {
    expect(generatePairingCode(() => sample)).toBe(expectedCode);
  });

  test("rejects the samples above the last whole million, which would bias the code", () => {
    const samples = ["f42400", "ffffff", "000007"];
    expect(generatePairingCode(() => samples.shift()!)).toBe("000007");
  });
});

describe("parsePairingCode", () => {
  test.each([
    "048291",
    " 048 291 ",
    "048-291",
    "٠٤٨٢٩١",
    "۰۴۸ ۲۹۱",
    "\u200f٠٤٨291\n",
  ])("reads %j", (text) => {
    expect(parsePairingCode(text)).toBe("048291");
  });

  test.each(["en", "ar"] as const)(
    "reads a pasted invitation in %s",
    (language) => {
      const invitation = createI18n(language).t("buddy.pending.invitation", {
        code: "048291",
      });
      expect(parsePairingCode(invitation)).toBe("048291");
    },
  );

  test.each(["", "04829", "0482911", "048a291", "048291 or 111111"])(
    "rejects %j",
    (text) => {
      expect(parsePairingCode(text)).toBeNull();
    },
  );
});
