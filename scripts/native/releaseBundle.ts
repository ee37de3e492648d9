import { mkdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY } from "./paths";
import { runCommand, runPackageScript } from "./runCommand";

const ENTRY_FILE = "index.js";
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};

type TargetPlatform = "android" | "ios";

export interface ReleaseBundle {
  code: string;
  /** Relative to the project directory, and indexed by Metro's module id. */
  modulePaths: string[];
}

export function buildReleaseBundle(platform: TargetPlatform): void {
  const bundlePath = getBundlePath(platform);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runPackageScript("react-native/cli.js", [
    "bundle",
    `--platform=${platform}`,
    `--entry-file=${ENTRY_FILE}`,
    "--dev=false",
    // As in Gradle and Xcode builds, which leave minification to Hermes.
    "--minify=false",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

/** Reads the output of the last `buildReleaseBundle(platform)`. */
export function readReleaseBundle(platform: TargetPlatform): ReleaseBundle {
  const bundlePath = getBundlePath(platform);
  const code = readFileSync(bundlePath, "utf8");
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, "utf8"),
  );
  const sourcePaths = sources.map((source) =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, "/"),
  );
  // The source map lists the polyfills, then the modules by id. The entry file has id 0.
  const modulePaths = sourcePaths.slice(sourcePaths.indexOf(ENTRY_FILE));
  const moduleCount = code.match(/^__d\(/gm)?.length;
  if (modulePaths.length !== moduleCount)
    throw new Error(
      `${bundlePath} defines ${moduleCount} modules, but its source map lists ${modulePaths.length}`,
    );
  return { code, modulePaths };
}

/** Compiles the last bundle with a release build's flags. Returns the size in bytes. */
export function compileBytecode(platform: TargetPlatform): number {
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
    [
      "-O",
      "-w",
      "-emit-binary",
      "-output-source-map",
      `-out=${bytecodePath}`,
      getBundlePath(platform),
    ],
  );
  return statSync(bytecodePath).size;
}

export function findDevelopmentModules(modulePaths: string[]): string[] {
  return modulePaths.filter((modulePath) =>
    /^(dev|test|__tests__|scripts)\//.test(modulePath),
  );
}

function getBundlePath(platform: TargetPlatform): string {
  return path.join(OUTPUT_DIRECTORY, `${platform}.js`);
}
