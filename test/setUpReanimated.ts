import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from "react-native-reanimated";

// Not in setup.ts: only the tests that render Reanimated should load it.
setUpTests();

// react-native-sortables causes two warnings: it passes dependency arrays, and
// it observes a ScrollView, whose Jest mock has no native tag.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
