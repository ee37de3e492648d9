import { DEFAULT_TIME_ZONE, setTimeZone } from "./time";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

setTimeZone(DEFAULT_TIME_ZONE);
afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));

afterEach(() => {
  for (const method of [console.warn, console.error])
    if (jest.isMockFunction(method)) method.mockRestore();
});
