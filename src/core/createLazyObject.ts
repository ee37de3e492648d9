/**
 * Returns an object whose properties call `getters` on each read. Metro inlines
 * imports, so a module that only a getter names is evaluated at the first read.
 */
export function createLazyObject<Result extends object>(getters: {
  [Key in keyof Result]: () => Result[Key];
}): Result {
  const result = {} as Result;
  for (const key in getters)
    Object.defineProperty(result, key, { get: getters[key], enumerable: true });
  return result;
}
