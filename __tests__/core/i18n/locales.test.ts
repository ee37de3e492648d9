import { ar } from "../../../src/core/i18n/locales/ar";
import { en } from "../../../src/core/i18n/locales/en";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listEntries(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(messages) {
  return listEntries(messages).map(([key]) => key);
}

function listBaseKeys(messages) {
  return [
    ...new Set(listKeys(messages).map((key) => key.replace(PLURAL_SUFFIX, ""))),
  ].sort();
}

test("both languages have the same keys", () => {
  expect(listBaseKeys(ar)).toEqual(listBaseKeys(en));
});

test("every plural has all six Arabic forms", () => {
  const arabicKeys = listKeys(ar);
  const expectedKeys = [...listKeys(en), ...arabicKeys]
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) =>
      ["zero", "one", "two", "few", "many", "other"].map((form) =>
        key.replace(PLURAL_SUFFIX, `_${form}`),
      ),
    );

  expect(expectedKeys.filter((key) => !arabicKeys.includes(key))).toEqual([]);
});

test("Arabic messages use the digits 0–9", () => {
  expect(
    listEntries(ar).filter(([, message]) => /[٠-٩]/.test(message)),
  ).toEqual([]);
});

test("Arabic plurals work without a built-in Intl.PluralRules, as in Hermes", () => {
  delete Intl.PluralRules;
  const i18n = require("../../../src/core/i18n/createI18n").createI18n("ar");

  const usedKeys = [1, 2, 3, 11].map(
    (count) =>
      i18n.t("sleep.cycles", { count, returnDetails: true }).exactUsedKey,
  );

  expect(usedKeys).toEqual(
    ["one", "two", "few", "many"].map((form) => `sleep.cycles_${form}`),
  );
});
