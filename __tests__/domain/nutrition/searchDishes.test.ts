import { DISHES } from "../../../src/domain/nutrition/menu";
import { createDishSearch } from "../../../src/domain/nutrition/searchDishes";

const searchIds = (query, language = "en") =>
  createDishSearch(DISHES, language)(query).map((dish) => dish.id);

test.each([
  ["case and word order", " KABSA chicken ", "chicken-kabsa"],
  ["Latin diacritics", "bechamel", "macaroni-bechamel"],
  ["apostrophes", "za'atar", "zaatar-manousheh"],
  ["Arabic diacritics", "مُسَخَن", "musakhan"],
  ["ta marbuta", "كبسه", "chicken-kabsa"],
  ["alef variants", "اوصال", "lamb-skewers-bulgur"],
  ["ya variants", "كشرى", "koshari"],
])("the search ignores %s", (_name, query, dishId) => {
  expect(searchIds(query)).toEqual([dishId]);
});

test("matches by name precede matches by ingredient", () => {
  expect(searchIds("hummus").at(-1)).toBe("beef-shawarma-plate");
});

test.each([
  ["en", ["beef-shawarma-plate", "chicken-shawarma-wrap"]],
  ["ar", ["chicken-shawarma-wrap", "beef-shawarma-plate"]],
])("results follow the alphabet of %s", (language, expectedIds) => {
  expect(searchIds("shawarma", language)).toEqual(expectedIds);
});
