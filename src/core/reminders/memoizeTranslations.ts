import type { TFunction } from "i18next";

const cacheByTranslator = new WeakMap<TFunction, Map<string, unknown>>();

/** Every synchronization needs the same texts, and translating them costs more than planning. */
export function memoizeTranslations(t: TFunction): TFunction {
  const cache = cacheByTranslator.get(t) ?? new Map<string, unknown>();
  cacheByTranslator.set(t, cache);
  return ((...parameters: Parameters<TFunction>) => {
    const key = JSON.stringify(parameters);
    if (!cache.has(key)) cache.set(key, t(...parameters));
    return cache.get(key);
  }) as TFunction;
}
