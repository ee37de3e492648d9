import { readFileSync } from "node:fs";
import { resolve } from "node:path";

import { buildPlanReport } from "./planReport";
import { parseScenario } from "./scenario";

function printPlan(filePath: string): void {
  // npm runs scripts in the project root, and puts the caller's directory in INIT_CWD.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? "", filePath));
  const scenario = parseScenario(new TextDecoder().decode(bytes));
  console.log(JSON.stringify(buildPlanReport(scenario), null, 2));
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 1) {
  try {
    printPlan(filePaths[0]);
  } catch (error) {
    console.error(`${filePaths[0]}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
} else {
  console.error("Usage: npm run -s plan -- FILE");
  process.exitCode = 2;
}
