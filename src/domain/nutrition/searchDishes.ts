import type { Dish } from "../../models/nutrition";
import type { Language } from "../../models/preferences";
import { createSearchMatcher, normalizeSearchText } from "../text/search";
import { listIngredients } from "./menu";

/**
 * Indexes `dishes` in both languages. The returned function lists the matches
 * by name, then those by ingredient, each with main dishes before sides and
 * in the alphabetical order of `language`.
 */
export function createDishSearch(
  dishes: Dish[],
  language: Language,
): (query: string) => Dish[] {
  const entries = dishes
    .map((dish) => {
      const ingredientNames = listIngredients(dish).map(
        ({ ingredient }) => ingredient.names,
      );
      return {
        dish,
        sortKey: `${"kind" in dish ? "side" : "main"} ${normalizeSearchText(dish.names[language])}`,
        nameText: joinNames([dish.names]),
        fullText: joinNames([dish.names, ...ingredientNames]),
      };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));

  return (query) => {
    const matchesQuery = createSearchMatcher(query);
    const matches = entries.filter(({ fullText }) => matchesQuery(fullText));
    return [
      ...matches.filter(({ nameText }) => matchesQuery(nameText)),
      ...matches.filter(({ nameText }) => !matchesQuery(nameText)),
    ].map(({ dish }) => dish);
  };
}

function joinNames(names: Dish["names"][]): string {
  return normalizeSearchText(
    names.map(({ en, ar }) => `${en} ${ar}`).join(" "),
  );
}
