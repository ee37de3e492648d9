import {
  createSearchMatcher,
  normalizeSearchText,
} from "../../../src/domain/text/search";

test.each([
  ["KABSA", "Chicken kabsa"],
  ["kabsa chick", "Chicken kabsa"],
  ["sao", "São Paulo"],
  ["sanaa", "Sana’a"],
  ["ارز", "أَرُزّ"],
  ["كبسه", "كبسة دجاج"],
  ["مشوى", "سمك مشوي"],
])("the query %s matches %s", (query, text) => {
  expect(createSearchMatcher(query)(normalizeSearchText(text))).toBe(true);
});

test("a query with an absent word does not match", () => {
  expect(
    createSearchMatcher("lamb kabsa")(normalizeSearchText("Chicken kabsa")),
  ).toBe(false);
});
