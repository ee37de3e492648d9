import { execFileSync } from "node:child_process";

import { PROJECT_DIRECTORY } from "./paths";

/** Runs `executable` in the project directory. Throws on a non-zero exit code. */
export function runCommand(executable: string, args: string[]): void {
  execFileSync(executable, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** `scriptPath` is relative to node_modules. */
export function runPackageScript(scriptPath: string, args: string[]): void {
  runCommand(process.execPath, [`node_modules/${scriptPath}`, ...args]);
}
