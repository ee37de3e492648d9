// Usage: npm run check:native -- [--reuse-bundles]
// Checks what can be checked of the phone builds without the Android SDK or Xcode.
//   --reuse-bundles  skips Metro and uses the bundles in build/native
import { parseArgs } from "node:util";

import initSqlJs from "sql.js";

import {
  buildReleaseBundle,
  compileBytecode,
  findDevelopmentModules,
  readReleaseBundle,
} from "./releaseBundle";
import { runPackageScript } from "./runCommand";
import { ReleaseApp } from "./vm/ReleaseApp";

const FIRST_SCREEN_TEST_ID = "welcome-screen";

const { values: options } = parseArgs({
  options: { "reuse-bundles": { type: "boolean" } },
});

runPackageScript("jest/bin/jest.js", [
  "--config=__tests__/native/jest.config.js",
  "--runInBand",
]);

for (const platform of ["android", "ios"] as const) {
  if (!options["reuse-bundles"]) buildReleaseBundle(platform);
  const { modulePaths } = readReleaseBundle(platform);
  const developmentPaths = findDevelopmentModules(modulePaths);
  if (developmentPaths.length > 0)
    throw new Error(
      `The ${platform} release bundle contains ${developmentPaths.join(", ")}`,
    );
  const sizeMb = (compileBytecode(platform) / 1e6).toFixed(2);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${sizeMb} MB of bytecode`,
  );
}

const { Database } = await initSqlJs();
const app = new ReleaseApp({
  bundle: readReleaseBundle("android"),
  database: new Database(),
});
const evaluatedPaths = await app.launchRoot("Bukoor", FIRST_SCREEN_TEST_ID);
console.log(
  `android: ${FIRST_SCREEN_TEST_ID} committed after ${evaluatedPaths.length} modules`,
);
