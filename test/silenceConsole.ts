// setup.ts restores both spies after each test.

export function silenceWarnings() {
  return jest.spyOn(console, "warn").mockImplementation();
}

export function silenceErrors() {
  return jest.spyOn(console, "error").mockImplementation();
}
