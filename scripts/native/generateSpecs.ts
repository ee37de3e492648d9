import { mkdirSync, rmSync } from "node:fs";
import path from "node:path";

import { codegenConfig } from "../../package.json";
import { CODEGEN_DIRECTORY } from "./paths";
import { runPackageScript } from "./runCommand";

/** Writes schema.json, android/ and ios/ to CODEGEN_DIRECTORY. Jest calls it as `globalSetup`. */
export default function generateSpecs(): void {
  const schemaPath = path.join(CODEGEN_DIRECTORY, "schema.json");
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  mkdirSync(CODEGEN_DIRECTORY, { recursive: true });
  runPackageScript(
    "@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js",
    [schemaPath, codegenConfig.jsSrcsDir],
  );
  for (const platform of ["android", "ios"]) {
    runPackageScript("react-native/scripts/generate-specs-cli.js", [
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${path.join(CODEGEN_DIRECTORY, platform)}`,
      `--libraryName=${codegenConfig.name}`,
      `--libraryType=${codegenConfig.type}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    ]);
  }
}
