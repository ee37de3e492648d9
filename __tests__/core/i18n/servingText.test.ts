import { createI18n } from "../../../src/core/i18n/createI18n";
import { formatServing } from "../../../src/core/i18n/servingText";

const KABSA = { dishId: "chicken-kabsa", grams: 585 };

test.each([
  [
    "en",
    [KABSA, { dishId: "laban", grams: 200 }],
    null,
    "Chicken kabsa · 585\u00a0g +\u00a01\u00a0side",
  ],
  ["ar", [KABSA], null, "كبسة دجاج · 585\u00a0غ"],
  [
    "en",
    [{ dishId: "removed-dish", grams: 90 }],
    null,
    "Another dish · 90\u00a0g",
  ],
  ["en", [], "Mixed grill", "Mixed grill"],
])(
  "formats serving %# in %s",
  (language, portions, restaurantDishName, expected) => {
    expect(
      formatServing(
        { portions, restaurantDishName },
        createI18n(language).t,
        language,
      ),
    ).toBe(expected);
  },
);
