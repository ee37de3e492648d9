import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { PROJECT_DIRECTORY } from "../../scripts/native/paths";

/** `filePath` is absolute or relative to the project directory. */
export function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), "utf8");
}

/** Lists the files under `directory`, recursively, as sorted project-relative paths. */
export function listProjectFiles(directory: string): string[] {
  return readdirSync(path.resolve(PROJECT_DIRECTORY, directory), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) =>
      path.relative(PROJECT_DIRECTORY, path.join(entry.parentPath, entry.name)),
    )
    .sort();
}
