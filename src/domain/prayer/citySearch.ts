import type { City } from "../../models/prayer";
import type { Language } from "../../models/preferences";
import { createSearchMatcher, normalizeSearchText } from "../text/search";
import { CITY_RECORDS } from "./cities";
import countries from "./data/countries.json";

const MAX_RESULT_COUNT = 30;

const COUNTRY_NAMES: Record<string, Record<Language, string>> = countries;

const DISPUTED_COUNTRY_CODES = ["EH", "FK", "IL", "PS", "TW", "XK"];
const DISPUTED_CITY_NAMES = [
  "Donetsk",
  "Luhansk",
  "Muzaffarabad",
  "Sevastopol",
  "Simferopol",
  "Srinagar",
];

/** Users and the list disagree on it: "Al Khobar" is listed as "Khobar". */
const ARABIC_ARTICLE = /(^|\s)(?:[ae]l[\s-]+|ال)(?=\S)/g;

function normalizeName(name: string): string {
  return normalizeSearchText(name.trim()).replace(ARABIC_ARTICLE, "$1");
}

const NORMALIZED_COUNTRY_NAMES = Object.fromEntries(
  Object.entries(COUNTRY_NAMES).map(([countryCode, { en, ar }]) => [
    countryCode,
    [en, ar].map(normalizeName),
  ]),
);

const SEARCH_INDEX = CITY_RECORDS.map(({ city, alternateNames }) => {
  const names = [city.name.en, city.name.ar, alternateNames]
    .filter(Boolean)
    .map(normalizeName);
  const countryNames = NORMALIZED_COUNTRY_NAMES[city.countryCode];
  return {
    city,
    names,
    countryNames,
    text: [...names, ...countryNames].join(" "),
  };
});

/** Returns the city's country or, for a disputed place, its time zone. */
export function getCityRegion(city: City, language: Language): string {
  const isDisputed =
    DISPUTED_COUNTRY_CODES.includes(city.countryCode) ||
    DISPUTED_CITY_NAMES.includes(city.name.en);
  return isDisputed
    ? city.timeZone.replaceAll("_", " ")
    : COUNTRY_NAMES[city.countryCode][language];
}

/**
 * Matches `query` against city and country names in both languages. Results
 * are ordered by exact name, exact country, name prefix, being in
 * `deviceTimeZone`, and population. An empty query matches every city.
 */
export function searchCities(query: string, deviceTimeZone: string): City[] {
  const normalizedQuery = normalizeName(query.replace(/[,،]/g, " "));
  const isMatch = createSearchMatcher(normalizedQuery);
  return SEARCH_INDEX.filter(({ text }) => isMatch(text))
    .map(({ city, names, countryNames }, index) => ({
      city,
      index,
      score:
        (names.includes(normalizedQuery) ? 8 : 0) +
        (countryNames.includes(normalizedQuery) ? 4 : 0) +
        (names.some((name) => name.startsWith(normalizedQuery)) ? 2 : 0) +
        (city.timeZone === deviceTimeZone ? 1 : 0),
    }))
    .sort(
      (first, second) =>
        second.score - first.score || first.index - second.index,
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(({ city }) => city);
}
