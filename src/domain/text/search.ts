const DIACRITICS_AND_TATWEEL = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640/g;

/** Folds case, diacritics, and the variants of alef, ya and ta marbuta. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(DIACRITICS_AND_TATWEEL, "")
    .replace(/['’‘`ʻ]/g, "")
    .replace(/ٱ/g, "ا")
    .replace(/[ىی]/g, "ي")
    .replace(/ة/g, "ه")
    .toLowerCase();
}

/**
 * Returns a predicate that is true when a text from `normalizeSearchText`
 * contains every word of `query`.
 */
export function createSearchMatcher(
  query: string,
): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/[\s-]+/);
  return (normalizedText) =>
    words.every((word) => normalizedText.includes(word));
}
