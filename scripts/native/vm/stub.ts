export type Stub = Record<string, unknown>;

/** Returns `members`, with `defaultMethod` in place of any member that it lacks. */
export function createStubObject(
  members: Stub,
  defaultMethod: () => unknown,
): Stub {
  return new Proxy(members, {
    get(target, name) {
      // A `then` member would make the stub look like a promise.
      if (typeof name === "symbol" || name === "then") return undefined;
      return name in target ? target[name] : defaultMethod;
    },
  });
}
